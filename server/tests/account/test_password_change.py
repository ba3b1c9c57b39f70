from functools import partial

import pytest

from tests.account.calls import NEW_PASSWORD, change_password
from tests.support.clients import get_error, post_sign_in, sign_in
from tests.support.concurrency import run_concurrently


def test_only_the_new_password_signs_in(client, rider):
    assert change_password(rider).status_code == 204

    assert post_sign_in(client, password=NEW_PASSWORD).status_code == 200
    assert post_sign_in(client).status_code == 401


def test_change_revokes_only_the_other_sessions_of_the_account(client, rider, other_rider):
    second_phone = sign_in(client)

    change_password(rider)

    statuses = [phone.get("/account").status_code for phone in (rider, second_phone, other_rider)]
    assert statuses == [200, 401, 200]


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"current_password": "not my password"}, (403, "wrong_password")),
        ({"new_password": "7 chars"}, (422, "validation_error")),
    ],
)
def test_refused_change_keeps_the_password(client, rider, fields, expected_error):
    assert get_error(change_password(rider, **fields)) == expected_error
    assert post_sign_in(client).status_code == 200


def test_guesses_are_limited_without_locking_out_another_session(client, rider):
    other_session = sign_in(client)

    statuses = [change_password(other_session, "guess").status_code for _ in range(11)]

    assert statuses == [403] * 10 + [429]
    assert change_password(rider).status_code == 204


def test_one_of_two_concurrent_changes_succeeds(client, rider):
    changes = [partial(change_password, phone) for phone in (rider, sign_in(client))]

    statuses = [response.status_code for response in run_concurrently(*changes)]

    assert statuses.count(204) == 1
