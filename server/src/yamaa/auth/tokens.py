"""Session tokens, and the short-lived tokens of sign-up, account deletion and downloads."""

from datetime import datetime, timedelta
from functools import cache
from typing import Any
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from yamaa.auth.errors import SignUpExpiredError, UnauthenticatedError
from yamaa.models.auth import AuthSession
from yamaa.models.users import User
from yamaa.users.contacts import Contact, ContactChannel

ALGORITHM = "HS256"
SESSION_AUDIENCE = "session"
SIGN_UP_AUDIENCE = "sign-up"
DELETION_AUDIENCE = "account-deletion"
DELETION_LIFETIME = timedelta(minutes=15)
SESSION_LIFETIME = timedelta(days=30)
SESSION_RENEWAL_INTERVAL = timedelta(days=1)
SIGN_UP_LIFETIME = timedelta(minutes=30)

SELECT_AUTH_SESSION = (
    select(AuthSession).filter_by(id=bindparam("id")).options(joinedload(AuthSession.user))
)


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)


def create_session_token(
    db_session: AsyncSession, secret_key: SecretStr, user: User, current_time: datetime
) -> str:
    """Return a token for a new AuthSession row of user. The row holds the expiry time."""
    auth_session = AuthSession(
        id=uuid4(), user_id=user.id, expires_at=current_time + SESSION_LIFETIME
    )
    db_session.add(auth_session)
    claims = {"aud": SESSION_AUDIENCE, "jti": str(auth_session.id)}
    return jwt.encode(claims, load_signing_key(secret_key), ALGORITHM)


async def verify_session_token(
    db_session: AsyncSession, secret_key: SecretStr, token: str, current_time: datetime
) -> AuthSession:
    try:
        claims = jwt.decode(
            token, load_signing_key(secret_key), [ALGORITHM], audience=SESSION_AUDIENCE
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("bearer token is invalid") from error
    return await get_valid_auth_session(db_session, UUID(claims["jti"]), current_time)


async def get_valid_auth_session(
    db_session: AsyncSession, auth_session_id: UUID, current_time: datetime
) -> AuthSession:
    auth_session = await db_session.scalar(SELECT_AUTH_SESSION, {"id": auth_session_id})
    if auth_session is None or auth_session.expires_at < current_time:
        raise UnauthenticatedError("bearer token is expired or revoked")
    # A sign-in that raced with the deletion can leave a session behind.
    if auth_session.user.deleted_at:
        raise UnauthenticatedError("bearer token belongs to a deleted account")
    return auth_session


def create_sign_up_token(secret_key: SecretStr, contact: Contact, current_time: datetime) -> str:
    claims = {
        "aud": SIGN_UP_AUDIENCE,
        "sub": contact.destination,
        "channel": contact.channel,
        "exp": current_time + SIGN_UP_LIFETIME,
    }
    return jwt.encode(claims, load_signing_key(secret_key), ALGORITHM)


def decode_expiring_token(
    secret_key: SecretStr, token: str, audience: str, current_time: datetime
) -> dict[str, Any] | None:
    """Return the claims of token, or None if it is invalid or has expired."""
    try:
        claims = jwt.decode(
            token,
            load_signing_key(secret_key),
            [ALGORITHM],
            audience=audience,
            # PyJWT would compare exp with the system time instead of current_time.
            options={"verify_exp": False},
        )
    except jwt.InvalidTokenError:
        return None
    return claims if current_time.timestamp() <= claims["exp"] else None


def verify_sign_up_token(secret_key: SecretStr, token: str, current_time: datetime) -> Contact:
    claims = decode_expiring_token(secret_key, token, SIGN_UP_AUDIENCE, current_time)
    if claims is None:
        raise SignUpExpiredError("signUpToken is invalid or expired")
    return Contact(ContactChannel(claims["channel"]), claims["sub"])


def create_deletion_token(secret_key: SecretStr, user: User, current_time: datetime) -> str:
    claims = {
        "aud": DELETION_AUDIENCE,
        "sub": str(user.id),
        "exp": current_time + DELETION_LIFETIME,
    }
    return jwt.encode(claims, load_signing_key(secret_key), ALGORITHM)


def verify_deletion_token(secret_key: SecretStr, token: str, current_time: datetime) -> UUID:
    """Return the id of the user whose account token may delete."""
    claims = decode_expiring_token(secret_key, token, DELETION_AUDIENCE, current_time)
    if claims is None:
        raise UnauthenticatedError("deletion token is invalid or expired")
    return UUID(claims["sub"])


def create_download_token(
    secret_key: SecretStr, auth_session: AuthSession, path: str, expires_at: datetime
) -> str:
    claims = {"aud": path, "sid": str(auth_session.id), "exp": expires_at}
    return jwt.encode(claims, load_signing_key(secret_key), ALGORITHM)


async def verify_download_token(
    db_session: AsyncSession, secret_key: SecretStr, token: str, path: str, current_time: datetime
) -> AuthSession:
    """Return the sign-in that requested token for path, unless it has ended since."""
    claims = decode_expiring_token(secret_key, token, path, current_time)
    if claims is None:
        raise UnauthenticatedError("download token is invalid or expired")
    return await get_valid_auth_session(db_session, UUID(claims["sid"]), current_time)
