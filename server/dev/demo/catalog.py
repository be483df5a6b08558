"""Coach and activity rows, with their images."""

from datetime import datetime
from pathlib import Path

import aiofiles
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.content import DEMO_DIRECTORY, DemoActivity, build_demo_id, load_coaches
from dev.demo.logins import LOGINS_BY_COACH_KEY
from dev.settings import SERVER_DIRECTORY
from yamaa.media.storage import store_image
from yamaa.models.catalog import Activity, Coach
from yamaa.models.users import User

COVERS_DIRECTORY = SERVER_DIRECTORY.parent / "src" / "assets" / "covers"
PORTRAITS_DIRECTORY = DEMO_DIRECTORY / "portraits"


async def store_image_file(media_directory: Path, source_path: Path) -> str:
    async with aiofiles.open(source_path, "rb") as file:
        return await store_image(media_directory, await file.read())


async def insert_coaches(
    db_session: AsyncSession, media_directory: Path, users_by_phone: dict[str | None, User]
) -> None:
    user_ids = {key: users_by_phone[login.phone].id for key, login in LOGINS_BY_COACH_KEY.items()}
    rows = [
        {
            **coach.model_dump(exclude={"key"}),
            "id": build_demo_id("coach", coach.key),
            "user_id": user_ids.get(coach.key),
            "photo": await store_image_file(
                media_directory, PORTRAITS_DIRECTORY / f"{coach.key}.png"
            ),
        }
        for coach in load_coaches()
    ]
    await db_session.execute(insert(Coach).values(rows).on_conflict_do_nothing())


async def insert_activities(
    db_session: AsyncSession,
    activities: list[DemoActivity],
    media_directory: Path,
    current_time: datetime,
) -> None:
    rows = [
        {
            **activity.model_dump(exclude={"key", "coach_key", "covers", "schedule"}),
            "id": build_demo_id("activity", activity.key),
            "coach_id": build_demo_id("coach", activity.coach_key) if activity.coach_key else None,
            "images": [
                await store_image_file(media_directory, COVERS_DIRECTORY / f"{cover}.jpg")
                for cover in activity.covers
            ],
            "published": True,
            "created_at": current_time,
        }
        for activity in activities
    ]
    await db_session.execute(insert(Activity).values(rows).on_conflict_do_nothing())
