from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.core.pagination import fetch_newest_first
from yamaa.core.text import extract_digits
from yamaa.core.text_search import build_words_condition
from yamaa.models.catalog import Coach
from yamaa.models.users import User
from yamaa.roles.schemas import ManagedUser, ManagedUserPage, UserListQuery


def select_user_ids(search: str) -> Select[UUID]:
    condition = build_words_condition(search, User.search_text)
    digits = extract_digits(search)
    if digits and not any(character.isalpha() for character in search):
        condition |= User.phone.contains(digits)
        if digits.startswith("00"):
            condition |= User.phone.startswith("+" + digits.removeprefix("00"))
    return select(User.id).where(condition)


async def build_managed_users(db_session: AsyncSession, users: Sequence[User]) -> list[ManagedUser]:
    user_ids = [user.id for user in users]
    coaches = await db_session.scalars(select(Coach).where(Coach.user_id.in_(user_ids)))
    coach_ids = {coach.user_id: coach.id for coach in coaches}
    managed_users = [ManagedUser.model_validate(user) for user in users]
    for managed_user in managed_users:
        managed_user.coach_id = coach_ids.get(managed_user.id)
    return managed_users


async def list_users(db_session: AsyncSession, query: UserListQuery) -> ManagedUserPage:
    statement = select(User).where(User.deleted_at.is_(None))
    if query.search:
        # Without MATERIALIZED, PostgreSQL may read all users in date order to find one match.
        matches = select_user_ids(query.search).cte().prefix_with("MATERIALIZED")
        statement = statement.join(matches, matches.c.id == User.id)
    if query.role:
        statement = statement.where(User.role == query.role)
    users, next_cursor = await fetch_newest_first(db_session, statement, query)
    items = await build_managed_users(db_session, users)
    return ManagedUserPage(items=items, next_cursor=next_cursor)
