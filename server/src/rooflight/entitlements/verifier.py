"""The interface between the entitlement records and the stores."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol

from pydantic import Field

from rooflight.errors import ErrorCode, ServiceUnavailableError
from rooflight.schemas import Schema

# A signed transaction with its three certificates has about 6,000 characters.
MAX_TOKEN_LENGTH = 12_000


class Store(StrEnum):
    APP_STORE = "appStore"
    GOOGLE_PLAY = "googlePlay"


class Entitlement(StrEnum):
    MONITOR_PRO = "monitorPro"
    EXAM_UNLOCK = "examUnlock"


class Evidence(Schema):
    """What the app claims. Nothing in it is trusted before verification."""

    store: Store
    entitlement: Entitlement
    token: str = Field(
        description="Apple's signed transaction or Google's purchase token.",
        max_length=MAX_TOKEN_LENGTH,
        pattern=r"^[!-~]+$",
    )


@dataclass(frozen=True, kw_only=True)
class PurchaseState:
    """What a store said about a purchase at `verified_at`."""

    store: Store
    reference: str
    """Stable across renewals: Apple's original transaction id or Google's purchase token."""
    entitlement: Entitlement
    is_active: bool
    verified_at: datetime
    expires_at: datetime | None = None
    """The end of a subscription's paid, trial or grace period."""
    is_trial: bool = False
    is_sandbox: bool = False


class InvalidEvidenceError(Exception):
    """The evidence is forged, belongs to another app or is unknown to the store."""


class StoreUnavailableError(ServiceUnavailableError):
    """The store gave no usable answer, so the state of the purchase is unknown."""

    code = ErrorCode.STORE_UNAVAILABLE


class PurchaseVerifier(Protocol):
    """Both methods raise `InvalidEvidenceError` or `StoreUnavailableError`."""

    async def verify_evidence(self, evidence: Evidence, now: datetime) -> PurchaseState:
        """Return the state of the purchase that `evidence` proves."""

    async def recheck_purchase(self, purchase: PurchaseState, now: datetime) -> PurchaseState:
        """Return the current state of a `purchase` that was verified earlier."""
