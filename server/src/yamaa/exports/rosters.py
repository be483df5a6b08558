from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, selectinload

from yamaa.exports.csv_files import Cell, convert_to_dinars, format_header, format_rows
from yamaa.exports.texts import TEXTS
from yamaa.models.bookings import BOOKED_STATUSES, Booking
from yamaa.models.users import Language, User
from yamaa.notifications.wording import LIST_SEPARATOR


def build_row(booking: Booking, language: Language) -> list[Cell]:
    texts = TEXTS[language]
    return [
        booking.user.name,
        booking.user.phone,
        booking.user.email,
        texts["kinds"][booking.kind],
        booking.team_name,
        LIST_SEPARATOR.get_text(language).join(member.name for member in booking.members),
        booking.person_count,
        texts["statuses"][booking.status],
        booking.checked_in_at,
        booking.ticket_code,
        convert_to_dinars(booking.amount_fils),
    ]


async def build_roster_csv(db_session: AsyncSession, session_id: UUID, language: Language) -> str:
    """Return a row for each valid ticket of a session, by name."""
    bookings = await db_session.scalars(
        select(Booking)
        .join(Booking.user)
        .where(Booking.session_id == session_id, Booking.status.in_(BOOKED_STATUSES))
        .options(contains_eager(Booking.user), selectinload(Booking.entries))
        .order_by(User.name, Booking.id)
    )
    header = format_header(TEXTS[language]["roster_columns"])
    return header + format_rows(build_row(booking, language) for booking in bookings)
