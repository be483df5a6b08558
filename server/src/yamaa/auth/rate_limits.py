"""Limits on how often verification codes are sent."""

import math
from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.auth.errors import CodeRateLimitedError
from yamaa.models.auth import VerificationCode

RESEND_INTERVAL = timedelta(seconds=60)
LONGEST_WINDOW = timedelta(days=1)


async def check_code_rate_limits(
    db_session: AsyncSession, destination: str, client_address: str, current_time: datetime
) -> None:
    has_destination = VerificationCode.destination == destination
    has_client_address = VerificationCode.client_address == client_address
    limits = [
        (has_destination, 1, RESEND_INTERVAL),
        (has_destination & has_client_address, 5, timedelta(hours=1)),
        (has_destination, 30, LONGEST_WINDOW),
        # High, because mobile carriers put many subscribers behind one address.
        (has_client_address, 300, timedelta(hours=1)),
    ]
    # A limit of max_count allows another code when the max_count-th newest leaves its window.
    release_times = [
        select(VerificationCode.created_at + window)
        .where(condition)
        .order_by(VerificationCode.created_at.desc())
        .offset(max_count - 1)
        .limit(1)
        .scalar_subquery()
        for condition, max_count, window in limits
    ]
    allowed_at: datetime | None = await db_session.scalar(select(func.greatest(*release_times)))
    if allowed_at is not None and allowed_at > current_time:
        raise CodeRateLimitedError(
            "too many codes were requested",
            retry_after_seconds=math.ceil((allowed_at - current_time).total_seconds()),
        )
