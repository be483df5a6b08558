import asyncio
import hashlib
import io
from pathlib import Path
from uuid import uuid4

import aiofiles
import aiofiles.os
from PIL import Image

from yamaa.media.files import ImageSize, get_image_filename

MAX_SIDE_PIXELS = {ImageSize.FULL: 1600, ImageSize.CARD: 900}
JPEG_QUALITY = 85


def encode_jpeg(content: bytes, max_side_pixels: int) -> bytes:
    output = io.BytesIO()
    with Image.open(io.BytesIO(content)) as image:
        image.thumbnail((max_side_pixels, max_side_pixels))
        image.convert("RGB").save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


async def write_atomically(path: Path, content: bytes) -> None:
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    async with aiofiles.open(temporary_path, "wb") as file:
        await file.write(content)
    await aiofiles.os.replace(temporary_path, path)


async def store_image(media_directory: Path, content: bytes) -> str:
    """Write each size of the image in content to media_directory, and return the image key."""
    image_key = hashlib.sha256(content).hexdigest()[:32]
    for size, max_side_pixels in MAX_SIDE_PIXELS.items():
        path = media_directory / get_image_filename(image_key, size)
        if not await aiofiles.os.path.exists(path):
            jpeg = await asyncio.to_thread(encode_jpeg, content, max_side_pixels)
            await write_atomically(path, jpeg)
    return image_key
