from datetime import UTC, datetime

from icalendar import Calendar, Event

from yamaa.models.bookings import Booking
from yamaa.models.users import Language
from yamaa.notifications.texts import describe_venue
from yamaa.notifications.wording import Bilingual

DESCRIPTION = Bilingual("Your ticket is in the Yamaa app:", "تذكرتك في تطبيق يمعة:")


def build_calendar_file(booking: Booking, language: Language, current_time: datetime) -> bytes:
    """Return booking as an iCalendar event. It omits the ticket code: calendars get shared."""
    session, activity = booking.session, booking.session.activity
    event = Event()
    event.add("uid", f"{booking.id}@yamaa")
    # A calendar replaces its copy of a UID with one that has a higher sequence number.
    event.add("sequence", session.version + activity.version)
    event.add("dtstamp", current_time.astimezone(UTC))
    event.add("dtstart", session.starts_at.astimezone(UTC))
    event.add("dtend", session.ends_at.astimezone(UTC))
    event.add("summary", Bilingual(activity.title_en, activity.title_ar).get_text(language))
    event.add("location", describe_venue(activity, language))
    event.add("description", f"{DESCRIPTION.get_text(language)}\nyamaa://tickets/{booking.id}")
    if activity.lat is not None:
        event.add("geo", (activity.lat, activity.lng))

    calendar = Calendar()
    calendar.add("prodid", "-//Yamaa//Tickets//EN")
    calendar.add("version", "2.0")
    calendar.add_component(event)
    content: bytes = calendar.to_ical()
    return content
