import io

import pytest
from PIL import Image

from tests.support.images import encode_image
from tests.support.requests import read_json
from yamaa.media.storage import store_image


@pytest.fixture
def publish_image(guest_client, settings, create_activity):
    """Store an image of size for a new activity, and return the image as the API describes it."""

    async def publish_image(size):
        image_key = await store_image(settings.media_directory, encode_image("PNG", size=size))
        activity = await create_activity(images=[image_key])
        return read_json(await guest_client.get(f"/activities/{activity.id}"))["images"][0]

    return publish_image


@pytest.mark.parametrize(
    ("size", "url_field", "expected_size"),
    [
        ((1800, 900), "fullUrl", (1600, 800)),
        ((1800, 900), "cardUrl", (900, 450)),
        ((300, 200), "fullUrl", (300, 200)),
    ],
)
async def test_image_is_served_as_jpeg_within_size_limit(
    guest_client, publish_image, size, url_field, expected_size
):
    response = await guest_client.get((await publish_image(size))[url_field])

    image = Image.open(io.BytesIO(response.content))
    assert (image.format, image.size) == ("JPEG", expected_size)


async def test_image_is_served_as_immutable(guest_client, publish_image):
    response = await guest_client.get((await publish_image((30, 20)))["cardUrl"])

    assert "immutable" in response.headers["Cache-Control"]


async def test_missing_image_is_not_cached(guest_client):
    response = await guest_client.get("/media/missing-card.jpg")

    assert (response.status_code, response.headers.get("Cache-Control")) == (404, "no-store")


async def test_same_content_has_same_key(tmp_path):
    content = encode_image("PNG", size=(30, 20))

    assert await store_image(tmp_path, content) == await store_image(tmp_path, content)
