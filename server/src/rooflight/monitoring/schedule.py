"""When the daily run takes place."""

from datetime import UTC, date, datetime, time, timedelta

from rooflight.clock import NEW_YORK, get_new_york_date

# The city publishes the day's ticket data at about 05:20.
RUN_START_TIME = time(5, 30)
# Until 07:00 on every day, since daylight saving time changes at 02:00.
RUN_DURATION = timedelta(minutes=90)


def get_run_start(run_date: date) -> datetime:
    return datetime.combine(run_date, RUN_START_TIME, NEW_YORK).astimezone(UTC)


def get_next_run_start(now: datetime) -> datetime:
    today = get_new_york_date(now)
    start = get_run_start(today)
    return start if now < start else get_run_start(today + timedelta(days=1))
