import asyncio
import hashlib
from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from uuid import uuid4

import aiofiles
import aiofiles.os

from yamaa.media.conversion import encode_sizes
from yamaa.media.errors import ImageMissingError
from yamaa.media.files import ImageSize, get_image_filename

# One thread, so that a process holds one decoded image at a time.
conversion_executor = ThreadPoolExecutor(max_workers=1)


async def write_atomically(path: Path, content: bytes) -> None:
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    async with aiofiles.open(temporary_path, "wb") as file:
        await file.write(content)
    await aiofiles.os.replace(temporary_path, path)


async def has_image(media_directory: Path, image_key: str) -> bool:
    for size in ImageSize:
        if not await aiofiles.os.path.exists(media_directory / get_image_filename(image_key, size)):
            return False
    return True


async def check_images_exist(media_directory: Path, image_keys: Iterable[str], field: str) -> None:
    for image_key in image_keys:
        if not await has_image(media_directory, image_key):
            raise ImageMissingError(f"image {image_key} was not uploaded").attach_fields(field)


async def store_image(media_directory: Path, content: bytes) -> str:
    """Write each size of the image in content to media_directory, and return the image key."""
    image_key = hashlib.sha256(content).hexdigest()[:32]
    if not await has_image(media_directory, image_key):
        jpegs_by_size = await asyncio.wrap_future(conversion_executor.submit(encode_sizes, content))
        for size, jpeg in jpegs_by_size.items():
            await write_atomically(media_directory / get_image_filename(image_key, size), jpeg)
    return image_key
