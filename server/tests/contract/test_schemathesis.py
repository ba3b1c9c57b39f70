"""Requests that Schemathesis generates from the OpenAPI file, both valid and invalid."""

import re

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from sidestand.cli import OPENAPI_PATH
from sidestand.schemas.base import IMEI_PATTERN
from tests.faults.waiting import TIMEOUT_SECONDS

CONFIG = schemathesis.Config.from_dict(
    {
        "seed": 1,
        "generation": {"max-examples": 25, "database": "none", "with-security-parameters": False},
        # Other methods on a path are other operations, which could delete the account.
        "phases": {"coverage": {"unexpected-methods": []}},
    }
)
SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH, config=CONFIG)
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@pytest.fixture
def http_session():
    with requests.Session() as session:
        session.trust_env = False
        session.headers["Connection"] = "close"
        yield session


def replace_imeis(value, imei):
    """A generated IMEI belongs to no device, so its request would end at the look-up."""
    if isinstance(value, dict):
        return {key: replace_imeis(item, imei) for key, item in value.items()}
    if isinstance(value, list):
        return [replace_imeis(item, imei) for item in value]
    return imei if isinstance(value, str) and re.fullmatch(IMEI_PATTERN, value) else value


@SCHEMA.parametrize()
@settings(
    deadline=None, suppress_health_check=list(HealthCheck), phases=set(Phase) - {Phase.shrink}
)
def test_generated_request_gets_a_documented_response(
    case, server, account, http_session, reset_rate_limits
):
    reset_rate_limits()
    case.path_parameters = replace_imeis(dict(case.path_parameters), account.imei)
    case.query = replace_imeis(dict(case.query), account.imei)
    case.body = replace_imeis(case.body, account.imei)
    headers = {"Authorization": f"Bearer {account.get_caller(case.path).token}"}

    case.call_and_validate(
        server.url, http_session, headers, checks=CHECKS, timeout=TIMEOUT_SECONDS
    )
