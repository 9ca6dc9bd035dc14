"""When the daily run takes place."""

from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple

from rooflight.clock import NEW_YORK, get_new_york_date

# The city publishes the day's ticket data at about 05:20.
RUN_START_TIME = time(5, 30)
RUN_END_TIME = time(7, 0)


class RunWindow(NamedTuple):
    start: datetime
    end: datetime


def get_run_window(run_date: date) -> RunWindow:
    return RunWindow(
        datetime.combine(run_date, RUN_START_TIME, NEW_YORK).astimezone(UTC),
        datetime.combine(run_date, RUN_END_TIME, NEW_YORK).astimezone(UTC),
    )


def get_next_run_start(now: datetime) -> datetime:
    today = get_new_york_date(now)
    start = get_run_window(today).start
    return start if now < start else get_run_window(today + timedelta(days=1)).start
