import io

import pytest
from PIL import ExifTags, Image, ImageCms, ImageOps

from tests.support.images import encode_image, post_image
from tests.support.requests import get_refusal, read_json

MEGABYTE = 1024 * 1024
TEAL = (0, 128, 128)
WHITE = (255, 255, 255)


@pytest.fixture
def upload_and_fetch(staff_client):
    async def fetch_full_size(content):
        url = read_json(await post_image(staff_client, content))["fullUrl"]
        return Image.open(io.BytesIO((await staff_client.get(url)).content))

    return fetch_full_size


def build_rotation_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    return exif


def build_swapped_profile():
    """Return an ICC profile whose red and blue primaries are those of sRGB's blue and red."""
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    return profile.replace(b"rXYZ", b"swap").replace(b"bXYZ", b"rXYZ").replace(b"swap", b"bXYZ")


@pytest.mark.parametrize(
    ("image_format", "options", "expected_color"),
    [
        ("JPEG", {}, TEAL),
        ("MPO", {"save_all": True, "append_images": [Image.new("RGB", (8, 8))]}, TEAL),
        ("JPEG", {"mode": "CMYK", "color": (255, 127, 127, 0)}, TEAL),
        ("JPEG", {"icc_profile": b"corrupt"}, TEAL),
        ("JPEG", {"icc_profile": build_swapped_profile()}, (128, 128, 0)),
        ("PNG", {"mode": "RGBA", "icc_profile": build_swapped_profile()}, (128, 128, 0)),
        ("PNG", {"mode": "RGBA", "color": (0, 0, 0, 0)}, WHITE),
        ("PNG", {"mode": "LA", "color": (0, 0)}, WHITE),
        ("PNG", {"mode": "P", "transparency": 0}, WHITE),
        ("PNG", {"mode": "I;16", "color": 32768}, (128, 128, 128)),
    ],
)
async def test_image_keeps_its_appearance(upload_and_fetch, image_format, options, expected_color):
    image = await upload_and_fetch(encode_image(image_format, **options))

    assert image.getpixel((5, 5)) == pytest.approx(expected_color, abs=3)


async def test_48_megapixel_photo_is_scaled_and_rotated(upload_and_fetch):
    image = await upload_and_fetch(encode_image(size=(8064, 6048), exif=build_rotation_exif()))

    assert image.size == (1200, 1600)


@pytest.mark.parametrize("orientation", range(1, 9))
async def test_orientation_is_applied(upload_and_fetch, orientation):
    original = Image.new("RGB", (64, 32), "white")
    original.paste("black", (0, 0, 16, 16))
    original.getexif()[ExifTags.Base.Orientation] = orientation
    output = io.BytesIO()
    original.save(output, "PNG", exif=original.getexif())

    image = await upload_and_fetch(output.getvalue())

    assert image.tobytes() == ImageOps.exif_transpose(original).tobytes()


async def test_photo_with_mistyped_exif_tag_is_rotated(upload_and_fetch):
    exif = build_rotation_exif()
    exif[ExifTags.Base.XResolution] = 72.0
    rational_tag, text_tag = b"\x01\x1a\x00\x05", b"\x01\x1a\x00\x02"
    content = encode_image(exif=exif.tobytes().replace(rational_tag, text_tag))

    assert (await upload_and_fetch(content)).size == (20, 30)


async def test_photo_with_truncated_exif_is_stored(upload_and_fetch):
    content = encode_image(exif=build_rotation_exif().tobytes()[:10], dpi=(72, 72))

    assert (await upload_and_fetch(content)).size == (30, 20)


async def test_very_long_image_keeps_one_pixel_row(upload_and_fetch):
    assert (await upload_and_fetch(encode_image(size=(5000, 1)))).size == (1600, 1)


async def test_metadata_is_stripped(upload_and_fetch):
    content = encode_image(exif=build_rotation_exif(), comment="home", xmp=b"<home/>")

    image = await upload_and_fetch(content)

    assert not {"exif", "comment", "xmp"} & set(image.info)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", encode_image("GIF"), encode_image(size=(900, 900))[:2000]],
    ids=["empty", "svg", "gif", "truncated"],
)
async def test_unreadable_file_is_refused(staff_client, content):
    assert get_refusal(await post_image(staff_client, content)) == (422, "image_unsupported")


@pytest.mark.parametrize(("height", "expected"), [(5000, None), (5001, (422, "image_too_large"))])
async def test_image_is_limited_to_50_megapixels(staff_client, height, expected):
    content = encode_image(size=(10_000, height), mode="L")

    assert get_refusal(await post_image(staff_client, content)) == expected


@pytest.mark.parametrize(
    ("byte_count", "expected_status"),
    [(15 * MEGABYTE, 201), (15 * MEGABYTE + 1, 422), (16 * MEGABYTE, 413)],
)
async def test_file_is_limited_to_15_mb(staff_client, byte_count, expected_status):
    response = await post_image(staff_client, encode_image().ljust(byte_count, b"\0"))

    assert response.status_code == expected_status


async def test_webp_is_refused(staff_client):
    response = await post_image(staff_client, encode_image("WEBP"))

    assert response.json()["code"] == "image_unsupported"
