"""The Idempotency-Key header, which makes a repeated create request return the first result."""

import hashlib
from http import HTTPStatus
from typing import Annotated

from fastapi import Header
from pydantic import BaseModel

from yamaa.core.errors import ApiError, ErrorCode

IdempotencyKey = Annotated[str, Header(alias="Idempotency-Key", pattern=r"^[A-Za-z0-9_-]{8,64}$")]


class IdempotencyKeyReusedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.IDEMPOTENCY_KEY_REUSED


def hash_request(request: BaseModel) -> str:
    return hashlib.sha256(request.model_dump_json().encode()).hexdigest()


def check_same_request(stored_request_hash: str, request: BaseModel) -> None:
    if stored_request_hash != hash_request(request):
        raise IdempotencyKeyReusedError("Idempotency-Key was already used with another body")
