"""CSV that a spreadsheet opens with its Arabic intact and without evaluating any cell."""

import csv
import io
import re
from collections.abc import Iterable, Sequence
from datetime import datetime
from decimal import Decimal

from yamaa.core.kuwait_time import KUWAIT_TIMEZONE
from yamaa.core.money import format_dinars

Cell = str | int | Decimal | datetime | None

# Without it, Excel reads the file in the system's legacy encoding.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_START = re.compile(r"\s*[=+\-@＝＋－＠]")
# A spreadsheet would round such a code, or drop its leading zeros.
NUMERIC_CODE = re.compile(r"\d+(E\d+)?", re.IGNORECASE)


def convert_to_dinars(amount_fils: int) -> Decimal:
    return Decimal(format_dinars(amount_fils))


def format_cell(cell: Cell) -> str:
    if cell is None:
        return ""
    if isinstance(cell, datetime):
        return f"{cell.astimezone(KUWAIT_TIMEZONE):%Y-%m-%d %H:%M}"
    if isinstance(cell, str) and (FORMULA_START.match(cell) or NUMERIC_CODE.fullmatch(cell)):
        return f"'{cell}"
    return str(cell)


def format_rows(rows: Iterable[Sequence[Cell]]) -> str:
    output = io.StringIO()
    csv.writer(output, quoting=csv.QUOTE_ALL).writerows(map(format_cell, row) for row in rows)
    return output.getvalue()


def format_header(column_names: Sequence[str]) -> str:
    return BYTE_ORDER_MARK + format_rows([column_names])
