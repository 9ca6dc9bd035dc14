from datetime import UTC, date, datetime
from typing import Protocol
from zoneinfo import ZoneInfo

NEW_YORK = ZoneInfo("America/New_York")


class Clock(Protocol):
    def get_current_time(self) -> datetime:
        """Return the current time as an aware datetime."""


class SystemClock:
    def get_current_time(self) -> datetime:
        return datetime.now(UTC)


def get_new_york_date(instant: datetime) -> date:
    return instant.astimezone(NEW_YORK).date()
