"""Starts the daily run at any hour, for the dev menu and the benchmark."""

import asyncio
from uuid import UUID

from sqlalchemy import exists, select, update

from rooflight.alerts.models import Push
from rooflight.monitoring.daily_run import dispatch_daily_run
from rooflight.monitoring.models import Target
from rooflight.monitoring.summary import RunSummary, summarize_run
from rooflight.resources import Resources

POLL_INTERVAL_SECONDS = 0.2


async def run_daily_job(resources: Resources, device_id: UUID | None = None) -> RunSummary:
    """Make one target, or all, due now. Return when workers have tried each and sent its pushes."""
    now = resources.services.clock.get_current_time()
    statement = update(Target).values(run_start_at=now, next_attempt_at=now, last_outcome=None)
    if device_id:
        statement = statement.where(Target.device_id == device_id)
    async with resources.autocommit_engine.connect() as connection:
        await connection.execute(statement)
    await dispatch_daily_run(resources)

    is_running = select(
        exists().where(Target.run_start_at == now, Target.last_outcome.is_(None))
        | exists().where(Push.created_at >= now, Push.next_attempt_at.is_not(None))
    )
    while True:
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
        async with resources.autocommit_engine.connect() as connection:
            if not await connection.scalar(is_running):
                break
    return await summarize_run(resources, now)
