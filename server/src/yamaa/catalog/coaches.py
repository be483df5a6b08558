from datetime import datetime
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.catalog.listing import SELECT_CARD_COLUMNS, build_upcoming_condition
from yamaa.catalog.schemas import ActivityListing, CoachProfile, CoachSummary
from yamaa.catalog.staff_schemas import CoachInput, CoachUpdate
from yamaa.core.database import lock_row
from yamaa.core.errors import NotFoundError
from yamaa.core.versioning import apply_edit
from yamaa.media.storage import check_images_exist
from yamaa.models.catalog import Activity, ActivitySession, Coach

MAX_PROFILE_SESSION_COUNT = 20


async def list_coaches(db_session: AsyncSession) -> list[CoachSummary]:
    coaches = await db_session.scalars(select(Coach).order_by(Coach.name_en, Coach.id))
    return [CoachSummary.model_validate(coach) for coach in coaches]


async def get_coach(db_session: AsyncSession, coach_id: UUID) -> Coach:
    coach = await db_session.get(Coach, coach_id)
    if coach is None:
        raise NotFoundError(f"Coach {coach_id} does not exist")
    return coach


async def find_linked_coach(db_session: AsyncSession, user_id: UUID) -> Coach | None:
    return await db_session.scalar(select(Coach).filter_by(user_id=user_id))


async def get_profile(
    db_session: AsyncSession, coach_id: UUID, current_time: datetime
) -> CoachProfile:
    profile = CoachProfile.model_validate(await get_coach(db_session, coach_id))
    sessions = await db_session.scalars(
        SELECT_CARD_COLUMNS.where(
            Activity.coach_id == coach_id,
            Activity.published,
            build_upcoming_condition(ActivitySession, current_time),
        )
        .order_by(ActivitySession.starts_at, ActivitySession.id)
        .limit(MAX_PROFILE_SESSION_COUNT)
    )
    profile.sessions = [ActivityListing.model_validate(session) for session in sessions]
    return profile


async def check_photo_exists(media_directory: Path, body: CoachInput) -> None:
    if body.photo:
        await check_images_exist(media_directory, [body.photo], field="photo")


async def create_coach(db_session: AsyncSession, media_directory: Path, body: CoachInput) -> Coach:
    await check_photo_exists(media_directory, body)
    coach = Coach(id=uuid4(), **body.model_dump(by_alias=False))
    db_session.add(coach)
    return coach


async def update_coach(
    db_session: AsyncSession, media_directory: Path, coach_id: UUID, body: CoachUpdate
) -> Coach:
    await check_photo_exists(media_directory, body)
    coach = await lock_row(db_session, Coach, coach_id)
    apply_edit(coach, body.version, body.model_dump(by_alias=False, exclude={"version"}))
    return coach
