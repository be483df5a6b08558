import itertools
import secrets
from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum, MetaData, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

# A UUID's version bits follow its first 6 bytes.
ID_PREFIX_BYTE_COUNT = 6

id_prefixes = itertools.count(secrets.randbits(8 * ID_PREFIX_BYTE_COUNT - 1))


def generate_ascending_id() -> UUID:
    """Return a UUID that sorts after each one that this process has generated."""
    prefix = next(id_prefixes).to_bytes(ID_PREFIX_BYTE_COUNT)
    return UUID(bytes=prefix + uuid4().bytes[ID_PREFIX_BYTE_COUNT:])


PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
# For a log that is read by (created_at, id), because the rows of one transaction share created_at.
AscendingPrimaryKey = Annotated[
    UUID, mapped_column(primary_key=True, default=generate_ascending_id)
]
# Counts the edits that staff saved; see yamaa.core.versioning.
Version = Annotated[int, mapped_column(server_default="1")]


def build_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Return a column type that stores values as text, so a new value needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    registry = registry(
        type_annotation_map={
            str: Text,
            list[str]: ARRAY(Text),
            datetime: DateTime(timezone=True),
            StrEnum: build_enum_type(StrEnum),
        }
    )
