import pytest

from sidestand import jobs
from tests.account.calls import confirm_address
from tests.account.smtp_server import SmtpServer


@pytest.fixture
def smtp_server():
    server = SmtpServer()
    server.start()
    yield server
    server.stop()


@pytest.fixture
def settings_overrides(smtp_server):
    return {"smtp_url": smtp_server.url, "mail_from": "Sidestand <alerts@example.com>"}


@pytest.fixture
def confirmed_owner(owner, smtp_server):
    """`owner`, with a confirmed address and an empty mailbox."""
    confirm_address(owner, smtp_server)
    return owner


@pytest.fixture
def run_mail_job_after(clock, run_job):
    """Advance the clock by the given duration, then send the backup mail that is due."""

    def run(**duration):
        clock.advance(**duration)
        run_job(jobs.send_backup_mails)

    return run
