"""The canonical form of the e-mail address or phone number that names an account."""

import unicodedata

import phonenumbers
from email_validator import EmailNotValidError, validate_email

from sidestand.errors import ApiError, ErrorCode


def is_email(identifier: str) -> bool:
    return "@" in identifier


def normalize_identifier(identifier: str, phone_region: str | None) -> str:
    """Return a lower-case e-mail address or an E.164 number, or raise `invalid_identifier`."""
    identifier = clean_pasted_text(identifier)
    if is_email(identifier):
        return normalize_email(identifier)
    return normalize_phone_number(identifier, phone_region)


def normalize_email(email: str) -> str:
    try:
        address = validate_email(clean_pasted_text(email), check_deliverability=False)
    except EmailNotValidError as error:
        raise ApiError(ErrorCode.INVALID_IDENTIFIER, f"Invalid e-mail address: {error}") from None
    return address.normalized.lower()


def normalize_phone_number(phone_number: str, phone_region: str | None) -> str:
    try:
        number = phonenumbers.parse(phone_number, phone_region.upper() if phone_region else None)
    except phonenumbers.NumberParseException:
        number = None
    # Only the length is checked: newly allocated ranges are missing from the library's data.
    if number is None or (
        phonenumbers.is_possible_number_with_reason(number)
        != phonenumbers.ValidationResult.IS_POSSIBLE
    ):
        raise ApiError(
            ErrorCode.INVALID_IDENTIFIER,
            "identifier must be an e-mail address, or a complete phone number with a country "
            "code or a phoneRegion",
        )
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def clean_pasted_text(text: str) -> str:
    """Fold full-width characters and drop the invisible direction marks of a copied contact."""
    folded = unicodedata.normalize("NFKC", text)
    return "".join(char for char in folded if unicodedata.category(char) != "Cf").strip()
