"""Keeps tokens, passwords and coordinates out of the log, whichever library writes the record.

An exception's message can quote any value: PostgreSQL quotes the failing row, and Pydantic the
invalid input. The log therefore gets an exception's type and stack, but not its message.
"""

import logging
import re
import traceback
from collections.abc import Iterator

import psycopg
from sqlalchemy.exc import DBAPIError

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s: %(message)s"
# These have their own handlers, and do not propagate to the root logger.
UVICORN_LOGGER_NAMES = ("uvicorn.access", "uvicorn.error")
# An avatar's name is all that protects it.
PRIVATE_URL_PART = re.compile(r"(?<=^/avatars/).+|(?<=\?).+")


def configure_logging() -> None:
    logging.basicConfig(format=LOG_FORMAT)
    for filterer in (*logging.root.handlers, *map(logging.getLogger, UVICORN_LOGGER_NAMES)):
        filterer.addFilter(redact_record)


def redact_record(record: logging.LogRecord) -> bool:
    """Rewrite `record` in place. No record is dropped."""
    if isinstance(record.args, tuple):
        record.args = tuple(map(redact_argument, record.args))
    if record.exc_info and (error := record.exc_info[1]):
        record.exc_text = "".join(format_traceback(error, set())).rstrip()
        record.exc_info = None
        if record.name == "asyncio":
            # The lines after the first hold the repr of the task, with its exception.
            record.msg = record.msg.partition("\n")[0]
    return True


def redact_argument(argument: object) -> object:
    if isinstance(argument, str) and argument.startswith("/"):
        return PRIVATE_URL_PART.sub("...", argument)
    if isinstance(argument, DBAPIError | psycopg.Error):
        return describe_error(argument)
    return argument


def format_traceback(error: BaseException, visited_ids: set[int]) -> Iterator[str]:
    """Yield the stack and the description of `error`, after those of the errors behind it."""
    visited_ids.add(id(error))
    members = error.exceptions if isinstance(error, BaseExceptionGroup) else ()
    for cause in (error.__cause__ or error.__context__, *members):
        if cause is not None and id(cause) not in visited_ids:
            yield from format_traceback(cause, visited_ids)
    yield "Traceback (most recent call last):\n"
    yield from traceback.format_tb(error.__traceback__)
    yield f"{describe_error(error)}\n"


def describe_error(error: BaseException) -> str:
    """Return the type of `error`, with those of its details that cannot hold a user's data."""
    if isinstance(error, DBAPIError) and error.orig:
        error = error.orig
    name = f"{type(error).__module__}.{type(error).__qualname__}"
    if isinstance(error, psycopg.Error) and error.sqlstate:
        details = (error.sqlstate, error.diag.table_name, error.diag.constraint_name)
        return f"{name}: {' '.join(filter(None, details))}"
    # Without a SQLSTATE, an OperationalError is about the connection and not about a statement.
    if isinstance(error, psycopg.OperationalError):
        return f"{name}: {error}"
    if isinstance(error, OSError):
        return f"{name}: {error.strerror}"
    return name
