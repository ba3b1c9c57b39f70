from typing import Literal

from sidestand.schemas.base import ApiModel


class Health(ApiModel):
    status: Literal["ok"] = "ok"


class ServerConfig(ApiModel):
    is_mail_enabled: bool
    renewal_url: str | None
