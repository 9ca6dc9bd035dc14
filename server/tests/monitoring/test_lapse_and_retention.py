from datetime import timedelta

import pytest
from sqlalchemy import func, select

from rooflight.alerts.models import Alert, Push
from rooflight.devices.models import Device
from rooflight.entitlements.models import Purchase
from rooflight.monitoring.models import Snapshot, Target
from rooflight.monitoring.retention import (
    ALERT_RETENTION,
    IDLE_DEVICE_RETENTION,
    PUSH_RETENTION,
    delete_expired_data,
)


@pytest.fixture
async def expiring_subscriber(create_subscriber):
    """Its subscription period ends before the next daily run, which would find a new summons."""
    subscriber = await create_subscriber(subscription_duration=timedelta(hours=1))
    await subscriber.save_target()
    subscriber.add_ticket()
    return subscriber


@pytest.fixture
def count_retained_rows(clock, resources):
    async def count_retained_rows(model, elapsed_time):
        clock.advance_time(elapsed_time)
        await delete_expired_data(resources)
        async with resources.session_factory() as session:
            return await session.scalar(select(func.count()).select_from(model))

    return count_retained_rows


@pytest.fixture
def renew_subscription(expiring_subscriber, purchase_verifier, clock):
    def renew_subscription():
        reference = str(expiring_subscriber.device.id)
        purchase_verifier.renewals[reference] = clock.current_time + timedelta(days=30)

    return renew_subscription


async def test_subscription_renewed_while_the_app_was_closed_is_monitored(
    expiring_subscriber, run_daily_job, renew_subscription
):
    renew_subscription()

    await run_daily_job()

    assert len(await expiring_subscriber.list_pushes()) == 1


async def test_store_outage_does_not_end_monitoring(
    expiring_subscriber, run_daily_job, purchase_verifier
):
    purchase_verifier.is_available = False

    await run_daily_job()

    assert len(await expiring_subscriber.list_pushes()) == 1


async def test_lapsed_device_gets_no_alert_from_a_daily_or_manual_check(
    expiring_subscriber, run_daily_job
):
    await run_daily_job()
    await expiring_subscriber.run_manual_check("tickets")

    assert await expiring_subscriber.list_alerts() == []


async def test_subscription_that_recovers_reports_the_changes_of_its_lapse(
    expiring_subscriber, run_daily_job, renew_subscription
):
    await run_daily_job()
    renew_subscription()

    await run_daily_job()

    assert await expiring_subscriber.list_alert_kinds() == ["ticketNew"]


async def test_identifiers_are_deleted_30_days_after_a_confirmed_lapse(
    expiring_subscriber, run_daily_job, count_retained_rows
):
    await run_daily_job()

    assert await count_retained_rows(Snapshot, timedelta(days=29)) == 4
    assert await count_retained_rows(Snapshot, timedelta(days=1)) == 0


async def test_purchase_is_deleted_90_days_after_a_confirmed_lapse(
    expiring_subscriber, run_daily_job, count_retained_rows
):
    await run_daily_job()

    assert await count_retained_rows(Purchase, timedelta(days=89)) == 1
    assert await count_retained_rows(Purchase, timedelta(days=1)) == 0


async def test_target_is_kept_while_the_store_has_not_confirmed_the_lapse(
    expiring_subscriber, run_daily_job, purchase_verifier, count_retained_rows
):
    purchase_verifier.is_available = False
    await run_daily_job()

    assert await count_retained_rows(Target, timedelta(days=60)) == 1


async def test_idle_entitled_device_is_kept(new_subscriber, count_retained_rows):
    assert await count_retained_rows(Device, IDLE_DEVICE_RETENTION) == 1


async def test_idle_free_device_is_deleted_after_its_retention_period(device, count_retained_rows):
    assert await count_retained_rows(Device, IDLE_DEVICE_RETENTION - timedelta(days=1)) == 1
    assert await count_retained_rows(Device, timedelta(days=1)) == 0


@pytest.mark.parametrize(("model", "retention"), [(Alert, ALERT_RETENTION), (Push, PUSH_RETENTION)])
async def test_row_is_deleted_after_its_retention_period(
    subscriber, run_daily_job, count_retained_rows, model, retention
):
    subscriber.add_ticket()
    await run_daily_job()

    assert await count_retained_rows(model, retention - timedelta(days=1)) == 1
    assert await count_retained_rows(model, timedelta(days=1)) == 0
