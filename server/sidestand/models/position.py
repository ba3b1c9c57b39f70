from datetime import datetime

from sqlalchemy import PrimaryKeyConstraint
from sqlmodel import Field, SQLModel


class Position(SQLModel, table=True):
    """One fix.

    `device_id` has no foreign key: the check would run for every ingested row, and a cascade
    would delete a year of rows under the device's lock. Ingest holds that lock instead, and
    unbinding leaves a PositionPurge.
    """

    __tablename__ = "positions"
    # Rows of many devices interleave on disk, so a track is read from the index alone.
    __table_args__ = (
        PrimaryKeyConstraint(
            "device_id", "ts", postgresql_include=["lat", "lng", "speed_kmh", "acc_on"]
        ),
    )

    ts: datetime
    lat: float
    lng: float
    speed_kmh: float | None = None
    heading: float | None = None
    device_id: int
    acc_on: bool | None = None


class PositionPurge(SQLModel, table=True):
    """An unbound device whose positions are not yet all deleted."""

    __tablename__ = "position_purges"

    device_id: int = Field(primary_key=True, sa_column_kwargs={"autoincrement": False})
