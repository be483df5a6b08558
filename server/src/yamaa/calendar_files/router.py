from uuid import UUID

from fastapi import APIRouter, Response
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.auth.dependencies import CurrentUser
from yamaa.bookings.queries import get_booking
from yamaa.calendar_files.events import build_calendar_file
from yamaa.core.errors import NotFoundError
from yamaa.dependencies import CurrentTime, DatabaseSession
from yamaa.downloads.links import DownloadLink, InvalidLinkError, LinkSigner, LinkUser
from yamaa.downloads.responses import build_download_headers
from yamaa.models.bookings import BOOKED_STATUSES, Booking
from yamaa.models.users import User
from yamaa.tournaments.entries import build_participant_condition

CALENDAR_PATH = "/downloads/bookings/{booking_id}.ics"

router = APIRouter(tags=["downloads"])


async def get_ticketed_booking(db_session: AsyncSession, user: User, booking_id: UUID) -> Booking:
    condition = build_participant_condition(user) & Booking.status.in_(BOOKED_STATUSES)
    return await get_booking(db_session, booking_id, condition)


@router.post("/bookings/{booking_id}/calendar-link")
async def create_calendar_link(
    booking_id: UUID, user: CurrentUser, signer: LinkSigner, db_session: DatabaseSession
) -> DownloadLink:
    """Return a link to the iCalendar file of a valid ticket of the caller or the caller's team."""
    booking = await get_ticketed_booking(db_session, user, booking_id)
    return signer.create_link(CALENDAR_PATH.format(booking_id=booking.id))


@router.get(CALENDAR_PATH, include_in_schema=False)
async def download_calendar_file(
    booking_id: UUID, user: LinkUser, db_session: DatabaseSession, current_time: CurrentTime
) -> Response:
    try:
        booking = await get_ticketed_booking(db_session, user, booking_id)
    except NotFoundError as error:
        raise InvalidLinkError(str(error)) from error
    return Response(
        build_calendar_file(booking, user.language, current_time),
        media_type="text/calendar",
        headers=build_download_headers("yamaa-booking.ics"),
    )
