"""These tests share one server process, and create an account wherever they change one."""

import psycopg
import pytest

from tests.account.smtp_server import SmtpServer
from tests.contract.operations import create_account
from tests.faults.server_process import ServerProcess, build_mail_variables
from tests.support.command_receiver import CommandReceiver
from tests.support.databases import create_database


@pytest.fixture(scope="package")
def shared_database_url(template_database_url):
    with create_database(template_database_url) as url:
        yield url


@pytest.fixture(scope="package")
def server(shared_database_url, tmp_path_factory):
    smtp_server = SmtpServer()
    smtp_server.start()
    mail_variables = build_mail_variables(smtp_server)
    directory = tmp_path_factory.mktemp("server")
    with (
        CommandReceiver() as receiver,
        ServerProcess(shared_database_url, receiver.url, directory, **mail_variables) as server,
    ):
        yield server.wait_until_started()
    smtp_server.stop()


@pytest.fixture(scope="package")
def reset_rate_limits(shared_database_url):
    """A 429 would keep a request from the code that it is meant to exercise."""
    with psycopg.connect(shared_database_url, autocommit=True) as connection:
        yield lambda: connection.execute("DELETE FROM rate_limit_counters")


@pytest.fixture
def account(server, reset_rate_limits):
    reset_rate_limits()
    return create_account(server)


@pytest.fixture(scope="module")
def shared_account(server, reset_rate_limits):
    """For tests whose requests are all refused."""
    reset_rate_limits()
    return create_account(server)
