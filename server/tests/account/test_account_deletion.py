from functools import partial

import pytest
from sqlalchemy import inspect, table
from sqlmodel import select

from sidestand import jobs
from sidestand.models.command import Command
from tests.account.calls import EMAIL, list_avatar_urls, request_reset, upload_avatar
from tests.support.clients import IMEI, OTHER_IMEI, post_sign_in, post_sign_up, sign_in
from tests.support.concurrency import run_concurrently
from tests.support.databases import count_rows

# Reference data, the platform's inventory, and counters whose keys are digests.
TABLES_WITHOUT_USER_DATA = {
    "address_points",
    "alembic_version",
    "job_runs",
    "rate_limit_counters",
    "towns",
    "trackers",
}


def list_filled_tables(database):
    names = set(inspect(database.connection()).get_table_names()) - TABLES_WITHOUT_USER_DATA
    return {name for name in names if count_rows(database, table(name))}


@pytest.fixture
def active_owner(client, confirmed_owner, platform, clock, run_job):
    """An account with two devices, two avatars and a row in each table that it can fill."""
    platform.provision_tracker(OTHER_IMEI)
    confirmed_owner.bind_device(OTHER_IMEI)
    platform.send_position()
    platform.send_position(imei=OTHER_IMEI)
    platform.send_alarm()
    clock.advance(seconds=60)
    run_job(jobs.send_backup_mails)
    confirmed_owner.send_command()
    upload_avatar(confirmed_owner)
    upload_avatar(confirmed_owner, imei=IMEI)
    request_reset(client)
    return confirmed_owner


def test_deletion_leaves_no_row_in_any_table(active_owner, database):
    assert list_filled_tables(database) == {
        "alarms",
        "backup_mail_states",
        "commands",
        "devices",
        "email_codes",
        "positions",
        "push_messages",
        "push_registrations",
        "user_sessions",
        "users",
    }

    assert active_owner.delete("/account").status_code == 204

    # The commands that are left carry the default settings to the trackers.
    assert list_filled_tables(database) == {"commands"}
    assert database.exec(select(Command.device_id).distinct()).all() == [None]


def test_deletion_deletes_only_the_files_of_the_account(active_owner, other_rider, settings):
    other_avatar_url = upload_avatar(other_rider).json()["avatarUrl"]

    active_owner.delete("/account")

    assert list_avatar_urls(settings) == {other_avatar_url}


def test_deletion_ends_every_session(client, rider):
    second_phone = sign_in(client)

    rider.delete("/account")

    assert second_phone.get("/account").status_code == 401


def test_deleted_account_cannot_sign_in(client, rider):
    rider.delete("/account")

    assert post_sign_in(client).status_code == 401


def test_deletion_frees_the_address(client, active_owner):
    active_owner.delete("/account")

    assert post_sign_up(client, EMAIL).status_code == 201


def test_deletion_frees_the_trackers(active_owner, other_rider):
    active_owner.delete("/account")

    assert other_rider.bind_device(IMEI).json()["avatarUrl"] is None
    assert other_rider.list_alarms() == []


def test_deletion_during_other_requests_leaves_nothing(active_owner, platform, database, settings):
    deletion, *_ = run_concurrently(
        partial(active_owner.delete, "/account"),
        partial(upload_avatar, active_owner, imei=OTHER_IMEI),
        platform.send_alarm,
        platform.send_position,
    )

    assert deletion.status_code == 204
    assert list_filled_tables(database) == {"commands"}
    assert list_avatar_urls(settings) == set()
