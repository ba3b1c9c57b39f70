from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class User(SQLModel, table=True):
    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # Lower case. An account has an e-mail address, a phone number or both.
    email: str | None = Field(default=None, unique=True)
    email_confirmed_at: datetime | None = None
    # E.164.
    phone_number: str | None = Field(default=None, unique=True)
    password_hash: str = Field(repr=False)
    display_name: str
    avatar_name: str | None = None
    created_at: datetime


class UserSession(SQLModel, table=True):
    """One signed-in phone. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    last_used_at: datetime
