"""Takes the first result of a query key, against which later results are compared."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update

from rooflight.checks.evaluation import BACKGROUND_LIMITS
from rooflight.database import is_any_of
from rooflight.entitlements.service import has_pro
from rooflight.monitoring.checking import run_checks
from rooflight.monitoring.models import Snapshot
from rooflight.monitoring.snapshots import list_checks
from rooflight.public_data.sources import LookupLimits
from rooflight.resources import Resources

RETRY_BASELINES_TASK = "monitoring.retry_baselines"
BASELINE_RETRY_DELAY = timedelta(minutes=5)
# Smaller than a daily batch, because the number of tickets of a new plate is unknown.
BASELINE_BATCH_SIZE = 100


async def take_baselines(
    resources: Resources, snapshot_ids: Collection[UUID], limits: LookupLimits, *, should_push: bool
) -> None:
    """A baseline that fails keeps its `baseline_due_at`, unless a retry is pointless."""
    if not snapshot_ids:
        return
    checks = await list_checks(resources, is_any_of(Snapshot.id, snapshot_ids))
    if permanent_failures := await run_checks(resources, checks, limits, should_push=should_push):
        async with resources.autocommit_engine.connect() as connection:
            await connection.execute(
                update(Snapshot)
                .where(is_any_of(Snapshot.id, [check.snapshot_id for check in permanent_failures]))
                .values(baseline_due_at=None)
            )


async def retry_baselines(resources: Resources) -> None:
    now = resources.services.clock.get_current_time()
    due = (
        select(Snapshot.id)
        .where(Snapshot.baseline_due_at <= now, has_pro(Snapshot.device_id))
        .order_by(Snapshot.baseline_due_at)
        .limit(BASELINE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
        .cte()
    )
    async with resources.autocommit_engine.connect() as connection:
        claimed = await connection.scalars(
            update(Snapshot)
            .where(Snapshot.id == due.c.id)
            .values(baseline_due_at=now + BASELINE_RETRY_DELAY)
            .returning(Snapshot.id)
        )
    snapshot_ids = claimed.all()
    # The app may be closed by now, so an issue needs a push.
    await take_baselines(resources, snapshot_ids, BACKGROUND_LIMITS, should_push=True)
    if len(snapshot_ids) == BASELINE_BATCH_SIZE:
        await resources.task_queue.enqueue_task(RETRY_BASELINES_TASK)
