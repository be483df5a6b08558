"""Names and HTTP delivery of stored images."""

from enum import StrEnum, auto

from fastapi import Response
from fastapi.staticfiles import StaticFiles
from starlette.types import Scope

MEDIA_PATH = "/media"


class ImageSize(StrEnum):
    CARD = auto()
    FULL = auto()


def get_image_filename(image_key: str, size: ImageSize) -> str:
    return f"{image_key}-{size}.jpg"


class MediaFiles(StaticFiles):
    """Serves images as immutable, because an image key is a hash of the content."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers["Cache-Control"] = "public, max-age=31536000, immutable"
        return response
