"""Writes and reads a device's inbox."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from rooflight.alerts.models import Alert
from rooflight.alerts.schemas import AlertPage, Change
from rooflight.errors import NotFoundError
from rooflight.resources import Resources


@dataclass(frozen=True, slots=True)
class NewAlert:
    id: UUID
    device_id: UUID
    snapshot_id: UUID
    change: Change


async def insert_alerts(session: AsyncSession, alerts: Sequence[NewAlert], now: datetime) -> None:
    """`session` must hold the row locks of the alerts' targets."""
    rows = [
        {
            "id": alert.id,
            "device_id": alert.device_id,
            "change": alert.change.model_dump(mode="json"),
            "created_at": now,
        }
        for alert in alerts
    ]
    if rows:
        await session.execute(insert(Alert), rows)


async def load_alert_page(
    resources: Resources, device_id: UUID, *, cursor: int, page_size: int
) -> AlertPage:
    async with resources.autocommit_engine.connect() as connection:
        result = await connection.execute(
            select(Alert)
            .where(Alert.device_id == device_id, Alert.sequence_number > cursor)
            .order_by(Alert.sequence_number)
            .limit(page_size + 1)
        )
    rows = result.all()
    page_rows = rows[:page_size]
    return AlertPage(
        alerts=[
            {**row.change, "id": row.id, "created_at": row.created_at, "read_at": row.read_at}
            for row in page_rows
        ],
        cursor=page_rows[-1].sequence_number if page_rows else cursor,
        has_more=len(rows) > page_size,
    )


async def set_read_time(resources: Resources, device_id: UUID, alert_id: UUID) -> None:
    """An alert that is already read keeps its `read_at`."""
    now = resources.services.clock.get_current_time()
    async with resources.autocommit_engine.connect() as connection:
        result = await connection.execute(
            update(Alert)
            .where(Alert.id == alert_id, Alert.device_id == device_id)
            .values(read_at=func.coalesce(Alert.read_at, now))
        )
    if result.rowcount == 0:
        raise NotFoundError("device has no alert with this id")
