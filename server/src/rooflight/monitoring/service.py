"""What a device does with its target: save it, read it, check it manually and delete it."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import undefer

from rooflight.checks.evaluation import INTERACTIVE_LIMITS
from rooflight.checks.schemas import CheckRequest, CheckResult
from rooflight.checks.service import run_check
from rooflight.devices.models import Device
from rooflight.devices.service import AuthenticatedDevice
from rooflight.entitlements.service import has_pro
from rooflight.errors import NotFoundError, UnauthorizedError
from rooflight.monitoring.baselines import BASELINE_RETRY_DELAY, take_baselines
from rooflight.monitoring.models import Snapshot, Target, remove_push_token
from rooflight.monitoring.recording import record_results
from rooflight.monitoring.schedule import get_next_run_start
from rooflight.monitoring.schemas import LatestChecks, TargetUpdate
from rooflight.monitoring.snapshots import (
    REQUEST_ADAPTER,
    list_checks,
    merge_history,
    restore_result,
)
from rooflight.resources import Resources

# A store recheck of up to 4 s can precede the baseline, and the app's own timeout is 10 s.
BASELINE_LIMITS = replace(INTERACTIVE_LIMITS, timeout_seconds=5)


async def replace_target(resources: Resources, device_id: UUID, target: TargetUpdate) -> None:
    """Store `target`, then take the baseline of each new query key."""
    now = resources.services.clock.get_current_time()
    async with resources.session_factory.begin() as session:
        await _upsert_target(session, device_id, target, now)
        new_snapshots = await _replace_snapshots(session, device_id, target.checks, now)
    if target.push:
        await _remove_token_from_other_targets(resources, device_id, target.push.token)
    snapshot_ids = [snapshot.id for snapshot in new_snapshots]
    await take_baselines(resources, snapshot_ids, BASELINE_LIMITS, should_push=False)


async def _upsert_target(
    session: AsyncSession, device_id: UUID, target: TargetUpdate, now: datetime
) -> None:
    """Also takes the target's row lock."""
    run_start = get_next_run_start(now)
    values = {
        "language": target.language,
        "push_token": target.push.token if target.push else None,
        "push_platform": target.push.platform if target.push else None,
        "apns_environment": target.push.apns_environment if target.push else None,
    }
    try:
        await session.execute(
            insert(Target)
            .values(
                device_id=device_id,
                created_at=now,
                run_start_at=run_start,
                next_attempt_at=run_start,
                last_attempt_at=now,
                **values,
            )
            .on_conflict_do_update(index_elements=[Target.device_id], set_=values)
        )
    except IntegrityError as error:
        raise UnauthorizedError from error


async def _remove_token_from_other_targets(
    resources: Resources, device_id: UUID, push_token: str
) -> None:
    """A phone that has lost its credential registers a new device with the same `push_token`."""
    async with resources.autocommit_engine.connect() as connection:
        await connection.execute(remove_push_token(push_token).where(Target.device_id != device_id))


async def _replace_snapshots(
    session: AsyncSession, device_id: UUID, requests: Sequence[CheckRequest], now: datetime
) -> list[Snapshot]:
    """Keep the snapshots whose query key is among `requests`. Return those added for the rest."""
    new_requests = {request.query_key: request for request in requests}
    for snapshot in await session.scalars(select(Snapshot).where(Snapshot.device_id == device_id)):
        if request := new_requests.pop(snapshot.query_key, None):
            stored_request = REQUEST_ADAPTER.validate_json(snapshot.request_json)
            snapshot.request_json = merge_history(stored_request, request).model_dump_json()
        else:
            await session.delete(snapshot)
    # A single flush would insert before it deletes, and violate the unique (device_id, kind).
    await session.flush()
    new_snapshots = [
        Snapshot(
            device_id=device_id,
            kind=request.kind,
            query_key=query_key,
            request_json=request.model_dump_json(),
            baseline_due_at=now + BASELINE_RETRY_DELAY,
        )
        for query_key, request in new_requests.items()
    ]
    session.add_all(new_snapshots)
    return new_snapshots


async def load_latest_checks(resources: Resources, device_id: UUID) -> LatestChecks:
    async with resources.session_factory() as session:
        target = await session.get(Target, device_id)
        if target is None:
            raise NotFoundError("device has no target")
        snapshots = await session.scalars(
            select(Snapshot)
            .where(Snapshot.device_id == device_id)
            .order_by(Snapshot.kind)
            .options(undefer(Snapshot.content_json))
        )
        return LatestChecks(
            results=list(filter(None, map(restore_result, snapshots))),
            last_run_at=target.last_run_at,
            monitored_since=target.created_at,
        )


async def run_manual_check(
    resources: Resources, device: AuthenticatedDevice, request: CheckRequest
) -> CheckResult:
    """Run `request`. If the device monitors its query key, record the result without a push."""
    if not device.has_target:
        return await run_check(resources, request)
    checks = await list_checks(
        resources,
        Snapshot.device_id == device.id,
        Snapshot.query_key == request.query_key,
        has_pro(Snapshot.device_id),
    )
    if not checks:
        return await run_check(resources, request)
    result = await run_check(resources, merge_history(checks[0].request, request))
    await record_results(resources, [(checks[0], result)], should_push=False)
    return result


async def delete_device(resources: Resources, device_id: UUID) -> None:
    """Delete the device and, through the foreign keys, every row that is held for it."""
    async with resources.autocommit_engine.connect() as connection:
        await connection.execute(delete(Device).where(Device.id == device_id))
