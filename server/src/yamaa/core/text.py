"""Normalisation of text that people type or paste."""

import re
import unicodedata
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

MAX_NAME_LENGTH = 120

# Control characters other than whitespace, zero-width spaces, bidirectional formatting marks, and
# the lone surrogate that remains when a text field's length limit cuts an emoji.
INVISIBLE_CHARACTERS = re.compile(
    r"[\x00-\x08\x0e-\x1f\x7f-\x9f\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff"
    r"\ud800-\udfff]"
)


def normalize_line(text: str) -> str:
    """Return text on one line, without invisible characters or repeated whitespace."""
    return " ".join(unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", text)).split())


def extract_digits(text: str) -> str:
    """Return the decimal digits of text, in any script, as ASCII digits."""
    return "".join(str(int(character)) for character in text if character.isdecimal())


Name = Annotated[
    str, AfterValidator(normalize_line), StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH)
]
