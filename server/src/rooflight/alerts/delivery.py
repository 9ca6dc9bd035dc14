"""Sends the outbox's pushes. A push counts as sent only once its provider has accepted it."""

import asyncio
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import select, update

from rooflight.alerts.models import Push
from rooflight.clock import get_new_york_date
from rooflight.monitoring.models import Snapshot, Target, remove_push_token
from rooflight.monitoring.schedule import get_run_start
from rooflight.push.sender import (
    ApnsEnvironment,
    PushMessage,
    PushOutcome,
    PushPlatform,
    PushResult,
)
from rooflight.resources import Resources

logger = structlog.get_logger(__name__)

DELIVER_PUSHES_TASK = "alerts.deliver_pushes"
DELIVERY_BATCH_SIZE = 200
MAX_CONCURRENT_SENDS = 25
LEASE_DURATION = timedelta(minutes=5)
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_BACKOFF_EXPONENT = 5


@dataclass(frozen=True, slots=True)
class _Attempt:
    push_id: int
    device_id: UUID
    previous_attempt_count: int
    message: PushMessage


async def deliver_pushes(resources: Resources) -> None:
    """Send one batch of due pushes, and enqueue the next batch if more may be due."""
    attempts, has_more = await _claim_pushes(resources)
    if has_more:
        await resources.task_queue.enqueue_task(DELIVER_PUSHES_TASK)
    attempts_by_device = defaultdict(list)
    for attempt in attempts:
        attempts_by_device[attempt.device_id].append(attempt)
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_SENDS)

    async def send_in_order(device_attempts: Sequence[_Attempt]) -> None:
        async with semaphore:
            for attempt in device_attempts:
                await _record_result(resources, attempt, await _send_push(resources, attempt))

    async with asyncio.TaskGroup() as task_group:
        for device_attempts in attempts_by_device.values():
            task_group.create_task(send_in_order(device_attempts))


async def _claim_pushes(resources: Resources) -> tuple[list[_Attempt], bool]:
    """Lease due pushes. Also return whether the batch was full."""
    now = resources.services.clock.get_current_time()
    attempts = []
    async with resources.session_factory.begin() as session:
        result = await session.execute(
            select(Push, Target)
            .join_from(Push, Snapshot)
            .join(Target)
            .where(Push.next_attempt_at <= now)
            .order_by(Push.id)
            .limit(DELIVERY_BATCH_SIZE)
            .with_for_update(of=Push, skip_locked=True)
        )
        rows = result.all()
        for push, target in rows:
            if message := _build_message(push, target, now):
                attempts.append(_Attempt(push.id, target.device_id, push.attempt_count, message))
                push.attempt_count += 1
                push.next_attempt_at = now + LEASE_DURATION
            else:
                logger.warning("push.abandoned", push_id=push.id, attempt_count=push.attempt_count)
                push.next_attempt_at = None
    return attempts, len(rows) == DELIVERY_BATCH_SIZE


def _build_message(push: Push, target: Target, now: datetime) -> PushMessage | None:
    """Return None if notifications are off, or the next day's run has started."""
    expires_at = get_run_start(get_new_york_date(push.created_at) + timedelta(days=1))
    if now >= expires_at or target.push_token is None or target.push_platform is None:
        return None
    environment = target.apns_environment
    return PushMessage(
        token=target.push_token,
        platform=PushPlatform(target.push_platform),
        apns_environment=ApnsEnvironment(environment) if environment else None,
        title=push.title,
        body=push.body,
        data=push.data,
        collapse_id=str(push.collapse_id),
    )


async def _send_push(resources: Resources, attempt: _Attempt) -> PushResult:
    try:
        return await resources.services.push_sender.send_push(attempt.message)
    except Exception:
        # A defect on one message must not cancel the sends that run beside it.
        logger.exception("push.send_failed", push_id=attempt.push_id)
        return PushResult(PushOutcome.RETRY_LATER)


async def _record_result(resources: Resources, attempt: _Attempt, result: PushResult) -> None:
    """Runs after each send, so a killed worker repeats only the sends that were in flight."""
    now = resources.services.clock.get_current_time()
    is_accepted = result.outcome is PushOutcome.ACCEPTED
    next_attempt_at = None
    if result.outcome is PushOutcome.RETRY_LATER:
        backoff = FIRST_RETRY_DELAY * 2 ** min(attempt.previous_attempt_count, MAX_BACKOFF_EXPONENT)
        next_attempt_at = now + max(backoff, result.retry_after)
    if not is_accepted:
        logger.warning(
            "push.not_accepted",
            push_id=attempt.push_id,
            outcome=result.outcome.value,
            reason=result.reason,
        )
    async with resources.autocommit_engine.connect() as connection:
        await connection.execute(
            update(Push)
            .where(Push.id == attempt.push_id, Push.sent_at.is_(None))
            .values(next_attempt_at=next_attempt_at, sent_at=now if is_accepted else None)
        )
        if result.outcome is PushOutcome.DEAD_TOKEN:
            await connection.execute(remove_push_token(attempt.message.token))
