from sqlalchemy import delete

from yamaa.auth.rate_limits import LONGEST_WINDOW
from yamaa.dependencies import AppContext
from yamaa.models.auth import AuthSession, VerificationCode


async def delete_expired_credentials(context: AppContext) -> None:
    """Delete expired sessions, and codes that no rate limit counts any more."""
    current_time = context.adapters.clock.get_time()
    code_cutoff = current_time - LONGEST_WINDOW
    async with context.create_db_session.begin() as db_session:
        await db_session.execute(delete(AuthSession).where(AuthSession.expires_at < current_time))
        await db_session.execute(
            delete(VerificationCode).where(VerificationCode.created_at < code_cutoff)
        )
