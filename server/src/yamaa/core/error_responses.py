"""The JSON form of a refusal, and the exception handlers that send it."""

import logging
from http import HTTPStatus
from typing import Self

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import Field
from pydantic.alias_generators import to_camel

from yamaa.core.errors import ApiError, ErrorCode, ServiceUnavailableError
from yamaa.core.schemas import ApiModel

logger = logging.getLogger(__name__)


class Refusal(ApiModel):
    code: ErrorCode
    message: str = Field(description="Technical description for developers.")
    params: dict[str, int | str] = Field(description="Values for the translation of `code`.")
    fields: list[str] = Field(description="Dotted paths of the invalid request fields.")

    @classmethod
    def from_error(cls, error: ApiError) -> Self:
        params = {to_camel(name): value for name, value in error.params.items()}
        return cls(code=error.code, message=str(error), params=params, fields=[])


async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
    response = JSONResponse(Refusal.from_error(error).model_dump(), error.status)
    if "retry_after_seconds" in error.params:
        response.headers["Retry-After"] = str(error.params["retry_after_seconds"])
    return response


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    messages_by_field = {
        ".".join(str(part) for part in detail["loc"][1:]): detail["msg"]
        for detail in error.errors()
    }
    refusal = Refusal(
        code=ErrorCode.VALIDATION_FAILED,
        message="; ".join(f"{field}: {message}" for field, message in messages_by_field.items()),
        params={},
        fields=list(messages_by_field),
    )
    return JSONResponse(refusal.model_dump(), HTTPStatus.UNPROCESSABLE_ENTITY)


async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
    logger.error("Database operation failed", exc_info=error)
    return await handle_api_error(request, ServiceUnavailableError("database is unavailable"))
