"""JSON log lines without personal data or credentials."""

import json
import logging
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime
from typing import Any

import psycopg

current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)


def describe_exception(error: BaseException) -> dict[str, object]:
    """Return the type and stack of error. Its message is omitted because it can quote input."""
    description: dict[str, object] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "stack": [
            f"{frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }
    if isinstance(error, psycopg.Error):
        description |= {"sqlstate": error.sqlstate, "constraint": error.diag.constraint_name}
    if isinstance(error, BaseExceptionGroup):
        description["exceptions"] = [describe_exception(member) for member in error.exceptions]
    return description


def list_exception_chain(error: BaseException | None) -> list[BaseException]:
    """Return error, followed by the exceptions that caused it."""
    chain: list[BaseException] = []
    while error is not None and error not in chain:
        chain.append(error)
        error = error.__cause__ if error.__suppress_context__ else error.__context__
    return chain


class JsonFormatter(logging.Formatter):
    """Formats a record, with the mapping passed as `extra={"fields": ...}`, as one JSON line."""

    def format(self, record: logging.LogRecord) -> str:
        message = record.getMessage()
        entry: dict[str, object] = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            # asyncio appends the repr of a failed task, which quotes the exception's message.
            "message": message.partition("\n")[0] if record.name == "asyncio" else message,
            "request_id": current_request_id.get(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info:
            chain = list_exception_chain(record.exc_info[1])
            entry["exceptions"] = [describe_exception(error) for error in chain]
        return json.dumps(entry)


LOGGING_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": JsonFormatter}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    # At INFO, httpx and Uvicorn log whole URLs, which hold codes, phone numbers and passwords.
    "root": {"level": "WARNING", "handlers": ["stderr"]},
    "loggers": {"yamaa": {"level": "INFO"}},
}
