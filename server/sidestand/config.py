"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated, Self
from zoneinfo import ZoneInfo

from pydantic import (
    AnyUrl,
    Field,
    HttpUrl,
    SecretStr,
    UrlConstraints,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

Secret = Annotated[SecretStr, Field(min_length=32)]
SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


class DatabaseSettings(BaseSettings):
    """The settings that migrations and command-line tools need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgresql://", repr=False)


class Settings(DatabaseSettings):
    """The settings of the HTTP server."""

    jwt_secret: Secret
    platform_api_key: Secret
    tracker_platform_url: HttpUrl
    tracker_platform_token: SecretStr | None = None
    upload_directory: Path
    smtp_url: SmtpUrl | None = Field(default=None, repr=False)
    mail_from: str | None = None
    renewal_url: HttpUrl | None = None
    service_time_zone: ZoneInfo = ZoneInfo("UTC")
    cors_origins: Annotated[list[str], NoDecode] = []

    @property
    def is_mail_enabled(self) -> bool:
        return self.smtp_url is not None

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: object) -> object:
        """Accept a comma-separated list."""
        return value.replace(",", " ").split() if isinstance(value, str) else value

    @model_validator(mode="after")
    def check_mail_settings(self) -> Self:
        if (self.smtp_url is None) != (self.mail_from is None):
            raise ValueError("SMTP_URL and MAIL_FROM must be set together")
        return self
