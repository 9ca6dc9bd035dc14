import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock, Mock

import pytest
from sqlalchemy import delete, func, select, update

from dev.purchases import grant_pro
from rooflight.devices.models import Device
from rooflight.entitlements import service
from rooflight.entitlements.models import Purchase
from rooflight.entitlements.service import recheck_subscriptions, select_lapse_time
from rooflight.entitlements.verifier import InvalidEvidenceError, Store

BILLING_PERIOD = timedelta(days=30)


@pytest.fixture(autouse=True)
async def subscription(resources, device, clock):
    await grant_pro(resources, [device.id], clock.current_time + BILLING_PERIOD)


@pytest.fixture
def check_pro(resources, device):
    async def check_pro():
        return device.id in await recheck_subscriptions(resources, [device.id])

    return check_pro


async def get_lapse_time(resources):
    async with resources.session_factory() as session:
        return await session.scalar(select(select_lapse_time(Device.id)).select_from(Device))


async def test_device_without_a_subscription_is_omitted(resources, device, register_device):
    free_device = await register_device()

    assert await recheck_subscriptions(resources, [device.id, free_device.id]) == {device.id}


async def test_recently_verified_subscription_needs_no_store_request(check_pro, purchase_verifier):
    purchase_verifier.recheck_purchase = AsyncMock()

    assert await check_pro()
    purchase_verifier.recheck_purchase.assert_not_called()


async def test_renewal_while_the_app_is_closed_keeps_pro(
    check_pro, purchase_verifier, device, clock
):
    clock.advance_time(BILLING_PERIOD)
    purchase_verifier.renewals[str(device.id)] = clock.current_time + BILLING_PERIOD

    assert await check_pro()


async def test_expiry_confirmed_by_the_store_ends_pro(check_pro, clock):
    clock.advance_time(BILLING_PERIOD)

    assert not await check_pro()


async def test_store_outage_confirms_no_lapse(check_pro, purchase_verifier, clock, resources):
    clock.advance_time(BILLING_PERIOD)
    purchase_verifier.is_available = False

    assert await check_pro()
    assert await get_lapse_time(resources) is None


async def test_store_timeout_keeps_pro(check_pro, purchase_verifier, clock, monkeypatch):
    monkeypatch.setattr(service, "STORE_TIMEOUT_SECONDS", 0)
    purchase_verifier.recheck_purchase = lambda *_: asyncio.Event().wait()
    clock.advance_time(BILLING_PERIOD)

    assert await check_pro()


async def test_store_gets_no_further_request_of_a_batch_after_a_timeout(
    resources, device, register_device, purchase_verifier, clock, monkeypatch
):
    monkeypatch.setattr(service, "STORE_TIMEOUT_SECONDS", 0)
    monkeypatch.setattr(service, "MAX_CONCURRENT_RECHECKS", 1)
    other_device = await register_device()
    await grant_pro(resources, [other_device.id], clock.current_time)
    purchase_verifier.recheck_purchase = Mock(side_effect=lambda *_: asyncio.Event().wait())
    clock.advance_time(BILLING_PERIOD)

    await recheck_subscriptions(resources, [device.id, other_device.id])

    purchase_verifier.recheck_purchase.assert_called_once()


async def test_purchase_queued_behind_a_hanging_store_is_still_rechecked(
    resources, device, register_device, purchase_verifier, clock, monkeypatch
):
    monkeypatch.setattr(service, "STORE_TIMEOUT_SECONDS", 0)
    monkeypatch.setattr(service, "MAX_CONCURRENT_RECHECKS", 1)
    async with resources.session_factory.begin() as session:
        await session.execute(update(Purchase).values(store=Store.GOOGLE_PLAY))
    clock.advance_time(BILLING_PERIOD)
    expired_device = await register_device()
    await grant_pro(resources, [expired_device.id], clock.current_time)
    recheck_purchase = purchase_verifier.recheck_purchase
    purchase_verifier.recheck_purchase = lambda purchase, now: (
        asyncio.Event().wait()
        if purchase.store is Store.GOOGLE_PLAY
        else recheck_purchase(purchase, now)
    )

    assert await recheck_subscriptions(resources, [device.id, expired_device.id]) == {device.id}


async def test_purchase_unknown_to_the_store_ends_pro(check_pro, purchase_verifier, clock):
    purchase_verifier.recheck_purchase = AsyncMock(side_effect=InvalidEvidenceError)
    clock.advance_time(BILLING_PERIOD)

    assert not await check_pro()


async def test_refund_ends_pro_within_a_week(check_pro, purchase_verifier, device, clock):
    purchase_verifier.refunded_references.add(str(device.id))
    clock.advance_time(timedelta(days=7))

    assert not await check_pro()


async def test_recovered_payment_restores_pro(check_pro, purchase_verifier, device, clock):
    clock.advance_time(BILLING_PERIOD)
    await check_pro()
    purchase_verifier.renewals[str(device.id)] = clock.current_time + BILLING_PERIOD
    clock.advance_time(timedelta(days=1))

    assert await check_pro()


async def test_lapse_time_is_that_of_the_first_confirmation(check_pro, clock, resources):
    clock.advance_time(BILLING_PERIOD + timedelta(days=2))
    confirmed_at = clock.current_time
    await check_pro()
    clock.advance_time(timedelta(days=1))
    await check_pro()

    assert await get_lapse_time(resources) == confirmed_at


async def test_deleting_a_device_deletes_its_purchases(resources):
    async with resources.session_factory.begin() as session:
        await session.execute(delete(Device))

        assert await session.scalar(select(func.count()).select_from(Purchase)) == 0
