"""The filtered list of activities, each represented by one of its sessions."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta

from sqlalchemy import ColumnElement, Select, exists, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, contains_eager, joinedload

from yamaa.catalog.schemas import ActivityFilters, ActivityListQuery, Period
from yamaa.core.kuwait_time import get_day_end, get_day_start, get_kuwait_date, get_weekend
from yamaa.core.pagination import fetch_page
from yamaa.models.catalog import Activity, ActivitySession, Audience, SessionStatus
from yamaa.models.tournaments import Tournament


def build_full_condition(session: type[ActivitySession]) -> ColumnElement[bool]:
    """Return `total_spots_left == 0` in SQL. The subqueries are uncorrelated, so each runs once."""
    select_ids = select(Tournament.session_id)
    admits_teams = Tournament.is_team_open & (Tournament.registered_teams < Tournament.max_teams)
    admits_supporters = Tournament.is_supporter_open & Tournament.supporter_count.is_distinct_from(
        Tournament.max_supporters
    )
    has_no_individual_role = session.id.in_(
        select_ids.where(~Tournament.is_player_open, ~admits_supporters)
    )
    has_no_team_place = session.id.not_in(select_ids.where(admits_teams))
    return ((session.spots_left == 0) | has_no_individual_role) & has_no_team_place


OtherSession = aliased(ActivitySession)

# A session with room outranks a full one; among equals, the earlier one ranks first.
OTHER_SESSION_RANKS_FIRST = (OtherSession.activity_id == ActivitySession.activity_id) & (
    tuple_(build_full_condition(OtherSession), OtherSession.starts_at, OtherSession.id)
    < tuple_(build_full_condition(ActivitySession), ActivitySession.starts_at, ActivitySession.id)
)
SELECT_SESSIONS_WITH_ACTIVITY = (
    select(ActivitySession)
    .join(ActivitySession.activity)
    .options(
        contains_eager(ActivitySession.activity).joinedload(Activity.area),
        joinedload(ActivitySession.tournament),
    )
)


def get_period_days(period: Period, today: date) -> tuple[date, date]:
    """Return the first and last day of period."""
    match period:
        case Period.TODAY:
            return today, today
        case Period.TOMORROW:
            tomorrow = today + timedelta(days=1)
            return tomorrow, tomorrow
        case Period.WEEKEND:
            return get_weekend(today)


def build_activity_conditions(filters: ActivityFilters) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = [Activity.published.is_(True)]
    if filters.category:
        conditions.append(Activity.category == filters.category)
    if filters.audience is not Audience.ALL:
        conditions.append(Activity.audience == filters.audience)
    if filters.area_ids:
        conditions.append(Activity.area_id.in_(filters.area_ids))
    if filters.featured_only:
        conditions.append(Activity.featured.is_(True))
    if filters.activity_ids:
        conditions.append(Activity.id.in_(filters.activity_ids))
    return conditions


def build_session_conditions(
    session: type[ActivitySession], filters: ActivityFilters, current_time: datetime
) -> list[ColumnElement[bool]]:
    conditions = [session.status == SessionStatus.SCHEDULED, session.starts_at > current_time]
    if filters.period:
        first_day, last_day = get_period_days(filters.period, get_kuwait_date(current_time))
        conditions.append(
            session.starts_at.between(get_day_start(first_day), get_day_end(last_day))
        )
    if filters.day:
        conditions.append(
            session.starts_at.between(get_day_start(filters.day), get_day_end(filters.day))
        )
    if filters.max_price_fils is not None:
        conditions.append(session.price_fils <= filters.max_price_fils)
    return conditions


def select_card_sessions(
    filters: ActivityFilters, current_time: datetime
) -> Select[ActivitySession]:
    """Return a statement for the best matching session of each matching activity."""
    has_better_match = exists().where(
        OTHER_SESSION_RANKS_FIRST, *build_session_conditions(OtherSession, filters, current_time)
    )
    return select_sessions_on_sale(filters, current_time).where(~has_better_match)


def select_sessions_on_sale(
    filters: ActivityFilters, current_time: datetime
) -> Select[ActivitySession]:
    return SELECT_SESSIONS_WITH_ACTIVITY.where(
        *build_activity_conditions(filters),
        *build_session_conditions(ActivitySession, filters, current_time),
    )


async def list_card_sessions(
    db_session: AsyncSession, query: ActivityListQuery, current_time: datetime
) -> tuple[Sequence[ActivitySession], str | None]:
    """Return a page of card sessions, soonest first."""
    return await fetch_page(
        db_session,
        select_card_sessions(query, current_time),
        query,
        sort_columns=(ActivitySession.starts_at, ActivitySession.id),
        get_sort_key=lambda session: (session.starts_at, session.id),
    )


async def count_activities(
    db_session: AsyncSession, filters: ActivityFilters, current_time: datetime
) -> int:
    has_matching_session = exists().where(
        ActivitySession.activity_id == Activity.id,
        *build_session_conditions(ActivitySession, filters, current_time),
    )
    result = await db_session.execute(
        select(func.count(Activity.id)).where(
            *build_activity_conditions(filters), has_matching_session
        )
    )
    return result.scalar_one()
