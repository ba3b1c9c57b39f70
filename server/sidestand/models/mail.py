from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import PrimaryKeyConstraint
from sqlmodel import Field, SQLModel

from sidestand.models.alarm import AlarmType
from sidestand.models.columns import build_enum_column


class CodePurpose(StrEnum):
    CONFIRM_EMAIL = auto()
    RESET_PASSWORD = auto()


class EmailCode(SQLModel, table=True):
    """The newest code that an account was mailed for one purpose."""

    __tablename__ = "email_codes"
    __table_args__ = (PrimaryKeyConstraint("user_id", "purpose"),)

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    purpose: CodePurpose = Field(sa_column=build_enum_column(CodePurpose))
    # The address that the code was mailed to.
    email: str
    code_hash: str = Field(repr=False)
    attempt_count: int
    expires_at: datetime


class BackupMailState(SQLModel, table=True):
    """How far the alarms of one device and type have been mailed."""

    __tablename__ = "backup_mail_states"
    __table_args__ = (PrimaryKeyConstraint("device_id", "type"),)

    device_id: int = Field(foreign_key="devices.id", ondelete="CASCADE")
    type: AlarmType = Field(sa_column=build_enum_column(AlarmType))
    # Alarms whose `received_at` is at or before this were mailed, or needed no mail.
    handled_until: datetime
    # The end of a worker's lease, of a retry delay or of the interval between two mails.
    next_attempt_at: datetime
