from http import HTTPStatus

from fastapi import APIRouter, UploadFile

from yamaa.dependencies import Context, DatabaseSession
from yamaa.media.errors import ImageTooLargeError
from yamaa.media.schemas import ImageResponse
from yamaa.media.storage import store_image

MAX_IMAGE_BYTES = 15 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 4096

router = APIRouter(tags=["media"])


@router.post(
    "/images",
    status_code=HTTPStatus.CREATED,
    max_body_size=MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES,
)
async def upload_image(
    file: UploadFile, db_session: DatabaseSession, context: Context
) -> ImageResponse:
    """Store a JPEG or PNG image of at most 15 MB and 50 megapixels."""
    # Release the connection that authentication used, because conversions can queue.
    await db_session.close()
    content = await file.read()
    if len(content) > MAX_IMAGE_BYTES:
        raise ImageTooLargeError(f"file exceeds {MAX_IMAGE_BYTES} bytes")
    image_key = await store_image(context.settings.media_directory, content)
    return ImageResponse.model_validate(image_key)
