"""Phone numbers and e-mail addresses in their stored form."""

from collections.abc import Collection
from dataclasses import dataclass
from enum import StrEnum, auto

import phonenumbers
from email_validator import EmailNotValidError, validate_email
from phonenumbers import PhoneNumberFormat, PhoneNumberType

from yamaa.core.text import normalize_line
from yamaa.users.errors import InvalidEmailError, InvalidPhoneError, SmsCountryUnsupportedError

DEFAULT_REGION = "KW"
MOBILE_NUMBER_TYPES = (PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE_OR_MOBILE)


class ContactChannel(StrEnum):
    PHONE = auto()
    EMAIL = auto()


@dataclass(frozen=True)
class Contact:
    channel: ContactChannel
    # An E.164 number or a lower-case e-mail address.
    destination: str


def normalize_phone(text: str) -> str:
    # phonenumbers would read letters as keypad digits, and the code would go to a stranger.
    if any(character.isalpha() for character in text):
        raise InvalidPhoneError("phone contains letters")
    try:
        number = phonenumbers.parse(normalize_line(text), DEFAULT_REGION)
    except phonenumbers.NumberParseException as error:
        raise InvalidPhoneError("phone cannot be parsed as a number") from error
    if phonenumbers.number_type(number) not in MOBILE_NUMBER_TYPES:
        raise InvalidPhoneError("phone is not a mobile number")
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)


def normalize_email(text: str) -> str:
    try:
        email = validate_email(
            normalize_line(text), check_deliverability=False, allow_smtputf8=False
        )
    except EmailNotValidError as error:
        raise InvalidEmailError("email is not a valid address") from error
    return f"{email.local_part}@{email.ascii_domain}".lower()


def parse_contact(channel: ContactChannel, text: str) -> Contact:
    if channel is ContactChannel.PHONE:
        return Contact(channel, normalize_phone(text))
    return Contact(channel, normalize_email(text))


def parse_phone_or_email(text: str) -> Contact:
    return parse_contact(ContactChannel.EMAIL if "@" in text else ContactChannel.PHONE, text)


def check_sms_country(phone: str, allowed_country_codes: Collection[int]) -> None:
    country_code = phonenumbers.parse(phone).country_code
    if country_code not in allowed_country_codes:
        raise SmsCountryUnsupportedError(f"SMS is not sent to +{country_code}; use e-mail")
