from typing import Annotated

from pydantic import Field, StringConstraints, model_validator

from yamaa.core.schemas import ApiModel
from yamaa.media.files import MEDIA_PATH, ImageSize, get_image_filename

ImageKey = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{32}$")]


class ImageResponse(ApiModel):
    key: str
    card_url: str = Field(description="Relative to the API's address.")
    full_url: str = Field(description="Relative to the API's address.")

    @model_validator(mode="before")
    @classmethod
    def expand_image_key(cls, value: object) -> object:
        """Accept the bare image key that a database row holds."""
        if not isinstance(value, str):
            return value
        return {
            "key": value,
            "card_url": f"{MEDIA_PATH}/{get_image_filename(value, ImageSize.CARD)}",
            "full_url": f"{MEDIA_PATH}/{get_image_filename(value, ImageSize.FULL)}",
        }
