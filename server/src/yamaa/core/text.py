"""Normalisation of text that people type or paste."""

import re
import unicodedata
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

MAX_NAME_LENGTH = 120
MAX_DESCRIPTION_LENGTH = 4000

# Control characters other than whitespace, zero-width spaces, bidirectional formatting marks, and
# the lone surrogate that remains when a text field's length limit cuts an emoji.
INVISIBLE_CHARACTERS = re.compile(
    r"[\x00-\x08\x0e-\x1f\x7f-\x9f\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff"
    r"\ud800-\udfff]"
)


def normalize_line(text: str) -> str:
    """Return text on one line, without invisible characters or repeated whitespace."""
    return " ".join(unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", text)).split())


def normalize_paragraphs(text: str) -> str:
    """Return text with each line normalised and its inner line breaks kept."""
    return "\n".join(normalize_line(line) for line in text.splitlines()).strip()


def extract_digits(text: str) -> str:
    """Return the decimal digits of text, in any script, as ASCII digits."""
    return "".join(str(int(character)) for character in text if character.isdecimal())


def normalize_code(text: str) -> str:
    """Return the letters of text in upper case and its digits in ASCII, without separators."""
    characters = (character for character in text.upper() if character.isalnum())
    return "".join(extract_digits(character) or character for character in characters)


Name = Annotated[
    str, AfterValidator(normalize_line), StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH)
]
OptionalLine = Annotated[
    str, AfterValidator(normalize_line), StringConstraints(max_length=MAX_NAME_LENGTH)
]
Description = Annotated[
    str, AfterValidator(normalize_paragraphs), StringConstraints(max_length=MAX_DESCRIPTION_LENGTH)
]
