"""The checks that position and alarm records share."""

from collections.abc import Callable, Iterable, Sequence
from datetime import date, datetime, timedelta
from enum import Enum, auto
from typing import TypeVar

from pydantic import ValidationError

from sidestand.errors import ApiError, ErrorCode
from sidestand.schemas.platform import MAX_BATCH_SIZE, IngestResult, RejectCode, RejectedRecord
from sidestand.services.expiry import is_expired

Record = TypeVar("Record")

# The reject code of each rejected record, by its index in the batch.
Rejections = dict[int, RejectCode]

MAX_CLOCK_SKEW = timedelta(minutes=5)

REJECT_CODE_BY_FIELD: dict[str | int, RejectCode] = {
    "imei": RejectCode.INVALID_IMEI,
    "type": RejectCode.INVALID_TYPE,
    "ts": RejectCode.INVALID_TIME,
    "lat": RejectCode.INVALID_COORDINATES,
    "lng": RejectCode.INVALID_COORDINATES,
}


class Acceptance(Enum):
    NEW = auto()
    DUPLICATE = auto()


Outcome = Acceptance | RejectCode


def get_batch(body: object) -> Sequence[object]:
    """Return the records of a request body, which is one record or an array of them."""
    if isinstance(body, dict):
        return [body]
    if not isinstance(body, list):
        raise ApiError(
            ErrorCode.VALIDATION_ERROR,
            "body: must be a JSON object or array, sent with Content-Type: application/json",
        )
    if len(body) > MAX_BATCH_SIZE:
        raise ApiError(
            ErrorCode.BATCH_TOO_LARGE,
            f"The batch has {len(body)} records; the limit is {MAX_BATCH_SIZE}",
        )
    return body


def parse_batch(
    batch: Sequence[object], parse_record: Callable[[object], Record | RejectCode]
) -> tuple[dict[int, Record], Rejections]:
    """Parse each record by itself, so that a bad one does not fail the batch."""
    records: dict[int, Record] = {}
    rejections: Rejections = {}
    for index, value in enumerate(batch):
        try:
            record = parse_record(value)
        except ValidationError as error:
            record = get_reject_code(error)
        if isinstance(record, RejectCode):
            rejections[index] = record
        else:
            records[index] = record
    return records, rejections


def get_reject_code(error: ValidationError) -> RejectCode:
    first_error = error.errors()[0]
    if first_error["type"] == "timezone_aware":
        return RejectCode.MISSING_TIME_ZONE
    field_name = first_error["loc"][0] if first_error["loc"] else ""
    return REJECT_CODE_BY_FIELD.get(field_name, RejectCode.INVALID_RECORD)


def find_binding_rejection(
    ts: datetime, history_starts_at: datetime | None, expires_at: date, today: date
) -> RejectCode | None:
    """Return why a bound device may not store a record dated `ts`, if it may not."""
    if is_expired(expires_at, today):
        return RejectCode.SERVICE_EXPIRED
    if history_starts_at is not None and ts < history_starts_at:
        return RejectCode.BEFORE_BINDING
    return None


def has_fix(lat: float, lng: float) -> bool:
    """A receiver without a satellite fix reports 0, 0."""
    return lat != 0 or lng != 0


def build_result(outcomes: Sequence[Outcome]) -> IngestResult:
    return IngestResult(
        accepted_count=outcomes.count(Acceptance.NEW),
        duplicate_count=outcomes.count(Acceptance.DUPLICATE),
        rejected=[
            RejectedRecord(index=index, code=outcome)
            for index, outcome in enumerate(outcomes)
            if isinstance(outcome, RejectCode)
        ],
    )


def list_outcomes(
    record_count: int, rejections: Rejections, duplicate_indices: Iterable[int]
) -> list[Outcome]:
    outcomes: list[Outcome] = [Acceptance.NEW] * record_count
    for index in duplicate_indices:
        outcomes[index] = Acceptance.DUPLICATE
    for index, code in rejections.items():
        outcomes[index] = code
    return outcomes
