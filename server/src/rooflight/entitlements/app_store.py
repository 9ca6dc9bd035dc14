"""Verifies StoreKit 2 transactions and reads their state from the App Store Server API."""

import asyncio
from dataclasses import replace
from datetime import datetime, timedelta
from typing import Literal

import httpx2
import jwt
import structlog
from cryptography import x509
from pydantic import AwareDatetime, ValidationError

from rooflight.entitlements.apple_signature import verify_signed_payload
from rooflight.entitlements.settings import AppStoreSettings
from rooflight.entitlements.store_api import ResourceT, StoreModel, fetch_resource
from rooflight.entitlements.verifier import (
    Entitlement,
    Evidence,
    InvalidEvidenceError,
    PurchaseState,
    Store,
    StoreUnavailableError,
)

logger = structlog.get_logger(__name__)

PRODUCTION_URL = "https://api.storekit.apple.com"
SANDBOX_URL = "https://api.storekit-sandbox.apple.com"
API_TOKEN_LIFETIME = timedelta(minutes=5)
# Below the service's `STORE_TIMEOUT_SECONDS`, which would cancel the fallback to the signature.
CONFIRMATION_TIMEOUT_SECONDS = 3
# The API can learn of a transaction later than the phone does.
MAX_API_LAG = timedelta(days=1)
ENTITLEMENTS_BY_PRODUCT_ID = {
    "monthly": Entitlement.MONITOR_PRO,
    "yearly": Entitlement.MONITOR_PRO,
    "examUnlock": Entitlement.EXAM_UNLOCK,
}
STATUS_ACTIVE = 1
STATUS_GRACE_PERIOD = 4
# InvalidTransactionId and TransactionIdNotFound. Apple marks other 404 codes as retryable.
UNKNOWN_PURCHASE_ERROR_CODES = {4000006, 4040010}


class Transaction(StoreModel):
    original_transaction_id: str
    bundle_id: str
    product_id: str
    # App Review buys in Sandbox from the production server. Apple signs no other environment.
    environment: Literal["Production", "Sandbox"]
    signed_date: AwareDatetime
    expires_date: AwareDatetime | None = None
    revocation_date: AwareDatetime | None = None
    offer_discount_type: str | None = None


class RenewalInfo(StoreModel):
    grace_period_expires_date: AwareDatetime


class TransactionResponse(StoreModel):
    signed_transaction_info: str


class SubscriptionStatus(StoreModel):
    original_transaction_id: str
    status: int
    signed_transaction_info: str
    signed_renewal_info: str


class SubscriptionGroup(StoreModel):
    last_transactions: list[SubscriptionStatus]


class StatusResponse(StoreModel):
    data: list[SubscriptionGroup]


class ApiError(StoreModel):
    error_code: int


