"""Validation and creation. Edits and publication concern bookers, and are in yamaa.scheduling."""

from datetime import datetime
from pathlib import Path
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.catalog.errors import PinOutsideKuwaitError, TitleRequiredError
from yamaa.catalog.staff_schemas import ActivityInput
from yamaa.core.errors import ValidationFailedError
from yamaa.media.storage import check_images_exist
from yamaa.models.catalog import Activity, Area, Coach

# The bounding box of Kuwait with its islands.
MIN_LAT, MAX_LAT = 28.5, 30.11
MIN_LNG, MAX_LNG = 46.55, 48.8


def check_pin(lat: float | None, lng: float | None) -> None:
    if lat is None and lng is None:
        return
    if lat is None or lng is None:
        raise ValidationFailedError("lat and lng must be set together").attach_fields("lat", "lng")
    if not (MIN_LAT <= lat <= MAX_LAT and MIN_LNG <= lng <= MAX_LNG):
        raise PinOutsideKuwaitError(f"{lat}, {lng} is outside Kuwait").attach_fields("lat", "lng")


def check_publishable(activity: Activity | ActivityInput) -> None:
    if not activity.title_en:
        raise TitleRequiredError("publishing needs titleEn", context="en").attach_fields("titleEn")
    if not activity.title_ar:
        raise TitleRequiredError("publishing needs titleAr", context="ar").attach_fields("titleAr")


async def check_activity_input(
    db_session: AsyncSession, media_directory: Path, body: ActivityInput
) -> None:
    if not body.title_en and not body.title_ar:
        raise TitleRequiredError("titleEn and titleAr are both empty").attach_fields("titleEn")
    check_pin(body.lat, body.lng)
    if not await db_session.get(Area, body.area_id):
        raise ValidationFailedError(f"Area {body.area_id} does not exist").attach_fields("areaId")
    if body.coach_id and not await db_session.get(Coach, body.coach_id):
        raise ValidationFailedError(f"Coach {body.coach_id} does not exist").attach_fields(
            "coachId"
        )
    await check_images_exist(media_directory, body.images, field="images")


async def create_draft(
    db_session: AsyncSession, media_directory: Path, body: ActivityInput, current_time: datetime
) -> Activity:
    await check_activity_input(db_session, media_directory, body)
    activity = Activity(id=uuid4(), created_at=current_time, **body.model_dump(by_alias=False))
    db_session.add(activity)
    return activity
