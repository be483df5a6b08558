"""A used package and two refunds, made by the product's own functions."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.content import build_demo_id
from dev.demo.logins import NOURA
from dev.demo.schedule import PlannedSession
from dev.demo.users import PARTICIPANTS
from dev.purchases import add_captured_payment, buy_package
from yamaa.bookings.cancellation import cancel_user_booking
from yamaa.bookings.lifecycle import confirm_booking
from yamaa.checkout.booking_creation import create_booking
from yamaa.checkout.schemas import BookingRequest
from yamaa.checkout.settlement import settle_refund
from yamaa.dependencies import AppContext
from yamaa.models.bookings import Booking
from yamaa.models.notifications import MessageStatus, Notification
from yamaa.models.packages import PackageOwnership
from yamaa.models.payments import RefundStatus
from yamaa.models.users import User
from yamaa.packages.queries import get_package

# Activity key and session index.
CREDIT_SESSION = ("indoor-volleyball", 2)
REFUND_SESSION = ("pottery-wheel", 3)

PURCHASE_AGE = timedelta(days=9)
BOOKING_AGE = timedelta(days=3)
CANCELLATION_AGE = timedelta(days=1)


async def insert_account_history(
    db_session: AsyncSession,
    context: AppContext,
    new_sessions: list[PlannedSession],
    users_by_phone: dict[str | None, User],
    current_time: datetime,
) -> None:
    """Insert the history once, in the run that also inserts the sessions that it books."""
    plans = {(plan.activity.key, plan.index): plan for plan in new_sessions}
    noura = users_by_phone[NOURA.phone]
    has_history = await db_session.scalar(
        select(exists().where(PackageOwnership.user_id == noura.id))
    )
    if has_history or CREDIT_SESSION not in plans or REFUND_SESSION not in plans:
        return

    async def book_place(user: User, plan: PlannedSession, ownership_id: UUID | None) -> Booking:
        request = BookingRequest(
            session_id=plan.id,
            qty=1,
            package_ownership_id=ownership_id,
            expected_total_fils=0 if ownership_id else plan.activity.schedule.price_fils,
        )
        booked_at = current_time - BOOKING_AGE
        return await create_booking(db_session, context, user, request, uuid4().hex, booked_at)

    async def insert_refund(user: User, status: RefundStatus) -> None:
        booking = await book_place(user, plans[REFUND_SESSION], ownership_id=None)
        payment = add_captured_payment(db_session, booking)
        await confirm_booking(
            db_session, user, booking, context.settings.ticket_keys, booking.created_at
        )
        cancelled_at = current_time - CANCELLATION_AGE
        await cancel_user_booking(db_session, user, booking.id, cancelled_at)
        await settle_refund(db_session, None, booking, payment, status, cancelled_at)
        # The worker would otherwise send a message about this past event at start-up.
        await db_session.execute(
            update(Notification)
            .filter_by(booking_id=booking.id)
            .values(
                message_status=MessageStatus.SKIPPED, message_due_at=None, is_push_pending=False
            )
        )

    package = await get_package(db_session, build_demo_id("package", "sports-5-pack"))
    ownership = await buy_package(db_session, noura, package, current_time - PURCHASE_AGE)
    await book_place(noura, plans[CREDIT_SESSION], ownership.id)
    await insert_refund(noura, RefundStatus.SUCCEEDED)
    await insert_refund(users_by_phone[PARTICIPANTS[0].phone], RefundStatus.FAILED)
