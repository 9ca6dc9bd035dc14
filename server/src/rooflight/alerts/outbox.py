"""Decides which alerts become pushes, within the daily cap."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from rooflight.alerts.models import Push
from rooflight.alerts.push_text import build_push_text
from rooflight.alerts.service import NewAlert
from rooflight.checks.schemas import CheckFlag
from rooflight.clock import get_new_york_date
from rooflight.database import is_any_of
from rooflight.monitoring.models import Snapshot, Target, is_unchecked_since
from rooflight.monitoring.schedule import RUN_DURATION, get_run_start
from rooflight.monitoring.schemas import Language

MAX_PUSHES_PER_DAY = 3
# The checks that can reveal a suspension.
LICENSE_CHECK_KINDS = ("driver", "vehicle")
FLAGS_BY_SEVERITY = list(CheckFlag)


def select_push_groups(
    alerts: Sequence[NewAlert], *, available_count: int, reserved_count: int
) -> list[list[NewAlert]]:
    """Return the alerts of each push for one device: status issues by severity, then tickets.

    Only a license check may use the last `reserved_count` of the `available_count` pushes.
    """
    status_alerts = []
    ticket_alerts = []
    for alert in alerts:
        if alert.change.kind == "statusIssue":
            status_alerts.append((FLAGS_BY_SEVERITY.index(alert.change.flags[0]), alert))
        elif alert.change.kind == "ticketNew" or not alert.change.is_interest_only:
            ticket_alerts.append(alert)
    groups = [[alert] for _, alert in sorted(status_alerts, key=lambda pair: pair[0])]
    if ticket_alerts:
        groups.append(sorted(ticket_alerts, key=lambda alert: alert.change.kind != "ticketNew"))

    selected_groups: list[list[NewAlert]] = []
    for group in groups:
        is_license_check = group[0].change.check_kind in LICENSE_CHECK_KINDS
        if len(selected_groups) < available_count - (0 if is_license_check else reserved_count):
            selected_groups.append(group)
    return selected_groups


async def add_pushes(session: AsyncSession, alerts: Sequence[NewAlert], now: datetime) -> int:
    """Add the pushes for `alerts` to the outbox and return their number.

    `session` must hold the targets' row locks, which make the cap hold across workers.
    """
    if not alerts:
        return 0
    alerts_by_device = defaultdict(list)
    for alert in alerts:
        alerts_by_device[alert.device_id].append(alert)
    reserved_counts = await _count_pending_license_checks(session, alerts_by_device, now)
    targets = await session.scalars(
        select(Target).where(
            is_any_of(Target.device_id, alerts_by_device), Target.push_token.is_not(None)
        )
    )
    today = get_new_york_date(now)
    rows: list[dict[str, Any]] = []
    for target in targets:
        used_count = target.push_count if target.push_date == today else 0
        groups = select_push_groups(
            alerts_by_device[target.device_id],
            available_count=MAX_PUSHES_PER_DAY - used_count,
            reserved_count=reserved_counts.get(target.device_id, 0),
        )
        target.push_date = today
        target.push_count = used_count + len(groups)
        rows += (_build_push_row(group, Language(target.language), now) for group in groups)
    if rows:
        await session.execute(insert(Push), rows)
    return len(rows)


async def _count_pending_license_checks(
    session: AsyncSession, device_ids: Collection[UUID], now: datetime
) -> dict[UUID, int]:
    """Count, per device, the license checks that today's run has yet to complete."""
    run_start = get_run_start(get_new_york_date(now))
    if now >= run_start + RUN_DURATION:
        return {}
    rows = await session.execute(
        select(Snapshot.device_id, func.count())
        .where(
            is_any_of(Snapshot.device_id, device_ids),
            Snapshot.kind.in_(LICENSE_CHECK_KINDS),
            is_unchecked_since(run_start),
        )
        .group_by(Snapshot.device_id)
    )
    return dict(rows.all())


def _build_push_row(
    alerts: Sequence[NewAlert], language: Language, now: datetime
) -> dict[str, Any]:
    first_alert = alerts[0]
    text = build_push_text([alert.change for alert in alerts], language)
    return {
        "snapshot_id": first_alert.snapshot_id,
        "collapse_id": first_alert.id,
        "title": text.title,
        "body": text.body,
        # The query key stays out, because it holds a license number or a plate.
        "data": {
            "alertId": str(first_alert.id),
            "alertKind": first_alert.change.kind,
            "checkKind": first_alert.change.check_kind,
        },
        "created_at": now,
        "next_attempt_at": now,
    }
