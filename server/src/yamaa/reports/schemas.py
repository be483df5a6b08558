from datetime import date

from pydantic import Field

from yamaa.catalog.schemas import ActivitySummary
from yamaa.core.schemas import ApiModel
from yamaa.models.catalog import Category
from yamaa.models.payments import PaymentMethod


class SalesTotals(ApiModel):
    gross_fils: int = Field(default=0, description="Captures, by the time of the capture.")
    refund_fils: int = Field(default=0, description="Refunds, by the time that they succeeded.")
    net_fils: int = Field(default=0, description="Negative if the refunds exceed the captures.")
    payment_count: int = 0
    refund_count: int = 0


class DaySales(SalesTotals):
    day: date


class CategorySales(SalesTotals):
    category: Category | None = Field(description="Null for package sales.")


class MethodSales(SalesTotals):
    method: PaymentMethod


class ActivitySales(ApiModel):
    activity: ActivitySummary
    net_fils: int
    booked: int = Field(description="Confirmed places in the period's sessions, without teams.")
    capacity: int


class AttendanceTotals(ApiModel):
    """Covers the sessions that start in the period and are not cancelled. Teams take no places."""

    session_count: int
    capacity: int
    booked: int
    occupancy_rate: float | None = Field(description="`booked / capacity`, from 0 to 1.")
    completed_booked: int = Field(description="The places of `booked` in completed sessions.")
    no_show_count: int
    no_show_rate: float | None = Field(description="`noShowCount / completedBooked`, from 0 to 1.")


class SalesReport(ApiModel):
    totals: SalesTotals
    pending_refund_fils: int = Field(
        description="Refunds requested in the period that have not succeeded. Not in `totals`."
    )
    by_day: list[DaySales] = Field(description="Every day of the period, in order.")
    by_category: list[CategorySales] = Field(description="Those with a transaction, by net.")
    by_method: list[MethodSales] = Field(description="Those with a transaction, by net.")
    attendance: AttendanceTotals
    top_activities: list[ActivitySales] = Field(description="Up to 5, by net and then by places.")
