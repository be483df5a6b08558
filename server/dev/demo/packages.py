import tomllib
from datetime import datetime, timedelta
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.content import build_demo_id
from dev.factories import build_package
from yamaa.models.packages import Package

PACKAGES_BY_KEY = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))


async def insert_packages(db_session: AsyncSession, current_time: datetime) -> None:
    for index, (key, columns) in enumerate(PACKAGES_BY_KEY.items()):
        package_id = build_demo_id("package", key)
        if await db_session.get(Package, package_id) is None:
            # The catalogue lists the newest package first.
            created_at = current_time - timedelta(minutes=index)
            db_session.add(build_package(created_at, id=package_id, **columns))
