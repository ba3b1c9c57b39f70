from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from sidestand.models.push import PushPlatform
from sidestand.schemas.alarm import AlarmFields
from sidestand.schemas.base import ApiModel, SingleLine


class RegisterPushRequest(ApiModel):
    device_token: Annotated[str, StringConstraints(min_length=1, max_length=256), SingleLine]
    platform: PushPlatform
    time_zone: str = Field(max_length=64, description="An IANA name. Unknown names read as UTC.")


class AlarmPayload(AlarmFields):
    kind: Literal["alarm"] = "alarm"
    alarm_id: UUID


class ExpiryReminderPayload(ApiModel):
    kind: Literal["expiryReminder"] = "expiryReminder"
    imei: str
    nickname: str
    remaining_days: int
    expires_at: date


class TestPayload(ApiModel):
    kind: Literal["test"] = "test"
    ts: datetime


PushPayload = AlarmPayload | ExpiryReminderPayload | TestPayload


class PushMessage(ApiModel):
    id: UUID
    payload: PushPayload = Field(discriminator="kind")
