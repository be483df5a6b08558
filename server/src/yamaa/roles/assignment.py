"""Changes to a user's role and coach profile."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.audit.log import RoleChange, record_action
from yamaa.core.database import acquire_advisory_lock, lock_row
from yamaa.core.errors import NotFoundError, ValidationFailedError
from yamaa.models.catalog import Coach
from yamaa.models.users import Role, User
from yamaa.roles.errors import CoachAlreadyLinkedError, LastStaffError
from yamaa.users.accounts import find_user
from yamaa.users.contacts import parse_phone_or_email


async def lock_roles(db_session: AsyncSession) -> None:
    """Serialise role changes. This lock precedes every row lock."""
    await acquire_advisory_lock(db_session, "roles")


async def find_last_staff_refusal(db_session: AsyncSession, user: User) -> LastStaffError | None:
    has_other_staff = exists().where(User.role == Role.STAFF, User.id != user.id)
    if user.role is Role.STAFF and not await db_session.scalar(select(has_other_staff)):
        return LastStaffError(f"user {user.id} is the last staff account").attach_fields("role")
    return None


async def change_role(
    db_session: AsyncSession, actor: User | None, user_id: UUID, role: Role, current_time: datetime
) -> User:
    await lock_roles(db_session)
    user = await lock_row(db_session, User, user_id)
    if user.deleted_at:
        raise NotFoundError(f"User {user_id} is deleted")
    if user.role is role:
        return user
    if refusal := await find_last_staff_refusal(db_session, user):
        raise refusal
    change = RoleChange(user_id=user.id, old_role=user.role, new_role=role)
    record_action(db_session, actor, change, current_time)
    user.role = role
    if role is Role.PARTICIPANT:
        await link_coach(db_session, user, None)
    return user


async def link_coach(db_session: AsyncSession, user: User, coach_id: UUID | None) -> None:
    """Make coach_id the only coach profile of the locked user; None removes the link."""
    await db_session.execute(update(Coach).filter_by(user_id=user.id).values(user_id=None))
    if coach_id is None:
        return
    if user.role is Role.PARTICIPANT:
        raise ValidationFailedError("coachId must be null for a participant").attach_fields(
            "coachId"
        )
    coach = await lock_row(db_session, Coach, coach_id)
    if coach.user_id:
        raise CoachAlreadyLinkedError(f"coach {coach_id} has another user").attach_fields("coachId")
    coach.user_id = user.id


async def grant_role_by_contact(
    db_session: AsyncSession, contact_text: str, role: Role, current_time: datetime
) -> None:
    contact = parse_phone_or_email(contact_text)
    user = await find_user(db_session, contact)
    if user is None:
        raise NotFoundError(
            f"no account has {contact.channel} {contact.destination}. "
            "Sign up with it in the app, then run this command again."
        )
    await change_role(db_session, None, user.id, role, current_time)
