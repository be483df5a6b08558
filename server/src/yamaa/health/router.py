from http import HTTPStatus

from fastapi import APIRouter
from sqlalchemy import select

from yamaa.dependencies import DatabaseSession

router = APIRouter(tags=["health"])


@router.get("/health", status_code=HTTPStatus.NO_CONTENT)
async def check_health() -> None:
    """Respond while the process is running."""


@router.get("/health/ready", status_code=HTTPStatus.NO_CONTENT, include_in_schema=False)
async def check_readiness(db_session: DatabaseSession) -> None:
    """Respond with 503 while the database is unavailable."""
    await db_session.execute(select(1))
