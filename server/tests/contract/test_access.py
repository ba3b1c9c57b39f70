"""Each operation, with a request that is valid except for who sends it."""

import jwt
import pytest

from tests.contract.operations import OPERATIONS, build_request, send_request
from tests.support.clients import BearerClient, get_error, sign_in, sign_up

PUBLIC_OPERATIONS = {
    "get_avatar",
    "get_health",
    "get_server_config",
    "request_password_reset",
    "reset_password",
    "sign_in",
    "sign_up",
}
PROTECTED_OPERATIONS = [name for name in OPERATIONS if name not in PUBLIC_OPERATIONS]
OWNED_OPERATIONS = [
    name
    for name, (_, path) in OPERATIONS.items()
    if path.startswith(("/devices/{imei}", "/alarms/{id}"))
    or name in {"list_alarms", "upload_avatar"}
]


@pytest.fixture(scope="module")
def other_account_rider(server, shared_account):
    rider = sign_up(server.client, "other@example.com")
    rider.register_push()
    return rider


@pytest.fixture(scope="module")
def unauthorized_callers(server, shared_account):
    signed_out_rider = sign_in(server.client, shared_account.email)
    signed_out_rider.post("/auth/signout").raise_for_status()
    claims = jwt.decode(shared_account.rider.token, options={"verify_signature": False})
    other_key = jwt.Key.load("the-secret-of-another-server-0123456789", "HS256")
    return {
        "no token": server.client,
        "signed out": signed_out_rider,
        "other signing key": BearerClient(server.client, jwt.encode(claims, other_key, "HS256")),
    }


def read_account_state(account):
    paths = ("/account", "/devices", "/push/messages")
    return [account.rider.list_alarms(), *map(account.rider.get_json, paths)]


@pytest.mark.parametrize("operation_id", PROTECTED_OPERATIONS)
def test_operation_refuses_every_caller_but_its_own(
    shared_account, unauthorized_callers, operation_id
):
    _, path = OPERATIONS[operation_id]
    is_platform_route = shared_account.get_caller(path) is shared_account.platform
    other_role = shared_account.rider if is_platform_route else shared_account.platform
    callers = unauthorized_callers | {"other role": other_role}
    request = build_request(operation_id, shared_account)

    errors = {
        name: get_error(send_request(caller, operation_id, request))
        for name, caller in callers.items()
    }

    assert errors == dict.fromkeys(callers, (401, "unauthorized"))


@pytest.mark.parametrize("path", ["/push/test", "/platform/positions"])
@pytest.mark.parametrize("value", [b"", b"Bearer", b"Basic cmlkZXI=", b"Bearer \xff.\xfe.\xfd"])
def test_malformed_authorization_header_is_unauthorized(server, path, value):
    response = server.client.post(path, headers={"Authorization": value})

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize("operation_id", OWNED_OPERATIONS)
def test_resource_of_another_account_is_not_found(account, other_account_rider, operation_id):
    state = read_account_state(account)

    response = send_request(other_account_rider, operation_id, build_request(operation_id, account))

    assert response.status_code == 404
    assert read_account_state(account) == state


@pytest.mark.parametrize("operation_id", ["acknowledge_push_message", "mark_all_alarms_read"])
def test_repeatable_operation_does_not_reach_another_account(
    account, other_account_rider, operation_id
):
    state = read_account_state(account)

    response = send_request(other_account_rider, operation_id, build_request(operation_id, account))

    assert response.status_code == 204
    assert read_account_state(account) == state


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_operation_accepts_its_own_caller(server, account, operation_id):
    _, path = OPERATIONS[operation_id]
    caller = server.client if operation_id in PUBLIC_OPERATIONS else account.get_caller(path)

    response = send_request(caller, operation_id, build_request(operation_id, account))

    # No code was mailed, so that is the last check that the two operations with one can reach.
    assert response.is_success or get_error(response) == (400, "invalid_code")
