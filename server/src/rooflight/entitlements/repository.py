"""Reads and writes `PurchaseState` in the `purchases` table."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from rooflight.entitlements.models import Purchase
from rooflight.entitlements.verifier import Entitlement, PurchaseState, Store


async def list_purchases(
    connection: AsyncConnection, *conditions: ColumnElement[bool]
) -> list[PurchaseState]:
    """Return each matching purchase once, least recently verified first."""
    rows = await connection.execute(
        select(Purchase).where(*conditions).order_by(Purchase.verified_at)
    )
    purchases = (
        PurchaseState(
            store=Store(row.store),
            reference=row.reference,
            entitlement=Entitlement(row.entitlement),
            is_active=row.lapsed_at is None,
            verified_at=row.verified_at,
            expires_at=row.expires_at,
            is_trial=row.is_trial,
            is_sandbox=row.is_sandbox,
        )
        for row in rows
    )
    return list(dict.fromkeys(purchases))


async def link_purchase(
    connection: AsyncConnection, device_id: UUID, purchase: PurchaseState
) -> None:
    """Record that `device_id` holds `purchase`, in the newest state known from any device."""
    newer_states = await list_purchases(
        connection, _is_same_purchase(purchase), Purchase.verified_at > purchase.verified_at
    )
    newest = newer_states[-1] if newer_states else purchase
    await connection.execute(
        insert(Purchase)
        .values(
            device_id=device_id,
            store=newest.store,
            reference=newest.reference,
            entitlement=newest.entitlement,
            expires_at=newest.expires_at,
            is_trial=newest.is_trial,
            is_sandbox=newest.is_sandbox,
            verified_at=newest.verified_at,
            lapsed_at=None if newest.is_active else newest.verified_at,
        )
        .on_conflict_do_nothing()
    )
    await update_purchase(connection, newest)


async def update_purchase(connection: AsyncConnection, purchase: PurchaseState) -> None:
    """Write the state of `purchase` for every device that holds it, unless a newer one exists."""
    lapsed_at = func.coalesce(Purchase.lapsed_at, purchase.verified_at)
    await connection.execute(
        update(Purchase)
        .where(_is_same_purchase(purchase), Purchase.verified_at <= purchase.verified_at)
        .values(
            expires_at=purchase.expires_at,
            is_trial=purchase.is_trial,
            verified_at=purchase.verified_at,
            lapsed_at=None if purchase.is_active else lapsed_at,
        )
    )


def _is_same_purchase(purchase: PurchaseState) -> ColumnElement[bool]:
    return (Purchase.store == purchase.store) & (Purchase.reference == purchase.reference)
