"""Tells every API process which activity sessions changed, through PostgreSQL's NOTIFY."""

import asyncio
import logging
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession
from sqlalchemy.orm import Session

logger = logging.getLogger(__name__)

CHANNEL = "session_changes"
CHANGED_IDS_KEY = "changed_session_ids"
COALESCE_SECONDS = 0.05
RETRY_SECONDS = 1
# A NOTIFY payload is limited to 8,000 bytes.
MAX_IDS_PER_NOTIFICATION = 200
NOTIFY = select(func.pg_notify(CHANNEL, bindparam("payload")))


def mark_session_changed(db_session: AsyncSession, session_id: UUID) -> None:
    """Publish session_id after db_session commits."""
    db_session.info.setdefault(CHANGED_IDS_KEY, set()).add(session_id)


class ChangePublisher:
    """Sends NOTIFY outside business transactions, where it would serialise their commits."""

    def __init__(self, engine: AsyncEngine) -> None:
        self._engine = engine.execution_options(isolation_level="AUTOCOMMIT")
        self._pending_ids: set[UUID] = set()
        self._has_pending_ids = asyncio.Event()

    def collect_changes(self, committed_session: Session) -> None:
        self._pending_ids |= committed_session.info.pop(CHANGED_IDS_KEY, set())
        if self._pending_ids:
            self._has_pending_ids.set()

    async def publish_forever(self) -> None:
        while True:
            await self._has_pending_ids.wait()
            await asyncio.sleep(COALESCE_SECONDS)
            session_ids = list(self._pending_ids)[:MAX_IDS_PER_NOTIFICATION]
            self._pending_ids.difference_update(session_ids)
            try:
                await self._send_notification(session_ids)
            except SQLAlchemyError:
                logger.exception("NOTIFY failed; retrying in %d s", RETRY_SECONDS)
                self._pending_ids.update(session_ids)
                await asyncio.sleep(RETRY_SECONDS)
            if not self._pending_ids:
                self._has_pending_ids.clear()

    async def _send_notification(self, session_ids: list[UUID]) -> None:
        payload = ",".join(session_id.hex for session_id in session_ids)
        async with self._engine.begin() as connection:
            await connection.execute(NOTIFY, {"payload": payload})
