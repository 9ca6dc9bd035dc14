"""Reads the state of a purchase token from the Google Play Developer API."""

import re
from datetime import datetime
from http import HTTPStatus

import httpx2
from google.auth.exceptions import GoogleAuthError
from pydantic import AwareDatetime, Field

from rooflight.entitlements.store_api import ResourceT, StoreModel, fetch_resource
from rooflight.entitlements.verifier import (
    Entitlement,
    Evidence,
    InvalidEvidenceError,
    PurchaseState,
    Store,
    StoreUnavailableError,
)
from rooflight.google_auth import AccessTokenProvider

ANDROID_PUBLISHER_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
APPLICATIONS_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications"
# One subscription with the base plans `monthly` and `yearly`, so that nobody can pay for both.
SUBSCRIPTION_PRODUCT_ID = "pro"
# Play allows no capital letter in a product id.
EXAM_UNLOCK_PRODUCT_ID = "exam_unlock"
RENEWING_STATES = {"SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_IN_GRACE_PERIOD"}
CANCELED_STATE = "SUBSCRIPTION_STATE_CANCELED"
PURCHASE_STATE_PURCHASED = 0
UNKNOWN_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}
# A token is one URL path segment, and never a dot segment.
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]*", re.ASCII)


class LineItem(StoreModel):
    product_id: str
    expiry_time: AwareDatetime | None = None
    offer_phase: dict[str, object] = Field(default_factory=dict)


class SubscriptionPurchase(StoreModel):
    subscription_state: str
    line_items: list[LineItem]


class ProductPurchase(StoreModel):
    purchase_state: int
    product_id: str = EXAM_UNLOCK_PRODUCT_ID


class GooglePlayVerifier:
    def __init__(
        self,
        package_name: str,
        token_provider: AccessTokenProvider,
        http_client: httpx2.AsyncClient,
    ) -> None:
        self._purchases_url = f"{APPLICATIONS_URL}/{package_name}/purchases"
        self._token_provider = token_provider
        self._http_client = http_client

    async def verify_evidence(self, evidence: Evidence, now: datetime) -> PurchaseState:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(evidence.token):
            raise InvalidEvidenceError("token does not have the format of a purchase token")
        if evidence.entitlement == Entitlement.MONITOR_PRO:
            return await self._fetch_subscription(evidence.token, now)
        return await self._fetch_exam_unlock(evidence.token, now)

    async def recheck_purchase(self, purchase: PurchaseState, now: datetime) -> PurchaseState:
        evidence = Evidence(
            store=purchase.store, entitlement=purchase.entitlement, token=purchase.reference
        )
        return await self.verify_evidence(evidence, now)

    async def _fetch_subscription(self, token: str, now: datetime) -> PurchaseState:
        subscription = await self._fetch_purchase(
            f"subscriptionsv2/tokens/{token}", SubscriptionPurchase
        )
        line_items = [
            item for item in subscription.line_items if item.product_id == SUBSCRIPTION_PRODUCT_ID
        ]
        if not line_items:
            raise InvalidEvidenceError(f"lineItems omits productId {SUBSCRIPTION_PRODUCT_ID!r}")
        expires_at = max((item.expiry_time for item in line_items if item.expiry_time), default=now)
        state = subscription.subscription_state
        return PurchaseState(
            store=Store.GOOGLE_PLAY,
            reference=token,
            entitlement=Entitlement.MONITOR_PRO,
            is_active=state in RENEWING_STATES or (state == CANCELED_STATE and expires_at > now),
            verified_at=now,
            expires_at=expires_at,
            # The value of `freeTrial` is an empty object.
            is_trial=any("freeTrial" in item.offer_phase for item in line_items),
        )

    async def _fetch_exam_unlock(self, token: str, now: datetime) -> PurchaseState:
        product = await self._fetch_purchase(
            f"products/{EXAM_UNLOCK_PRODUCT_ID}/tokens/{token}", ProductPurchase
        )
        if product.product_id != EXAM_UNLOCK_PRODUCT_ID:
            raise InvalidEvidenceError(f"unexpected productId {product.product_id!r}")
        return PurchaseState(
            store=Store.GOOGLE_PLAY,
            reference=token,
            entitlement=Entitlement.EXAM_UNLOCK,
            is_active=product.purchase_state == PURCHASE_STATE_PURCHASED,
            verified_at=now,
        )

    async def _fetch_purchase(self, path: str, resource_type: type[ResourceT]) -> ResourceT:
        try:
            access_token = await self._token_provider.get_access_token()
        except GoogleAuthError as error:
            raise StoreUnavailableError(f"OAuth refresh raised {type(error).__name__}") from error
        return await fetch_resource(
            self._http_client,
            f"{self._purchases_url}/{path}",
            resource_type,
            bearer_token=access_token,
            is_unknown_purchase=_is_unknown_purchase,
        )


def _is_unknown_purchase(response: httpx2.Response) -> bool:
    # A wrong `package_name` setting also gives 404, and must not end every subscription.
    is_configuration_error = "applicationNotFound" in response.text
    return response.status_code in UNKNOWN_TOKEN_STATUSES and not is_configuration_error
