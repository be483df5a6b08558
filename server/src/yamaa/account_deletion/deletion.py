from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from yamaa.account_deletion.erasure import erase_personal_data
from yamaa.account_deletion.errors import RefundChangedError
from yamaa.account_deletion.preview import preview_deletion
from yamaa.audit.log import AccountDeletion, record_action
from yamaa.auth.user_locks import lock_active_user
from yamaa.bookings import holds, lifecycle
from yamaa.bookings.cancellation import cancel_user_booking, forfeit_booking
from yamaa.core.settings import Settings
from yamaa.models.bookings import Booking
from yamaa.models.packages import PackageOwnership, PurchaseStatus
from yamaa.models.users import Role, User
from yamaa.packages.purchases import cancel_purchase, lock_ownerships
from yamaa.roles.assignment import change_role, lock_roles
from yamaa.teams.members import leave_team
from yamaa.waitlist.entries import leave_all_queues


async def end_unpaid_items(db_session: AsyncSession, user: User, current_time: datetime) -> None:
    """End user's holds and unpaid purchases, so that a later capture for one is refunded."""
    is_own = Booking.user_id == user.id
    for booking_id in await db_session.scalars(select(Booking.id).where(is_own, holds.IS_HOLD)):
        await holds.release_user_hold(db_session, user, booking_id, current_time)
    await holds.void_expired_holds(db_session, is_own)
    for purchase in await db_session.scalars(
        select(PackageOwnership).filter_by(
            user_id=user.id, purchase_status=PurchaseStatus.PENDING_PAYMENT
        )
    ):
        await cancel_purchase(db_session, purchase, current_time)


async def delete_account(
    db_session: AsyncSession,
    settings: Settings,
    user_id: UUID,
    expected_refund_fils: int,
    current_time: datetime,
) -> None:
    await lock_roles(db_session)
    # Checkouts and captures take the user lock first, so each runs wholly before or after this.
    user = await lock_active_user(db_session, user_id)
    await change_role(db_session, user, user.id, Role.PARTICIPANT, current_time)
    await lifecycle.lock_participant_sessions(db_session, user)
    ownership_ids = await db_session.scalars(select(PackageOwnership.id).filter_by(user_id=user.id))
    await lock_ownerships(db_session, ownership_ids)

    preview = await preview_deletion(db_session, user, current_time)
    if preview.refund_fils != expected_refund_fils:
        raise RefundChangedError(f"expectedRefundFils differs from {preview.refund_fils}")
    # First, so that the places freed below are not offered to this user.
    await leave_all_queues(db_session, user, current_time)
    for booking in preview.refunded_bookings:
        await cancel_user_booking(db_session, user, booking.id, current_time)
    for booking in preview.forfeited_bookings:
        await forfeit_booking(db_session, booking.id, current_time)
    for team in preview.left_teams:
        await leave_team(db_session, settings, user, team.id, current_time)
    await end_unpaid_items(db_session, user, current_time)

    record_action(db_session, user, AccountDeletion(user_id=user.id), current_time)
    await erase_personal_data(db_session, user, current_time)
