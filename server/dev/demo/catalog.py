"""Coach and activity rows, with their images."""

from datetime import datetime
from pathlib import Path

import aiofiles
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.content import DEMO_DIRECTORY, DemoActivity, build_demo_id, load_coaches
from dev.settings import SERVER_DIRECTORY
from yamaa.media.storage import store_image
from yamaa.models.catalog import Activity, Coach

COVERS_DIRECTORY = SERVER_DIRECTORY.parent / "src" / "assets" / "covers"
PORTRAITS_DIRECTORY = DEMO_DIRECTORY / "portraits"


async def store_image_file(media_directory: Path, source_path: Path) -> str:
    async with aiofiles.open(source_path, "rb") as file:
        return await store_image(media_directory, await file.read())


async def insert_coaches(db_session: AsyncSession, media_directory: Path) -> None:
    rows = [
        {
            **coach.model_dump(exclude={"key"}),
            "id": build_demo_id("coach", coach.key),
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
