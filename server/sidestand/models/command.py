from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel

from sidestand.models.columns import build_enum_column, build_sequence_column


class CommandKind(StrEnum):
    SET_SENSITIVITY = "setSensitivity"
    SET_ACC_DISARM = "setAccDisarm"


class CommandState(StrEnum):
    SENT = auto()
    ACKED = auto()
    FAILED = auto()


class Command(SQLModel, table=True):
    __tablename__ = "commands"
    __table_args__ = (Index("ix_commands_sent", "imei", postgresql_where=text("state = 'sent'")),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    sequence_number: int = Field(default=None, sa_column=build_sequence_column())
    imei: str
    # None for a restore command: one that the server sends by itself and the app never shows.
    device_id: int | None = Field(
        default=None, foreign_key="devices.id", ondelete="CASCADE", index=True
    )
    kind: CommandKind = Field(sa_column=build_enum_column(CommandKind))
    value: str
    state: CommandState = Field(
        default=CommandState.SENT, sa_column=build_enum_column(CommandState)
    )
    sent_at: datetime
    # When to post the command to the tracker platform. None once the platform has accepted it.
    next_attempt_at: datetime | None
