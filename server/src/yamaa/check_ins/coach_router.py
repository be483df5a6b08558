from uuid import UUID

from fastapi import APIRouter

from yamaa.auth.dependencies import CoachUser
from yamaa.catalog.coaches import find_linked_coach
from yamaa.catalog.schemas import CoachSummary
from yamaa.check_ins import rosters
from yamaa.check_ins.schemas import CoachRoster, RosterSession
from yamaa.dependencies import CurrentTime, DatabaseSession

router = APIRouter(prefix="/coach", tags=["rosters"])


@router.get("/profile")
async def get_own_coach_profile(
    user: CoachUser, db_session: DatabaseSession
) -> CoachSummary | None:
    """Return the coach profile that staff linked to the caller's account, if any."""
    coach = await find_linked_coach(db_session, user.id)
    return CoachSummary.model_validate(coach) if coach else None


@router.get("/sessions")
async def list_coach_sessions(
    user: CoachUser, db_session: DatabaseSession, current_time: CurrentTime
) -> list[RosterSession]:
    """List the caller's own sessions of today, and any of tomorrow whose check-in is open."""
    sessions = await rosters.list_coach_sessions(db_session, user, current_time)
    return [RosterSession.model_validate(session) for session in sessions]


@router.get("/sessions/{session_id}/roster")
async def get_coach_roster(
    session_id: UUID, user: CoachUser, db_session: DatabaseSession
) -> CoachRoster:
    return await rosters.get_coach_roster(db_session, user, session_id)
