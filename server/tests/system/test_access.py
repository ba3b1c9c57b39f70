"""Each route of the OpenAPI document, called by someone who may not call it."""

from uuid import uuid4

import pytest

from sidestand.main import build_openapi_document
from tests.support.clients import IMEI, get_error

PUBLIC_OPERATIONS = {
    "get_health",
    "get_server_config",
    "sign_up",
    "sign_in",
    "request_password_reset",
    "reset_password",
    "get_avatar",
}
PROTECTED_ROUTES = [
    (method.upper(), path)
    for path, operations in build_openapi_document()["paths"].items()
    for method, operation in operations.items()
    if operation["operationId"] not in PUBLIC_OPERATIONS
]
OWNED_ROUTES = [
    (method, path)
    for method, path in PROTECTED_ROUTES
    if path.startswith(("/devices/{imei}", "/alarms/{id}"))
]


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
def test_route_refuses_a_missing_token_and_the_other_role(client, rider, platform, method, path):
    wrong_caller = rider if path.startswith("/platform/") else platform
    url = path.format(imei=IMEI, id=uuid4())

    assert get_error(client.request(method, url)) == (401, "unauthorized")
    assert get_error(wrong_caller.request(method, url)) == (401, "unauthorized")


@pytest.mark.parametrize(("method", "path"), [*OWNED_ROUTES, ("GET", "/alarms?imei={imei}")])
def test_resource_of_another_account_is_not_found(owner, other_rider, platform, method, path):
    platform.send_alarm()
    [alarm] = owner.list_alarms()

    response = other_rider.request(method, path.format(**alarm))

    assert response.status_code == 404
    assert owner.list_alarms() == [alarm]
