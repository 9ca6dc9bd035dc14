"""Counts what a daily run has done, across all workers."""

from datetime import datetime

import structlog
from sqlalchemy import Label, func, select

from rooflight.alerts.models import Push
from rooflight.clock import get_new_york_date
from rooflight.monitoring.models import RunOutcome, Target
from rooflight.monitoring.schedule import get_run_start
from rooflight.resources import Resources
from rooflight.schemas import Schema

logger = structlog.get_logger(__name__)


class RunSummary(Schema):
    checked_count: int
    failed_count: int
    lapsed_count: int
    unattempted_count: int
    pushed_count: int
    pending_push_count: int


async def summarize_run(resources: Resources, start: datetime) -> RunSummary:
    """Count targets by their last outcome since `start`, and the pushes created since then."""
    was_attempted = Target.last_attempt_at >= start
    push_count = select(func.count()).where(Push.created_at >= start)

    def count_outcome(outcome: RunOutcome) -> Label[int]:
        has_outcome = was_attempted & (Target.last_outcome == outcome)
        return func.count().filter(has_outcome).label(f"{outcome}_count")

    async with resources.autocommit_engine.connect() as connection:
        counts = await connection.execute(
            select(
                *map(count_outcome, RunOutcome),
                func.count().filter(~was_attempted).label("unattempted_count"),
                push_count.where(Push.sent_at.is_not(None)).label("pushed_count"),
                push_count.where(Push.next_attempt_at.is_not(None)).label("pending_push_count"),
            )
        )
    return RunSummary.model_validate(counts.mappings().one())


async def log_run_summary(resources: Resources) -> None:
    today = get_new_york_date(resources.services.clock.get_current_time())
    summary = await summarize_run(resources, get_run_start(today))
    logger.info("daily_run.summary", run_date=today.isoformat(), **dict(summary))
