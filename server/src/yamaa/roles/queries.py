from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from yamaa.core.pagination import fetch_newest_first
from yamaa.core.statements import build_lookup_condition
from yamaa.core.text import extract_digits
from yamaa.core.text_search import build_words_condition
from yamaa.models.catalog import Coach
from yamaa.models.users import User
from yamaa.roles.schemas import ManagedUser, ManagedUserPage, UserListQuery


def build_user_condition(user_id: InstrumentedAttribute[UUID], search: str) -> ColumnElement[bool]:
    """Match the user_id of each user whose name, e-mail address or phone number has search."""
    condition = build_words_condition(search, User.search_text)
    digits = extract_digits(search)
    if digits and not any(character.isalpha() for character in search):
        condition |= User.phone.contains(digits)
        if digits.startswith("00"):
            condition |= User.phone.startswith("+" + digits.removeprefix("00"))
    return build_lookup_condition(user_id, select(User.id).where(condition))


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
        statement = statement.where(build_user_condition(User.id, query.search))
    if query.role:
        statement = statement.where(User.role == query.role)
    users, next_cursor = await fetch_newest_first(db_session, statement, query)
    items = await build_managed_users(db_session, users)
    return ManagedUserPage(items=items, next_cursor=next_cursor)
