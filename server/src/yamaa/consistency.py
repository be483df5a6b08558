"""The invariants of places, credits and money, for `yamaa check-consistency`.

Each check is one statement, so it reads one snapshot and is safe on a live database. The SQL
shares no code with the modules whose writes it checks.
"""

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

BOOKED = "('confirmed', 'checked_in', 'no_show')"
ENDED = "('cancelled', 'refunded')"
UNREFUNDED = """(
    SELECT * FROM payments
    WHERE status = 'captured' AND NOT EXISTS (SELECT FROM refunds WHERE payment_id = payments.id)
)"""

# Each query returns the rows that violate an invariant; its columns fill the message.
QUERY_BY_MESSAGE = {
    "session {id}: booked is {booked} and held_count is {held_count}, "
    "but its bookings and offers give {booked_sum} and {held_sum}": f"""
        SELECT * FROM (
            SELECT s.id, s.booked, s.held_count,
                coalesce(sum(b.qty) FILTER (WHERE b.status IN {BOOKED}), 0) AS booked_sum,
                coalesce(sum(b.qty) FILTER (WHERE b.status = 'pending_payment'), 0) + (
                    SELECT coalesce(sum(w.qty), 0) FROM waitlist_entries w
                    WHERE w.session_id = s.id AND w.status = 'offered'
                ) AS held_sum
            FROM activity_sessions s
            LEFT JOIN bookings b ON b.session_id = s.id AND b.kind <> 'team'
            GROUP BY s.id
        ) totals
        WHERE booked <> booked_sum OR held_count <> held_sum
    """,
    "session {id}: waitlist_count is {waitlist_count}, but it has {total} open entries": """
        SELECT s.id, s.waitlist_count, count(w.id) AS total
        FROM activity_sessions s
        LEFT JOIN waitlist_entries w ON w.session_id = s.id AND w.status IN ('waiting', 'offered')
        GROUP BY s.id
        HAVING s.waitlist_count <> count(w.id)
    """,
    "waitlist entry {id}: waits for {qty} places that are free": """
        SELECT w.id, w.qty
        FROM waitlist_entries w JOIN activity_sessions s ON s.id = w.session_id
        JOIN activities a ON a.id = s.activity_id
        WHERE w.status = 'waiting' AND a.published AND w.qty <= s.capacity - s.booked - s.held_count
    """,
    "waitlist entry {id}: is {status} in a cancelled session": """
        SELECT w.id, w.status
        FROM waitlist_entries w JOIN activity_sessions s ON s.id = w.session_id
        WHERE s.status = 'cancelled' AND w.status IN ('waiting', 'offered')
    """,
    "waitlist entry {id}: its offer outlasts the sale of its session": """
        SELECT w.id
        FROM waitlist_entries w JOIN activity_sessions s ON s.id = w.session_id
        JOIN activities a ON a.id = s.activity_id
        WHERE w.status = 'offered' AND (w.offer_expires_at > s.starts_at OR NOT a.published)
    """,
    "session {id}: checked_in_count is {checked_in_count}, but its bookings give {total}": """
        SELECT s.id, s.checked_in_count, coalesce(sum(b.qty), 0) AS total
        FROM activity_sessions s
        LEFT JOIN bookings b ON b.session_id = s.id AND b.status = 'checked_in' AND b.kind <> 'team'
        GROUP BY s.id
        HAVING s.checked_in_count <> coalesce(sum(b.qty), 0)
    """,
    "tournament {session_id}: its team and supporter counters are {counters}, "
    "but its bookings give {totals}": f"""
        SELECT * FROM (
            SELECT t.session_id,
                ARRAY[held_teams, confirmed_teams, checked_in_teams, supporter_count] AS counters,
                ARRAY[
                    count(*) FILTER (WHERE kind = 'team' AND status = 'pending_payment'),
                    count(*) FILTER (WHERE kind = 'team' AND status IN {BOOKED}),
                    count(*) FILTER (WHERE kind = 'team' AND status = 'checked_in'),
                    sum(CASE WHEN kind = 'supporter' AND status NOT IN {ENDED} THEN qty ELSE 0 END)
                ]::integer[] AS totals
            FROM tournaments t LEFT JOIN bookings b USING (session_id)
            GROUP BY t.session_id
        ) counts
        WHERE counters <> totals
    """,
    "session {id}: its tournament terms do not match the category {category}": """
        SELECT s.id, a.category
        FROM activity_sessions s JOIN activities a ON a.id = s.activity_id
        LEFT JOIN tournaments t ON t.session_id = s.id
        WHERE (a.category = 'tournament') <> (t.session_id IS NOT NULL)
    """,
    "tournament entry {id}: is_active is {is_active}, but its booking is {status}": f"""
        SELECT e.id, e.is_active, b.status
        FROM tournament_entries e JOIN bookings b ON b.id = e.booking_id
        WHERE e.is_active = (b.status IN {ENDED})
    """,
    "booking {booking_id}: has {member_count} members, but team_max is {team_max}": """
        SELECT e.booking_id, t.team_max, count(*) AS member_count
        FROM tournament_entries e JOIN tournaments t USING (session_id)
        WHERE e.is_active
        GROUP BY e.booking_id, t.team_max
        HAVING count(*) > t.team_max
    """,
    "booking {id}: is {status}, but its account was deleted before the start": """
        SELECT b.id, b.status
        FROM bookings b JOIN users u ON u.id = b.user_id
        JOIN activity_sessions s ON s.id = b.session_id
        WHERE b.status = 'pending_payment' AND u.deleted_at < s.starts_at
    """,
    "booking {id}: is {status} in a cancelled session": f"""
        SELECT b.id, b.status
        FROM bookings b JOIN activity_sessions s ON s.id = b.session_id
        WHERE s.status = 'cancelled' AND b.status NOT IN {ENDED}
    """,
    "package ownership {id}: credits_left is {credits_left}, but its ledger gives {balance}": """
        SELECT o.id, o.credits_left, coalesce(sum(e.change), 0) AS balance
        FROM package_ownerships o LEFT JOIN credit_entries e ON e.package_ownership_id = o.id
        GROUP BY o.id
        HAVING o.credits_left <> coalesce(sum(e.change), 0)
    """,
    "booking {id}: is {status} with credits_used {credits_used}, "
    "but its ledger entries total {total}": f"""
        SELECT b.id, b.status, b.credits_used, coalesce(sum(e.change), 0) AS total
        FROM bookings b LEFT JOIN credit_entries e ON e.booking_id = b.id
        GROUP BY b.id
        HAVING coalesce(sum(e.change), 0)
            <> CASE WHEN b.status IN {ENDED} THEN 0 ELSE -b.credits_used END
    """,
    "booking {id}: is {status}, but its package is {purchase_status}": f"""
        SELECT b.id, b.status, o.purchase_status
        FROM bookings b JOIN package_ownerships o ON o.id = b.package_ownership_id
        WHERE b.status NOT IN {ENDED} AND o.purchase_status <> 'paid'
    """,
    "payment {reference}: is captured, but bought nothing and has no refund": f"""
        SELECT p.reference
        FROM {UNREFUNDED} p
        LEFT JOIN bookings b ON b.id = p.booking_id
        LEFT JOIN package_ownerships o ON o.id = p.package_ownership_id
        WHERE NOT p.is_primary OR o.purchase_status <> 'paid'
            OR (b.status NOT IN {BOOKED} AND b.cancellation_reason IS DISTINCT FROM 'forfeited')
    """,
    "booking {id}: costs {amount_fils} fils, but {paid_fils} fils are paid": f"""
        SELECT b.id, b.amount_fils, coalesce(sum(p.amount_fils), 0) AS paid_fils
        FROM bookings b LEFT JOIN {UNREFUNDED} p ON p.booking_id = b.id
        WHERE b.status IN {BOOKED}
        GROUP BY b.id
        HAVING b.amount_fils <> coalesce(sum(p.amount_fils), 0)
    """,
    "package ownership {id}: costs {price_fils} fils, but {paid_fils} fils are paid": f"""
        SELECT o.id, o.price_fils, coalesce(sum(p.amount_fils), 0) AS paid_fils
        FROM package_ownerships o LEFT JOIN {UNREFUNDED} p ON p.package_ownership_id = o.id
        WHERE o.purchase_status = 'paid'
        GROUP BY o.id
        HAVING o.price_fils <> coalesce(sum(p.amount_fils), 0)
    """,
    "payment {reference}: is {status}, but its refund is {refund_status}": """
        SELECT p.reference, p.status, coalesce(r.status, 'missing') AS refund_status
        FROM payments p LEFT JOIN refunds r ON r.payment_id = p.id
        WHERE (p.status = 'refunded') <> (r.status IS NOT DISTINCT FROM 'succeeded')
            OR (r.id IS NOT NULL AND p.status IN ('initiated', 'failed'))
    """,
}


async def find_violations(db_session: AsyncSession) -> list[str]:
    """Return one message for each row that violates an invariant."""
    violations: list[str] = []
    for message, query in QUERY_BY_MESSAGE.items():
        rows = await db_session.execute(text(query))
        violations.extend(message.format_map(row) for row in rows.mappings())
    return violations
