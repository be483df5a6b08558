"""Caches a public JSON response that lists whole tables, in the process and in the client."""

import gzip
import hashlib
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from http import HTTPStatus

from fastapi import Request, Response
from pydantic_core import to_json
from sqlalchemy import ScalarSelect, func, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import DeclarativeBase

# xmin is the transaction that last wrote a row, so any insert, update or delete changes this.
TABLE_CHECKSUM = func.md5(literal_column("string_agg(xidsend(xmin), '')"))


@dataclass(frozen=True)
class CachedBody:
    table_checksums: tuple[str | None, ...]
    etag: str
    gzip_content: bytes


def select_table_checksum(model: type[DeclarativeBase]) -> ScalarSelect[str | None]:
    return select(TABLE_CHECKSUM).select_from(model).scalar_subquery()


class ResponseCache:
    """Keeps the result of load_content until a row of one of models changes."""

    def __init__(
        self,
        load_content: Callable[[AsyncSession], Awaitable[object]],
        *models: type[DeclarativeBase],
    ) -> None:
        self._load_content = load_content
        self._select_checksums = select(*map(select_table_checksum, models))
        self._body: CachedBody | None = None

    async def build_response(self, request: Request, db_session: AsyncSession) -> Response:
        body = await self._get_current_body(db_session)
        headers = {"Cache-Control": "no-cache", "ETag": body.etag, "Vary": "Accept-Encoding"}
        if body.etag in request.headers.get("If-None-Match", ""):
            return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
        headers["Content-Type"] = "application/json"
        if "gzip" in request.headers.get("Accept-Encoding", ""):
            return Response(body.gzip_content, headers=headers | {"Content-Encoding": "gzip"})
        return Response(gzip.decompress(body.gzip_content), headers=headers)

    async def _get_current_body(self, db_session: AsyncSession) -> CachedBody:
        # Read before the content, so that a write between the two invalidates the new body.
        table_checksums = tuple((await db_session.execute(self._select_checksums)).one())
        if self._body is None or self._body.table_checksums != table_checksums:
            content = to_json(await self._load_content(db_session))
            etag = f'W/"{hashlib.sha256(content).hexdigest()}"'
            self._body = CachedBody(table_checksums, etag, gzip.compress(content))
        return self._body
