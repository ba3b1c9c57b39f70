"""Bodies that the tracker platform sends and receives."""

from datetime import date
from enum import StrEnum, auto
from typing import Annotated, Any

from pydantic import AfterValidator, AwareDatetime, BeforeValidator, Field
from pydantic.dataclasses import dataclass

from sidestand.models.alarm import AlarmType
from sidestand.schemas.base import ApiModel, Imei

MAX_BATCH_SIZE = 5_000


def discard_negative(value: float) -> float | None:
    """Trackers send -1 for a reading that they do not have."""
    return None if value < 0 else value


def reject_boolean(value: object) -> object:
    """Pydantic accepts numeric strings, which platforms send, but also reads `false` as 0."""
    if isinstance(value, bool):
        raise ValueError("must be a number, not a boolean")
    return value


NotBoolean = BeforeValidator(reject_boolean)
Latitude = Annotated[float, Field(ge=-90, le=90), NotBoolean]
Longitude = Annotated[float, Field(ge=-180, le=180), NotBoolean]
Reading = Annotated[float, Field(le=1_000), NotBoolean, AfterValidator(discard_negative)]
Heading = Annotated[float, Field(le=360), NotBoolean, AfterValidator(discard_negative)]


class ProvisionRequest(ApiModel):
    expires_at: date = Field(description="The last day of service.")
    nominal_voltage: int | None = Field(
        default=None, ge=1, le=1_000, description="If omitted: 12 at first, then unchanged."
    )


class Tracker(ApiModel):
    imei: str
    expires_at: date
    nominal_voltage: int


# Ingest reads and writes the fields of a dataclass several times faster than those of a model.
@dataclass(slots=True, config=ApiModel.model_config)
class PositionRecord:
    imei: Imei
    ts: Annotated[
        AwareDatetime, Field(description="ISO 8601 with a zone, or epoch seconds or milliseconds.")
    ]
    lat: Latitude
    lng: Longitude
    speed_kmh: Reading | None = None
    heading: Heading | None = None
    acc_on: bool | None = None
    voltage: Reading | None = None


class AlarmRecord(ApiModel):
    """The time and coordinates are read leniently: an alarm is never rejected for them."""

    imei: Imei
    type: AlarmType
    ts: Any = Field(default=None, description="As a position's. If unusable: the receipt time.")
    lat: Any = Field(default=None, description="Degrees. If unusable: the last known position.")
    lng: Any = Field(default=None, description="Degrees. If unusable: the last known position.")


class RejectCode(StrEnum):
    ACC_DISARMED = auto()
    BEFORE_BINDING = auto()
    DEVICE_NOT_BOUND = auto()
    FUTURE_TIME = auto()
    INVALID_COORDINATES = auto()
    INVALID_IMEI = auto()
    INVALID_RECORD = auto()
    INVALID_TIME = auto()
    INVALID_TYPE = auto()
    MISSING_TIME_ZONE = auto()
    NO_FIX = auto()
    SERVICE_EXPIRED = auto()


class RejectedRecord(ApiModel):
    index: int
    code: RejectCode


class IngestResult(ApiModel):
    accepted_count: int
    duplicate_count: int
    rejected: list[RejectedRecord]
