import jwt
import pytest

from sidestand import jobs
from sidestand.models.push import PushRegistration
from sidestand.models.user import UserSession
from tests.support.clients import Rider, get_error, post_sign_in, sign_in, sign_up
from tests.support.databases import count_rows


def test_sign_in_ignores_case_and_surrounding_spaces(client, rider):
    phone = sign_in(client, " RIDER@example.com ")

    assert phone.get_json("/account") == rider.get_json("/account")


def test_sign_in_accepts_the_national_form_of_a_phone_number(client):
    sign_up(client, "+4915123456789")

    assert post_sign_in(client, "0151 23456789", phoneRegion="DE").status_code == 200


def test_password_matches_in_either_unicode_form(client):
    sign_up(client, "rider@example.com", password="motorr\u00e4der")

    assert post_sign_in(client, password="motorra\u0308der").status_code == 200


@pytest.mark.parametrize("password", ["wrong password", "", "a\x00b"])
def test_wrong_password_is_refused(client, rider, password):
    assert get_error(post_sign_in(client, password=password)) == (401, "invalid_credentials")


def test_unknown_account_gets_the_answer_of_a_wrong_password(client, rider):
    unknown = post_sign_in(client, "nobody@example.com")

    assert unknown.json() == post_sign_in(client, password="wrong password").json()


def test_sign_out_revokes_only_the_calling_session(client, rider):
    second_phone = sign_in(client)

    assert rider.post("/auth/signout").status_code == 204

    assert get_error(rider.get("/account")) == (401, "unauthorized")
    assert second_phone.get("/account").status_code == 200


def test_sign_out_deletes_the_push_registration(owner, database):
    owner.post("/auth/signout")

    assert count_rows(database, PushRegistration) == 0


@pytest.mark.parametrize(("idle_seconds", "expected_status"), [(0, 200), (1, 401)])
def test_session_ends_after_180_days_without_use(rider, clock, idle_seconds, expected_status):
    clock.advance(days=180, seconds=idle_seconds)

    assert rider.get("/account").status_code == expected_status


def test_session_in_use_does_not_end(rider, clock):
    clock.advance(days=179)
    rider.get("/devices")
    clock.advance(days=179)

    assert rider.get("/account").status_code == 200


def test_cleanup_deletes_only_ended_sessions(client, rider, clock, run_job, database):
    clock.advance(days=181)
    active_phone = sign_in(client)

    run_job(jobs.delete_stale_rows)

    assert count_rows(database, UserSession) == 1
    assert active_phone.get("/account").status_code == 200


def test_token_signed_with_another_secret_is_refused(client, rider):
    claims = jwt.decode(rider.token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("x" * 32, "HS256"), "HS256")

    assert get_error(Rider(client, token).get("/account")) == (401, "unauthorized")
