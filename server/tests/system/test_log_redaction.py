import asyncio
import logging

import psycopg
import pytest

from sidestand.logs import configure_logging

COORDINATE = "48.137154"

logger = logging.getLogger(__name__)


@pytest.fixture(autouse=True)
def configure_redaction(caplog):
    configure_logging()


def build_chained_error():
    error = RuntimeError()
    error.__cause__ = ValueError(COORDINATE)
    return error


@pytest.mark.parametrize(
    "error",
    [ValueError(COORDINATE), build_chained_error(), ExceptionGroup("", [ValueError(COORDINATE)])],
    ids=["direct", "cause", "group"],
)
def test_exception_is_logged_without_its_message(caplog, error):
    logger.error("Failed", exc_info=error)

    assert "ValueError" in caplog.text
    assert COORDINATE not in caplog.text


def test_unretrieved_exception_is_logged_without_its_message(caplog):
    with asyncio.Runner() as runner:
        runner.get_loop().create_future().set_exception(ValueError(COORDINATE))

    assert "Future exception was never retrieved" in caplog.text
    assert COORDINATE not in caplog.text


def test_connection_error_keeps_its_message(caplog):
    logger.warning("No connection: %s", psycopg.OperationalError("Connection refused"))

    assert "psycopg.OperationalError: Connection refused" in caplog.text


def test_file_error_keeps_its_cause_but_not_its_path(caplog):
    logger.error("Failed", exc_info=PermissionError(13, "Permission denied", "avatar.jpg"))

    assert "PermissionError: Permission denied" in caplog.text
    assert "avatar.jpg" not in caplog.text
