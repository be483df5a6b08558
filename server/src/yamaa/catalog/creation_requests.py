"""Idempotent creation of activities, sessions and coaches."""

from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.auth.user_locks import lock_active_user
from yamaa.core.idempotency import check_same_request, hash_request
from yamaa.models.creation_requests import CreationRequest
from yamaa.models.users import User


async def claim_request(
    db_session: AsyncSession, user: User, idempotency_key: str, body: BaseModel
) -> CreationRequest:
    """Return the record of idempotency_key. A new one has empty row_ids, which the caller sets."""
    # The user lock makes a retry wait for the first request.
    await lock_active_user(db_session, user.id)
    if request := await db_session.get(CreationRequest, (user.id, idempotency_key)):
        check_same_request(request.request_hash, body)
        return request
    request = CreationRequest(
        user_id=user.id,
        idempotency_key=idempotency_key,
        request_hash=hash_request(body),
        row_ids=[],
    )
    db_session.add(request)
    return request
