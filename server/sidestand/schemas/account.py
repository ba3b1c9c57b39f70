from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import StringConstraints

from sidestand.models.user import User as UserRow
from sidestand.schemas.base import ApiModel, SingleLine, build_avatar_url

DisplayName = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=30), SingleLine
]
Identifier = Annotated[str, StringConstraints(max_length=320)]
# An ISO 3166-1 region. Other values matter only for a phone number without a country code.
PhoneRegion = Annotated[str, StringConstraints(max_length=8)]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=128)]
CurrentPassword = Annotated[str, StringConstraints(max_length=128)]


class SignUpRequest(ApiModel):
    identifier: Identifier
    password: NewPassword
    display_name: DisplayName
    phone_region: PhoneRegion | None = None


class SignInRequest(ApiModel):
    identifier: Identifier
    password: CurrentPassword
    phone_region: PhoneRegion | None = None


class UpdateAccountRequest(ApiModel):
    display_name: DisplayName


class User(ApiModel):
    id: UUID
    display_name: str
    avatar_url: str | None
    created_at: datetime
    email: str | None
    phone_number: str | None
    is_email_confirmed: bool

    @classmethod
    def from_row(cls, user: UserRow) -> Self:
        return cls(
            id=user.id,
            display_name=user.display_name,
            avatar_url=build_avatar_url(user.avatar_name),
            created_at=user.created_at,
            email=user.email,
            phone_number=user.phone_number,
            is_email_confirmed=user.email_confirmed_at is not None,
        )


class AuthResponse(ApiModel):
    token: str
    user: User
