"""Scans as phones send them: one live scan, or a queue of offline ones."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.audit.log import ManualCheckIn, record_action
from yamaa.bookings.tickets import TicketKeys
from yamaa.catalog.capacity import lock_sessions_by_id
from yamaa.check_ins.admission import apply_scan
from yamaa.check_ins.queries import SELECT_SCANS_BY_ID, find_bookings_by_ticket
from yamaa.check_ins.schemas import ScanInput, ScanResult, ScanUpload, ScanUploadResult
from yamaa.models.scans import Scan, ScanOutcome
from yamaa.models.users import User
from yamaa.realtime.publisher import mark_session_changed


def get_scan_time(scan_input: ScanInput, current_time: datetime) -> datetime:
    if not scan_input.admitted_offline:
        return current_time
    return min(scan_input.scanned_at, current_time).astimezone(UTC)


async def record_scans(
    db_session: AsyncSession,
    actor: User,
    inputs: list[ScanInput],
    ticket_keys: TicketKeys,
    current_time: datetime,
) -> dict[UUID, Scan]:
    """Apply the inputs that are new, and return all their scans by id. The sessions are locked."""
    parameters = {
        "session_ids": list({scan_input.session_id for scan_input in inputs}),
        "scan_ids": [scan_input.id for scan_input in inputs],
    }
    stored_scans = await db_session.scalars(SELECT_SCANS_BY_ID, parameters)
    scans = {scan.id: scan for scan in stored_scans}
    tickets = {scan_input.ticket for scan_input in inputs}
    bookings_by_ticket = await find_bookings_by_ticket(db_session, tickets, ticket_keys)

    for scan_input in sorted(inputs, key=lambda item: get_scan_time(item, current_time)):
        scan = scans.get(scan_input.id)
        if scan is None:
            scan = scans[scan_input.id] = Scan(
                id=scan_input.id,
                session_id=scan_input.session_id,
                booking=bookings_by_ticket.get(scan_input.ticket),
                actor_id=actor.id,
                scanned_at=get_scan_time(scan_input, current_time),
            )
            await apply_scan(db_session, scan, admitted_offline=scan_input.admitted_offline)
            if scan_input.is_manual and scan.booking and scan.outcome is ScanOutcome.CHECKED_IN:
                details = ManualCheckIn(booking_id=scan.booking.id)
                record_action(db_session, actor, details, current_time)
        # This includes a stored live scan that the phone admitted because no response arrived.
        if scan_input.admitted_offline and scan.outcome is not ScanOutcome.CHECKED_IN:
            scan.conflict_reason = scan.outcome
        mark_session_changed(db_session, scan.session_id)
    return scans


async def process_upload(
    db_session: AsyncSession,
    actor: User,
    upload: ScanUpload,
    ticket_keys: TicketKeys,
    current_time: datetime,
) -> ScanUploadResult:
    """Apply upload. A scan that is malformed or names no existing session is `unknown`."""
    inputs = [item for item in upload.scans if isinstance(item, ScanInput)]
    sessions = await lock_sessions_by_id(db_session, {item.session_id for item in inputs})
    session_ids = {session.id for session in sessions}
    inputs = [item for item in inputs if item.session_id in session_ids]
    scans = await record_scans(db_session, actor, inputs, ticket_keys, current_time)
    results = [
        scans.get(item.id) or ScanResult(id=item.id, outcome=ScanOutcome.UNKNOWN)
        for item in upload.scans
    ]
    return ScanUploadResult.model_validate({"results": results, "sessions": sessions})
