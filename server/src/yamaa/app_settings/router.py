from fastapi import APIRouter
from pydantic import HttpUrl

from yamaa.core.schemas import ApiModel
from yamaa.dependencies import Context

router = APIRouter(tags=["settings"])


class AppSettings(ApiModel):
    """A value that the operator has not set is null."""

    support_phone: str | None
    support_email: str | None
    terms_url: HttpUrl | None
    privacy_url: HttpUrl | None


@router.get("/app-settings")
async def get_app_settings(context: Context) -> AppSettings:
    return AppSettings.model_validate(context.settings)
