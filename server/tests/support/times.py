from datetime import datetime


def parse_kuwait_time(text):
    return datetime.fromisoformat(f"{text}+03:00")


# A Monday.
START_TIME = parse_kuwait_time("2027-01-11 12:00")
