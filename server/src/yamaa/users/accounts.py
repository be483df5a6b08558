from datetime import date, datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.core.kuwait_time import get_kuwait_date
from yamaa.models.users import User
from yamaa.users.contacts import Contact, ContactChannel
from yamaa.users.errors import InvalidDobError
from yamaa.users.schemas import NewUserProfile

EARLIEST_DOB = date(1900, 1, 1)
COLUMN_BY_CHANNEL = {ContactChannel.PHONE: User.phone, ContactChannel.EMAIL: User.email}


async def find_user(db_session: AsyncSession, contact: Contact) -> User | None:
    column = COLUMN_BY_CHANNEL[contact.channel]
    return await db_session.scalar(select(User).where(column == contact.destination))


async def get_or_create_user(
    db_session: AsyncSession, contact: Contact, profile: NewUserProfile, current_time: datetime
) -> User:
    """Return the user who owns the verified contact, created from profile if there is none."""
    if not EARLIEST_DOB <= profile.dob < get_kuwait_date(current_time):
        raise InvalidDobError(f"dob must be between {EARLIEST_DOB} and yesterday")
    column = COLUMN_BY_CHANNEL[contact.channel]
    contact_value = {column.key: contact.destination}
    users = await db_session.scalars(
        insert(User)
        .values(**profile.model_dump(by_alias=False), **contact_value, created_at=current_time)
        # The update changes nothing; it makes RETURNING include an existing row.
        .on_conflict_do_update(index_elements=[column], set_=contact_value)
        .returning(User)
    )
    return users.one()
