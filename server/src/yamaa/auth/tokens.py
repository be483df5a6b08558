"""Session tokens, and the sign-up tokens that carry a verified contact to registration."""

from datetime import datetime, timedelta
from functools import cache
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from yamaa.auth.errors import SignUpExpiredError, UnauthenticatedError
from yamaa.models.auth import AuthSession
from yamaa.models.users import User
from yamaa.users.contacts import Contact, ContactChannel

ALGORITHM = "HS256"
SESSION_AUDIENCE = "session"
SIGN_UP_AUDIENCE = "sign-up"
SESSION_LIFETIME = timedelta(days=30)
SESSION_RENEWAL_INTERVAL = timedelta(days=1)
SIGN_UP_LIFETIME = timedelta(minutes=30)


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
    auth_session = await db_session.get(
        AuthSession, UUID(claims["jti"]), options=[joinedload(AuthSession.user)]
    )
    if auth_session is None or auth_session.expires_at < current_time:
        raise UnauthenticatedError("bearer token is expired or revoked")
    return auth_session


def create_sign_up_token(secret_key: SecretStr, contact: Contact, current_time: datetime) -> str:
    claims = {
        "aud": SIGN_UP_AUDIENCE,
        "sub": contact.destination,
        "channel": contact.channel,
        "exp": current_time + SIGN_UP_LIFETIME,
    }
    return jwt.encode(claims, load_signing_key(secret_key), ALGORITHM)


def verify_sign_up_token(secret_key: SecretStr, token: str, current_time: datetime) -> Contact:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(secret_key),
            [ALGORITHM],
            audience=SIGN_UP_AUDIENCE,
            # PyJWT would compare exp with the system time instead of current_time.
            options={"verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise SignUpExpiredError("signUpToken is invalid") from error
    if claims["exp"] < current_time.timestamp():
        raise SignUpExpiredError("signUpToken is expired")
    return Contact(ContactChannel(claims["channel"]), claims["sub"])
