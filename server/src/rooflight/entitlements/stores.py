"""The production `PurchaseVerifier`, which routes each purchase to its store."""

from dataclasses import dataclass
from datetime import datetime

import httpx2

from rooflight.entitlements.app_store import AppStoreVerifier
from rooflight.entitlements.google_play import ANDROID_PUBLISHER_SCOPE, GooglePlayVerifier
from rooflight.entitlements.settings import AppStoreSettings, GooglePlaySettings
from rooflight.entitlements.verifier import (
    Evidence,
    PurchaseState,
    PurchaseVerifier,
    Store,
    StoreUnavailableError,
)
from rooflight.google_auth import ServiceAccountTokenProvider


@dataclass(frozen=True)
class RoutingPurchaseVerifier:
    verifiers: dict[Store, PurchaseVerifier]

    async def verify_evidence(self, evidence: Evidence, now: datetime) -> PurchaseState:
        return await self._get_verifier(evidence.store).verify_evidence(evidence, now)

    async def recheck_purchase(self, purchase: PurchaseState, now: datetime) -> PurchaseState:
        return await self._get_verifier(purchase.store).recheck_purchase(purchase, now)

    def _get_verifier(self, store: Store) -> PurchaseVerifier:
        if store not in self.verifiers:
            raise StoreUnavailableError(f"settings group {store.name.lower()} is not configured")
        return self.verifiers[store]


def create_purchase_verifier(
    *,
    app_store: AppStoreSettings | None,
    google_play: GooglePlaySettings | None,
    http_client: httpx2.AsyncClient,
) -> PurchaseVerifier:
    verifiers: dict[Store, PurchaseVerifier] = {}
    if app_store:
        verifiers[Store.APP_STORE] = AppStoreVerifier(app_store, http_client)
    if google_play:
        token_provider = ServiceAccountTokenProvider(
            google_play.service_account_file, ANDROID_PUBLISHER_SCOPE
        )
        verifiers[Store.GOOGLE_PLAY] = GooglePlayVerifier(
            google_play.package_name, token_provider, http_client
        )
    return RoutingPurchaseVerifier(verifiers)
