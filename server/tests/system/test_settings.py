import os

import pytest
from pydantic import ValidationError

from sidestand.config import Settings

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql://localhost/sidestand",
    "JWT_SECRET": "j" * 32,
    "PLATFORM_API_KEY": "p" * 32,
    "TRACKER_PLATFORM_URL": "https://platform.example.com",
    "UPLOAD_DIRECTORY": "uploads",
}


@pytest.fixture
def environment(monkeypatch):
    variables = dict(REQUIRED_VARIABLES)
    monkeypatch.setattr(os, "environ", variables)
    return variables


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_required_setting_has_no_default(environment, name):
    del environment[name]

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("JWT_SECRET", "s" * 31),
        ("PLATFORM_API_KEY", "s" * 31),
        ("DATABASE_URL", "mysql://user:secret@localhost/sidestand"),
        ("SMTP_URL", "smtp://user:secret@mail.example.com"),
    ],
)
def test_invalid_secret_setting_is_named_but_not_echoed(environment, name, value):
    environment[name] = value

    with pytest.raises(ValidationError, match=f"(?i){name}") as raised:
        Settings()

    assert value not in str(raised.value)


def test_empty_optional_setting_is_unset(environment):
    environment |= {"SMTP_URL": "", "RENEWAL_URL": ""}

    assert (Settings().is_mail_enabled, Settings().renewal_url) == (False, None)


def test_origins_are_separated_by_commas(environment):
    environment["CORS_ORIGINS"] = "https://a.example.com, https://b.example.com"

    assert Settings().cors_origins == ["https://a.example.com", "https://b.example.com"]
