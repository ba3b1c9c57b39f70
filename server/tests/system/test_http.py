import pytest

from tests.support.clients import get_error
from tests.support.databases import drop_connections

JSON_HEADERS = {"Content-Type": "application/json"}


def test_health_is_ok(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_lost_database_connection_is_a_503_and_then_recovers(client, database_url):
    client.get("/health")
    drop_connections(database_url)

    assert get_error(client.get("/health")) == (503, "database_unavailable")
    assert client.get("/health").status_code == 200


@pytest.mark.parametrize(
    ("settings_overrides", "expected"),
    [
        ({}, {"isMailEnabled": False, "renewalUrl": None}),
        (
            {
                "smtp_url": "smtp://mail.example.com",
                "mail_from": "alerts@example.com",
                "renewal_url": "https://example.com/renew",
            },
            {"isMailEnabled": True, "renewalUrl": "https://example.com/renew"},
        ),
    ],
)
def test_config_reports_the_optional_features(client, expected):
    assert client.get("/config").json() == expected


@pytest.mark.parametrize(
    ("path", "expected"),
    [("/nowhere", (404, "not_found")), ("/auth/signin", (405, "method_not_allowed"))],
)
def test_routing_errors_have_a_code(client, path, expected):
    assert get_error(client.get(path)) == expected


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"{",
        b"\xff\xfe\xfd",
        b"[" * 20_000,
        b'{"identifier": NaN, "password": 1e999}',
        b'{"identifier": "\\ud800", "password": "\\ud800"}',
    ],
    ids=["empty", "truncated", "binary", "nested", "nan", "surrogate"],
)
def test_malformed_body_is_a_validation_error(client, content):
    response = client.post("/auth/signin", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "validation_error")


def test_invalid_json_is_located(client):
    response = client.post("/auth/signin", content='{"a": 1,}', headers=JSON_HEADERS)

    assert response.json()["detail"].startswith("body: invalid JSON at character ")


@pytest.mark.parametrize(
    ("settings_overrides", "expected"),
    [({}, None), ({"cors_origins": ["https://example.com"]}, "https://example.com")],
)
def test_only_configured_origins_are_allowed(client, expected):
    response = client.get("/config", headers={"Origin": "https://example.com"})

    assert response.headers.get("Access-Control-Allow-Origin") == expected
