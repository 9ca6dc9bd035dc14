import asyncio
from datetime import timedelta

import httpx2
import jwt
import pytest

from rooflight.entitlements import app_store
from rooflight.entitlements.app_store import AppStoreVerifier
from rooflight.entitlements.verifier import (
    Entitlement,
    Evidence,
    InvalidEvidenceError,
    PurchaseState,
    Store,
    StoreUnavailableError,
)
from tests.entitlements.signing_chain import (
    NOW,
    create_app_store_settings,
    create_signing_chain,
    to_milliseconds,
)
from tests.provider_fakes import FakeApi, generate_private_key

CHAIN = create_signing_chain()
API_KEY = generate_private_key()
NEXT_MONTH = NOW + timedelta(days=30)
YESTERDAY = NOW - timedelta(days=1)
EXAM_UNLOCK = {"productId": "examUnlock", "expiresDate": None}
SUBSCRIPTION = PurchaseState(
    store=Store.APP_STORE,
    reference="1000",
    entitlement=Entitlement.MONITOR_PRO,
    is_active=True,
    verified_at=NOW,
    expires_at=NEXT_MONTH,
)


def sign_transaction(chain=CHAIN, **overrides):
    defaults = {
        "originalTransactionId": "1000",
        "bundleId": "com.rooflight.app",
        "productId": "monthly",
        "environment": "Production",
        "expiresDate": to_milliseconds(NEXT_MONTH),
    }
    return chain.sign_payload(defaults | overrides)


def build_evidence(**transaction):
    token = sign_transaction(**transaction)
    return Evidence(store=Store.APP_STORE, entitlement=Entitlement.MONITOR_PRO, token=token)


def build_status_body(status=1, renewal_info=None, **transaction):
    subscription = {
        "originalTransactionId": "1000",
        "status": status,
        "signedTransactionInfo": sign_transaction(**transaction),
        "signedRenewalInfo": CHAIN.sign_payload(renewal_info or {}),
    }
    return {"data": [{"lastTransactions": [subscription]}]}


@pytest.fixture
def api():
    api = FakeApi()
    api.set_response(200, build_status_body())
    return api


@pytest.fixture
def verifier(api, tmp_path):
    settings = create_app_store_settings(tmp_path, CHAIN, API_KEY)
    return AppStoreVerifier(settings, api.http_client)


async def test_active_subscription_is_verified(verifier):
    assert await verifier.verify_evidence(build_evidence(), NOW) == SUBSCRIPTION


async def test_api_token_names_the_issuer_and_the_app(verifier, api):
    await verifier.recheck_purchase(SUBSCRIPTION, NOW)

    claims = jwt.decode(
        api.requests[0].headers["authorization"].removeprefix("Bearer "),
        jwt.Key.load(API_KEY.public_key(), "ES256"),
        audience="appstoreconnect-v1",
        options={"verify_exp": False, "verify_iat": False},
    )
    assert (claims["iss"], claims["bid"]) == ("issuer", "com.rooflight.app")


@pytest.mark.parametrize(
    ("environment", "expected_host"),
    [("Production", "api.storekit.apple.com"), ("Sandbox", "api.storekit-sandbox.apple.com")],
)
async def test_signed_environment_selects_the_host(verifier, api, environment, expected_host):
    await verifier.verify_evidence(build_evidence(environment=environment), NOW)

    assert api.requests[0].url == f"https://{expected_host}/inApps/v1/subscriptions/1000"


async def test_free_trial_is_reported(verifier, api):
    api.set_response(200, build_status_body(offerDiscountType="FREE_TRIAL"))

    assert (await verifier.verify_evidence(build_evidence(), NOW)).is_trial


async def test_renewal_extends_an_expired_transaction(verifier):
    evidence = build_evidence(expiresDate=to_milliseconds(YESTERDAY))

    assert await verifier.verify_evidence(evidence, NOW) == SUBSCRIPTION


async def test_grace_period_is_active_until_its_end(verifier, api):
    renewal_info = {"gracePeriodExpiresDate": to_milliseconds(NEXT_MONTH)}
    api.set_response(
        200, build_status_body(4, renewal_info, expiresDate=to_milliseconds(YESTERDAY))
    )

    assert await verifier.verify_evidence(build_evidence(), NOW) == SUBSCRIPTION


@pytest.mark.parametrize("status", [2, 3, 5], ids=["expired", "billing retry", "revoked"])
async def test_api_status_overrides_an_unexpired_transaction(verifier, api, status):
    api.set_response(200, build_status_body(status))

    assert not (await verifier.verify_evidence(build_evidence(), NOW)).is_active


