from dataclasses import asdict

from sqlalchemy.dialects.postgresql import insert

from dev.demo.logins import DEMO_LOGINS
from yamaa.dependencies import AppContext
from yamaa.models.users import User


async def seed_demo_data(context: AppContext) -> None:
    """Insert the demo rows that are missing. Existing rows keep their changes."""
    current_time = context.adapters.clock.get_time()
    async with context.create_db_session.begin() as db_session:
        users = [{**asdict(login), "created_at": current_time} for login in DEMO_LOGINS]
        await db_session.execute(insert(User).on_conflict_do_nothing(), users)
