"""The sentences of notifications in both languages."""

from dataclasses import dataclass

from yamaa.models.notifications import NotificationKind
from yamaa.models.users import Language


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
        Bilingual("Session cancelled", "أُلغي الموعد"),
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
        Bilingual("Your session is coming up", "اقترب موعدك"),
        Bilingual("{name} starts on {start} at {venue}.", "موعد «{name}» يوم {start} في {venue}."),
    ),
    NotificationKind.TEAM_JOINED: (
        Bilingual("You are on the team", "أنت ضمن الفريق"),
        Bilingual(
            "You are on the team {team} for {name} on {start}.",
            "تمت إضافتك إلى فريق «{team}» في «{name}» يوم {start}.",
        ),
    ),
    NotificationKind.TEAM_REMOVED: (
        Bilingual("Your team has changed", "تغيّرت تشكيلة فريقك"),
        Bilingual(
            "You are no longer on the team {team} for {name}.",
            "لم تعد ضمن فريق «{team}» في «{name}».",
        ),
    ),
    NotificationKind.TEAM_MEMBER_LEFT: (
        Bilingual("A member left your team", "غادر عضو فريقك"),
        Bilingual(
            "A member left {team}, so your team has a new ticket for {name}.",
            "غادر عضو فريق «{team}»، فأصدرنا لفريقك تذكرة جديدة في «{name}».",
        ),
    ),
    NotificationKind.TEAM_INCOMPLETE: (
        Bilingual("Your team needs a player", "فريقك بحاجة إلى لاعب"),
        Bilingual(
            "A member left {team}, so it is too small for {name}. "
            "Open Yamaa to add someone and get your new ticket.",
            "غادر عضو فريق «{team}»، فأصبح عدده أقل من المطلوب في «{name}». "
            "افتح يمعة لإضافة عضو وعرض تذكرتك الجديدة.",
        ),
    ),
    NotificationKind.TEAM_TICKET_REPLACED: (
        Bilingual("New team ticket", "تذكرة جديدة للفريق"),
        Bilingual(
            "{team} has a new ticket for {name}. The old one no longer works.",
            "لفريق «{team}» تذكرة جديدة في «{name}»، ولم تعد السابقة صالحة.",
        ),
    ),
    NotificationKind.TEAM_RESCHEDULED: (
        Bilingual("Your tournament has changed", "تغيير في بطولتك"),
        Bilingual(
            "{name} is now on {start} at {venue}.", "أصبح موعد «{name}» يوم {start} في {venue}."
        ),
    ),
    NotificationKind.TEAM_WITHDRAWN: (
        Bilingual("Team registration cancelled", "تم إلغاء تسجيل الفريق"),
        Bilingual(
            "Your team's registration for {name} on {start} is cancelled.",
            "تم إلغاء تسجيل فريقك في «{name}» يوم {start}.",
        ),
    ),
    NotificationKind.WAITLIST_OFFER: (
        Bilingual("It's your turn: {name}", "حان دورك: {name}"),
        Bilingual(
            "There is now room for you in {name} on {start}. "
            "Book it under My bookings in Yamaa by {deadline}.",
            "أصبح الحجز متاحًا لك في «{name}» يوم {start}. "
            "أكمله من «حجوزاتي» في تطبيق يمعة قبل {deadline}.",
        ),
    ),
    NotificationKind.WAITLIST_OFFER_EXPIRED: (
        Bilingual("Your offer has ended", "انتهت مهلة الحجز"),
        Bilingual(
            "The time to book {name} on {start} ran out, so you are no longer on its waitlist.",
            "انتهت مهلة حجز «{name}» يوم {start}، ولم يعد اسمك في قائمة الانتظار.",
        ),
    ),
    NotificationKind.WAITLIST_CANCELLED: (
        Bilingual("Waitlist closed", "أُغلقت قائمة الانتظار"),
        Bilingual(
            "Sorry, we had to cancel {name} on {start}, which you were waiting for.",
            "نعتذر، اضطررنا إلى إلغاء «{name}» يوم {start}، وأغلقنا قائمة الانتظار.",
        ),
    ),
}
INVITATION_SENTENCE = Bilingual(
    "Your captain is {captain}. Sign in to the Yamaa app with this number for your ticket.",
    "قائد الفريق: {captain}. سجّل الدخول إلى تطبيق يمعة بهذا الرقم لعرض تذكرتك.",
)
REFUND_SENTENCE = Bilingual(
    "KWD {amount} is on its way back to you.", "مبلغ {amount} د.ك في طريقه إليك."
)
CREDITS_SENTENCE = Bilingual(
    "Credits returned to your package: {credits}.", "الرصيد المُعاد إلى باقتك: {credits}."
)
LIST_SEPARATOR = Bilingual(", ", "، ")
DATE_TIME_PATTERN = Bilingual("EEE d MMM, h:mm\u00a0a", "EEEE d MMMM، h:mm\u00a0a")
