"""Avatar files in UPLOAD_DIRECTORY. A file's random name is the only permission to read it."""

import secrets
from collections.abc import Iterable
from contextlib import suppress
from pathlib import Path

import aiofiles
import aiofiles.os

AVATAR_NAME_PATTERN = r"^[0-9a-f]{32}\.jpg$"


async def save_avatar_file(upload_directory: Path, content: bytes) -> str:
    """Write a JPEG under a new name, and return the name."""
    name = f"{secrets.token_hex(16)}.jpg"
    await aiofiles.os.makedirs(upload_directory, exist_ok=True)
    async with aiofiles.open(upload_directory / name, "xb") as file:
        await file.write(content)
    return name


async def read_avatar_file(upload_directory: Path, name: str) -> bytes | None:
    """Return None if no file has `name`, which must match AVATAR_NAME_PATTERN."""
    try:
        async with aiofiles.open(upload_directory / name, "rb") as file:
            return await file.read()
    except FileNotFoundError:
        return None


async def delete_avatar_files(upload_directory: Path, names: Iterable[str | None]) -> None:
    """Delete the files, once no committed row refers to them. None stands for no avatar."""
    for name in filter(None, names):
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(upload_directory / name)
