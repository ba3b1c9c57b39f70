from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, Column, String
from sqlmodel import Field, Relationship, SQLModel

from sidestand.models.columns import build_enum_column


class Sensitivity(StrEnum):
    SENSITIVE = auto()
    MEDIUM = auto()
    DULL = auto()


DEFAULT_SENSITIVITY = Sensitivity.MEDIUM
DEFAULT_ACC_DISARM = False
DEFAULT_NOMINAL_VOLTAGE = 12


class Tracker(SQLModel, table=True):
    """A provisioned unit. It outlives its bindings and holds nothing about an owner."""

    __tablename__ = "trackers"

    imei: str = Field(primary_key=True)
    # The last day of service, in SERVICE_TIME_ZONE.
    expires_at: date
    nominal_voltage: int = DEFAULT_NOMINAL_VOLTAGE
    has_been_bound: bool = False
    # When a renewal last ended a period of expiry, during which no fix was stored.
    service_resumed_at: datetime | None = None


class Device(SQLModel, table=True):
    """One binding of a tracker to an account, with its settings and its latest state.

    History is keyed by `id`, which is new for each binding, so no query can return a previous
    owner's rows.
    """

    __tablename__ = "devices"
    # Each fix rewrites the row. Free space, and no index on the state, keep that a HOT update.
    __table_args__ = ({"postgresql_with": {"fillfactor": 50}},)

    # PostgreSQL assigns the value on insert.
    id: int = Field(default=None, primary_key=True)
    imei: str = Field(foreign_key="trackers.imei", unique=True)
    owner_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    # Earlier records are rejected. None for a tracker's first binding.
    history_starts_at: datetime | None = None

    nickname: str
    avatar_name: str | None = None
    # The AlarmType values that are stored but neither pushed nor mailed.
    muted_alarm_types: list[str] = Field(
        default_factory=list, sa_column=Column(ARRAY(String), nullable=False)
    )
    # The values that the tracker has acknowledged.
    sensitivity: Sensitivity = Field(
        default=DEFAULT_SENSITIVITY, sa_column=build_enum_column(Sensitivity)
    )
    acc_disarm: bool = DEFAULT_ACC_DISARM

    last_fix_at: datetime | None = None
    lat: float | None = None
    lng: float | None = None
    speed_kmh: float | None = None
    heading: float | None = None
    acc_on: bool | None = None
    voltage: float | None = None
    # The first fix of the current Moving or Parked period.
    status_since: datetime | None = None
    status_lat: float | None = None
    status_lng: float | None = None

    # True from an offline alarm until the fix that ends its outage, dated `outage_ended_at`.
    is_outage_reported: bool = False
    outage_ended_at: datetime | None = None
    # The last expiry reminder: the date that it was about, and its threshold (30, 7 or 1).
    reminded_expires_at: date | None = None
    reminded_threshold_days: int | None = None

    tracker: Tracker = Relationship(sa_relationship_kwargs={"lazy": "joined", "innerjoin": True})
