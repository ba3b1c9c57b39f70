"""The one error type that services raise, and the HTTP status of each code."""

from enum import StrEnum, auto
from http import HTTPStatus


class ErrorCode(StrEnum):
    """The stable identifier of an error."""

    ALARM_NOT_FOUND = auto()
    BATCH_TOO_LARGE = auto()
    BODY_TOO_LARGE = auto()
    COMMAND_NOT_FOUND = auto()
    COMMAND_PENDING = auto()
    DATABASE_UNAVAILABLE = auto()
    DEVICE_ALREADY_BOUND = auto()
    DEVICE_ALREADY_OWNED = auto()
    DEVICE_LIMIT_REACHED = auto()
    DEVICE_NOT_FOUND = auto()
    EMAIL_TAKEN = auto()
    IDENTIFIER_TAKEN = auto()
    IMAGE_DIMENSIONS_TOO_LARGE = auto()
    IMAGE_TOO_LARGE = auto()
    INTERNAL_ERROR = auto()
    INVALID_CODE = auto()
    INVALID_CREDENTIALS = auto()
    INVALID_IDENTIFIER = auto()
    INVALID_IMAGE = auto()
    MAIL_DISABLED = auto()
    MAIL_UNAVAILABLE = auto()
    METHOD_NOT_ALLOWED = auto()
    NOT_FOUND = auto()
    PUSH_REGISTRATION_NOT_FOUND = auto()
    RANGE_REVERSED = auto()
    RANGE_TOO_LONG = auto()
    RATE_LIMITED = auto()
    SERVICE_EXPIRED = auto()
    UNAUTHORIZED = auto()
    VALIDATION_ERROR = auto()
    WRONG_PASSWORD = auto()


STATUS_BY_CODE = {
    ErrorCode.ALARM_NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.BATCH_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.BODY_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.COMMAND_NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.COMMAND_PENDING: HTTPStatus.CONFLICT,
    ErrorCode.DATABASE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.DEVICE_ALREADY_BOUND: HTTPStatus.CONFLICT,
    ErrorCode.DEVICE_ALREADY_OWNED: HTTPStatus.CONFLICT,
    ErrorCode.DEVICE_LIMIT_REACHED: HTTPStatus.CONFLICT,
    ErrorCode.DEVICE_NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.EMAIL_TAKEN: HTTPStatus.CONFLICT,
    ErrorCode.IDENTIFIER_TAKEN: HTTPStatus.CONFLICT,
    ErrorCode.IMAGE_DIMENSIONS_TOO_LARGE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.IMAGE_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.INVALID_CODE: HTTPStatus.BAD_REQUEST,
    ErrorCode.INVALID_CREDENTIALS: HTTPStatus.UNAUTHORIZED,
    ErrorCode.INVALID_IDENTIFIER: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.INVALID_IMAGE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.MAIL_DISABLED: HTTPStatus.CONFLICT,
    ErrorCode.MAIL_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.PUSH_REGISTRATION_NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.RANGE_REVERSED: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.RANGE_TOO_LONG: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.SERVICE_EXPIRED: HTTPStatus.FORBIDDEN,
    ErrorCode.UNAUTHORIZED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.VALIDATION_ERROR: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.WRONG_PASSWORD: HTTPStatus.FORBIDDEN,
}


class ApiError(Exception):
    """A refusal that the client receives as `{code, detail}`."""

    def __init__(self, code: ErrorCode, detail: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.headers = headers
