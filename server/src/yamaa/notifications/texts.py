"""The words of a notification, built from the current rows in the user's current language."""

from datetime import datetime

from babel.dates import format_datetime
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from yamaa.adapters.push import NotificationContent, WaitlistTarget
from yamaa.core.kuwait_time import KUWAIT_TIMEZONE
from yamaa.core.money import format_dinars
from yamaa.models.bookings import Booking
from yamaa.models.catalog import Activity, ActivitySession
from yamaa.models.notifications import Notification, NotificationKind
from yamaa.models.users import Language
from yamaa.models.waitlist import WaitlistEntry
from yamaa.notifications.wording import (
    CREDITS_SENTENCE,
    DATE_TIME_PATTERN,
    INVITATION_SENTENCE,
    LIST_SEPARATOR,
    REFUND_SENTENCE,
    TITLE_AND_BODY_BY_KIND,
    Bilingual,
)

LOAD_BOOKING_VENUE = (
    joinedload(Booking.session).joinedload(ActivitySession.activity).joinedload(Activity.area)
)
# Loads every row that build_content reads.
SELECT_NOTIFICATIONS_FOR_TEXT = select(Notification).options(
    joinedload(Notification.user),
    joinedload(Notification.package_ownership),
    joinedload(Notification.booking).options(LOAD_BOOKING_VENUE),
    joinedload(Notification.waitlist_entry)
    .joinedload(WaitlistEntry.session)
    .joinedload(ActivitySession.activity)
    .joinedload(Activity.area),
)


def format_instant(instant: datetime, language: Language) -> str:
    pattern = DATE_TIME_PATTERN.get_text(language)
    return format_datetime(instant, pattern, tzinfo=KUWAIT_TIMEZONE, locale=language.value)


def describe_venue(activity: Activity, language: Language) -> str:
    parts = (
        Bilingual(activity.venue_name_en, activity.venue_name_ar).get_text(language),
        Bilingual(activity.venue_address_en, activity.venue_address_ar).get_text(language),
        Bilingual(activity.area.name_en, activity.area.name_ar).get_text(language),
    )
    return LIST_SEPARATOR.get_text(language).join(part for part in parts if part)


def build_session_placeholders(session: ActivitySession, language: Language) -> dict[str, str]:
    activity = session.activity
    return {
        "name": Bilingual(activity.title_en, activity.title_ar).get_text(language),
        "start": format_instant(session.starts_at, language),
        "end": format_instant(session.ends_at, language),
        "venue": describe_venue(activity, language),
    }


def build_booking_placeholders(booking: Booking, language: Language) -> dict[str, str]:
    team = isolate_direction(booking.team_name or "", language)
    return build_session_placeholders(booking.session, language) | {"team": team}


def isolate_direction(name: str, language: Language) -> str:
    """Keep the order of name in a sentence of another direction. ASCII English needs no marks."""
    return name if language is Language.EN and name.isascii() else f"\u2068{name}\u2069"


def build_member_text(booking: Booking, kind: NotificationKind, language: Language) -> str:
    """Return the SMS of kind for a member of the team of booking."""
    _, body = TITLE_AND_BODY_BY_KIND[kind]
    sentences = [body, INVITATION_SENTENCE] if kind is NotificationKind.TEAM_JOINED else [body]
    template = " ".join(sentence.get_text(language) for sentence in sentences)
    captain = isolate_direction(booking.user.name, language)
    return template.format(captain=captain, **build_booking_placeholders(booking, language))


def build_placeholders(notification: Notification, language: Language) -> dict[str, str]:
    values = {
        "amount": format_dinars(notification.refund_fils),
        "credits": str(notification.returned_credits),
    }
    if ownership := notification.package_ownership:
        values["name"] = Bilingual(ownership.name_en, ownership.name_ar).get_text(language)
    if booking := notification.booking:
        values |= build_booking_placeholders(booking, language)
    if entry := notification.waitlist_entry:
        values |= build_session_placeholders(entry.session, language)
        if entry.offer_expires_at:
            values["deadline"] = format_instant(entry.offer_expires_at, language)
    return values


def build_waitlist_target(entry: WaitlistEntry) -> WaitlistTarget:
    return WaitlistTarget(
        activity_id=entry.session.activity_id,
        session_id=entry.session_id,
        qty=entry.qty,
        offer_expires_at=entry.open_offer_expires_at,
    )


def build_content(notification: Notification) -> NotificationContent:
    """Describe a notification that SELECT_NOTIFICATIONS_FOR_TEXT loaded."""
    language = notification.user.language
    title, first_sentence = TITLE_AND_BODY_BY_KIND[notification.kind]
    sentences = [first_sentence]
    if notification.refund_fils:
        sentences.append(REFUND_SENTENCE)
    if notification.returned_credits:
        sentences.append(CREDITS_SENTENCE)
    template = " ".join(sentence.get_text(language) for sentence in sentences)
    placeholders = build_placeholders(notification, language)
    entry = notification.waitlist_entry
    can_open_booking = notification.kind is not NotificationKind.TEAM_REMOVED
    return NotificationContent(
        id=notification.id,
        kind=notification.kind,
        title=title.get_text(language).format_map(placeholders),
        body=template.format_map(placeholders),
        booking_id=notification.booking_id if can_open_booking else None,
        package_ownership_id=notification.package_ownership_id,
        waitlist=build_waitlist_target(entry) if entry else None,
    )
