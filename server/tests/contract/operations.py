"""A valid request for each operation of the OpenAPI file, made by an account that owns its data."""

import json
from dataclasses import dataclass
from itertools import count

from sidestand.cli import OPENAPI_PATH
from tests.account.calls import encode_image, upload_avatar
from tests.support.clients import PASSWORD, Platform, Rider, sign_up

OPENAPI_PATHS = json.loads(OPENAPI_PATH.read_text())["paths"]
OPERATIONS = {
    operation["operationId"]: (method.upper(), path)
    for path, operations in OPENAPI_PATHS.items()
    for method, operation in operations.items()
}
OPERATIONS_WITH_INPUT = [
    name
    for name, (method, path) in OPERATIONS.items()
    if OPENAPI_PATHS[path][method.lower()].keys() & {"parameters", "requestBody"}
]
SERIAL_NUMBERS = count()


@dataclass
class Account:
    """An account with one of everything. `unbound_imei` is provisioned and free."""

    rider: Rider
    platform: Platform
    email: str
    imei: str
    unbound_imei: str
    # The `{id}` or `{name}` of a path, by the path's first segment.
    resource_ids: dict[str, str]

    def get_caller(self, path):
        return self.platform if path.startswith("/platform/") else self.rider

    def get_path_parameters(self, path):
        resource_id = self.resource_ids.get(path.split("/")[1])
        values = {"imei": self.imei, "id": resource_id, "name": resource_id}
        return {name: value for name, value in values.items() if f"{{{name}}}" in path}


def create_account(server):
    serial_number = next(SERIAL_NUMBERS)
    email = f"rider{serial_number}@example.com"
    imei, unbound_imei = (f"{prefix}{serial_number:012d}" for prefix in (991, 992))
    rider, platform = sign_up(server.client, email), server.platform
    platform.provision_tracker(imei)
    platform.provision_tracker(unbound_imei)
    rider.bind_device(imei).raise_for_status()
    rider.register_push()
    platform.send_position(imei=imei)
    platform.send_alarm(imei=imei)
    resource_ids = {
        "alarms": rider.list_alarms()[0]["id"],
        "push": rider.get_json("/push/messages")[0]["id"],
        "platform": rider.send_command(imei=imei).json()["id"],
        "avatars": upload_avatar(rider).json()["avatarUrl"].removeprefix("/avatars/"),
    }
    return Account(rider, platform, email, imei, unbound_imei, resource_ids)


def build_request(operation_id, account):
    """Return the parts of a request. Each part maps names to values."""
    _, path = OPERATIONS[operation_id]
    identity = {"identifier": account.email, "phoneRegion": "DE"}
    new_email = f"new.{account.email}"
    bodies = {
        "bind_device": {"imei": account.unbound_imei, "nickname": "Vespa"},
        "change_password": {"currentPassword": PASSWORD, "newPassword": PASSWORD},
        "confirm_email": {"code": "123456"},
        "create_command": {"kind": "setAccDisarm", "value": "true"},
        "ingest_alarms": account.platform.build_alarm(imei=account.imei),
        "ingest_positions": account.platform.build_position(imei=account.imei),
        "provision_device": {"expiresAt": "2099-01-01", "nominalVoltage": 12},
        "register_push": {"deviceToken": account.email, "platform": "ios", "timeZone": "UTC"},
        "request_email_confirmation": {"email": new_email, "currentPassword": PASSWORD},
        "request_password_reset": identity,
        "reset_password": identity | {"code": "123456", "newPassword": PASSWORD},
        "sign_in": identity | {"password": PASSWORD},
        "sign_up": identity | {"identifier": new_email, "password": PASSWORD, "displayName": "Kim"},
        "update_account": {"displayName": "Kim"},
        "update_device": {"nickname": "Twin", "alertPrefs": {"wireCut": False}},
    }
    queries = {
        "get_track": {"from": "2027-01-01T00:00:00Z", "to": "2027-01-02T00:00:00Z"},
        "list_alarms": {
            "type": "wireCut",
            "imei": account.imei,
            "cursor": f"{'9' * 17}_{'f' * 32}",
            "limit": 10,
        },
        "mark_all_alarms_read": {"receivedUntil": "2099-01-01T00:00:00Z"},
    }
    return {
        "path": account.get_path_parameters(path),
        "query": queries.get(operation_id, {}),
        "body": bodies.get(operation_id, {}),
        "form": {"imei": account.imei} if operation_id == "upload_avatar" else {},
    }


def send_request(caller, operation_id, request):
    method, path = OPERATIONS[operation_id]
    options = {"params": request["query"]}
    if request["form"]:
        options |= {"data": request["form"], "files": {"file": ("photo.jpg", encode_image())}}
    elif request["body"]:
        # Unlike the HTTP client's encoder, this one writes NaN and lone surrogates.
        content = json.dumps(request["body"])
        options |= {"content": content, "headers": {"Content-Type": "application/json"}}
    return caller.request(method, path.format(**request["path"]), **options)
