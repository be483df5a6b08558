"""The filtered list of activities, each represented by one of its sessions."""

from collections.abc import Collection, Sequence
from datetime import date, datetime, timedelta
from functools import cache
from operator import attrgetter
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    bindparam,
    case,
    exists,
    func,
    select,
    tuple_,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, contains_eager

from yamaa.catalog.schemas import ActivityCountQuery, ActivityFilters, ActivityListQuery, Period
from yamaa.core.kuwait_time import get_day_end, get_day_start, get_kuwait_date, get_weekend
from yamaa.core.pagination import build_page_statement, execute_page_statement
from yamaa.core.statements import (
    CURRENT_TIME,
    ROW_LIMIT,
    Parameters,
    TimeExpression,
    build_any_condition,
)
from yamaa.models.catalog import (
    SCHEDULED_LITERAL,
    Activity,
    ActivitySession,
    Area,
    Audience,
    Category,
)
from yamaa.models.tournaments import Tournament


def build_full_condition(session: type[ActivitySession]) -> ColumnElement[bool]:
    """Return `total_spots_left == 0` in SQL, for a statement that joins the activity."""
    has_no_place = session.spots_left == 0
    admits_teams = Tournament.is_team_open & (Tournament.registered_teams < Tournament.max_teams)
    admits_supporters = Tournament.is_supporter_open & Tournament.supporter_count.is_distinct_from(
        Tournament.max_supporters
    )
    admits_individuals = ~has_no_place & (Tournament.is_player_open | admits_supporters)
    is_tournament_full = (
        select(~admits_teams & ~admits_individuals)
        .where(Tournament.session_id == session.id)
        .correlate_except(Tournament)
    )
    is_tournament = Activity.category == Category.TOURNAMENT
    return case((is_tournament, is_tournament_full.scalar_subquery()), else_=has_no_place)


def build_upcoming_condition(
    session: type[ActivitySession], current_time: TimeExpression
) -> ColumnElement[bool]:
    return (session.status == SCHEDULED_LITERAL) & (session.starts_at > current_time)


OtherSession = aliased(ActivitySession)

