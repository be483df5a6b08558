"""Session, booking and payment rows in the state that a real checkout leaves them in."""

from datetime import datetime, timedelta
from random import Random

from dev.demo.content import build_demo_id
from dev.demo.logins import DEMO_LOGINS
from dev.demo.schedule import MAX_PARTY_SIZE, PlannedBooking, PlannedSession
from yamaa.bookings.holds import HOLD_DURATION
from yamaa.bookings.tickets import TicketKeys, issue_ticket
from yamaa.models.bookings import Booking, BookingStatus, CancellationReason, Reminder
from yamaa.models.catalog import ActivitySession, SessionStatus
from yamaa.models.notifications import MessageStatus, Notification, NotificationKind
from yamaa.models.payments import PaymentMethod
from yamaa.models.users import User
from yamaa.reminders.rescheduling import calculate_send_time

LOGIN_BOOKING_AGE = timedelta(days=2)
# The other bookings are spread over this period, which gives the sales report a value for each day.
MAX_BOOKING_AGE = timedelta(days=30)
ARRIVAL_LEAD_TIME = timedelta(minutes=10)
# One in this many parties, other than a test login's, misses a completed session.
NO_SHOW_INTERVAL = 9


def build_session(plan: PlannedSession, bookings: list[PlannedBooking]) -> ActivitySession:
    schedule = plan.activity.schedule
    return ActivitySession(
        id=plan.id,
        activity_id=build_demo_id("activity", plan.activity.key),
        starts_at=plan.starts_at,
        duration_min=schedule.duration_min,
        capacity=schedule.capacity,
        booked=sum(booking.qty for booking in bookings if not booking.is_expired_hold),
        checked_in_count=0,
        price_fils=schedule.price_fils,
        status=SessionStatus.COMPLETED if plan.has_ended else SessionStatus.SCHEDULED,
    )


def build_booking(
    plan: PlannedBooking,
    session: ActivitySession,
    user: User,
    ticket_keys: TicketKeys,
    current_time: datetime,
) -> Booking:
    booking_id = build_demo_id("booking", session.id, user.phone)
    random_age = MAX_BOOKING_AGE * Random(booking_id.int).random()
    age = LOGIN_BOOKING_AGE if plan.login in DEMO_LOGINS else random_age
    created_at = min(current_time, session.starts_at) - age
    booking = Booking(
        id=booking_id,
        user_id=user.id,
        session_id=session.id,
        qty=plan.qty,
        amount_fils=session.price_fils * plan.qty,
        hold_expires_at=created_at + HOLD_DURATION,
        idempotency_key=booking_id.hex,
        request_hash="",
        created_at=created_at,
    )
    if plan.is_expired_hold:
        booking.status = BookingStatus.CANCELLED
        booking.cancellation_reason = CancellationReason.HOLD_EXPIRED
    else:
        booking.status = BookingStatus.CONFIRMED
        issue_ticket(booking, ticket_keys)
    return booking


def choose_payment_method(plan: PlannedBooking) -> PaymentMethod:
    return PaymentMethod.CARD if plan.qty == MAX_PARTY_SIZE else PaymentMethod.KNET


def apply_attendance(
    plan: PlannedBooking, booking: Booking, session: ActivitySession, current_time: datetime
) -> None:
    """Check booking in if its party has arrived by current_time, or mark it as a no-show."""
    is_completed = session.status is SessionStatus.COMPLETED
    is_absent = plan.login not in DEMO_LOGINS and booking.id.int % NO_SHOW_INTERVAL == 0
    has_arrived_early = plan.arrives_early and session.check_in_opens_at <= current_time
    if is_completed and is_absent:
        booking.status = BookingStatus.NO_SHOW
    elif is_completed or has_arrived_early:
        booking.status = BookingStatus.CHECKED_IN
        booking.checked_in_at = min(current_time, session.starts_at - ARRIVAL_LEAD_TIME)
        session.checked_in_count += booking.qty


def build_reminder(
    booking: Booking, session: ActivitySession, user: User, current_time: datetime
) -> Reminder:
    send_at = calculate_send_time(session, user)
    return Reminder(booking_id=booking.id, send_at=send_at, sent=send_at <= current_time)


def build_inbox_row(reminder: Reminder, booking: Booking) -> Notification:
    return Notification(
        user_id=booking.user_id,
        booking_id=booking.id,
        kind=NotificationKind.REMINDER,
        refund_fils=0,
        returned_credits=0,
        message_status=MessageStatus.SKIPPED,
        send_at=reminder.send_at,
        is_read=booking.status is BookingStatus.CHECKED_IN,
        created_at=reminder.send_at,
    )
