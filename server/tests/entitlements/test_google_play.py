from datetime import UTC, datetime, timedelta

import pytest
from google.auth.exceptions import TransportError

from rooflight.entitlements.google_play import GooglePlayVerifier
from rooflight.entitlements.verifier import (
    Entitlement,
    Evidence,
    InvalidEvidenceError,
    Store,
    StoreUnavailableError,
)
from tests.provider_fakes import FakeApi, FakeTokenProvider

NOW = datetime(2027, 1, 9, 12, tzinfo=UTC)
NEXT_MONTH = NOW + timedelta(days=30)
YESTERDAY = NOW - timedelta(days=1)


def build_evidence(entitlement=Entitlement.MONITOR_PRO, token="abc.AO-J1_x"):
    return Evidence(store=Store.GOOGLE_PLAY, entitlement=entitlement, token=token)


def build_subscription_body(state="ACTIVE", expires_at=NEXT_MONTH, **line_item):
    defaults = {"productId": "pro", "expiryTime": expires_at and expires_at.isoformat()}
    return {"subscriptionState": f"SUBSCRIPTION_STATE_{state}", "lineItems": [defaults | line_item]}


@pytest.fixture
def api():
    return FakeApi()


@pytest.fixture
def token_provider():
    return FakeTokenProvider()


@pytest.fixture
def verifier(api, token_provider):
    return GooglePlayVerifier("com.rooflight.app", token_provider, api.http_client)


@pytest.mark.parametrize(
    ("entitlement", "body", "expected_collection"),
    [
        (Entitlement.MONITOR_PRO, build_subscription_body(), "subscriptionsv2"),
        (Entitlement.EXAM_UNLOCK, {"purchaseState": 0}, "products/exam_unlock"),
    ],
)
async def test_token_is_looked_up_under_this_app(
    verifier, api, entitlement, body, expected_collection
):
    api.set_response(200, body)

    await verifier.verify_evidence(build_evidence(entitlement), NOW)

    assert api.requests[0].url.path.endswith(
        f"/applications/com.rooflight.app/purchases/{expected_collection}/tokens/abc.AO-J1_x"
    )


@pytest.mark.parametrize(
    ("state", "expires_at", "expected_is_active"),
    [
        ("ACTIVE", NEXT_MONTH, True),
        ("IN_GRACE_PERIOD", NEXT_MONTH, True),
        ("CANCELED", NEXT_MONTH, True),
        ("CANCELED", YESTERDAY, False),
        ("PENDING", None, False),
        ("PENDING_PURCHASE_CANCELED", None, False),
        ("ON_HOLD", YESTERDAY, False),
        ("PAUSED", YESTERDAY, False),
        ("EXPIRED", YESTERDAY, False),
    ],
)
async def test_subscription_state_decides_access(
    verifier, api, state, expires_at, expected_is_active
):
    api.set_response(200, build_subscription_body(state, expires_at))

    assert (await verifier.verify_evidence(build_evidence(), NOW)).is_active == expected_is_active


@pytest.mark.parametrize(
    ("phase", "expected_is_trial"), [("freeTrial", True), ("basePrice", False)]
)
async def test_offer_phase_marks_a_trial(verifier, api, phase, expected_is_trial):
    api.set_response(200, build_subscription_body(offerPhase={phase: {}}))

    assert (await verifier.verify_evidence(build_evidence(), NOW)).is_trial == expected_is_trial


async def test_recheck_reads_the_renewed_expiry_time(verifier, api):
    api.set_response(200, build_subscription_body(expires_at=NOW))
    purchase = await verifier.verify_evidence(build_evidence(), YESTERDAY)
    api.set_response(200, build_subscription_body(expires_at=NEXT_MONTH))

    assert (await verifier.recheck_purchase(purchase, NOW)).expires_at == NEXT_MONTH


@pytest.mark.parametrize(
    ("purchase_state", "expected_is_active"),
    [(0, True), (1, False), (2, False)],
    ids=["purchased", "refunded", "pending"],
)
async def test_purchase_state_decides_the_exam_unlock(
    verifier, api, purchase_state, expected_is_active
):
    api.set_response(200, {"purchaseState": purchase_state})

    purchase = await verifier.verify_evidence(build_evidence(Entitlement.EXAM_UNLOCK), NOW)

    assert purchase.is_active == expected_is_active


@pytest.mark.parametrize(
    ("entitlement", "body"),
    [
        (Entitlement.MONITOR_PRO, build_subscription_body(productId="other")),
        (Entitlement.EXAM_UNLOCK, {"purchaseState": 0, "productId": "other"}),
    ],
)
async def test_token_of_another_product_is_rejected(verifier, api, entitlement, body):
    api.set_response(200, body)

    with pytest.raises(InvalidEvidenceError):
        await verifier.verify_evidence(build_evidence(entitlement), NOW)


@pytest.mark.parametrize("token", ["..", "a/b", "a?b", '{"fakePurchaseId":"1"}'])
async def test_malformed_token_is_rejected_without_a_request(verifier, api, token):
    with pytest.raises(InvalidEvidenceError):
        await verifier.verify_evidence(build_evidence(token=token), NOW)

    assert api.requests == []


@pytest.mark.parametrize("status_code", [400, 404, 410])
async def test_token_unknown_to_google_is_rejected(verifier, api, status_code):
    api.set_response(status_code)

    with pytest.raises(InvalidEvidenceError):
        await verifier.verify_evidence(build_evidence(), NOW)


@pytest.mark.parametrize(
    ("status_code", "reason"),
    [(401, "permissionDenied"), (404, "applicationNotFound"), (429, "quota"), (503, "backend")],
)
async def test_error_unrelated_to_the_token_is_an_outage(verifier, api, status_code, reason):
    api.set_response(status_code, {"error": {"errors": [{"reason": reason}]}})

    with pytest.raises(StoreUnavailableError):
        await verifier.verify_evidence(build_evidence(), NOW)


async def test_oauth_failure_is_an_outage(verifier, token_provider):
    token_provider.error = TransportError("connection refused")

    with pytest.raises(StoreUnavailableError):
        await verifier.verify_evidence(build_evidence(), NOW)
