"""What a real process writes to its standard output and standard error."""

import pytest

from tests.account.calls import change_password, upload_avatar
from tests.faults.ingest import IMEIS
from tests.faults.server_process import JWT_SECRET, wait_for_signal
from tests.faults.waiting import wait_until
from tests.support.clients import PASSWORD, PLATFORM_API_KEY, post_sign_in, post_sign_up

LOCATION = {"imei": IMEIS[0], "lat": 48.137154, "lng": 11.576124}
PRIVATE_VALUES = ["48.137", "11.576", PASSWORD, "$argon2", PLATFORM_API_KEY, JWT_SECRET]

# Each error quotes the whole row, as PostgreSQL's own constraint and syntax errors do.
CREATE_FAILING_TRIGGERS = """
    CREATE FUNCTION fail() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
        RAISE 'Row %', NEW USING ERRCODE = '{sqlstate}', DETAIL = NEW::text;
    END $$;
    CREATE TRIGGER fail BEFORE INSERT ON positions FOR EACH ROW EXECUTE FUNCTION fail();
    CREATE TRIGGER fail BEFORE INSERT ON alarms FOR EACH ROW EXECUTE FUNCTION fail();
    CREATE TRIGGER fail BEFORE INSERT ON users FOR EACH ROW EXECUTE FUNCTION fail();
    UPDATE devices SET last_fix_at = now() - interval '1 hour';
"""


def find_logged_values(server, *values):
    server.stop()
    return [value for value in (*PRIVATE_VALUES, *values) if value in server.read_log()]


def test_ordinary_and_refused_requests_log_nothing_private(server, fleet_owner):
    server.platform.send_position(**LOCATION)
    server.platform.send_alarm(**LOCATION)
    fleet_owner.get_position(IMEIS[0])
    change_password(fleet_owner, new_password=PASSWORD * 10)
    post_sign_in(server.client, "unknown@example.com")
    avatar_url = upload_avatar(fleet_owner).json()["avatarUrl"]
    server.client.get(avatar_url)
    # Misconfigured clients put their data in the query string.
    server.client.post("/platform/positions", params=LOCATION | {"key": PLATFORM_API_KEY})
    with server.connect_socket(f"/events?token={fleet_owner.token}") as socket:
        socket.send(f'{{"token": "{fleet_owner.token}"}}')
        wait_for_signal(socket, "ready")

    assert find_logged_values(server, fleet_owner.token, avatar_url) == []
    assert '"POST /platform/positions HTTP/1.1" 200' in server.read_log()


@pytest.mark.parametrize(
    ("sqlstate", "error_name", "expected_status"),
    [("53100", "DiskFull", 503), ("22003", "NumericValueOutOfRange", 500)],
)
def test_database_error_is_logged_by_name_without_its_row(
    server, fleet_owner, database_control, sqlstate, error_name, expected_status
):
    platform = server.platform
    platform.send_position(**LOCATION)
    database_control.connection.execute(CREATE_FAILING_TRIGGERS.format(sqlstate=sqlstate))

    responses = [
        platform.post("/platform/positions", json=platform.build_position(**LOCATION)),
        platform.post("/platform/alarms", json=platform.build_alarm(**LOCATION)),
        post_sign_up(server.client, "new@example.com"),
    ]
    wait_until(lambda: "raise_offline_alarms" in server.read_log(), "the offline job fails")

    assert [response.status_code for response in responses] == [expected_status] * 3
    assert find_logged_values(server) == []
    assert error_name in server.read_log()


def test_unexpected_exception_is_logged_by_type_and_stack_without_its_values(
    server, fleet_owner, database_control
):
    server.platform.send_alarm(**LOCATION)
    # Pydantic's error for this payload quotes the payload.
    database_control.connection.execute("""UPDATE push_messages SET payload = '{"lat": 48.137}'""")

    response = fleet_owner.get("/push/messages")

    assert response.status_code == 500
    assert find_logged_values(server, fleet_owner.token) == []
    assert "ValidationError" in server.read_log()
    assert "in list_push_messages" in server.read_log()
