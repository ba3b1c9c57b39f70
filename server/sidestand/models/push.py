from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import JSON, Index
from sqlmodel import Field, SQLModel

from sidestand.models.columns import build_enum_column, build_sequence_column


class PushPlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()


class PushRegistration(SQLModel, table=True):
    __tablename__ = "push_registrations"

    session_id: UUID = Field(primary_key=True, foreign_key="user_sessions.id", ondelete="CASCADE")
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    device_token: str = Field(index=True, repr=False)
    platform: PushPlatform = Field(sa_column=build_enum_column(PushPlatform))
    # A valid IANA name.
    time_zone: str
    updated_at: datetime


class PushMessage(SQLModel, table=True):
    """A message that one phone has not acknowledged yet."""

    __tablename__ = "push_messages"
    __table_args__ = (Index("ix_push_messages_queue", "session_id", "sequence_number"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    sequence_number: int = Field(default=None, sa_column=build_sequence_column())
    session_id: UUID = Field(foreign_key="push_registrations.session_id", ondelete="CASCADE")
    # None for a test message.
    device_id: int | None = Field(
        default=None, foreign_key="devices.id", ondelete="CASCADE", index=True
    )
    payload: dict[str, Any] = Field(sa_type=JSON)
    created_at: datetime = Field(index=True)
