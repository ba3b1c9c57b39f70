from sidestand.schemas.account import CurrentPassword, Identifier, NewPassword, PhoneRegion
from sidestand.schemas.base import ApiModel
from sidestand.schemas.email import Code


class ChangePasswordRequest(ApiModel):
    current_password: CurrentPassword
    new_password: NewPassword


class PasswordResetRequest(ApiModel):
    identifier: Identifier
    phone_region: PhoneRegion | None = None


class ResetPasswordRequest(PasswordResetRequest):
    code: Code
    new_password: NewPassword
