"""The base class of request and response bodies, and the field types that they share."""

import re
from typing import Annotated

from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

from sidestand.errors import ErrorCode

IMEI_PATTERN = r"^[0-9]{15}$"
IMEI_SEPARATORS = re.compile(r"[\s\-\u2010-\u2015]")
CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f-\x9f\u2028\u2029]")


class ApiModel(BaseModel):
    """A body whose JSON keys are camelCase. Every field of a response is always present."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        json_schema_serialization_defaults_required=True,
    )


class ErrorResponse(ApiModel):
    code: ErrorCode
    detail: str


def normalize_imei(value: object) -> object:
    """Remove separators, and restore the leading zeros that a JSON number cannot carry."""
    if isinstance(value, str):
        return value if value.isdigit() else IMEI_SEPARATORS.sub("", value)
    return f"{value:015d}" if type(value) is int and value >= 10**12 else value


def reject_control_characters(value: str) -> str:
    if CONTROL_CHARACTERS.search(value):
        raise ValueError("must not contain line breaks or other control characters")
    return value


Imei = Annotated[str, StringConstraints(pattern=IMEI_PATTERN), BeforeValidator(normalize_imei)]
SingleLine = AfterValidator(reject_control_characters)


def build_avatar_url(avatar_name: str | None) -> str | None:
    return None if avatar_name is None else f"/avatars/{avatar_name}"
