"""Conditions that find bookings and payments from what a customer can read out."""

from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, or_, select, union

from yamaa.core.text import normalize_code
from yamaa.models.bookings import Booking
from yamaa.models.payments import Payment
from yamaa.roles.queries import select_user_ids


def build_receipt_condition(search: str) -> ColumnElement[bool]:
    code = normalize_code(search)
    gateway_columns = (Payment.gateway_ref, Payment.transaction_id, Payment.bank_reference)
    return or_(
        Payment.reference == code, *(column.in_([search, code]) for column in gateway_columns)
    )


def build_booking_condition(search: str) -> ColumnElement[bool]:
    booking_ids: CompoundSelect[UUID | None] = union(
        select(Booking.id).where(Booking.user_id.in_(select_user_ids(search))),
        select(Booking.id).where(Booking.ticket_code == normalize_code(search)),
        select(Payment.booking_id).where(build_receipt_condition(search)),
    )
    return Booking.id.in_(booking_ids)


def build_payment_condition(search: str) -> ColumnElement[bool]:
    select_ids = select(Payment.id)
    payment_ids = union(
        select_ids.where(Payment.user_id.in_(select_user_ids(search))),
        select_ids.join(Payment.booking).where(Booking.ticket_code == normalize_code(search)),
        select_ids.where(build_receipt_condition(search)),
    )
    return Payment.id.in_(payment_ids)
