"""Turns every failure into `{code, detail}`. No handler echoes the request's values."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from sidestand.database import DATABASE_UNAVAILABLE_ERRORS
from sidestand.errors import STATUS_BY_CODE, ApiError, ErrorCode

MAX_REPORTED_FIELD_ERRORS = 5

CODE_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ErrorCode.UNAUTHORIZED,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.BODY_TOO_LARGE,
}

logger = logging.getLogger(__name__)


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
    for error_class in DATABASE_UNAVAILABLE_ERRORS:
        app.exception_handler(error_class)(handle_database_error)
    app.exception_handler(Exception)(handle_unexpected_error)
    app.add_middleware(BodyLimitErrorMiddleware)


def build_error_response(error: ApiError) -> JSONResponse:
    status = STATUS_BY_CODE[error.code]
    response = JSONResponse({"code": error.code, "detail": error.detail}, status, error.headers)
    if status is HTTPStatus.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
    return build_error_response(error)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    detail = "; ".join(
        describe_field_error(item) for item in error.errors()[:MAX_REPORTED_FIELD_ERRORS]
    )
    return build_error_response(ApiError(ErrorCode.VALIDATION_ERROR, detail))


def describe_field_error(error: ErrorDetails) -> str:
    if error["type"] == "json_invalid":
        return f"body: invalid JSON at character {error['loc'][-1]}: {error['ctx']['error']}"
    return f"{'.'.join(map(str, error['loc']))}: {error['msg']}"


async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
    code = CODE_BY_STATUS.get(error.status_code, ErrorCode.VALIDATION_ERROR)
    if code is ErrorCode.BODY_TOO_LARGE:
        return build_body_too_large_response(request.scope)
    return build_error_response(ApiError(code, error.detail, dict(error.headers or {})))


async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
    logger.warning("A request could not use the database: %s", error)
    detail = "The database is unavailable; repeat the request"
    return build_error_response(
        ApiError(ErrorCode.DATABASE_UNAVAILABLE, detail, headers={"Retry-After": "1"})
    )


async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
    return build_error_response(
        ApiError(ErrorCode.INTERNAL_ERROR, "The server's log has the cause")
    )


def build_body_too_large_response(scope: Scope) -> JSONResponse:
    detail = f"The request body exceeds {scope[MAX_BODY_SIZE_SCOPE_KEY]} bytes"
    return build_error_response(ApiError(ErrorCode.BODY_TOO_LARGE, detail))


class BodyLimitErrorMiddleware:
    """Replaces Starlette's plain-text 413, which bypasses the exception handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if is_plain_text_413(message):
                is_replaced = True
                await build_body_too_large_response(scope)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)


def is_plain_text_413(message: Message) -> bool:
    return message.get("status") == HTTPStatus.REQUEST_ENTITY_TOO_LARGE and Headers(
        raw=message["headers"]
    )["content-type"].startswith("text/plain")
