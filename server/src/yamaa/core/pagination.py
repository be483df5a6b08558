"""Cursor pagination over rows that are ordered by a timestamp and an id."""

import base64
from collections.abc import Callable, Sequence
from datetime import datetime
from operator import attrgetter
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import DateTime, Select, SQLColumnExpression, Uuid, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.core.errors import ValidationFailedError
from yamaa.core.schemas import ApiModel
from yamaa.core.statements import ROW_LIMIT, Parameters

ItemT = TypeVar("ItemT")
SortKey = tuple[datetime, UUID]
SortColumns = tuple[SQLColumnExpression[datetime], SQLColumnExpression[UUID]]

MAX_PAGE_SIZE = 100
CURSOR_SORT_KEY = tuple_(
    bindparam("cursor_time", type_=DateTime(timezone=True)), bindparam("cursor_id", type_=Uuid())
)

sort_key_adapter: TypeAdapter[SortKey] = TypeAdapter(tuple[AwareDatetime, UUID])


class PageQuery(ApiModel):
    cursor: str | None = Field(default=None, max_length=200)
    limit: int = Field(default=20, ge=1, le=MAX_PAGE_SIZE)


PageParameters = Annotated[PageQuery, Query()]


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def encode_cursor(sort_key: SortKey) -> str:
    return base64.urlsafe_b64encode(sort_key_adapter.dump_json(sort_key)).decode()


def decode_cursor(cursor: str) -> SortKey:
    try:
        return sort_key_adapter.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise ValidationFailedError("cursor is not the nextCursor of an earlier page") from error


def build_page_statement(
    statement: Select[ItemT], sort_columns: SortColumns, *, has_cursor: bool, descending: bool
) -> Select[ItemT]:
    if has_cursor:
        sort_key = tuple_(*sort_columns)
        statement = statement.where(
            sort_key < CURSOR_SORT_KEY if descending else sort_key > CURSOR_SORT_KEY
        )
    ordering = [column.desc() if descending else column.asc() for column in sort_columns]
    return statement.order_by(*ordering).limit(ROW_LIMIT)


async def execute_page_statement(
    db_session: AsyncSession,
    page_statement: Select[ItemT],
    parameters: Parameters,
    query: PageQuery,
    get_sort_key: Callable[[ItemT], SortKey],
) -> tuple[Sequence[ItemT], str | None]:
    """Like fetch_page, for a result of build_page_statement that the caller reuses."""
    page_parameters: Parameters = {"row_limit": query.limit + 1}
    if query.cursor:
        page_parameters["cursor_time"], page_parameters["cursor_id"] = decode_cursor(query.cursor)
    result = await db_session.scalars(page_statement, parameters | page_parameters)
    rows = result.unique().all()

    items = rows[: query.limit]
    has_next_page = len(rows) > query.limit
    return items, encode_cursor(get_sort_key(items[-1])) if has_next_page else None


async def fetch_page(
    db_session: AsyncSession,
    statement: Select[ItemT],
    query: PageQuery,
    *,
    sort_columns: SortColumns,
    get_sort_key: Callable[[ItemT], SortKey],
    descending: bool = False,
) -> tuple[Sequence[ItemT], str | None]:
    """Return the rows of statement after query.cursor, and the cursor of the next page.

    get_sort_key reads the values of sort_columns from a returned row.
    """
    page_statement = build_page_statement(
        statement, sort_columns, has_cursor=bool(query.cursor), descending=descending
    )
    return await execute_page_statement(db_session, page_statement, {}, query, get_sort_key)


async def fetch_newest_first(
    db_session: AsyncSession, statement: Select[ItemT], query: PageQuery
) -> tuple[Sequence[ItemT], str | None]:
    """Return a page of statement, whose model must have `created_at` and `id` columns."""
    model = statement.column_descriptions[0]["entity"]
    return await fetch_page(
        db_session,
        statement,
        query,
        sort_columns=(model.created_at, model.id),
        get_sort_key=attrgetter("created_at", "id"),
        descending=True,
    )
