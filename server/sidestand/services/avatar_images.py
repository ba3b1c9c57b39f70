"""Turns an uploaded image into a square JPEG that holds pixels and nothing else."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from sidestand.errors import ApiError, ErrorCode

AVATAR_SIZE = (512, 512)
JPEG_QUALITY = 85
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_SIDE_PIXELS = 8192
# A JPEG is decoded at a fraction of its size. Other formats take 4 bytes for each pixel.
MAX_DECODED_PIXELS = 4096 * 4096

# One image at a time bounds a worker's memory.
IMAGE_EXECUTOR = ThreadPoolExecutor(1, thread_name_prefix="avatar-image")


async def convert_to_avatar(file: BinaryIO) -> bytes:
    """Decode and re-encode `file` off the event loop."""
    return await asyncio.wrap_future(IMAGE_EXECUTOR.submit(encode_avatar, file))


def encode_avatar(file: BinaryIO) -> bytes:
    try:
        square = decode_square(file)
    except Image.DecompressionBombError:
        raise build_dimensions_error() from None
    # Pillow's decoders report damaged files with all three.
    except (OSError, SyntaxError, ValueError):
        raise ApiError(
            ErrorCode.INVALID_IMAGE, "file must be a complete JPEG, PNG or WebP image"
        ) from None
    # A new image inherits no EXIF, XMP, comment or colour profile.
    avatar = Image.new("RGB", AVATAR_SIZE, "white")
    avatar.paste(square, mask=square)
    output = BytesIO()
    avatar.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def decode_square(file: BinaryIO) -> Image.Image:
    """Return the upright centre of the image, in RGBA at AVATAR_SIZE."""
    with Image.open(file, formats=ACCEPTED_FORMATS) as image:
        longest_side = max(image.size)
        image.draft("RGB", AVATAR_SIZE)
        if longest_side > MAX_SIDE_PIXELS or image.width * image.height > MAX_DECODED_PIXELS:
            raise build_dimensions_error()
        upright = ImageOps.exif_transpose(image)
    if upright.mode == "I;16":
        # Converting 16-bit grey clips its values instead of scaling them.
        upright = upright.point(lambda value: value / 257)
    return ImageOps.fit(upright.convert("RGBA"), AVATAR_SIZE, Image.Resampling.LANCZOS)


def build_dimensions_error() -> ApiError:
    return ApiError(
        ErrorCode.IMAGE_DIMENSIONS_TOO_LARGE,
        f"An image can have at most {MAX_SIDE_PIXELS} pixels a side, "
        f"and a PNG or WebP image at most {MAX_DECODED_PIXELS} pixels",
    )
