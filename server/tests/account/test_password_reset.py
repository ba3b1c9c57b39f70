from functools import partial

import pytest
from fastapi import BackgroundTasks
from sqlalchemy import Engine, event

from tests.account.calls import (
    EMAIL,
    NEW_PASSWORD,
    confirm_address,
    request_confirmation,
    request_reset,
    reset_password,
)
from tests.support.clients import Rider, get_error, post_sign_in, sign_up
from tests.support.concurrency import run_concurrently

UNKNOWN_EMAIL = "nobody@example.com"


@pytest.fixture
def code(client, confirmed_owner, smtp_server):
    request_reset(client).raise_for_status()
    return smtp_server.get_last_code()


def record_statements(send_request):
    """Return the response's status and body, and the SQL that ran for it."""
    statements = []

    def record(connection, cursor, statement, *arguments):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record)
    response = send_request()
    event.remove(Engine, "before_cursor_execute", record)
    return response.status_code, response.text, statements


def test_only_the_new_password_signs_in(client, code):
    reset_password(client, code)

    assert post_sign_in(client, password=NEW_PASSWORD).status_code == 200
    assert post_sign_in(client).status_code == 401


def test_reset_replaces_every_session_with_a_new_one(client, confirmed_owner, code):
    new_phone = Rider(client, reset_password(client, code).json()["token"])

    assert new_phone.get_json("/account")["email"] == EMAIL
    assert confirmed_owner.get("/account").status_code == 401


def test_phone_number_resets_through_the_confirmed_address(client, smtp_server):
    confirm_address(sign_up(client, "+4915112345678"), smtp_server, EMAIL)
    phone = {"identifier": "0151 12345678", "phoneRegion": "DE"}

    request_reset(client, **phone)

    assert reset_password(client, smtp_server.get_last_code(), **phone).status_code == 200


@pytest.mark.parametrize("identifier", [EMAIL, UNKNOWN_EMAIL, "+4915112345678"])
def test_no_code_is_sent_without_a_confirmed_address(client, rider, smtp_server, identifier):
    assert request_reset(client, identifier).status_code == 204
    assert smtp_server.mails == []


def test_smtp_outage_does_not_reveal_the_account(client, confirmed_owner, smtp_server):
    smtp_server.stop()

    assert request_reset(client).status_code == 204


def test_request_does_the_same_work_for_an_unknown_account(
    client, confirmed_owner, smtp_server, monkeypatch
):
    monkeypatch.setattr(BackgroundTasks, "add_task", lambda *arguments: None)

    known = record_statements(partial(request_reset, client, EMAIL))
    unknown = record_statements(partial(request_reset, client, UNKNOWN_EMAIL))

    assert known == unknown
    assert smtp_server.mails == []


def test_wrong_code_does_the_same_work_as_an_unknown_account(client, code, smtp_server):
    attempt = partial(reset_password, client, smtp_server.get_wrong_code())

    assert record_statements(attempt) == record_statements(partial(attempt, UNKNOWN_EMAIL))


def test_five_wrong_attempts_void_the_code(client, code, smtp_server, start_worker):
    other_client = start_worker(client_ip="192.0.2.99")
    wrong_code = smtp_server.get_wrong_code()

    run_concurrently(
        *(partial(reset_password, sender, wrong_code) for sender in [other_client] * 4 + [client])
    )

    assert get_error(reset_password(client, code)) == (400, "invalid_code")


def test_failures_from_one_other_address_leave_the_code_valid(
    client, code, smtp_server, start_worker
):
    other_client = start_worker(client_ip="192.0.2.99")

    run_concurrently(*[partial(reset_password, other_client, smtp_server.get_wrong_code())] * 8)

    assert reset_password(client, code).status_code == 200


def test_failed_resets_are_limited_to_30_per_ip(client):
    responses = [reset_password(client, "000000", f"{index}@example.com") for index in range(31)]

    assert [response.status_code for response in responses] == [400] * 30 + [429]


def test_code_works_for_one_of_two_concurrent_resets(client, code):
    responses = run_concurrently(*[partial(reset_password, client, code)] * 2)

    assert sorted(response.status_code for response in responses) == [200, 400]


def test_short_password_does_not_use_up_the_code(client, code):
    assert reset_password(client, code, newPassword="short").status_code == 422
    assert reset_password(client, code).status_code == 200


def test_confirmation_code_does_not_reset_the_password(client, rider, smtp_server):
    request_confirmation(rider)

    assert get_error(reset_password(client, smtp_server.get_last_code())) == (400, "invalid_code")


def test_new_address_voids_a_code_sent_to_the_old_one(client, confirmed_owner, code, smtp_server):
    confirm_address(confirmed_owner, smtp_server, "new@example.com")

    assert get_error(reset_password(client, code, "new@example.com")) == (400, "invalid_code")


@pytest.mark.parametrize("identifier", [EMAIL, UNKNOWN_EMAIL])
def test_rate_limit_of_one_ip_address_spares_another(
    client, confirmed_owner, start_worker, identifier
):
    other_client = start_worker(client_ip="192.0.2.99")

    statuses = [request_reset(other_client, identifier).status_code for _ in range(15)]

    assert statuses == [204] * 5 + [429] * 10
    assert request_reset(client, identifier).status_code == 204


def test_codes_for_one_account_are_limited_across_ip_addresses(start_worker):
    clients = [start_worker(client_ip=f"192.0.2.{index}") for index in range(3)]

    statuses = [request_reset(client).status_code for client in clients * 5]

    assert statuses == [204] * 12 + [429] * 3


@pytest.mark.parametrize("settings_overrides", [{}])
def test_server_without_smtp_refuses_a_reset(client):
    assert get_error(request_reset(client)) == (409, "mail_disabled")
