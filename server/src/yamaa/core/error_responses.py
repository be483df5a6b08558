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
        return cls(code=error.code, message=str(error), params=params, fields=error.fields)


async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
    response = JSONResponse(Refusal.from_error(error).model_dump(), error.status)
    if "retry_after_seconds" in error.params:
        response.headers["Retry-After"] = str(error.params["retry_after_seconds"])
    return response


def get_field_path(location: tuple[int | str, ...]) -> str:
    """Return location without its source (body, query or header) or a final index or offset."""
    parts = location[1:-1] if isinstance(location[-1], int) else location[1:]
    return ".".join(map(str, parts))


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    messages_by_field = {get_field_path(detail["loc"]): detail["msg"] for detail in error.errors()}
    refusal = Refusal(
        code=ErrorCode.VALIDATION_FAILED,
        message="; ".join(
            f"{field or 'body'}: {message}" for field, message in messages_by_field.items()
        ),
        params={},
        fields=[field for field in messages_by_field if field],
    )
    return JSONResponse(refusal.model_dump(), HTTPStatus.UNPROCESSABLE_ENTITY)


async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
    logger.error("Database operation failed", exc_info=error)
    return await handle_api_error(request, ServiceUnavailableError("database is unavailable"))
