from functools import partial

import pytest
from pydantic import SecretStr
from sqlmodel import select

from sidestand.models.mail import EmailCode
from sidestand.services.email_codes import hash_code
from tests.account.calls import (
    EMAIL,
    change_password,
    confirm_address,
    confirm_email,
    request_confirmation,
)
from tests.support.clients import get_error, post_sign_in, sign_up
from tests.support.concurrency import run_concurrently

NEW_EMAIL = "new@example.com"


@pytest.fixture
def code(rider, smtp_server):
    request_confirmation(rider).raise_for_status()
    return smtp_server.get_last_code()


@pytest.mark.parametrize("template", ["{}{}", " {} {}\n", "{}-{}"])
def test_code_confirms_the_address(rider, code, smtp_server, template):
    user = confirm_email(rider, template.format(code[:3], code[3:])).json()

    assert smtp_server.recipients == [EMAIL]
    assert (user["email"], user["isEmailConfirmed"]) == (EMAIL, True)


def test_code_works_once(rider, code):
    confirm_email(rider, code)

    assert get_error(confirm_email(rider, code)) == (400, "invalid_code")


@pytest.mark.parametrize(("seconds", "expected_status"), [(899, 200), (900, 400)])
def test_code_expires_after_15_minutes(rider, code, clock, seconds, expected_status):
    clock.advance(seconds=seconds)

    assert confirm_email(rider, code).status_code == expected_status


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(rider, code, smtp_server, wrong_count, expected_status):
    run_concurrently(*[partial(confirm_email, rider, smtp_server.get_wrong_code())] * wrong_count)

    assert confirm_email(rider, code).status_code == expected_status


def test_code_does_not_confirm_another_account(code, other_rider):
    assert get_error(confirm_email(other_rider, code)) == (400, "invalid_code")


def test_code_is_stored_as_a_keyed_hash(code, database, settings):
    other_settings = settings.model_copy(update={"jwt_secret": SecretStr("x" * 32)})
    stored_hash = database.exec(select(EmailCode.code_hash)).one()

    assert stored_hash == hash_code(code, settings)
    assert stored_hash != hash_code(code, other_settings)


def test_code_for_one_address_does_not_confirm_the_next(rider, code):
    request_confirmation(rider, NEW_EMAIL)

    assert get_error(confirm_email(rider, code)) == (400, "invalid_code")


def test_new_address_is_not_used_before_it_is_confirmed(confirmed_owner, smtp_server):
    request_confirmation(confirmed_owner, NEW_EMAIL)

    assert smtp_server.recipients == [NEW_EMAIL]
    assert confirmed_owner.get_json("/account")["email"] == EMAIL


def test_phone_account_can_add_an_address(client, smtp_server):
    confirm_address(sign_up(client, "+4915112345678"), smtp_server, " New@Example.com ")

    user = post_sign_in(client, NEW_EMAIL).json()["user"]

    assert (user["phoneNumber"], user["isEmailConfirmed"]) == ("+4915112345678", True)


def test_phone_account_must_name_an_address(client):
    response = request_confirmation(sign_up(client, "+4915112345678"))

    assert get_error(response) == (422, "validation_error")


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"password": "not my password"}, (403, "wrong_password")),
        ({"password": None}, (422, "validation_error")),
        ({"email": "other@example.com"}, (409, "email_taken")),
        ({"email": "a@example.com\r\nBcc: b@example.com"}, (422, "invalid_identifier")),
    ],
)
def test_refused_request_sends_no_mail(rider, other_rider, smtp_server, fields, expected_error):
    response = request_confirmation(rider, **{"email": NEW_EMAIL} | fields)

    assert get_error(response) == expected_error
    assert smtp_server.mails == []


def test_address_taken_before_the_confirmation_is_refused(client, rider, smtp_server):
    request_confirmation(rider, NEW_EMAIL)
    sign_up(client, NEW_EMAIL)

    assert get_error(confirm_email(rider, smtp_server.get_last_code())) == (409, "email_taken")


def test_password_change_voids_a_pending_address(rider, smtp_server):
    request_confirmation(rider, NEW_EMAIL)
    change_password(rider)

    assert get_error(confirm_email(rider, smtp_server.get_last_code())) == (400, "invalid_code")


def test_sixth_code_in_an_hour_is_rate_limited(rider):
    statuses = [request_confirmation(rider).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


def test_smtp_outage_does_not_use_up_the_rate_limit(rider, smtp_server):
    smtp_server.stop()

    errors = {get_error(request_confirmation(rider)) for _ in range(6)}

    assert errors == {(503, "mail_unavailable")}


def test_failed_resend_keeps_the_previous_code(rider, code, smtp_server):
    smtp_server.stop()
    request_confirmation(rider)

    assert confirm_email(rider, code).status_code == 200


@pytest.mark.parametrize("settings_overrides", [{}])
def test_server_without_smtp_refuses_to_send_a_code(rider):
    assert get_error(request_confirmation(rider)) == (409, "mail_disabled")
