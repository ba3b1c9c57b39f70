import re
from typing import Annotated

from fastapi import APIRouter, Form, Response, UploadFile

from sidestand.errors import ApiError, ErrorCode
from sidestand.gateways.file_storage import AVATAR_NAME_PATTERN, read_avatar_file
from sidestand.routes.dependencies import (
    CurrentCaller,
    CurrentTime,
    DatabaseSession,
    ServerSettings,
)
from sidestand.schemas.avatar import Avatar
from sidestand.schemas.base import Imei, build_avatar_url
from sidestand.services.avatars import replace_avatar

MAX_IMAGE_BYTES = 10 * 1024 * 1024
# A body between the two limits is read, so that its refusal can name the image as the cause.
MAX_UPLOAD_BODY_BYTES = 2 * MAX_IMAGE_BYTES

# A name is never reused. `private` keeps a deleted avatar out of shared caches.
AVATAR_HEADERS = {
    "Cache-Control": "private, max-age=31536000, immutable",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(tags=["avatars"])


@router.post("/avatar", max_body_size=MAX_UPLOAD_BODY_BYTES)
async def upload_avatar(
    file: UploadFile,
    caller: CurrentCaller,
    session: DatabaseSession,
    settings: ServerSettings,
    now: CurrentTime,
    imei: Annotated[Imei | None, Form()] = None,
) -> Avatar:
    """Replaces the avatar of device `imei`, or of the account, with a 512 px square JPEG.

    `file` is a JPEG, PNG or WebP image of up to 10 MB. Its metadata is not kept.
    """
    if (file.size or 0) > MAX_IMAGE_BYTES:
        raise ApiError(ErrorCode.IMAGE_TOO_LARGE, f"file exceeds {MAX_IMAGE_BYTES} bytes")
    name = await replace_avatar(
        session, settings.upload_directory, caller.user_id, imei, file.file, now
    )
    return Avatar(avatar_url=build_avatar_url(name))


@router.get(
    "/avatars/{name}", response_class=Response, responses={200: {"content": {"image/jpeg": {}}}}
)
async def get_avatar(name: str, settings: ServerSettings) -> Response:
    """Needs no token: `name` is 128 random bits."""
    is_valid_name = re.fullmatch(AVATAR_NAME_PATTERN, name)
    content = await read_avatar_file(settings.upload_directory, name) if is_valid_name else None
    if content is None:
        raise ApiError(ErrorCode.NOT_FOUND, "No avatar has this name")
    return Response(content, media_type="image/jpeg", headers=AVATAR_HEADERS)
