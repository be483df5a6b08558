from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from yamaa.catalog.schemas import SessionAvailability
from yamaa.check_ins.schemas import RosterCounts
from yamaa.core.statements import build_any_condition
from yamaa.dependencies import AppContext
from yamaa.models.auth import AuthSession
from yamaa.models.catalog import Activity, ActivitySession, Coach
from yamaa.models.users import User


@dataclass(frozen=True)
class RosterState:
    counts: RosterCounts
    coach_user_id: UUID | None


async def fetch_availability(
    context: AppContext, session_ids: Iterable[UUID]
) -> list[SessionAvailability]:
    async with context.create_db_session() as db_session:
        sessions = await db_session.scalars(
            select(ActivitySession)
            .options(joinedload(ActivitySession.tournament))
            .where(build_any_condition(ActivitySession.id, "ids")),
            {"ids": list(session_ids)},
        )
        return [SessionAvailability.model_validate(session) for session in sessions]


async def fetch_roster_states(
    context: AppContext, session_ids: Iterable[UUID]
) -> dict[UUID, RosterState]:
    async with context.create_db_session() as db_session:
        rows = await db_session.execute(
            select(ActivitySession, Coach.user_id)
            .join(ActivitySession.activity)
            .outerjoin(Activity.coach)
            .options(joinedload(ActivitySession.tournament))
            .where(build_any_condition(ActivitySession.id, "ids")),
            {"ids": list(session_ids)},
        )
        return {
            session.id: RosterState(RosterCounts.model_validate(session), coach_user_id)
            for session, coach_user_id in rows
        }


async def fetch_signed_in_users(
    context: AppContext, auth_session_ids: Iterable[UUID]
) -> dict[UUID, User]:
    """Return the user of each of auth_session_ids that is neither revoked nor expired."""
    async with context.create_db_session() as db_session:
        rows = await db_session.execute(
            select(AuthSession.id, User)
            .join(AuthSession.user)
            .where(
                build_any_condition(AuthSession.id, "ids"),
                AuthSession.expires_at >= context.adapters.clock.get_time(),
            ),
            {"ids": list(auth_session_ids)},
        )
        return {row.id: row.User for row in rows}
