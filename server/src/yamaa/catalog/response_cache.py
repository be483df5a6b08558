"""Caches a JSON response that lists all activities or coaches, in the process and the client."""

import gzip
import hashlib
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from http import HTTPStatus
from uuid import UUID

from fastapi import Request, Response
from pydantic_core import to_json
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.models.catalog import CatalogRevision

SELECT_REVISION_ID = select(CatalogRevision.id)


@dataclass(frozen=True)
class CachedBody:
    revision_id: UUID
    etag: str
    gzip_content: bytes


class ResponseCache:
    """Keeps the result of load_content until an activity or a coach changes."""

    def __init__(self, load_content: Callable[[AsyncSession], Awaitable[object]]) -> None:
        self._load_content = load_content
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
        revision_id = (await db_session.scalars(SELECT_REVISION_ID)).one()
        if self._body is None or self._body.revision_id != revision_id:
            content = to_json(await self._load_content(db_session))
            etag = f'W/"{hashlib.sha256(content).hexdigest()}"'
            self._body = CachedBody(revision_id, etag, gzip.compress(content))
        return self._body
