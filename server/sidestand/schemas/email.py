from typing import Annotated, Self

from pydantic import StringConstraints, model_validator

from sidestand.schemas.account import CurrentPassword, Identifier
from sidestand.schemas.base import ApiModel

# Six digits. Spaces and dashes are ignored, and any other text is a wrong code.
Code = Annotated[str, StringConstraints(max_length=32)]


class EmailConfirmationRequest(ApiModel):
    """Empty for the account's own address. A new `email` requires `currentPassword`."""

    email: Identifier | None = None
    current_password: CurrentPassword | None = None

    @model_validator(mode="after")
    def check_password_is_present(self) -> Self:
        if self.email is not None and self.current_password is None:
            raise ValueError("email requires currentPassword")
        return self


class ConfirmEmailRequest(ApiModel):
    code: Code
