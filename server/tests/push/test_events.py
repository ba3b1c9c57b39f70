import pytest
from starlette.websockets import WebSocketDisconnect

from sidestand import jobs
from sidestand.routes import events
from tests.support.clients import IMEI, OTHER_IMEI, PLATFORM_API_KEY, Rider, sign_in
from tests.support.databases import drop_connections

DEFAULT_HEARTBEAT_INTERVAL_SECONDS = events.HEARTBEAT_INTERVAL_SECONDS


@pytest.fixture(autouse=True)
def shorten_heartbeat(monkeypatch):
    """A missing signal then fails its test with a heartbeat, instead of blocking it."""
    monkeypatch.setattr(events, "HEARTBEAT_INTERVAL_SECONDS", 10)


def receive_types(socket, message_count=1):
    return {socket.receive_json()["type"] for _ in range(message_count)}


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as raised:
        socket.receive_json()
    return raised.value.code


def test_alarm_on_one_worker_reaches_a_socket_on_another(owner, platform, start_worker):
    with Rider(start_worker(), owner.token).open_socket() as socket:
        platform.send_alarm()

        assert receive_types(socket, 2) == {"pushAvailable", "alarmsChanged"}


def test_switched_off_alarm_signals_only_the_list(owner, platform):
    owner.patch(f"/devices/{IMEI}", json={"alertPrefs": {"wireCut": False}})
    with owner.open_socket() as socket:
        platform.send_alarm()
        platform.provision_tracker(IMEI)

        assert receive_types(socket, 2) == {"alarmsChanged", "devicesChanged"}


def test_positions_and_other_accounts_signal_nothing(owner, other_rider, platform):
    platform.provision_tracker(OTHER_IMEI)
    with owner.open_socket() as socket:
        platform.send_position()
        other_rider.bind_device(OTHER_IMEI)
        platform.send_alarm(imei=OTHER_IMEI)
        owner.post("/push/test")

        assert receive_types(socket) == {"pushAvailable"}


@pytest.mark.parametrize(
    ("method", "path", "body", "expected"),
    [
        ("POST", "/devices", {"imei": OTHER_IMEI, "nickname": "Vespa"}, {"devicesChanged"}),
        ("PATCH", f"/devices/{IMEI}", {"nickname": "Twin"}, {"devicesChanged"}),
        ("DELETE", f"/devices/{IMEI}", None, {"devicesChanged", "alarmsChanged"}),
        ("POST", "/alarms/read-all", None, {"alarmsChanged"}),
    ],
)
def test_change_by_the_owner_is_signalled(owner, platform, method, path, body, expected):
    platform.provision_tracker(OTHER_IMEI)
    with owner.open_socket() as socket:
        owner.request(method, path, json=body)

        assert receive_types(socket, len(expected)) == expected


def test_command_and_its_acknowledgement_are_signalled(owner, platform):
    with owner.open_socket() as socket:
        command = owner.send_command().json()
        assert receive_types(socket) == {"devicesChanged"}

        platform.acknowledge_command(command["id"])
        assert receive_types(socket) == {"devicesChanged"}


def test_command_timeout_is_signalled(owner, clock, run_job):
    owner.send_command()
    with owner.open_socket() as socket:
        clock.advance(seconds=60)
        run_job(jobs.fail_timed_out_commands)

        assert receive_types(socket) == {"devicesChanged"}


def test_heartbeat_interval_is_the_30_seconds_that_the_app_expects():
    assert DEFAULT_HEARTBEAT_INTERVAL_SECONDS == 30


def test_idle_socket_gets_heartbeats(rider, monkeypatch):
    monkeypatch.setattr(events, "HEARTBEAT_INTERVAL_SECONDS", 0.2)

    with rider.open_socket() as socket:
        assert receive_types(socket, 2) == {"heartbeat"}


@pytest.mark.parametrize("text", ['{"token": "x"}', f'{{"token": "{PLATFORM_API_KEY}"}}', "[]", ""])
def test_invalid_first_message_closes_with_4401(client, text):
    with client.websocket_connect("/events") as socket:
        socket.send_text(text)

        assert receive_close_code(socket) == 4401


def test_signed_out_token_closes_with_4401(client, rider):
    rider.post("/auth/signout")

    with client.websocket_connect("/events") as socket:
        socket.send_json({"token": rider.token})

        assert receive_close_code(socket) == 4401


def test_silent_client_closes_with_4408(client, monkeypatch):
    monkeypatch.setattr(events, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    with client.websocket_connect("/events") as socket:
        assert receive_close_code(socket) == 4408


def test_oversized_message_closes_with_1009(rider):
    with rider.open_socket() as socket:
        socket.send_text("x" * 1025)

        assert receive_close_code(socket) == 1009


def test_sign_out_closes_only_the_socket_of_that_session(client, owner):
    second_phone = sign_in(client)
    with owner.open_socket() as kept_socket, second_phone.open_socket() as revoked_socket:
        second_phone.post("/auth/signout")
        owner.post("/push/test")

        assert receive_close_code(revoked_socket) == 4401
        assert receive_types(kept_socket) == {"pushAvailable"}


def test_idle_socket_checks_its_session_periodically(rider, clock, monkeypatch):
    monkeypatch.setattr(events, "SESSION_CHECK_INTERVAL_SECONDS", 0.01)

    with rider.open_socket() as socket:
        clock.advance(days=181)

        assert receive_close_code(socket) == 4401


def test_socket_is_told_to_fetch_and_keeps_working_after_a_database_restart(owner, database_url):
    with owner.open_socket() as socket:
        drop_connections(database_url)
        assert receive_types(socket, 3) == {"pushAvailable", "alarmsChanged", "devicesChanged"}

        owner.post("/push/test")
        assert receive_types(socket) == {"pushAvailable"}
