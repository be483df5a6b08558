from http import HTTPStatus

from fastapi import APIRouter

router = APIRouter(tags=["health"])


@router.get("/health", status_code=HTTPStatus.NO_CONTENT)
async def check_health() -> None:
    """Respond while the process is running."""
