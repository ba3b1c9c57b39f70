"""The limits in docs/deployment.md, on a process started without any option."""

import json
from contextlib import closing
from datetime import timedelta
from http.client import HTTPConnection

import pytest
from websockets import CloseCode, ConnectionClosed

from tests.faults.server_process import wait_for_signal
from tests.faults.waiting import TIMEOUT_SECONDS
from tests.support.clients import build_ingest_result, get_error

KIB = 1024
MIB = 1024 * KIB
MAX_BATCH_SIZE = 5_000
MAX_MESSAGE_LENGTH = 1024
JSON_TYPE = "application/json"
MULTIPART_TYPE = "multipart/form-data; boundary=boundary"
FILE_PART_HEADER = (
    b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n'
)

parametrize_body_limit = pytest.mark.parametrize(
    ("path", "content_type", "limit_bytes"),
    [
        ("/auth/signin", JSON_TYPE, 64 * KIB),
        ("/devices", JSON_TYPE, 64 * KIB),
        ("/platform/positions", JSON_TYPE, 4 * MIB),
        ("/platform/alarms", JSON_TYPE, 4 * MIB),
        ("/avatar", MULTIPART_TYPE, 20 * MIB),
    ],
)


def post_unfinished_body(server, account, path, headers, content=b""):
    """Return the response's status and JSON. It can arrive only if the server stops reading."""
    authorization = {"Authorization": f"Bearer {account.get_caller(path).token}"}
    with closing(HTTPConnection("127.0.0.1", server.port, TIMEOUT_SECONDS)) as connection:
        connection.request("POST", path, content, headers | authorization)
        response = connection.getresponse()
        return response.status, json.load(response)


def build_refusal(limit_bytes):
    detail = f"The request body exceeds {limit_bytes} bytes"
    return 413, {"code": "body_too_large", "detail": detail}


def receive_close_frame(socket):
    with pytest.raises(ConnectionClosed) as raised:
        socket.recv(TIMEOUT_SECONDS)
    return raised.value.rcvd


@parametrize_body_limit
def test_declared_oversized_body_is_refused_before_it_is_sent(
    server, shared_account, path, content_type, limit_bytes
):
    headers = {"Content-Type": content_type, "Content-Length": limit_bytes + 1}

    assert post_unfinished_body(server, shared_account, path, headers) == build_refusal(limit_bytes)


@parametrize_body_limit
def test_chunked_body_is_refused_as_soon_as_it_passes_the_limit(
    server, shared_account, path, content_type, limit_bytes
):
    headers = {"Content-Type": content_type, "Transfer-Encoding": "chunked"}
    chunk = b"%x\r\n%b\r\n" % (limit_bytes + 1, FILE_PART_HEADER.ljust(limit_bytes + 1))

    result = post_unfinished_body(server, shared_account, path, headers, chunk)

    assert result == build_refusal(limit_bytes)


def test_body_of_exactly_the_limit_is_accepted(account):
    content = json.dumps(account.platform.build_position(imei=account.imei)).ljust(4 * MIB)

    response = account.platform.post(
        "/platform/positions", content=content, headers={"Content-Type": JSON_TYPE}
    )

    assert response.json() == build_ingest_result(accepted=1)


def test_largest_batch_fits_the_body_limit(account):
    platform, now = account.platform, account.platform.clock()
    times = [now + timedelta(milliseconds=index) for index in range(MAX_BATCH_SIZE)]

    result = platform.post_positions(
        [platform.build_position(imei=account.imei, ts=ts) for ts in times]
    )

    assert result == build_ingest_result(accepted=MAX_BATCH_SIZE)


@pytest.mark.parametrize("path", ["/platform/positions", "/platform/alarms"])
def test_oversized_batch_is_refused_with_its_limit(server, path):
    response = server.platform.post(path, json=[{}] * (MAX_BATCH_SIZE + 1))

    assert get_error(response) == (413, "batch_too_large")
    assert str(MAX_BATCH_SIZE) in response.json()["detail"]


def test_socket_message_of_exactly_the_limit_is_accepted(server, shared_account):
    with server.connect_socket() as socket:
        socket.send(json.dumps({"token": shared_account.rider.token}).ljust(MAX_MESSAGE_LENGTH))

        wait_for_signal(socket, "ready")


@pytest.mark.parametrize(
    "message",
    ["x" * (MAX_MESSAGE_LENGTH + 1), b"x" * (MAX_MESSAGE_LENGTH + 1), ["x" * 600] * 2, "x" * MIB],
    ids=["text", "binary", "fragmented", "compressed"],
)
def test_oversized_socket_message_is_refused_with_its_limit(server, message):
    with server.connect_socket() as socket:
        socket.send(message)

        frame = receive_close_frame(socket)

    assert frame.code == CloseCode.MESSAGE_TOO_BIG
    assert str(MAX_MESSAGE_LENGTH) in frame.reason


@pytest.mark.parametrize(
    "message",
    ['{"token": "\\u0000"}', '{"token": "\\ud800"}', '{"token": NaN}', b"\xff", "[" * 999],
)
def test_malformed_first_socket_message_is_unauthorized(server, message):
    with server.connect_socket() as socket:
        socket.send(message)

        assert receive_close_frame(socket).code == 4401


def test_socket_that_does_not_authenticate_is_closed(server):
    with server.connect_socket() as socket:
        frame = receive_close_frame(socket)

    assert (frame.code, frame.reason) == (4408, "Not authenticated within 10 s")
