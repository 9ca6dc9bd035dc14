"""The daily run. The `targets` table records what is due; workers claim it in batches."""

import math
from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import Update, func, select, update

from rooflight.checks.evaluation import BACKGROUND_LIMITS
from rooflight.database import is_any_of
from rooflight.entitlements.service import recheck_subscriptions
from rooflight.monitoring.checking import run_checks
from rooflight.monitoring.models import RunOutcome, Snapshot, Target, is_unchecked_since
from rooflight.monitoring.recording import lock_targets
from rooflight.monitoring.schedule import RUN_DURATION, get_next_run_start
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

IS_UNCHECKED_IN_RUN = (Snapshot.device_id == Target.device_id) & is_unchecked_since(
    Target.run_start_at
)


async def dispatch_daily_run(resources: Resources) -> None:
    """Enqueue batches for the due targets. This starts a run, and resumes it after any fault."""
    now = resources.services.clock.get_current_time()
    is_due = Target.next_attempt_at <= now
    current_or_next_start = get_next_run_start(now - RUN_DURATION)
    async with resources.autocommit_engine.connect() as connection:
        # Targets whose run ended before they were checked wait for the following one.
        await connection.execute(
            update(Target)
            .where(is_due, Target.run_start_at <= now - RUN_DURATION)
            .values(run_start_at=current_or_next_start, next_attempt_at=current_or_next_start)
        )
        due_count = (await connection.execute(select(func.count()).where(is_due))).scalar_one()
    batch_count = math.ceil(due_count / resources.settings.daily_batch_size)
    for _ in range(min(batch_count, MAX_BATCHES_PER_DISPATCH)):
        await resources.task_queue.enqueue_task(CHECK_BATCH_TASK)


async def check_batch(resources: Resources) -> None:
    """Claim due targets, and run those of their checks that have no result in this run yet."""
    device_ids = await _claim_targets(resources)
    if not device_ids:
        return
    entitled_ids = await recheck_subscriptions(resources, device_ids)
    checks = await list_checks(
        resources, is_any_of(Target.device_id, entitled_ids), IS_UNCHECKED_IN_RUN
    )
    permanent_failures = await run_checks(resources, checks, BACKGROUND_LIMITS, should_push=True)
    await _release_targets(
        resources,
        device_ids=device_ids,
        entitled_ids=entitled_ids,
        unretryable_snapshot_ids={check.snapshot_id for check in permanent_failures},
    )
    await resources.task_queue.enqueue_task(CHECK_BATCH_TASK)


async def _claim_targets(resources: Resources) -> set[UUID]:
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
            .where(Target.next_attempt_at <= now, Target.run_start_at > now - RUN_DURATION)
            # The targets that an overloaded run has missed go first in the next one.
            .order_by(Target.next_attempt_at, Target.last_attempt_at)
            .limit(resources.settings.daily_batch_size)
            .with_for_update(skip_locked=True)
        )
        device_ids = set()
        batch_byte_count = 0
        for device_id, byte_count in candidates:
            device_ids.add(device_id)
            batch_byte_count += byte_count
            if batch_byte_count >= MAX_BATCH_CONTENT_BYTES:
                break
        await session.execute(
            _update_targets(device_ids).values(next_attempt_at=now + LEASE_DURATION)
        )
    return device_ids


async def _release_targets(
    resources: Resources,
    *,
    device_ids: set[UUID],
    entitled_ids: set[UUID],
    unretryable_snapshot_ids: set[UUID],
) -> None:
    """Store each target's outcome and next attempt.

    The outcome is read from the snapshots, so it is right even if another worker or a manual
    check has recorded the results.
    """
    now = resources.services.clock.get_current_time()
    next_run = dict.fromkeys(("run_start_at", "next_attempt_at"), get_next_run_start(now))
    async with resources.session_factory.begin() as session:
        await lock_targets(session, device_ids)
        unchecked = await session.execute(
            select(Snapshot.id, Snapshot.device_id).where(
                is_any_of(Target.device_id, entitled_ids), IS_UNCHECKED_IN_RUN
            )
        )
        failed_ids, retried_ids = set(), set()
        for snapshot_id, device_id in unchecked:
            failed_ids.add(device_id)
            if snapshot_id not in unretryable_snapshot_ids:
                retried_ids.add(device_id)
        groups = [
            (entitled_ids - failed_ids, RunOutcome.CHECKED, next_run | {"last_run_at": now}),
            (retried_ids, RunOutcome.FAILED, {"next_attempt_at": now + RETRY_DELAY}),
            (failed_ids - retried_ids, RunOutcome.FAILED, next_run),
            (device_ids - entitled_ids, RunOutcome.LAPSED, next_run),
        ]
        for group_ids, outcome, schedule in groups:
            await session.execute(
                _update_targets(group_ids)
                # After an expired lease, another worker may have completed the target's run.
                .where(Target.run_start_at <= now)
                .values(last_attempt_at=now, last_outcome=outcome, **schedule)
            )
    logger.info(
        "daily_run.batch_finished", target_count=len(device_ids), failed_count=len(failed_ids)
    )


def _update_targets(device_ids: Collection[UUID]) -> Update:
    return (
        update(Target)
        .where(is_any_of(Target.device_id, device_ids))
        .execution_options(synchronize_session=False)
    )
