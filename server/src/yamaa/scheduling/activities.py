"""Edits of an activity, which must not exclude the people who booked it."""

from datetime import datetime
from pathlib import Path
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.catalog.activities import check_activity_input, check_publishable
from yamaa.catalog.activity_locks import lock_activity_for_edit
from yamaa.catalog.eligibility import find_restriction
from yamaa.catalog.errors import AudienceMismatchError
from yamaa.catalog.staff_schemas import ActivityUpdate
from yamaa.core.versioning import apply_edit
from yamaa.models.bookings import ACTIVE_STATUSES, Booking
from yamaa.models.catalog import Activity, ActivitySession, Category
from yamaa.models.notifications import NotificationKind
from yamaa.models.tournaments import TournamentEntry
from yamaa.models.users import User
from yamaa.scheduling.booker_updates import announce_change
from yamaa.scheduling.errors import BookerExcludedError, CategoryLockedError
from yamaa.scheduling.locks import build_unfinished_condition, lock_sessions

VENUE_COLUMNS = (
    "area_id",
    "venue_name_en",
    "venue_name_ar",
    "venue_address_en",
    "venue_address_ar",
    "lat",
    "lng",
)


async def check_bookers_eligible(
    db_session: AsyncSession, activity: Activity, old_rules: Activity, current_time: datetime
) -> None:
    """Refuse to exclude a booker, or a team member whom old_rules admitted."""
    is_unfinished = build_unfinished_condition(activity, current_time)
    # A late capture reads the activity under its session's lock. It has therefore either
    # restored a booking that the query below returns, or it waits and reads the edited activity.
    await lock_sessions(db_session, is_unfinished, current_time)
    bookers = await db_session.execute(
        select(User, ActivitySession.starts_at)
        .join_from(Booking, User)
        .join(Booking.session)
        .where(is_unfinished, Booking.status.in_(ACTIVE_STATUSES))
    )
    members = await db_session.execute(
        select(User, ActivitySession.starts_at)
        .select_from(TournamentEntry)
        .join(TournamentEntry.user)
        .join(ActivitySession, ActivitySession.id == TournamentEntry.session_id)
        .where(is_unfinished, TournamentEntry.is_active)
    )
    eligible_members = [
        row for row in members if find_restriction(row.User, old_rules, row.starts_at) is None
    ]
    for user, starts_at in [*bookers, *eligible_members]:
        if restriction := find_restriction(user, activity, starts_at):
            field = "audience" if isinstance(restriction, AudienceMismatchError) else "ageMin"
            raise BookerExcludedError(f"{field} excludes a booker", context=field).attach_fields(
                field
            )


async def check_category_change(
    db_session: AsyncSession, activity: Activity, category: Category
) -> None:
    """Keep tournament terms on the sessions of tournaments, and on no others."""
    if (activity.category is Category.TOURNAMENT) == (category is Category.TOURNAMENT):
        return
    if await db_session.scalar(select(exists().where(ActivitySession.activity_id == activity.id))):
        raise CategoryLockedError(f"activity {activity.id} has sessions").attach_fields("category")


async def update_activity(
    db_session: AsyncSession,
    media_directory: Path,
    activity_id: UUID,
    body: ActivityUpdate,
    current_time: datetime,
) -> None:
    await check_activity_input(db_session, media_directory, body)
    activity = await lock_activity_for_edit(db_session, activity_id)
    if activity.published:
        check_publishable(body)
    await check_category_change(db_session, activity, body.category)
    values = body.model_dump(by_alias=False, exclude={"version"})
    # Filling in an empty column, such as a pin or a translation, describes the same venue.
    known_venue_columns = {column for column in VENUE_COLUMNS if getattr(activity, column)}
    old_rules = Activity(audience=activity.audience, age_min=activity.age_min)
    changed_columns = apply_edit(activity, body.version, values)
    if changed_columns & {"audience", "age_min"}:
        await check_bookers_eligible(db_session, activity, old_rules, current_time)
    if changed_columns & known_venue_columns:
        is_unfinished = build_unfinished_condition(activity, current_time)
        await lock_sessions(db_session, is_unfinished, current_time)
        await announce_change(
            db_session, is_unfinished, NotificationKind.VENUE_CHANGED, current_time
        )
