"""Turns an uploaded image into a square JPEG that holds pixels and nothing else."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from typing import BinaryIO

from PIL import ExifTags, Image, ImageOps

from sidestand.errors import ApiError, ErrorCode

AVATAR_SIZE = (512, 512)
JPEG_QUALITY = 85
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_SIDE_PIXELS = 8192
# A JPEG is decoded at a fraction of its size. Other formats take 4 bytes for each pixel.
MAX_DECODED_PIXELS = 4096 * 4096

TRANSPOSITION_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}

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
        # Converting 16-bit grey clips its values instead of scaling them.
        scaled = image.point(lambda value: value / 257) if image.mode == "I;16" else image
        square = ImageOps.fit(scaled.convert("RGBA"), AVATAR_SIZE, Image.Resampling.LANCZOS)
        transposition = find_transposition(image)
    return square if transposition is None else square.transpose(transposition)


def find_transposition(image: Image.Image) -> Image.Transpose | None:
    """Read the EXIF orientation alone: ImageOps.exif_transpose fails on any malformed tag."""
    try:
        return TRANSPOSITION_BY_ORIENTATION.get(image.getexif().get(ExifTags.Base.Orientation, 1))
    # Pillow raises many types for damaged EXIF data, which leaves the pixels usable.
    except Exception:
        return None


def build_dimensions_error() -> ApiError:
    return ApiError(
        ErrorCode.IMAGE_DIMENSIONS_TOO_LARGE,
        f"An image can have at most {MAX_SIDE_PIXELS} pixels a side, "
        f"and a PNG or WebP image at most {MAX_DECODED_PIXELS} pixels",
    )
