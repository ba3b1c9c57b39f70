"""The API as a rider's phone and the tracker platform call it."""

from contextlib import contextmanager
from datetime import datetime, timedelta
from functools import partialmethod
from uuid import uuid4

IMEI = "990000000001018"
OTHER_IMEI = "990000000002024"
PASSWORD = "correct horse battery"
PLATFORM_API_KEY = "test-platform-key-0123456789abcdefghij"


class BearerClient:
    def __init__(self, client, token):
        self.client = client
        self.token = token

    def request(self, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}"} | (headers or {})
        return self.client.request(method, path, headers=headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    def get_json(self, path, **query):
        return self.get(path, params=query).raise_for_status().json()


class Rider(BearerClient):
    """One signed-in phone."""

    def bind_device(self, imei=IMEI, nickname="Bonneville"):
        return self.post("/devices", json={"imei": imei, "nickname": nickname})

    def get_device(self, imei=IMEI):
        return next(device for device in self.get_json("/devices") if device["imei"] == imei)

    def get_position(self, imei=IMEI):
        return self.get_json(f"/devices/{imei}/position")

    def send_command(self, kind="setSensitivity", value="dull", imei=IMEI):
        return self.post(f"/devices/{imei}/commands", json={"kind": kind, "value": value})

    def list_alarms(self, **query):
        return self.get_json("/alarms", **query)["items"]

    def register_push(self, device_token=None, time_zone="Europe/Berlin"):
        body = {
            "deviceToken": device_token or uuid4().hex,
            "platform": "android",
            "timeZone": time_zone,
        }
        self.put("/push/registration", json=body).raise_for_status()

    def list_push_payloads(self):
        return [message["payload"] for message in self.get_json("/push/messages")]

    @contextmanager
    def open_socket(self):
        """Yield an authenticated `/events` socket whose `ready` message has been read."""
        with self.client.websocket_connect("/events") as socket:
            socket.send_json({"token": self.token})
            assert socket.receive_json() == {"type": "ready"}
            yield socket


class Platform(BearerClient):
    """Builds records that are ordinary, and dated now, except for the given fields."""

    def __init__(self, client, clock):
        super().__init__(client, PLATFORM_API_KEY)
        self.clock = clock

    def provision_tracker(self, imei=IMEI, remaining_days=365, **fields):
        expires_at = self.clock().date() + timedelta(days=remaining_days)
        body = {"expiresAt": expires_at.isoformat()} | fields
        return self.put(f"/platform/devices/{imei}", json=body).raise_for_status().json()

    def build_position(self, **fields):
        readings = {"speedKmh": 40, "heading": 90, "accOn": True, "voltage": 12.6}
        return self.build_record(readings | fields)

    def build_alarm(self, **fields):
        return self.build_record({"type": "wireCut"} | fields)

    def build_record(self, fields):
        record = {"imei": IMEI, "ts": self.clock(), "lat": 48.1, "lng": 11.5} | fields
        if isinstance(record["ts"], datetime):
            record["ts"] = record["ts"].isoformat()
        return record

    def post_positions(self, body):
        return self.post("/platform/positions", json=body).raise_for_status().json()

    def post_alarms(self, body):
        return self.post("/platform/alarms", json=body).raise_for_status().json()

    def send_position(self, **fields):
        return self.post_positions(self.build_position(**fields))

    def send_alarm(self, **fields):
        return self.post_alarms(self.build_alarm(**fields))

    def acknowledge_command(self, command_id):
        return self.post(f"/platform/commands/{command_id}/ack")


def post_sign_up(client, identifier, **fields):
    body = {"identifier": identifier, "password": PASSWORD, "displayName": "Rider"} | fields
    return client.post("/auth/signup", json=body)


def post_sign_in(client, identifier="rider@example.com", **fields):
    body = {"identifier": identifier, "password": PASSWORD} | fields
    return client.post("/auth/signin", json=body)


def sign_up(client, identifier, **fields):
    response = post_sign_up(client, identifier, **fields)
    return Rider(client, response.raise_for_status().json()["token"])


def sign_in(client, identifier="rider@example.com", **fields):
    response = post_sign_in(client, identifier, **fields)
    return Rider(client, response.raise_for_status().json()["token"])


def get_error(response):
    """Return the status and the code of an error response."""
    return response.status_code, response.json()["code"]


def build_ingest_result(accepted=0, duplicate=0, rejected=None):
    """Build an ingest response. `rejected` maps indexes to codes."""
    return {
        "acceptedCount": accepted,
        "duplicateCount": duplicate,
        "rejected": [{"index": index, "code": code} for index, code in (rejected or {}).items()],
    }
