from datetime import date

from pydantic import Field

from yamaa.core.schemas import ApiModel
from yamaa.models.catalog import Category


class ProgressTotals(ApiModel):
    session_count: int
    hours: float = Field(description="Rounded to two decimals.")


class MonthProgress(ApiModel):
    month: date = Field(description="The first day of a month in Kuwait.")
    session_count: int


class CategoryProgress(ProgressTotals):
    category: Category


class ProgressResponse(ProgressTotals):
    streak_weeks: int = Field(
        description="Consecutive weeks, Saturday to Friday, with an attendance. "
        "The current week does not break the streak."
    )
    has_attended_this_week: bool = Field(description="Whether `streakWeeks` counts this week.")
    months: list[MonthProgress] = Field(description="Six months, ending with the current one.")
    categories: list[CategoryProgress] = Field(description="Those attended, most sessions first.")
