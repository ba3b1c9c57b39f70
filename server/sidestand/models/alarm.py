from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel

from sidestand.models.columns import build_enum_column


class AlarmType(StrEnum):
    VIBRATION = "vibration"
    WIRE_CUT = "wireCut"
    OFFLINE = "offline"
    LOW_VOLTAGE = "lowVoltage"


class Alarm(SQLModel, table=True):
    __tablename__ = "alarms"
    __table_args__ = (
        Index("ix_alarms_owner_id_ts", "owner_id", "ts", "id"),
        Index("ix_alarms_device_id_type_ts", "device_id", "type", "ts"),
        Index("ix_alarms_device_id_report_key", "device_id", "report_key"),
        Index("ix_alarms_unread", "device_id", postgresql_where=text("NOT is_read")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    device_id: int = Field(foreign_key="devices.id", ondelete="CASCADE")
    # A copy of the device's owner, so that one index pages through all of an account's alarms.
    owner_id: UUID
    type: AlarmType = Field(sa_column=build_enum_column(AlarmType))
    ts: datetime
    received_at: datetime = Field(index=True)
    # The time as reported, which identifies a retry even when `ts` is the receipt time.
    report_key: str
    lat: float | None = None
    lng: float | None = None
    is_last_known_position: bool = False
    address: str | None = None
    is_read: bool = False
