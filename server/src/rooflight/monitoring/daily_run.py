"""The daily run. `Target.next_attempt_at` records what is due; workers claim it in batches."""

import math
from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import func, select, update

from rooflight.checks.evaluation import BACKGROUND_LIMITS
from rooflight.clock import get_new_york_date
from rooflight.database import is_any_of
from rooflight.entitlements.service import recheck_subscriptions
from rooflight.monitoring.checking import run_checks
from rooflight.monitoring.models import RunOutcome, Snapshot, Target, is_unchecked_since
from rooflight.monitoring.recording import lock_targets
from rooflight.monitoring.schedule import RunWindow, get_next_run_start, get_run_window
from rooflight.monitoring.snapshots import list_checks
from rooflight.resources import Resources

logger = structlog.get_logger(__name__)

CHECK_BATCH_TASK = "monitoring.check_batch"
# About 25,000 tickets. It shortens a batch of plates with long histories, to bound its memory.
MAX_BATCH_CONTENT_BYTES = 12_000_000
# A finished batch enqueues the next one. Few messages wait, so pushes do not queue behind the run.
MAX_BATCHES_PER_DISPATCH = 16
# Longer than the lookup timeout of `BACKGROUND_LIMITS`.
LEASE_DURATION = timedelta(minutes=4)
RETRY_DELAY = timedelta(minutes=5)


async def dispatch_daily_run(resources: Resources) -> None:
    """Start today's run, or resume it after a failed batch or a lost message."""
    now = resources.services.clock.get_current_time()
    window = get_run_window(get_new_york_date(now))
    if window.start <= now < window.end:
        await enqueue_due_batches(resources, window)


async def enqueue_due_batches(resources: Resources, window: RunWindow) -> None:
    now = resources.services.clock.get_current_time()
    async with resources.autocommit_engine.connect() as connection:
        due_count = await connection.scalar(
            select(func.count()).where(Target.next_attempt_at <= now)
        )
    batch_count = math.ceil((due_count or 0) / resources.settings.daily_batch_size)
    for _ in range(min(batch_count, MAX_BATCHES_PER_DISPATCH)):
        await _enqueue_batch(resources, window)


async def _enqueue_batch(resources: Resources, window: RunWindow) -> None:
    await resources.task_queue.enqueue_task(
        CHECK_BATCH_TASK, window.start.isoformat(), window.end.isoformat()
    )


async def check_batch(resources: Resources, window_start: str, window_end: str) -> None:
    """Claim due targets and run those of their checks that have no result in this window yet."""
    window = RunWindow(datetime.fromisoformat(window_start), datetime.fromisoformat(window_end))
    if resources.services.clock.get_current_time() >= window.end:
        return
    device_ids = await _claim_targets(resources)
    if not device_ids:
        return
    entitled_ids = await recheck_subscriptions(resources, device_ids)
    checks = await list_checks(
        resources, is_any_of(Snapshot.device_id, entitled_ids), is_unchecked_since(window.start)
    )
    permanent_failures = await run_checks(resources, checks, BACKGROUND_LIMITS, should_push=True)
    await _release_targets(
        resources,
        window,
        device_ids=device_ids,
        entitled_ids=entitled_ids,
        unretryable_snapshot_ids={check.snapshot_id for check in permanent_failures},
    )
    await _enqueue_batch(resources, window)


async def _claim_targets(resources: Resources) -> list[UUID]:
    """Lease one batch of due targets. If the worker dies, they are due when the lease ends."""
    now = resources.services.clock.get_current_time()
    content_size = (
        select(func.coalesce(func.sum(func.octet_length(Snapshot.content_json)), 0))
        .where(Snapshot.device_id == Target.device_id)
        .scalar_subquery()
    )
    async with resources.session_factory.begin() as session:
        candidates = await session.execute(
            select(Target.device_id, content_size)
            .where(Target.next_attempt_at <= now)
            .order_by(Target.next_attempt_at)
            .limit(resources.settings.daily_batch_size)
            .with_for_update(skip_locked=True)
        )
        device_ids = []
        batch_byte_count = 0
        for device_id, byte_count in candidates:
            device_ids.append(device_id)
            batch_byte_count += byte_count
            if batch_byte_count >= MAX_BATCH_CONTENT_BYTES:
                break
        await session.execute(
            update(Target)
            .where(is_any_of(Target.device_id, device_ids))
            .values(next_attempt_at=now + LEASE_DURATION)
            .execution_options(synchronize_session=False)
        )
    return device_ids


async def _release_targets(
    resources: Resources,
    window: RunWindow,
    *,
    device_ids: Collection[UUID],
    entitled_ids: set[UUID],
    unretryable_snapshot_ids: set[UUID],
) -> None:
    """Store each target's outcome and next attempt.

    The outcome is read from the snapshots, so it is right even if another worker or a manual
    check has recorded the results.
    """
    now = resources.services.clock.get_current_time()
    next_run_start = get_next_run_start(now)
    async with resources.session_factory.begin() as session:
        await lock_targets(session, device_ids)
        unchecked = await session.execute(
            select(Snapshot.id, Snapshot.device_id).where(
                is_any_of(Snapshot.device_id, entitled_ids), is_unchecked_since(window.start)
            )
        )
        failed_ids, retried_ids = set(), set()
        for snapshot_id, device_id in unchecked:
            failed_ids.add(device_id)
            if snapshot_id not in unretryable_snapshot_ids:
                retried_ids.add(device_id)
        groups = [
            (entitled_ids - failed_ids, RunOutcome.CHECKED, next_run_start),
            (retried_ids, RunOutcome.FAILED, now + RETRY_DELAY),
            (failed_ids - retried_ids, RunOutcome.FAILED, next_run_start),
            (set(device_ids) - entitled_ids, RunOutcome.LAPSED, next_run_start),
        ]
        for group_ids, outcome, next_attempt_at in groups:
            await session.execute(
                update(Target)
                .where(is_any_of(Target.device_id, group_ids))
                .values(
                    next_attempt_at=next_attempt_at,
                    last_attempt_at=now,
                    last_outcome=outcome,
                    last_run_at=now if outcome is RunOutcome.CHECKED else Target.last_run_at,
                )
                .execution_options(synchronize_session=False)
            )
    logger.info(
        "daily_run.batch_finished", target_count=len(device_ids), failed_count=len(failed_ids)
    )
