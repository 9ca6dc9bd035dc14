"""Deletes the data that is no longer needed."""

from datetime import timedelta

import structlog
from sqlalchemy import delete, exists

from rooflight.alerts.models import Alert, Push
from rooflight.clock import get_new_york_date
from rooflight.devices.models import Device
from rooflight.entitlements.models import Purchase
from rooflight.entitlements.service import has_entitlement, select_lapse_time
from rooflight.monitoring.models import Target
from rooflight.resources import Resources

logger = structlog.get_logger(__name__)

LAPSED_TARGET_RETENTION = timedelta(days=30)
# Longer than the stores' billing retry and account hold.
LAPSED_PURCHASE_RETENTION = timedelta(days=90)
ALERT_RETENTION = timedelta(days=180)
PUSH_RETENTION = timedelta(days=7)
IDLE_DEVICE_RETENTION = timedelta(days=180)


async def delete_expired_data(resources: Resources) -> None:
    now = resources.services.clock.get_current_time()
    statements = {
        "target_count": delete(Target).where(
            select_lapse_time(Target.device_id) <= now - LAPSED_TARGET_RETENTION
        ),
        "purchase_count": delete(Purchase).where(
            Purchase.lapsed_at <= now - LAPSED_PURCHASE_RETENTION
        ),
        "alert_count": delete(Alert).where(Alert.created_at <= now - ALERT_RETENTION),
        "push_count": delete(Push).where(Push.created_at <= now - PUSH_RETENTION),
        "device_count": delete(Device).where(
            Device.last_seen_on <= get_new_york_date(now - IDLE_DEVICE_RETENTION),
            ~has_entitlement(Device.id),
            # A lapsed target keeps its full period, in which a retried payment can renew it.
            ~exists().where(Target.device_id == Device.id),
        ),
    }
    async with resources.autocommit_engine.connect() as connection:
        row_counts = {
            name: (await connection.execute(statement)).rowcount
            for name, statement in statements.items()
        }
    logger.info("retention.deleted", **row_counts)
