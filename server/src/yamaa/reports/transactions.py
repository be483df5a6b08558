"""The money that moved in a period. The sales report and the payments export both read it."""

from sqlalchemy import Subquery, literal_column, select, text, union_all

from yamaa.models.bookings import Booking
from yamaa.models.catalog import ActivitySession
from yamaa.models.payments import IS_SUCCEEDED_REFUND_SQL, WAS_CAPTURED_SQL, Payment, Refund
from yamaa.reports.periods import ReportPeriod


def select_transactions(period: ReportPeriod) -> Subquery:
    """Return a row for each capture and each succeeded refund in period.

    A refund counts on the day that it succeeded, so it never changes the totals of an earlier
    day. activity_id is NULL for a package.
    """
    select_payments = (
        select(Payment.id.label("payment_id"), Payment.method, ActivitySession.activity_id)
        .outerjoin_from(Payment, Payment.booking)
        .outerjoin(Booking.session)
    )
    # The status conditions are inline SQL, so that a prepared statement uses the partial indexes.
    captures = select_payments.add_columns(
        Payment.updated_at.label("occurred_at"),
        Payment.amount_fils.label("gross_fils"),
        literal_column("0").label("refund_fils"),
    ).where(text(f"payments.{WAS_CAPTURED_SQL}"), period.build_condition(Payment.updated_at))
    refunds = (
        select_payments.add_columns(Refund.updated_at, literal_column("0"), Payment.amount_fils)
        .join(Payment.refund)
        .where(
            text(f"refunds.{IS_SUCCEEDED_REFUND_SQL}"), period.build_condition(Refund.updated_at)
        )
    )
    return union_all(captures, refunds).subquery("transactions")
