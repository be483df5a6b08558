"""The check-in rules. test-data/scan-cases.json tests them and the app's offline copy."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.audit.log import CheckInReversal, record_action
from yamaa.bookings import attendance
from yamaa.bookings.lifecycle import lock_booking
from yamaa.models.bookings import BOOKED_STATUSES, Booking, BookingStatus
from yamaa.models.scans import Scan, ScanOutcome
from yamaa.models.users import User


def evaluate_scan(scan: Scan) -> ScanOutcome:
    booking = scan.booking
    if booking is None:
        return ScanOutcome.UNKNOWN
    if booking.status not in BOOKED_STATUSES:
        return ScanOutcome.CANCELLED
    if booking.session_id != scan.session_id:
        return ScanOutcome.WRONG_SESSION
    if scan.scanned_at < booking.session.check_in_opens_at:
        return ScanOutcome.TOO_EARLY
    if scan.scanned_at > booking.session.ends_at:
        return ScanOutcome.ENDED
    if booking.status is BookingStatus.CHECKED_IN:
        return ScanOutcome.ALREADY_CHECKED_IN
    return ScanOutcome.CHECKED_IN


def precedes_check_in(scan: Scan, booking: Booking) -> bool:
    return booking.checked_in_at is not None and scan.scanned_at < booking.checked_in_at


async def mark_check_in_as_duplicate(db_session: AsyncSession, booking: Booking) -> None:
    """Turn the scan that checked booking in into a conflict."""
    await db_session.execute(
        update(Scan)
        .filter_by(
            booking_id=booking.id, outcome=ScanOutcome.CHECKED_IN, scanned_at=booking.checked_in_at
        )
        .values(conflict_reason=ScanOutcome.ALREADY_CHECKED_IN)
    )


async def apply_scan(db_session: AsyncSession, scan: Scan, *, admitted_offline: bool) -> None:
    """Store the new scan of a locked session with its result, and check its booking in."""
    booking = scan.booking
    scan.outcome = evaluate_scan(scan)
    if booking and scan.outcome in (ScanOutcome.CHECKED_IN, ScanOutcome.ALREADY_CHECKED_IN):
        # A live scan that waited for the lock can also precede the check-in, but admitted nobody.
        if admitted_offline and precedes_check_in(scan, booking):
            await mark_check_in_as_duplicate(db_session, booking)
            scan.outcome = ScanOutcome.CHECKED_IN
        if scan.outcome is ScanOutcome.CHECKED_IN:
            await attendance.mark_checked_in(db_session, booking, scan.scanned_at)
        scan.checked_in_at = booking.checked_in_at
    db_session.add(scan)


async def undo_check_in(
    db_session: AsyncSession, actor: User, booking_id: UUID, current_time: datetime
) -> Booking:
    booking = await lock_booking(db_session, booking_id)
    if booking.checked_in_at:
        details = CheckInReversal(booking_id=booking.id, checked_in_at=booking.checked_in_at)
        record_action(db_session, actor, details, current_time)
        await attendance.clear_check_in(db_session, booking.session, booking)
    return booking
