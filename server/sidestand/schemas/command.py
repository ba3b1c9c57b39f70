from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from sidestand.models.command import CommandKind, CommandState
from sidestand.models.device import Sensitivity
from sidestand.schemas.base import ApiModel

VALUES_BY_KIND = {
    CommandKind.SET_SENSITIVITY: [sensitivity.value for sensitivity in Sensitivity],
    CommandKind.SET_ACC_DISARM: ["true", "false"],
}


class CreateCommandRequest(ApiModel):
    kind: CommandKind
    value: str = Field(description='A Sensitivity, or "true" or "false" for setAccDisarm.')

    @model_validator(mode="after")
    def check_value(self) -> Self:
        if self.value not in VALUES_BY_KIND[self.kind]:
            raise ValueError(f"value must be one of {VALUES_BY_KIND[self.kind]} for {self.kind}")
        return self


class Command(ApiModel):
    id: UUID
    imei: str
    kind: CommandKind
    value: str
    state: CommandState
    sent_at: datetime


class OutboundCommand(ApiModel):
    """What the server posts to the tracker platform."""

    id: UUID
    imei: str
    kind: CommandKind
    value: str
    deadline: datetime
