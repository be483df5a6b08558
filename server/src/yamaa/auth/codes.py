"""One-time codes that prove ownership of a phone number or an e-mail address."""

import hmac
import secrets
from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.auth.errors import CodeAttemptsExceededError, CodeExpiredError, CodeIncorrectError
from yamaa.auth.rate_limits import check_code_rate_limits
from yamaa.auth.schemas import CODE_LENGTH
from yamaa.core.database import acquire_advisory_lock
from yamaa.models.auth import VerificationCode

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


def generate_code() -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


def hash_code(secret_key: SecretStr, destination: str, code: str) -> str:
    """Return a keyed hash, because an unkeyed hash of six digits is trivial to reverse."""
    message = f"verification-code:{destination}:{code}"
    return hmac.digest(secret_key.get_secret_value().encode(), message.encode(), "sha256").hex()


async def lock_destination(db_session: AsyncSession, destination: str) -> None:
    """Serialise the transactions that send or check a code for destination, or assign it."""
    await acquire_advisory_lock(db_session, destination)


async def store_code(
    db_session: AsyncSession,
    destination: str,
    code_hash: str,
    client_address: str,
    current_time: datetime,
) -> VerificationCode:
    """Store code_hash as the only valid code of destination."""
    await lock_destination(db_session, destination)
    await check_code_rate_limits(db_session, destination, client_address, current_time)
    stored_code = VerificationCode(
        destination=destination,
        code_hash=code_hash,
        client_address=client_address,
        created_at=current_time,
    )
    db_session.add(stored_code)
    return stored_code


async def consume_code(
    db_session: AsyncSession, destination: str, code_hash: str, current_time: datetime
) -> None:
    """Mark the latest code of destination as used if it matches code_hash.

    The caller commits after CodeIncorrectError too, so that the failed attempt is counted.
    """
    await lock_destination(db_session, destination)
    latest_code = await db_session.scalar(
        select(VerificationCode)
        .where(
            VerificationCode.destination == destination,
            VerificationCode.created_at >= current_time - CODE_LIFETIME,
        )
        .order_by(VerificationCode.created_at.desc())
        .limit(1)
    )
    if latest_code is None or latest_code.used:
        raise CodeExpiredError("destination has no valid code")
    if latest_code.failed_attempt_count >= MAX_ATTEMPT_COUNT:
        raise CodeAttemptsExceededError(f"code was tried {MAX_ATTEMPT_COUNT} times")
    if not hmac.compare_digest(latest_code.code_hash, code_hash):
        latest_code.failed_attempt_count += 1
        raise CodeIncorrectError(
            "code does not match", count=MAX_ATTEMPT_COUNT - latest_code.failed_attempt_count
        )
    latest_code.used = True
