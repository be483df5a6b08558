"""Conversion between integer fils and the decimal dinar amounts of gateways and messages."""

import re

FILS_PER_DINAR = 1000
DINAR_AMOUNT_PATTERN = re.compile(r"([0-9]{1,9})(?:\.([0-9]{1,3}))?")


def format_dinars(amount_fils: int) -> str:
    dinars, fils = divmod(amount_fils, FILS_PER_DINAR)
    return f"{dinars}.{fils:03}"


def parse_dinars(text: str) -> int | None:
    """Return text in fils, or None unless it is a number with at most three decimals."""
    match = DINAR_AMOUNT_PATTERN.fullmatch(text)
    if match is None:
        return None
    dinars, decimals = match.groups(default="")
    return int(dinars) * FILS_PER_DINAR + int(decimals.ljust(3, "0"))
