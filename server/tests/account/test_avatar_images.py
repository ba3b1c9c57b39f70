import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageChops, ImageOps, ImageStat

from sidestand.errors import ApiError
from sidestand.services.avatar_images import encode_avatar
from tests.account.calls import encode_image

RED, BLUE, WHITE = (255, 0, 0), (0, 0, 255), (255, 255, 255)


def convert_image(content):
    return Image.open(BytesIO(encode_avatar(BytesIO(content))))


def get_error_code(content):
    with pytest.raises(ApiError) as raised:
        convert_image(content)
    return raised.value.code


@pytest.mark.parametrize(
    ("image_format", "mode", "size"),
    [
        ("JPEG", "RGB", (8064, 6048)),
        ("JPEG", "CMYK", (600, 900)),
        ("JPEG", "L", (1, 1)),
        ("PNG", "P", (8192, 2)),
        ("WEBP", "RGBA", (512, 512)),
    ],
)
def test_result_is_a_512_px_square_jpeg(image_format, mode, size):
    avatar = convert_image(encode_image(Image.new(mode, size), image_format))

    assert (avatar.format, avatar.mode, avatar.size) == ("JPEG", "RGB", (512, 512))


def test_wide_image_is_cropped_to_its_centre():
    image = Image.new("RGB", (1800, 600), BLUE)
    image.paste(RED, (580, 0, 1220, 600))

    assert convert_image(encode_image(image)).getpixel((5, 256)) == pytest.approx(RED, abs=5)


@pytest.mark.parametrize("orientation", range(1, 9))
def test_orientation_is_applied(orientation):
    image = Image.new("RGB", (512, 512), BLUE)
    image.paste(RED, (0, 0, 100, 200))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    content = encode_image(image, exif=exif)
    expected = ImageOps.exif_transpose(Image.open(BytesIO(content)))

    difference = ImageChops.difference(convert_image(content), expected)

    assert max(ImageStat.Stat(difference).mean) < 2


@pytest.mark.parametrize(
    "entry",
    [
        pytest.param(struct.pack(">HHII", ExifTags.Base.Orientation, 3, 0, 0), id="no-value"),
        pytest.param(
            struct.pack(">HHI4s", ExifTags.Base.XResolution, 2, 4, b"abc\0"), id="wrong-type"
        ),
    ],
)
def test_photo_with_a_malformed_exif_entry_is_accepted(entry):
    orientation = struct.pack(">HHIH2x", ExifTags.Base.Orientation, 3, 1, 6)
    exif = b"Exif\0\0MM\0*" + struct.pack(">IH", 8, 2) + orientation + entry + bytes(4)

    assert convert_image(encode_image(exif=exif)).getpixel((256, 256)) == pytest.approx(RED, abs=5)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_metadata_is_stripped(image_format):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSAreaInformation: b"home"}
    content = encode_image(None, image_format, exif=exif, comment="home", xmp=b"home")
    assert b"home" in content

    result = encode_avatar(BytesIO(content))

    assert b"home" not in result
    assert not Image.open(BytesIO(result)).getexif()


@pytest.mark.parametrize(
    ("mode", "color", "expected_pixel"),
    [("RGBA", (0, 0, 0, 0), WHITE), ("I;16", 0x8080, (128, 128, 128))],
)
def test_transparent_and_16_bit_pixels_keep_their_appearance(mode, color, expected_pixel):
    avatar = convert_image(encode_image(Image.new(mode, (64, 64), color), "PNG"))

    assert avatar.getpixel((256, 256)) == pytest.approx(expected_pixel, abs=2)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", id="svg"),
        pytest.param(encode_image(None, "TIFF"), id="tiff"),
        pytest.param(encode_image()[:2000], id="truncated-jpeg"),
        pytest.param(encode_image(None, "PNG")[:200], id="truncated-png"),
    ],
)
def test_other_content_is_refused(content):
    assert get_error_code(content) == "invalid_image"


@pytest.mark.parametrize(
    ("image_format", "size"),
    [("JPEG", (8193, 8)), ("PNG", (4097, 4096)), ("PNG", (15_000, 15_000))],
)
def test_oversized_dimensions_are_refused(image_format, size):
    content = encode_image(Image.new("1", size), image_format)

    assert get_error_code(content) == "image_dimensions_too_large"
