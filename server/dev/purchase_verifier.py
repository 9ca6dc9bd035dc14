"""A `PurchaseVerifier` that accepts the unsigned evidence of the app's `FakeBilling`."""

from dataclasses import dataclass, field, replace
from datetime import datetime

from pydantic import AwareDatetime, ValidationError

from rooflight.entitlements.store_api import StoreModel
from rooflight.entitlements.verifier import (
    Evidence,
    InvalidEvidenceError,
    PurchaseState,
    StoreUnavailableError,
)


class FakePurchaseToken(StoreModel):
    """The JSON that `FakeBilling` sends as `token`."""

    fake_purchase_id: str
    expires_at: AwareDatetime | None = None
    is_trial: bool = False
    is_revoked: bool = False


@dataclass
class FakePurchaseVerifier:
    """Tests change the fields to simulate what happens at the store while the app is closed."""

    is_available: bool = True
    renewals: dict[str, datetime] = field(default_factory=dict)
    """New expiry times by purchase reference."""
    refunded_references: set[str] = field(default_factory=set)

    async def verify_evidence(self, evidence: Evidence, now: datetime) -> PurchaseState:
        try:
            token = FakePurchaseToken.model_validate_json(evidence.token)
        except ValidationError as error:
            raise InvalidEvidenceError("token is no FakePurchaseToken") from error
        purchase = PurchaseState(
            store=evidence.store,
            reference=token.fake_purchase_id,
            entitlement=evidence.entitlement,
            is_active=not token.is_revoked,
            verified_at=now,
            expires_at=token.expires_at,
            is_trial=token.is_trial,
        )
        return await self.recheck_purchase(purchase, now)

    async def recheck_purchase(self, purchase: PurchaseState, now: datetime) -> PurchaseState:
        if not self.is_available:
            raise StoreUnavailableError("is_available is False")
        if renewed_until := self.renewals.get(purchase.reference):
            purchase = replace(purchase, is_active=True, is_trial=False, expires_at=renewed_until)
        is_expired = purchase.expires_at is not None and purchase.expires_at <= now
        has_ended = is_expired or purchase.reference in self.refunded_references
        return replace(purchase, is_active=purchase.is_active and not has_ended, verified_at=now)
