from datetime import date, datetime, timedelta
from http import HTTPStatus

from sqlalchemy import ColumnElement, SQLColumnExpression

from yamaa.core.errors import ApiError, ErrorCode, ValidationFailedError
from yamaa.core.kuwait_time import get_day_end, get_day_start
from yamaa.core.schemas import ApiModel
from yamaa.scheduling.schemas import KuwaitDay

MAX_PERIOD_DAYS = 366


class PeriodTooLongError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.PERIOD_TOO_LONG


class ReportPeriod(ApiModel):
    """Up to 366 Kuwait days, both ends included."""

    first_day: KuwaitDay
    last_day: KuwaitDay

    @property
    def day_count(self) -> int:
        return (self.last_day - self.first_day).days + 1

    def list_days(self) -> list[date]:
        return [self.first_day + timedelta(days=offset) for offset in range(self.day_count)]

    def build_condition(self, column: SQLColumnExpression[datetime]) -> ColumnElement[bool]:
        return column.between(get_day_start(self.first_day), get_day_end(self.last_day))


def check_period(period: ReportPeriod) -> None:
    if period.day_count < 1:
        raise ValidationFailedError("lastDay is before firstDay").attach_fields("lastDay")
    if period.day_count > MAX_PERIOD_DAYS:
        raise PeriodTooLongError(
            f"period has {period.day_count} days", limit=MAX_PERIOD_DAYS
        ).attach_fields("lastDay")