# A session with room outranks a full one; among equals, the earlier one ranks first.
OTHER_SESSION_RANKS_FIRST = (OtherSession.activity_id == ActivitySession.activity_id) & (
    tuple_(build_full_condition(OtherSession), OtherSession.starts_at, OtherSession.id)
    < tuple_(build_full_condition(ActivitySession), ActivitySession.starts_at, ActivitySession.id)
)
SELECT_SESSIONS_WITH_ACTIVITY = (
    select(ActivitySession)
    .join(ActivitySession.activity)
    .join(Activity.area)
    .outerjoin(ActivitySession.tournament)
    .options(
        contains_eager(ActivitySession.activity).contains_eager(Activity.area),
        contains_eager(ActivitySession.tournament),
    )
)
SELECT_CARD_COLUMNS = SELECT_SESSIONS_WITH_ACTIVITY.options(
    contains_eager(ActivitySession.activity)
    .load_only(
        Activity.title_en,
        Activity.title_ar,
        Activity.category,
        Activity.sport,
        Activity.audience,
        Activity.images,
        Activity.published,
        raiseload=True,
    )
    .contains_eager(Activity.area)
    .load_only(Area.name_en, Area.name_ar, raiseload=True)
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


def build_filter_parameters(filters: ActivityFilters, current_time: datetime) -> Parameters:
    """Return the values of the filters in use. Their names select a statement's conditions."""
    day_ranges = [(filters.day, filters.day)] if filters.day else []
    if filters.period:
        day_ranges.append(get_period_days(filters.period, get_kuwait_date(current_time)))
    parameters = {
        "current_time": current_time,
        "category": filters.category,
        "audience": None if filters.audience is Audience.ALL else filters.audience,
        "area_ids": filters.area_ids or None,
        "featured": filters.featured_only or None,
        "activity_ids": filters.activity_ids or None,
        "earliest_start": max((get_day_start(day) for day, _ in day_ranges), default=None),
        "latest_start": min((get_day_end(day) for _, day in day_ranges), default=None),
        "max_price_fils": filters.max_price_fils,
    }
    return {name: value for name, value in parameters.items() if value is not None}


def build_activity_conditions(parameter_names: Collection[str]) -> list[ColumnElement[bool]]:
    conditions = {
        "category": Activity.category == bindparam("category"),
        "audience": Activity.audience == bindparam("audience"),
        "area_ids": build_any_condition(Activity.area_id, "area_ids"),
        "featured": Activity.featured == bindparam("featured"),
        "activity_ids": build_any_condition(Activity.id, "activity_ids"),
    }
    selected_conditions = [conditions[name] for name in parameter_names if name in conditions]
    return [Activity.published.is_(True), *selected_conditions]


def build_session_conditions(
    session: type[ActivitySession], parameter_names: Collection[str]
) -> list[ColumnElement[bool]]:
    conditions = {
        "earliest_start": session.starts_at >= bindparam("earliest_start"),
        "latest_start": session.starts_at <= bindparam("latest_start"),
        "max_price_fils": session.price_fils <= bindparam("max_price_fils"),
    }
    selected_conditions = [conditions[name] for name in parameter_names if name in conditions]
    return [build_upcoming_condition(session, CURRENT_TIME), *selected_conditions]


@cache
def select_card_sessions(parameter_names: tuple[str, ...]) -> Select[ActivitySession]:
    """Return a statement for the best matching session of each matching activity."""
    has_better_match = exists().where(
        OTHER_SESSION_RANKS_FIRST, *build_session_conditions(OtherSession, parameter_names)
    )
    return SELECT_CARD_COLUMNS.where(
        *build_activity_conditions(parameter_names),
        *build_session_conditions(ActivitySession, parameter_names),
        ~has_better_match,
    )


@cache
def select_card_page(parameter_names: tuple[str, ...], has_cursor: bool) -> Select[ActivitySession]:
    sort_columns = (ActivitySession.starts_at, ActivitySession.id)
    return build_page_statement(
        select_card_sessions(parameter_names), sort_columns, has_cursor=has_cursor, descending=False
    )


@cache
def select_activity_count(parameter_names: tuple[str, ...]) -> Select[int]:
    has_matching_session = exists().where(
        ActivitySession.activity_id == Activity.id,
        *build_session_conditions(ActivitySession, parameter_names),
    )
    matching_ids = select(Activity.id).where(
        *build_activity_conditions(parameter_names), has_matching_session
    )
    return select(func.count()).select_from(matching_ids.limit(ROW_LIMIT).subquery())


async def list_card_sessions(
    db_session: AsyncSession, query: ActivityListQuery, current_time: datetime
) -> tuple[Sequence[ActivitySession], str | None]:
    """Return a page of card sessions, soonest first."""
    parameters = build_filter_parameters(query, current_time)
    statement = select_card_page(tuple(parameters), has_cursor=bool(query.cursor))
    return await execute_page_statement(
        db_session, statement, parameters, query, get_sort_key=attrgetter("starts_at", "id")
    )


async def find_card_sessions(
    db_session: AsyncSession, activity_ids: list[UUID], current_time: datetime
) -> dict[UUID, ActivitySession]:
    """Return, by activity id, the card session of each of activity_ids that has one."""
    parameters = {"current_time": current_time, "activity_ids": activity_ids}
    sessions = await db_session.scalars(select_card_sessions(tuple(parameters)), parameters)
    return {session.activity_id: session for session in sessions}


async def count_activities(
    db_session: AsyncSession, query: ActivityCountQuery, current_time: datetime
) -> int:
    parameters = build_filter_parameters(query, current_time)
    statement = select_activity_count(tuple(parameters))
    counts = await db_session.scalars(statement, parameters | {"row_limit": query.limit})
    return counts.one()
