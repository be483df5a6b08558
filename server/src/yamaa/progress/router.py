from fastapi import APIRouter

from yamaa.auth.dependencies import CurrentUser
from yamaa.core.kuwait_time import get_kuwait_date
from yamaa.dependencies import CurrentTime, DatabaseSession
from yamaa.progress import summary
from yamaa.progress.schemas import ProgressResponse

router = APIRouter(tags=["progress"])


@router.get("/progress")
async def get_progress(
    user: CurrentUser, db_session: DatabaseSession, current_time: CurrentTime
) -> ProgressResponse:
    sessions = await summary.list_attended_sessions(db_session, user)
    return summary.summarize_progress(sessions, get_kuwait_date(current_time))