class AppStoreVerifier:
    def __init__(self, settings: AppStoreSettings, http_client: httpx2.AsyncClient) -> None:
        self._settings = settings
        self._private_key = jwt.Key.load(settings.private_key_file.read_text(), "ES256")
        self._root_certificate = x509.load_der_x509_certificate(
            settings.root_certificate_file.read_bytes()
        )
        self._http_client = http_client

    async def verify_evidence(self, evidence: Evidence, now: datetime) -> PurchaseState:
        signed_state = self._read_transaction(evidence.token)
        try:
            # A transaction that was signed before a refund still verifies, so the API decides.
            return await self._confirm_purchase(signed_state, now)
        except StoreUnavailableError as error:
            if signed_state.expires_at is not None and signed_state.expires_at <= now:
                raise  # Only the API knows whether the subscription renewed.
            logger.warning("purchase.accepted_on_signature", reason=str(error))
            return signed_state

    async def recheck_purchase(self, purchase: PurchaseState, now: datetime) -> PurchaseState:
        response: StatusResponse | TransactionResponse
        if purchase.entitlement == Entitlement.MONITOR_PRO:
            response = await self._fetch_purchase("subscriptions", StatusResponse, purchase, now)
        else:
            response = await self._fetch_purchase(
                "transactions", TransactionResponse, purchase, now
            )
        try:
            if isinstance(response, StatusResponse):
                state = self._read_subscription(response, purchase.reference)
            else:
                state = self._read_transaction(response.signed_transaction_info)
        except InvalidEvidenceError as error:
            # Apple's own response fails when this server's root certificate is out of date.
            raise StoreUnavailableError(f"API response failed verification: {error}") from error
        return replace(state, verified_at=now)

    async def _confirm_purchase(self, signed_state: PurchaseState, now: datetime) -> PurchaseState:
        """Return the API's state. Raise `StoreUnavailableError` if it predates `signed_state`."""
        is_recent = now - signed_state.verified_at < MAX_API_LAG
        try:
            async with asyncio.timeout(CONFIRMATION_TIMEOUT_SECONDS):
                state = await self.recheck_purchase(signed_state, now)
        except TimeoutError as error:
            raise StoreUnavailableError("API request timed out") from error
        except InvalidEvidenceError as error:
            if is_recent:
                raise StoreUnavailableError("API lacks a recently signed purchase") from error
            raise
        has_earlier_expiry = (state.expires_at or now) < (signed_state.expires_at or now)
        if is_recent and has_earlier_expiry and not state.is_active:
            raise StoreUnavailableError("API lacks a recently signed renewal")
        return state

    def _read_subscription(self, response: StatusResponse, reference: str) -> PurchaseState:
        subscriptions = {
            subscription.original_transaction_id: subscription
            for group in response.data
            for subscription in group.last_transactions
        }
        if reference not in subscriptions:
            raise StoreUnavailableError("lastTransactions omits the originalTransactionId")
        subscription = subscriptions[reference]
        state = self._read_transaction(subscription.signed_transaction_info)
        if subscription.status == STATUS_GRACE_PERIOD:
            renewal_info = self._decode_signed_value(subscription.signed_renewal_info, RenewalInfo)
            return replace(state, expires_at=renewal_info.grace_period_expires_date, is_trial=False)
        return state if subscription.status == STATUS_ACTIVE else replace(state, is_active=False)

    def _read_transaction(self, signed_transaction: str) -> PurchaseState:
        """Return the state of the purchase at the time that Apple signed the transaction."""
        transaction = self._decode_signed_value(signed_transaction, Transaction)
        if transaction.bundle_id != self._settings.bundle_id:
            raise InvalidEvidenceError(f"unexpected bundleId {transaction.bundle_id!r}")
        if transaction.product_id not in ENTITLEMENTS_BY_PRODUCT_ID:
            raise InvalidEvidenceError(f"unexpected productId {transaction.product_id!r}")
        return PurchaseState(
            store=Store.APP_STORE,
            reference=transaction.original_transaction_id,
            entitlement=ENTITLEMENTS_BY_PRODUCT_ID[transaction.product_id],
            is_active=transaction.revocation_date is None,
            verified_at=transaction.signed_date,
            expires_at=transaction.expires_date,
            is_trial=transaction.offer_discount_type == "FREE_TRIAL",
            is_sandbox=transaction.environment == "Sandbox",
        )

    def _decode_signed_value(self, signed_value: str, payload_type: type[ResourceT]) -> ResourceT:
        payload = verify_signed_payload(signed_value, self._root_certificate)
        try:
            return payload_type.model_validate_json(payload)
        except ValidationError as error:
            raise InvalidEvidenceError(f"JWS payload is no {payload_type.__name__}") from error

    async def _fetch_purchase(
        self,
        collection: str,
        resource_type: type[ResourceT],
        purchase: PurchaseState,
        now: datetime,
    ) -> ResourceT:
        base_url = SANDBOX_URL if purchase.is_sandbox else PRODUCTION_URL
        claims = {
            "iss": self._settings.issuer_id,
            "iat": now,
            "exp": now + API_TOKEN_LIFETIME,
            "aud": "appstoreconnect-v1",
            "bid": self._settings.bundle_id,
        }
        return await fetch_resource(
            self._http_client,
            f"{base_url}/inApps/v1/{collection}/{purchase.reference}",
            resource_type,
            bearer_token=jwt.encode(
                claims, self._private_key, headers={"kid": self._settings.key_id}
            ),
            is_unknown_purchase=_is_unknown_purchase,
        )


def _is_unknown_purchase(response: httpx2.Response) -> bool:
    try:
        error = ApiError.model_validate_json(response.content)
    except ValidationError:
        return False
    return error.error_code in UNKNOWN_PURCHASE_ERROR_CODES
