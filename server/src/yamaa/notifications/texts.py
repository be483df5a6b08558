"""The words of a notification, built from the current rows in the user's current language."""

from dataclasses import dataclass
from datetime import datetime

from babel.dates import format_datetime
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from yamaa.adapters.push import NotificationContent
from yamaa.core.kuwait_time import KUWAIT_TIMEZONE
from yamaa.core.money import format_dinars
from yamaa.models.bookings import Booking
from yamaa.models.catalog import Activity, ActivitySession
from yamaa.models.notifications import Notification, NotificationKind
from yamaa.models.users import Language

# Loads every row that build_content reads.
SELECT_NOTIFICATIONS_FOR_TEXT = select(Notification).options(
    joinedload(Notification.user),
    joinedload(Notification.package_ownership),
    joinedload(Notification.booking)
    .joinedload(Booking.session)
    .joinedload(ActivitySession.activity)
    .joinedload(Activity.area),
)


@dataclass(frozen=True)
class Bilingual:
    en: str
    ar: str

    def get_text(self, language: Language) -> str:
        """Return the text in language, or the other text if that one is empty."""
        return (self.ar or self.en) if language is Language.AR else (self.en or self.ar)


TITLE_AND_BODY_BY_KIND = {
    NotificationKind.BOOKING_CANCELLED: (
        Bilingual("Booking cancelled", "تم إلغاء الحجز"),
        Bilingual(
            "Your booking for {name} on {start} is cancelled.",
            "تم إلغاء حجزك في «{name}» يوم {start}.",
        ),
    ),
    NotificationKind.SESSION_CANCELLED: (
        Bilingual("Session cancelled", "تم إلغاء الجلسة"),
        Bilingual(
            "Sorry, we had to cancel {name} on {start}.",
            "نعتذر، اضطررنا إلى إلغاء «{name}» يوم {start}.",
        ),
    ),
    NotificationKind.PACKAGE_CANCELLED: (
        Bilingual("Package cancelled", "تم إلغاء الباقة"),
        Bilingual("Your {name} is cancelled.", "تم إلغاء باقتك «{name}»."),
    ),
    NotificationKind.PAYMENT_VOIDED: (
        Bilingual("Payment not confirmed", "لم يتأكد الدفع"),
        Bilingual(
            "The bank did not confirm a payment for {name}, so we cancelled it and anything it "
            "paid for. Contact us if you were charged.",
            "لم يؤكد البنك عملية دفع مقابل «{name}»، فألغيناها مع ما يرتبط بها. "
            "تواصل معنا إذا خُصم المبلغ.",
        ),
    ),
    NotificationKind.TIME_CHANGED: (
        Bilingual("New time", "موعد جديد"),
        Bilingual(
            "{name} is now on {start}, until {end}. "
            "If that doesn't suit you, cancel for free before check-in opens.",
            "أصبح موعد «{name}» يوم {start} حتى {end}. "
            "إن لم يناسبك، يمكنك الإلغاء مجانًا قبل بدء تسجيل الحضور.",
        ),
    ),
    NotificationKind.VENUE_CHANGED: (
        Bilingual("New venue", "مكان جديد"),
        Bilingual(
            "{name} on {start} is now at {venue}. "
            "If that doesn't suit you, cancel for free before check-in opens.",
            "تغيّر مكان «{name}» يوم {start} إلى {venue}. "
            "إن لم يناسبك، يمكنك الإلغاء مجانًا قبل بدء تسجيل الحضور.",
        ),
    ),
    NotificationKind.LATE_CAPTURE: (
        Bilingual("We are refunding your payment", "سنعيد إليك المبلغ"),
        Bilingual(
            "Your payment for {name} arrived after your reservation had ended.",
            "وصلت دفعتك مقابل «{name}» بعد انتهاء حجزك المؤقت.",
        ),
    ),
    NotificationKind.DUPLICATE_CAPTURE: (
        Bilingual("You paid twice", "تم الدفع مرتين"),
        Bilingual("We received a second payment for {name}.", "وصلتنا دفعة ثانية مقابل «{name}»."),
    ),
    NotificationKind.REFUND_SUCCEEDED: (
        Bilingual("Refund sent", "تم ردّ المبلغ"),
        Bilingual(
            "We sent your refund for {name} to your bank.",
            "أرسلنا إلى بنكك المبلغ المسترد عن «{name}».",
        ),
    ),
    NotificationKind.REMINDER: (
        Bilingual("Your session is coming up", "اقترب موعد جلستك"),
        Bilingual("{name} starts on {start} at {venue}.", "موعد «{name}» يوم {start} في {venue}."),
    ),
}
REFUND_SENTENCE = Bilingual(
    "KWD {amount} is on its way back to you.", "مبلغ {amount} د.ك في طريقه إليك."
)
CREDITS_SENTENCE = Bilingual(
    "Credits returned to your package: {credits}.", "الرصيد المُعاد إلى باقتك: {credits}."
)
LIST_SEPARATOR = Bilingual(", ", "، ")
DATE_TIME_PATTERN = Bilingual("EEE d MMM, h:mm a", "EEEE d MMMM، h:mm a")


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


def build_placeholders(notification: Notification, language: Language) -> dict[str, str]:
    values = {
        "amount": format_dinars(notification.refund_fils),
        "credits": str(notification.returned_credits),
    }
    if ownership := notification.package_ownership:
        values["name"] = Bilingual(ownership.name_en, ownership.name_ar).get_text(language)
    if booking := notification.booking:
        activity = booking.session.activity
        values["name"] = Bilingual(activity.title_en, activity.title_ar).get_text(language)
        values["start"] = format_instant(booking.session.starts_at, language)
        values["end"] = format_instant(booking.session.ends_at, language)
        values["venue"] = describe_venue(activity, language)
    return values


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
    body = template.format_map(build_placeholders(notification, language))
    return NotificationContent(
        id=notification.id,
        kind=notification.kind,
        title=title.get_text(language),
        body=body,
        booking_id=notification.booking_id,
        package_ownership_id=notification.package_ownership_id,
    )
