"""Stores results and their alerts. Baselines, manual checks and the daily run all end here."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass, replace
from datetime import datetime
from uuid import UUID, uuid4

import structlog
from pydantic import ValidationError
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from rooflight.alerts.delivery import DELIVER_PUSHES_TASK
from rooflight.alerts.live import publish_alert_signal
from rooflight.alerts.outbox import add_pushes
from rooflight.alerts.service import NewAlert, insert_alerts
from rooflight.checks.schemas import CheckResult
from rooflight.database import is_any_of
from rooflight.monitoring.detection import DetectionState, detect_changes
from rooflight.monitoring.models import Snapshot, Target
from rooflight.monitoring.snapshots import (
    REQUEST_ADAPTER,
    MonitoredCheck,
    build_next_request,
    get_result_metadata,
    hash_content,
    serialize_content,
)
from rooflight.resources import Resources

logger = structlog.get_logger(__name__)


@dataclass(frozen=True, slots=True)
class _Observation:
    check: MonitoredCheck
    result: CheckResult
    content_hash: bytes


async def record_results(
    resources: Resources,
    results: Sequence[tuple[MonitoredCheck, CheckResult]],
    *,
    should_push: bool,
) -> None:
    """Write the snapshots, their alerts and their pushes in one transaction.

    A result is discarded if its snapshot was deleted or may hold newer data than the result.
    """
    if not results:
        return
    observations = {
        check.snapshot_id: _Observation(check, result, hash_content(result))
        for check, result in results
    }
    now = resources.services.clock.get_current_time()
    async with resources.session_factory.begin() as session:
        await lock_targets(session, {check.device_id for check, _ in results})
        current, changed = await _compare_with_snapshots(session, observations, now)
        alerts = await _replace_contents(session, changed)
        await _update_metadata(session, current)
        await insert_alerts(session, alerts, now)
        push_count = await add_pushes(session, alerts, now) if should_push else 0
    await publish_alert_signal(resources.redis, {alert.device_id for alert in alerts})
    if push_count:
        await resources.task_queue.enqueue_task(DELIVER_PUSHES_TASK)


async def lock_targets(session: AsyncSession, device_ids: Collection[UUID]) -> None:
    """Lock in key order, so that transactions with overlapping `device_ids` cannot deadlock."""
    await session.execute(
        select(Target.device_id)
        .where(is_any_of(Target.device_id, device_ids))
        .order_by(Target.device_id)
        .with_for_update()
    )


async def _compare_with_snapshots(
    session: AsyncSession, observations: dict[UUID, _Observation], now: datetime
) -> tuple[list[_Observation], list[_Observation]]:
    """Return the observations that are not outdated, and those of them with new content."""
    rows = await session.execute(
        select(
            Snapshot.id, Snapshot.content_hash, Snapshot.checked_at, Snapshot.source_updated_at
        ).where(is_any_of(Snapshot.id, observations))
    )
    current, changed = [], []
    for snapshot_id, stored_hash, stored_check_time, stored_source_time in rows:
        observation = observations[snapshot_id]
        result = observation.result
        has_later_check = stored_check_time is not None and stored_check_time > result.checked_at
        if observation.content_hash == stored_hash:
            if not has_later_check:
                current.append(observation)
            continue
        # Of two overlapping lookups, the one that ends last may have read the older data.
        was_replaced_during_lookup = stored_hash != observation.check.content_hash
        if was_replaced_during_lookup or _is_older(result, stored_source_time):
            continue
        if has_later_check:
            # The app keeps the result with the latest `checked_at`, which must be the changed one.
            observation = replace(observation, result=result.model_copy(update={"checked_at": now}))
        current.append(observation)
        changed.append(observation)
    return current, changed


def _is_older(result: CheckResult, stored_source_time: datetime | None) -> bool:
    """Detect a lagging replica. Other kinds than tickets read datasets with unrelated times."""
    if result.kind != "tickets" or not (result.source_updated_at and stored_source_time):
        return False
    return result.source_updated_at < stored_source_time


async def _replace_contents(session: AsyncSession, changed: list[_Observation]) -> list[NewAlert]:
    if not changed:
        return []
    observations = {observation.check.snapshot_id: observation for observation in changed}
    rows = await session.execute(
        select(Snapshot.id, Snapshot.request_json, Snapshot.detection_state_json).where(
            is_any_of(Snapshot.id, observations)
        )
    )
    alerts: list[NewAlert] = []
    updates = []
    for snapshot_id, request_json, state_json in rows:
        observation = observations[snapshot_id]
        changes, state = detect_changes(_parse_state(snapshot_id, state_json), observation.result)
        request = build_next_request(
            REQUEST_ADAPTER.validate_json(request_json), observation.result
        )
        alerts += (
            NewAlert(uuid4(), observation.check.device_id, snapshot_id, change)
            for change in changes
        )
        updates.append(
            {
                "id": snapshot_id,
                "request_json": request.model_dump_json(),
                "content_hash": observation.content_hash,
                "content_json": serialize_content(observation.result),
                "detection_state_json": state.model_dump_json(exclude_defaults=True),
                "baseline_due_at": None,
            }
        )
    await session.execute(update(Snapshot), updates)
    return alerts


def _parse_state(snapshot_id: UUID, state_json: str | None) -> DetectionState:
    """An unreadable state makes the result a new baseline instead of failing the batch."""
    try:
        return DetectionState.model_validate_json(state_json or "{}")
    except ValidationError:
        logger.exception("snapshot.invalid_state", snapshot_id=str(snapshot_id))
        return DetectionState()


async def _update_metadata(session: AsyncSession, observations: list[_Observation]) -> None:
    """The results of one dataset share their metadata, so a batch needs only a few statements."""
    snapshot_ids_by_metadata = defaultdict(list)
    for observation in observations:
        metadata = get_result_metadata(observation.result)
        snapshot_ids_by_metadata[metadata].append(observation.check.snapshot_id)
    for metadata, snapshot_ids in snapshot_ids_by_metadata.items():
        await session.execute(
            update(Snapshot)
            .where(is_any_of(Snapshot.id, snapshot_ids))
            .values(metadata._asdict())
            .execution_options(synchronize_session=False)
        )