async def test_signed_product_overrides_the_claimed_entitlement(verifier, api):
    api.set_response(200, {"signedTransactionInfo": sign_transaction(**EXAM_UNLOCK)})

    purchase = await verifier.verify_evidence(build_evidence(**EXAM_UNLOCK), NOW)

    assert (purchase.entitlement, purchase.is_active) == (Entitlement.EXAM_UNLOCK, True)


async def test_exam_unlock_signed_before_its_refund_is_inactive(verifier, api):
    refunded = sign_transaction(**EXAM_UNLOCK, revocationDate=to_milliseconds(NOW))
    api.set_response(200, {"signedTransactionInfo": refunded})

    assert not (await verifier.verify_evidence(build_evidence(**EXAM_UNLOCK), NOW)).is_active


@pytest.mark.parametrize(
    "transaction",
    [
        pytest.param({"bundleId": "com.example.other"}, id="another app"),
        pytest.param({"productId": "coins"}, id="unknown product"),
        pytest.param({"environment": "Xcode"}, id="local testing environment"),
        pytest.param({"chain": create_signing_chain()}, id="forged"),
    ],
)
async def test_invalid_transaction_is_rejected_without_a_request(verifier, api, transaction):
    with pytest.raises(InvalidEvidenceError):
        await verifier.verify_evidence(build_evidence(**transaction), NOW)

    assert api.requests == []


async def test_new_purchase_unknown_to_the_api_is_accepted_on_its_signature(verifier, api):
    api.set_response(404, {"errorCode": 4040010})

    assert await verifier.verify_evidence(build_evidence(), NOW) == SUBSCRIPTION


async def test_purchase_unknown_to_the_api_after_a_day_is_rejected(verifier, api):
    api.set_response(404, {"errorCode": 4040010})

    with pytest.raises(InvalidEvidenceError):
        await verifier.verify_evidence(build_evidence(signedDate=to_milliseconds(YESTERDAY)), NOW)


@pytest.mark.parametrize(("signed_at", "expected_is_active"), [(NOW, True), (YESTERDAY, False)])
async def test_resubscription_overrides_an_earlier_expiry_in_the_api_for_a_day(
    verifier, api, signed_at, expected_is_active
):
    api.set_response(200, build_status_body(2, expiresDate=to_milliseconds(YESTERDAY)))
    evidence = build_evidence(signedDate=to_milliseconds(signed_at))

    assert (await verifier.verify_evidence(evidence, NOW)).is_active == expected_is_active


async def test_purchase_is_accepted_on_its_signature_while_the_api_hangs(
    verifier, api, monkeypatch
):
    monkeypatch.setattr(app_store, "CONFIRMATION_TIMEOUT_SECONDS", 0)
    monkeypatch.setattr(api.http_client, "get", lambda *_, **__: asyncio.Event().wait())

    assert await verifier.verify_evidence(build_evidence(), NOW) == SUBSCRIPTION


async def test_outage_yields_the_state_at_signing_time(verifier, api):
    api.set_response(503)
    evidence = build_evidence(signedDate=to_milliseconds(YESTERDAY))

    purchase = await verifier.verify_evidence(evidence, NOW)

    assert (purchase.is_active, purchase.verified_at) == (True, YESTERDAY)


async def test_outage_leaves_an_expired_transaction_unverified(verifier, api):
    api.set_response(503)

    with pytest.raises(StoreUnavailableError):
        await verifier.verify_evidence(build_evidence(expiresDate=to_milliseconds(YESTERDAY)), NOW)


@pytest.mark.parametrize(
    "response",
    [
        pytest.param(httpx2.Response(401), id="unauthorized"),
        pytest.param(httpx2.Response(404, json={"errorCode": 4040002}), id="retryable not found"),
        pytest.param(httpx2.Response(429, json={"errorCode": 4290000}), id="rate limit"),
        pytest.param(httpx2.Response(200, text="<html>"), id="not JSON"),
        pytest.param(httpx2.Response(200, json={"data": []}), id="no subscription"),
        pytest.param(
            httpx2.Response(200, json=build_status_body(chain=create_signing_chain())),
            id="new root certificate",
        ),
        pytest.param(httpx2.ReadTimeout("timed out"), id="timeout"),
    ],
)
async def test_unusable_response_is_an_outage(verifier, api, response):
    api.responses = [response]

    with pytest.raises(StoreUnavailableError):
        await verifier.recheck_purchase(SUBSCRIPTION, NOW)
