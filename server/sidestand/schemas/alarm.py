from datetime import UTC, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AwareDatetime, Field

from sidestand.models.alarm import Alarm as AlarmRow
from sidestand.models.alarm import AlarmType
from sidestand.models.device import Device
from sidestand.schemas.base import ApiModel

# The bounds keep the conversion to UTC within the range of datetime.
ReceiptTime = Annotated[
    AwareDatetime, Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(9000, 1, 1, tzinfo=UTC))
]


class AlarmFields(ApiModel):
    """What the alarm list and a push message both say about an alarm."""

    imei: str
    nickname: str
    type: AlarmType
    ts: datetime
    lat: float | None
    lng: float | None
    is_last_known_position: bool
    address: str | None


class Alarm(AlarmFields):
    id: UUID
    read: bool

    @classmethod
    def from_row(cls, alarm: AlarmRow, device: Device) -> Self:
        return cls(
            **alarm.model_dump(), imei=device.imei, nickname=device.nickname, read=alarm.is_read
        )


class AlarmPage(ApiModel):
    items: list[Alarm]
    next_cursor: str | None
    unread_count: int = Field(description="For the whole account, whatever the filters.")
    server_time: datetime
