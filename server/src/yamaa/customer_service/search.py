"""Conditions that find bookings and payments from what a customer can read out."""

from sqlalchemy import ColumnElement, or_, select

from yamaa.core.statements import build_lookup_condition
from yamaa.core.text import normalize_code
from yamaa.models.bookings import Booking
from yamaa.models.payments import Payment
from yamaa.roles.queries import build_user_condition


def build_receipt_condition(search: str) -> ColumnElement[bool]:
    code = normalize_code(search)
    gateway_columns = (Payment.gateway_ref, Payment.transaction_id, Payment.bank_reference)
    return or_(
        Payment.reference == code, *(column.in_([search, code]) for column in gateway_columns)
    )


def build_booking_condition(search: str) -> ColumnElement[bool]:
    select_receipt_booking_ids = select(Payment.booking_id).where(build_receipt_condition(search))
    return or_(
        build_user_condition(Booking.user_id, search),
        Booking.ticket_code == normalize_code(search),
        build_lookup_condition(Booking.id, select_receipt_booking_ids),
    )


def build_payment_condition(search: str) -> ColumnElement[bool]:
    select_ticket_booking_ids = select(Booking.id).filter_by(ticket_code=normalize_code(search))
    return or_(
        build_user_condition(Payment.user_id, search),
        build_lookup_condition(Payment.booking_id, select_ticket_booking_ids),
        build_receipt_condition(search),
    )
