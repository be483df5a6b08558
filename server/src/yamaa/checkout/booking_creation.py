from datetime import datetime
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.auth.user_locks import lock_active_user
from yamaa.bookings import holds, lifecycle, limits
from yamaa.bookings.queries import find_booking_by_idempotency_key
from yamaa.catalog.activity_locks import lock_activity_for_checkout
from yamaa.catalog.capacity import lock_session
from yamaa.catalog.queries import get_session
from yamaa.checkout import quotes
from yamaa.checkout.errors import PriceChangedError
from yamaa.checkout.schemas import BookingRequest
from yamaa.core.idempotency import check_same_request, hash_request
from yamaa.dependencies import AppContext
from yamaa.models.bookings import Booking, BookingKind
from yamaa.models.catalog import ActivitySession
from yamaa.models.tournaments import TournamentEntry
from yamaa.models.users import User
from yamaa.packages.purchases import lock_ownerships
from yamaa.tournaments import registration
from yamaa.tournaments.schemas import TeamInput


async def validate_booking(
    db_session: AsyncSession,
    context: AppContext,
    quote: quotes.Quote,
    team: TeamInput | None,
    current_time: datetime,
) -> list[TournamentEntry]:
    """Raise the refusal of quote or team, or return the booking's unsaved tournament entries."""
    if refusal := quotes.find_quote_refusal(quote, context.adapters, current_time):
        raise refusal
    entries = registration.build_entries(
        quote.user, quote.session.id, quote.kind, team, context.settings.sms_country_codes
    )
    if refusal := await registration.find_team_refusal(
        db_session, quote.user, quote.session, quote.kind, entries, quote.usage.session_hold
    ):
        raise refusal
    return entries


async def load_session_with_usage(
    db_session: AsyncSession, user: User, request: BookingRequest, current_time: datetime
) -> tuple[ActivitySession, limits.BookingUsage]:
    """Return the session of request, and the usage of the locked user, which can only shrink.

    The time under a session's lock limits its sales. A booking that involves no tournament,
    package, earlier hold or waitlist is therefore priced without that lock. It takes the lock
    with the conditional UPDATE of the counters, which checks the spots left again.
    """
    session_id = request.session_id
    await lock_activity_for_checkout(db_session, session_id)
    usage = await limits.get_booking_usage(db_session, user.id, session_id, current_time)
    session = await get_session(db_session, session_id)
    if (
        session.tournament
        or request.package_ownership_id
        or usage.session_hold
        or session.waitlist_count
    ):
        session = await lock_session(db_session, session_id)
    if usage.session_hold:
        # The caller replaces this hold, which may have ended during the lock wait.
        db_session.expire(usage.session_hold)
        usage = await limits.get_booking_usage(db_session, user.id, session_id, current_time)
    return session, usage


async def create_booking(
    db_session: AsyncSession,
    context: AppContext,
    user: User,
    request: BookingRequest,
    idempotency_key: str,
    current_time: datetime,
) -> Booking:
    """Hold the requested places for user, and confirm them at once if nothing is due."""
    # The user lock serialises the idempotency check and the per-user limits.
    await lock_active_user(db_session, user.id)
    if existing_booking := await find_booking_by_idempotency_key(db_session, user, idempotency_key):
        check_same_request(existing_booking.request_hash, request)
        return existing_booking

    session, usage = await load_session_with_usage(db_session, user, request, current_time)
    held_ownership_id = usage.session_hold.package_ownership_id if usage.session_hold else None
    await lock_ownerships(db_session, [request.package_ownership_id, held_ownership_id])
    quote = await quotes.create_quote(db_session, user, session, usage, request, current_time)
    entries = await validate_booking(db_session, context, quote, request.team, current_time)
    if quote.total_fils != request.expected_total_fils:
        raise PriceChangedError(f"expectedTotalFils differs from the total, {quote.total_fils}")

    saving = quote.applied_saving
    booking = Booking(
        id=uuid4(),
        user_id=user.id,
        session=session,
        kind=quote.kind,
        qty=quote.qty,
        team_name=request.team.name if request.team else None,
        position_note=request.position_note if quote.kind is BookingKind.PLAYER else "",
        entries=entries,
        amount_fils=quote.total_fils,
        discount_fils=quote.subtotal_fils - quote.total_fils,
        package_ownership_id=saving.ownership.id if saving else None,
        package_ownership=saving.ownership if saving else None,
        credits_used=saving.credits_used if saving else 0,
        payment=None,
        reminder=None,
        idempotency_key=idempotency_key,
        request_hash=hash_request(request),
        created_at=current_time,
    )
    await holds.place_hold(db_session, booking, usage.session_hold, quote.offer)
    if booking.amount_fils == 0:
        await lifecycle.confirm_booking(
            db_session, user, booking, context.settings.ticket_keys, current_time
        )
    return booking
