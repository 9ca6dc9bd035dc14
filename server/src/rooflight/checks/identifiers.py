"""Normalization and validation of the identifiers that users type."""

import re
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from rooflight.public_data.sources import MEDALLION_NUMBER_PATTERN

MAX_INPUT_LENGTH = 40

_SEPARATORS = re.compile(r"[\s\-\u2010-\u2015\u200b-\u200f\u202a-\u202e\ufeff]")
_USPS_CODES = (
    "AK|AL|AR|AS|AZ|CA|CO|CT|DC|DE|FL|GA|GU|HI|IA|ID|IL|IN|KS|KY|LA|MA|MD|ME|MI|MN|MO|MP|"
    "MS|MT|NC|ND|NE|NH|NJ|NM|NV|NY|OH|OK|OR|PA|PR|RI|SC|SD|TN|TX|UT|VA|VI|VT|WA|WI|WV|WY"
)


def _remove_separators(text: str) -> str:
    return _SEPARATORS.sub("", text).removeprefix("#")


def _create_validator(pattern: str, expected: str) -> AfterValidator:
    compiled_pattern = re.compile(pattern, re.ASCII | re.IGNORECASE)

    def normalize_identifier(text: str) -> str:
        identifier = _remove_separators(text)
        if not compiled_pattern.fullmatch(identifier):
            raise ValueError(f"expected {expected}")
        return identifier.upper()

    return AfterValidator(normalize_identifier)


_Input = Annotated[str, Field(max_length=MAX_INPUT_LENGTH)]

LicenseNumber = Annotated[_Input, _create_validator("[0-9]{5,8}", "5 to 8 digits")]
Plate = Annotated[_Input, _create_validator("[A-Z0-9]{2,8}", "2 to 8 letters or digits")]
State = Annotated[_Input, _create_validator(_USPS_CODES, "a USPS state code")]
VehicleLicense = Annotated[_Input, _create_validator("[A-Z0-9]{4,8}", "4 to 8 letters or digits")]
Vin = Annotated[_Input, _create_validator("[A-Z0-9]{1,17}", "1 to 17 letters or digits")]
ApplicationNumber = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=3, max_length=20, pattern=r"^[^\x00-\x1f\x7f]*$"
    ),
]


def is_medallion_number(plate: str, state: str) -> bool:
    """Return whether `plate` is a medallion number such as `5C48`, which is not a plate."""
    return state == "NY" and MEDALLION_NUMBER_PATTERN.fullmatch(plate) is not None


def parse_application_digits(application_number: str) -> str | None:
    """Return `application_number` without separators, or None unless only digits remain."""
    digits = _remove_separators(application_number)
    return digits if digits.isascii() and digits.isdigit() else None
