"""Parsers of single column values. Each returns None for an absent or malformed value."""

import re
from collections.abc import Iterable, Mapping
from datetime import date
from decimal import ROUND_HALF_UP, Decimal
from functools import lru_cache
from typing import TypeAlias, TypeVar

T = TypeVar("T")
Row: TypeAlias = Mapping[str, object]

# Dates, times, amounts and descriptions repeat across rows, so their parsers are cached.
PARSER_CACHE_SIZE = 8192
VIN_LENGTH = 17
PLAUSIBLE_YEARS = range(1900, 2200)

_US_DATE = re.compile(r"(?P<month>\d{1,2})/(?P<day>\d{1,2})/(?P<year>\d{4})(?!\d)", re.ASCII)
_ISO_DATE = re.compile(r"(?P<year>\d{4})-(?P<month>\d{2})-(?P<day>\d{2})(?!\d)", re.ASCII)
_TIME = re.compile(r"([01]?\d|2[0-3]):([0-5]\d) ?(?:([AP])M?)?", re.ASCII)
_AMOUNT = re.compile(r"-?(\d{1,9}(\.\d{0,15})?|\.\d{1,15})", re.ASCII)
_YEAR = re.compile(r"(19|20)\d{2}(?!\d)", re.ASCII)
_NON_ALPHANUMERIC = re.compile(r"[^A-Z0-9]")


def get_text(row: Row, column: str) -> str:
    """Return the value of `column` without padding, or an empty string for a null."""
    value = row.get(column)
    return "" if value is None else str(value).strip()


def get_code(row: Row, column: str) -> str:
    return normalize_code(get_text(row, column))


@lru_cache(PARSER_CACHE_SIZE)
def normalize_code(text: str) -> str:
    """Remove case, spaces and punctuation, which drift between uploads."""
    return _NON_ALPHANUMERIC.sub("", text.upper())


def index_by_spelling(spellings_by_code: Mapping[T, Iterable[str]]) -> dict[str, T]:
    """Invert `spellings_by_code` into a table whose keys are normalized by `normalize_code`."""
    return {
        normalize_code(spelling): code
        for code, spellings in spellings_by_code.items()
        for spelling in spellings
    }


def parse_plate(text: str) -> str | None:
    plate = _NON_ALPHANUMERIC.sub("", text.upper())
    return plate if 2 <= len(plate) <= 8 else None


def parse_vin(text: str) -> str | None:
    vin = _NON_ALPHANUMERIC.sub("", text.upper())
    return vin if 1 <= len(vin) <= VIN_LENGTH else None


def parse_label(text: str) -> str | None:
    """Return free text for display, with single spaces and no control characters."""
    printable = "".join(character if character.isprintable() else " " for character in text)
    return " ".join(printable.split()) or None


@lru_cache(PARSER_CACHE_SIZE)
def parse_date(text: str) -> date | None:
    """Parse `MM/DD/YYYY` or the date part of an ISO timestamp."""
    match = _US_DATE.match(text) or _ISO_DATE.match(text)
    if match is None or int(match["year"]) not in PLAUSIBLE_YEARS:
        return None
    try:
        return date(int(match["year"]), int(match["month"]), int(match["day"]))
    except ValueError:
        return None


def parse_year(text: str) -> int | None:
    match = _YEAR.match(text)
    return int(match[0]) if match else None


@lru_cache(PARSER_CACHE_SIZE)
def parse_time(text: str) -> str | None:
    """Convert `02:45P` to `14:45`. An hour from 1 to 12 without a suffix is ambiguous."""
    match = _TIME.fullmatch(text.upper())
    if match is None:
        return None
    hour, minute, suffix = int(match[1]), match[2], match[3]
    if (suffix is None and 1 <= hour <= 12) or (suffix == "A" and hour > 12):
        return None
    if suffix is not None:
        hour = hour % 12 + (12 if suffix == "P" else 0)
    return f"{hour:02}:{minute}"


@lru_cache(PARSER_CACHE_SIZE)
def parse_cents(text: str) -> int | None:
    if not _AMOUNT.fullmatch(text):
        return None
    return int((Decimal(text) * 100).to_integral_value(ROUND_HALF_UP))
