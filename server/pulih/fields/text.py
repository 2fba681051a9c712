"""Rules for names, staff numbers, email addresses and other single-line text."""

import re
import unicodedata
from functools import lru_cache

from email_validator import EmailNotValidError, validate_email

from pulih.fields.errors import FieldError
from pulih.limits import (
    MAX_EMAIL_LENGTH,
    MAX_MEMBER_NO_LENGTH,
    MAX_NAME_LENGTH,
    MAX_STAFF_CATEGORY_LENGTH,
)

# Control characters, soft hyphens, zero-width spaces and direction marks, as pasted text has them.
_INVISIBLE_CHARACTERS = re.compile(
    "[\x00-\x08\x0e-\x1f\x7f-\x9f\xad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]"
)
# No "@": sign-in accepts a staff number or an email address in one field.
_MEMBER_NO_PATTERN = re.compile(r"[A-Za-z0-9][A-Za-z0-9 ./_()-]*")
# Exports write the staff number 00123 as '00123, and 123 as 123.0.
_MEMBER_NO_FORMATTING_PATTERN = re.compile(r"'(.+)|(\d+)\.00?")
# The dot-atom of RFC 5322.
_ATOM = r"[a-z0-9!#$%&'*+/=?^_`{|}~-]+"
_EMAIL_LOCAL_PART_PATTERN = re.compile(rf"{_ATOM}(\.{_ATOM})*")
_EXPONENT_NOTATION_PATTERN = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)


def clean_text(text: str) -> str:
    """Return `text` as one NFC line without invisible characters or repeated spaces."""
    return " ".join(unicodedata.normalize("NFC", _INVISIBLE_CHARACTERS.sub("", text)).split())


def parse_text(text: str, max_length: int) -> str:
    value = clean_text(text)
    if not value:
        raise FieldError("validation.required")
    if len(value) > max_length:
        raise FieldError("validation.too_long", max_length=max_length)
    return value


def parse_token(text: str, max_length: int = 64) -> str:
    """Parse an identifier, number or date, mapping full-width characters to ASCII."""
    return parse_text(unicodedata.normalize("NFKC", text), max_length)


def check_no_exponent(text: str) -> None:
    """Refuse a number such as 8.50423E+11, which a spreadsheet has rounded."""
    if _EXPONENT_NOTATION_PATTERN.fullmatch(text):
        raise FieldError("validation.exponent_notation")


def parse_name(text: str) -> str:
    return parse_text(text, MAX_NAME_LENGTH)


def parse_staff_category(text: str) -> str:
    return parse_text(text, MAX_STAFF_CATEGORY_LENGTH)


def parse_member_no(text: str) -> str:
    member_no = parse_token(text, MAX_MEMBER_NO_LENGTH)
    check_no_exponent(member_no)
    if match := _MEMBER_NO_FORMATTING_PATTERN.fullmatch(member_no):
        member_no = match[1] or match[2]
    if not _MEMBER_NO_PATTERN.fullmatch(member_no):
        raise FieldError("validation.invalid_member_no")
    return member_no


def parse_email(text: str) -> str:
    """Return the address in lower case."""
    local_part, _, domain = parse_token(text, MAX_EMAIL_LENGTH).lower().rpartition("@")
    if not _EMAIL_LOCAL_PART_PATTERN.fullmatch(local_part):
        raise FieldError("validation.invalid_email")
    return f"{local_part}@{_parse_email_domain(domain)}"


# The domain's IDNA checks are most of the cost of a staff row, and a file has few domains.
@lru_cache(maxsize=256)
def _parse_email_domain(domain: str) -> str:
    try:
        # `test_environment` admits the .test domains of a trial installation.
        email = validate_email(f"user@{domain}", check_deliverability=False, test_environment=True)
    except EmailNotValidError as error:
        raise FieldError("validation.invalid_email") from error
    return email.domain
