"""The page behind a shared link. It shows both languages, as the reader's is unknown."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from yamaa.catalog.queries import SHARE_PATH, list_upcoming_sessions
from yamaa.core.money import format_dinars
from yamaa.core.pages import build_page_response
from yamaa.dependencies import Context, CurrentTime, DatabaseSession
from yamaa.models.catalog import Activity
from yamaa.models.users import Language
from yamaa.notifications.texts import describe_venue, format_instant
from yamaa.sharing.covers import get_cover_path

router = APIRouter(include_in_schema=False)


async def find_published_activity(db_session: AsyncSession, id_text: str) -> Activity | None:
    """id_text may be any text, because a pasted link can be truncated."""
    try:
        activity_id = UUID(id_text)
    except ValueError:
        return None
    return await db_session.scalar(
        select(Activity)
        .filter_by(id=activity_id, published=True)
        .options(joinedload(Activity.area))
    )


@router.get(SHARE_PATH)
async def show_shared_activity(
    activity_id: str, db_session: DatabaseSession, context: Context, current_time: CurrentTime
) -> HTMLResponse:
    activity = await find_published_activity(db_session, activity_id)
    if activity is None:
        return build_page_response("activity_unavailable.html", HTTPStatus.NOT_FOUND)
    sessions = await list_upcoming_sessions(db_session, activity.id, current_time)
    # As on a card: the next session with room, or else the next one.
    session = min(sessions, key=lambda session: session.total_spots_left == 0, default=None)
    return build_page_response(
        "shared_activity.html",
        HTTPStatus.OK,
        activity=activity,
        session=session,
        page_url=context.settings.build_public_url(SHARE_PATH.format(activity_id=activity.id)),
        image_url=context.settings.build_public_url(get_cover_path(activity)),
        Language=Language,
        describe_venue=describe_venue,
        format_dinars=format_dinars,
        format_instant=format_instant,
    )
