"""Optimistic concurrency for the rows that staff edit."""

from collections.abc import Mapping
from typing import Annotated, Protocol

from pydantic import Field

from yamaa.core.errors import EditConflictError

ExpectedVersion = Annotated[int, Field(ge=1, description="The `version` that the editor loaded.")]


class VersionedRow(Protocol):
    version: int


def increment_version(row: VersionedRow, expected_version: int) -> None:
    if row.version != expected_version:
        raise EditConflictError(f"version is {row.version}, not {expected_version}")
    row.version += 1


def apply_edit(row: VersionedRow, expected_version: int, values: Mapping[str, object]) -> set[str]:
    """Write values to the locked row, and return the names of the columns that changed.

    An edit that changes nothing succeeds at any version, so a save can be retried after a timeout.
    """
    changed_columns = {column for column, value in values.items() if getattr(row, column) != value}
    if not changed_columns:
        return changed_columns
    increment_version(row, expected_version)
    for column in changed_columns:
        setattr(row, column, values[column])
    return changed_columns
