from functools import partial

import pytest
from sqlmodel import select

from sidestand.models.user import User
from tests.support.clients import PASSWORD, Rider, get_error, post_sign_up, sign_up
from tests.support.concurrency import run_concurrently


def test_sign_up_returns_the_user_and_a_working_token(client):
    response = post_sign_up(client, "rider@example.com", displayName="  Night Owl ")

    user = response.json()["user"]
    assert response.status_code == 201
    assert user == {
        "id": user["id"],
        "displayName": "Night Owl",
        "avatarUrl": None,
        "createdAt": "2027-01-10T12:05:00Z",
        "email": "rider@example.com",
        "phoneNumber": None,
        "isEmailConfirmed": False,
    }
    assert Rider(client, response.json()["token"]).get_json("/account") == user


def test_phone_number_is_stored_as_e164(client):
    user = post_sign_up(client, "0151 2345 6789", phoneRegion="DE").json()["user"]

    assert (user["phoneNumber"], user["email"]) == ("+4915123456789", None)


def test_password_is_stored_as_an_argon2_hash(rider, database):
    password_hash = database.exec(select(User.password_hash)).one()

    assert password_hash.startswith("$argon2id$")
    assert PASSWORD not in password_hash


@pytest.mark.parametrize(
    ("first", "second"),
    [("rider@example.com", " Rider@Example.COM "), ("+4915123456789", "+49 151 2345-6789")],
)
def test_identifier_in_another_spelling_is_taken(client, first, second):
    sign_up(client, first)

    assert get_error(post_sign_up(client, second)) == (409, "identifier_taken")


def test_concurrent_sign_ups_create_one_account(client):
    responses = run_concurrently(*[partial(post_sign_up, client, "rider@example.com")] * 3)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


def test_unusable_identifier_is_refused(client):
    assert get_error(post_sign_up(client, "rider")) == (422, "invalid_identifier")


@pytest.mark.parametrize(
    "fields",
    [{"password": "x" * 8}, {"password": "x" * 128}, {"displayName": "🏍" * 30}],
)
def test_values_at_their_limits_are_accepted(client, fields):
    assert post_sign_up(client, "rider@example.com", **fields).status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("password", "x" * 7),
        ("password", "x" * 129),
        ("displayName", "   "),
        ("displayName", "x" * 31),
        ("displayName", "a\x00b"),
        ("displayName", "a\r\nBcc: b"),
    ],
)
def test_invalid_field_is_named_but_not_echoed(client, field, value):
    response = post_sign_up(client, "rider@example.com", **{field: value})

    assert get_error(response) == (422, "validation_error")
    assert field in response.json()["detail"]
    assert value not in response.json()["detail"]


def test_display_name_can_be_changed(rider):
    rider.patch("/account", json={"displayName": "Sam"})

    assert rider.get_json("/account")["displayName"] == "Sam"
