"""Parts of statements that are built once and executed with parameters.

SQLAlchemy takes about as long to build a statement as to execute it, so the frequent requests
use module constants.
"""

from datetime import datetime
from typing import Any

from sqlalchemy import ARRAY, BindParameter, ColumnElement, DateTime, any_, bindparam
from sqlalchemy.orm import InstrumentedAttribute

Parameters = dict[str, object]
TimeExpression = datetime | BindParameter[datetime]

CURRENT_TIME = bindparam("current_time", type_=DateTime(timezone=True))


def build_any_condition(column: InstrumentedAttribute[Any], name: str) -> ColumnElement[bool]:
    """Match the values in the list parameter name. Unlike IN, its SQL is the same for any list."""
    return column == any_(bindparam(name, type_=ARRAY(column.type)))
