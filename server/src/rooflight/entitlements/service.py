"""Decides what a device is entitled to. Only a store's answer grants or ends an entitlement."""

import asyncio
from collections.abc import Collection
from dataclasses import replace
from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import (
    ColumnElement,
    ScalarSelect,
    SQLColumnExpression,
    exists,
    func,
    or_,
    select,
)
from sqlalchemy.exc import IntegrityError

from rooflight.database import is_any_of
from rooflight.entitlements.models import Purchase
from rooflight.entitlements.repository import link_purchase, list_purchases, update_purchase
from rooflight.entitlements.schemas import Entitlements
from rooflight.entitlements.verifier import (
    Entitlement,
    Evidence,
    InvalidEvidenceError,
    PurchaseState,
    Store,
    StoreUnavailableError,
)
from rooflight.errors import UnauthorizedError
from rooflight.resources import Resources

logger = structlog.get_logger(__name__)

# A refresh makes two rounds of store requests, and the app's own timeout is 10 seconds.
STORE_TIMEOUT_SECONDS = 4
MAX_CONCURRENT_RECHECKS = 20
# A lapsed subscription returns when a retried payment succeeds or a pause ends.
LAPSED_RECHECK_INTERVAL = timedelta(hours=12)
# A refund ends a subscription before its expiry time.
ACTIVE_RECHECK_INTERVAL = timedelta(days=7)

IS_ACTIVE = Purchase.lapsed_at.is_(None)
IS_SUBSCRIPTION = Purchase.entitlement == Entitlement.MONITOR_PRO


def has_pro(device_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """SQL condition: the device has a subscription whose lapse no store has confirmed."""
    return exists().where(Purchase.device_id == device_id, IS_SUBSCRIPTION, IS_ACTIVE)


def has_entitlement(device_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """SQL condition: the device has Pro or the exam unlock."""
    return exists().where(Purchase.device_id == device_id, IS_ACTIVE)


def select_lapse_time(device_id: SQLColumnExpression[UUID]) -> ScalarSelect[datetime | None]:
    """SQL value: when a store confirmed the end of the device's Pro; NULL while it has Pro."""
    return (
        select(func.max(Purchase.lapsed_at))
        .where(Purchase.device_id == device_id, IS_SUBSCRIPTION)
        .having(~func.bool_or(IS_ACTIVE))
        .scalar_subquery()
    )


async def recheck_subscriptions(resources: Resources, device_ids: Collection[UUID]) -> set[UUID]:
    """Return the `device_ids` that have Pro, after asking the stores about those that are due."""
    now = resources.services.clock.get_current_time()
    is_in_batch = is_any_of(Purchase.device_id, device_ids)
    is_due = or_(
        IS_ACTIVE & (Purchase.expires_at <= now),
        IS_ACTIVE & (Purchase.verified_at <= now - ACTIVE_RECHECK_INTERVAL),
        ~IS_ACTIVE & (Purchase.verified_at <= now - LAPSED_RECHECK_INTERVAL),
    )
    await _recheck_purchases(resources, is_in_batch, IS_SUBSCRIPTION, is_due)
    async with resources.autocommit_engine.connect() as connection:
        statement = select(Purchase.device_id).where(is_in_batch, IS_SUBSCRIPTION, IS_ACTIVE)
        return set(await connection.scalars(statement))


async def apply_evidence(
    resources: Resources, device_id: UUID, evidence: list[Evidence]
) -> Entitlements:
    """Verify `evidence` and return all that `device_id` is entitled to.

    Raises `StoreUnavailableError` rather than deny an entitlement that could not be verified.
    """
    outcomes = await asyncio.gather(*(_verify_evidence(resources, item) for item in evidence))
    verified = [outcome for outcome in outcomes if isinstance(outcome, PurchaseState)]
    try:
        async with resources.autocommit_engine.connect() as connection:
            for purchase in verified:
                await link_purchase(connection, device_id, purchase)
    except IntegrityError as error:
        # The device was deleted after it was authenticated.
        raise UnauthorizedError from error

    # A phone omits a purchase after a refund, but also while it is signed out of the store.
    is_held = (Purchase.device_id == device_id) & IS_ACTIVE
    is_omitted = Purchase.reference.not_in([purchase.reference for purchase in verified])
    await _recheck_purchases(resources, is_held, is_omitted)

    async with resources.autocommit_engine.connect() as connection:
        active_purchases = await list_purchases(connection, is_held)
    granted = {purchase.entitlement for purchase in active_purchases}
    for item, outcome in zip(evidence, outcomes, strict=True):
        if isinstance(outcome, StoreUnavailableError) and item.entitlement not in granted:
            raise outcome
    return _summarize_purchases(active_purchases, resources.services.clock.get_current_time())


def _summarize_purchases(active_purchases: list[PurchaseState], now: datetime) -> Entitlements:
    subscription = max(
        (item for item in active_purchases if item.entitlement == Entitlement.MONITOR_PRO),
        key=lambda item: item.expires_at or now,
        default=None,
    )
    return Entitlements(
        monitor_pro=subscription is not None,
        exam_unlock=any(item.entitlement == Entitlement.EXAM_UNLOCK for item in active_purchases),
        trial_active=subscription is not None and subscription.is_trial,
        expires_at=subscription.expires_at if subscription else None,
        refreshed_at=now,
    )


async def _verify_evidence(
    resources: Resources, evidence: Evidence
) -> PurchaseState | InvalidEvidenceError | StoreUnavailableError:
    """Return an error as a value, so that one item cannot fail the others."""
    now = resources.services.clock.get_current_time()
    try:
        async with asyncio.timeout(STORE_TIMEOUT_SECONDS):
            return await resources.services.purchase_verifier.verify_evidence(evidence, now)
    except (InvalidEvidenceError, StoreUnavailableError) as error:
        logger.warning("purchase.unverified", store=evidence.store.value, reason=repr(error))
        return error
    except TimeoutError:
        return StoreUnavailableError(f"no response within {STORE_TIMEOUT_SECONDS} seconds")


async def _recheck_purchases(resources: Resources, *conditions: ColumnElement[bool]) -> None:
    """Update the matching purchases from their stores. An unanswered one keeps its last state."""
    now = resources.services.clock.get_current_time()
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_RECHECKS)
    # Their remaining purchases are skipped, so a hanging store delays a batch by one timeout.
    timed_out_stores: set[Store] = set()

    async def recheck_purchase(purchase: PurchaseState) -> PurchaseState | None:
        try:
            async with semaphore, asyncio.timeout(STORE_TIMEOUT_SECONDS):
                if purchase.store in timed_out_stores:
                    return None
                return await resources.services.purchase_verifier.recheck_purchase(purchase, now)
        except InvalidEvidenceError:
            return replace(purchase, is_active=False, verified_at=now)
        except (StoreUnavailableError, TimeoutError) as error:
            if isinstance(error, TimeoutError):
                timed_out_stores.add(purchase.store)
            logger.warning(
                "purchase.recheck_failed", store=purchase.store.value, reason=repr(error)
            )
            return None

    async with resources.autocommit_engine.connect() as connection:
        purchases = await list_purchases(connection, *conditions)
    if not purchases:
        return
    states = await asyncio.gather(*map(recheck_purchase, purchases))
    async with resources.autocommit_engine.connect() as connection:
        for state in filter(None, states):
            await update_purchase(connection, state)
