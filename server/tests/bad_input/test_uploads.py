"""Corrupts valid uploads at seeded random offsets."""

import pytest
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageCms

from tests.bad_input.fuzz_settings import EXAMPLE_COUNT, SEED
from tests.support.images import encode_image, post_image

# Pillow warns about each corrupt EXIF tag that it skips.
pytestmark = pytest.mark.filterwarnings("ignore::UserWarning:PIL")

MAX_OFFSET = 2000
BYTE_EDITS = st.lists(
    st.tuples(st.integers(0, MAX_OFFSET), st.binary(min_size=1, max_size=4)), min_size=1, max_size=4
)
FUZZ_SETTINGS = settings(
    max_examples=20 * EXAMPLE_COUNT,
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)


def encode_image_with_metadata(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Camera"
    exif[ExifTags.Base.XResolution] = 72.0
    icc_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    return encode_image(image_format, exif=exif, icc_profile=icc_profile)


def overwrite_bytes(content, edits):
    result = bytearray(content)
    for offset, replacement in edits:
        start_index = offset % len(content)
        result[start_index : start_index + len(replacement)] = replacement
    return bytes(result)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
@seed(SEED)
@FUZZ_SETTINGS
@given(edits=BYTE_EDITS)
async def test_corrupt_image_is_stored_or_refused(staff_client, image_format, edits):
    content = overwrite_bytes(encode_image_with_metadata(image_format), edits)

    response = await post_image(staff_client, content)

    assert response.status_code in (201, 413, 422)


@seed(SEED)
@FUZZ_SETTINGS
@given(edits=BYTE_EDITS)
async def test_corrupt_multipart_body_is_stored_or_refused(staff_client, edits):
    request = staff_client.build_request(
        "POST",
        "/staff/images",
        headers={"Content-Type": "multipart/form-data; boundary=boundary"},
        files={"file": ("photo.png", encode_image("PNG"))},
    )

    response = await staff_client.post(
        request.url,
        headers={"Content-Type": request.headers["Content-Type"]},
        content=overwrite_bytes(request.read(), edits),
    )

    assert response.status_code in (201, 400, 413, 422)
