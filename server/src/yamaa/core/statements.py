"""Parts of statements that are built once and executed with parameters.

SQLAlchemy takes about as long to build a statement as to execute it, so the frequent requests
use module constants.
"""

from datetime import datetime
from typing import Any

from sqlalchemy import (
    ARRAY,
    BindParameter,
    ColumnElement,
    DateTime,
    Integer,
    Select,
    any_,
    bindparam,
    func,
)
from sqlalchemy.orm import InstrumentedAttribute

Parameters = dict[str, object]
TimeExpression = datetime | BindParameter[datetime]

CURRENT_TIME = bindparam("current_time", type_=DateTime(timezone=True))
# With an inline limit, PostgreSQL can reuse the plan of a prepared statement.
ROW_LIMIT = bindparam("row_limit", type_=Integer(), literal_execute=True)


def build_any_condition(column: InstrumentedAttribute[Any], name: str) -> ColumnElement[bool]:
    """Match the values in the list parameter name. Unlike IN, its SQL is the same for any list."""
    return column == any_(bindparam(name, type_=ARRAY(column.type)))


def build_lookup_condition(
    column: InstrumentedAttribute[Any], select_values: Select[Any]
) -> ColumnElement[bool]:
    """Match the results of select_values, which PostgreSQL plans and runs on its own.

    With IN, it may instead read a whole table in the order of a page, to find a few matches.
    """
    return column == any_(func.array(select_values.correlate(None).scalar_subquery()))
