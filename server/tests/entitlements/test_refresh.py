import json
from datetime import UTC, datetime, timedelta

import pytest
from asgi_lifespan import LifespanManager
from cryptography.hazmat.primitives.asymmetric import rsa
from httpx2 import ASGITransport, AsyncClient

from rooflight.app import create_app
from rooflight.entitlements.settings import GooglePlaySettings
from rooflight.production import open_production_services
from tests.entitlements.signing_chain import create_app_store_settings, create_signing_chain
from tests.provider_fakes import generate_private_key, write_service_account_file

NEXT_MONTH = datetime.now(UTC).replace(microsecond=0) + timedelta(days=30)


def build_evidence(entitlement, **token_fields):
    token = json.dumps({"fakePurchaseId": entitlement} | token_fields, separators=(",", ":"))
    return {"store": "appStore", "entitlement": entitlement, "token": token}


PRO = build_evidence("monitorPro", expiresAt=NEXT_MONTH.isoformat())
EXAM = build_evidence("examUnlock")


@pytest.fixture
def send_evidence(client, device):
    async def send_evidence(*evidence, sender=device):
        return await client.put(
            "/entitlements/refresh", json={"evidence": evidence}, headers=sender.headers
        )

    return send_evidence


def get_granted_names(response):
    return {name for name in ("monitorPro", "examUnlock") if response.json()[name]}


@pytest.mark.parametrize("evidence", [[], [PRO], [EXAM], [PRO, EXAM]])
async def test_each_purchase_grants_only_its_own_entitlement(send_evidence, evidence):
    response = await send_evidence(*evidence)

    assert get_granted_names(response) == {item["entitlement"] for item in evidence}


async def test_trial_is_reported_with_its_end(send_evidence):
    trial = build_evidence("monitorPro", expiresAt=NEXT_MONTH.isoformat(), isTrial=True)

    body = (await send_evidence(trial)).json()

    assert (body["trialActive"], datetime.fromisoformat(body["expiresAt"])) == (True, NEXT_MONTH)


async def test_expired_subscription_grants_nothing(send_evidence, clock):
    clock.current_time = NEXT_MONTH

    assert get_granted_names(await send_evidence(PRO)) == set()


async def test_invalid_evidence_does_not_block_valid_evidence(send_evidence):
    response = await send_evidence(PRO | {"token": "forged"}, EXAM)

    assert get_granted_names(response) == {"examUnlock"}


async def test_restore_entitles_a_second_device_and_keeps_the_first(send_evidence, register_device):
    await send_evidence(PRO)

    restored = await send_evidence(PRO, sender=await register_device())

    assert get_granted_names(restored) == {"monitorPro"}
    assert get_granted_names(await send_evidence()) == {"monitorPro"}


async def test_purchase_does_not_entitle_another_device(send_evidence, register_device):
    await send_evidence(PRO, EXAM)

    assert get_granted_names(await send_evidence(sender=await register_device())) == set()


async def test_omitted_purchase_ends_only_if_the_store_refunded_it(
    send_evidence, purchase_verifier
):
    await send_evidence(PRO, EXAM)
    purchase_verifier.refunded_references.add("examUnlock")

    assert get_granted_names(await send_evidence()) == {"monitorPro"}


async def test_refund_applies_to_every_device(send_evidence, register_device, purchase_verifier):
    await send_evidence(EXAM)
    await send_evidence(
        build_evidence("examUnlock", isRevoked=True), sender=await register_device()
    )
    purchase_verifier.is_available = False

    assert get_granted_names(await send_evidence()) == set()


async def test_older_state_does_not_undo_a_known_refund(send_evidence, register_device, clock):
    await send_evidence(build_evidence("examUnlock", isRevoked=True))
    clock.advance_time(timedelta(hours=-1))

    assert get_granted_names(await send_evidence(EXAM, sender=await register_device())) == set()


async def test_store_outage_keeps_the_last_state(send_evidence, purchase_verifier, clock):
    await send_evidence(PRO, EXAM)
    purchase_verifier.is_available = False
    clock.advance_time(timedelta(days=31))

    assert get_granted_names(await send_evidence(PRO, EXAM)) == {"monitorPro", "examUnlock"}


async def test_store_outage_is_an_error_for_a_new_purchase(send_evidence, purchase_verifier):
    purchase_verifier.is_available = False

    response = await send_evidence(PRO)

    assert (response.status_code, response.json()["code"]) == (503, "storeUnavailable")


@pytest.mark.parametrize(
    "evidence",
    [
        pytest.param([PRO] * 5, id="too many items"),
        pytest.param([PRO | {"token": "a" * 12_001}], id="oversized token"),
        pytest.param([PRO | {"token": "a\x00"}], id="NUL in token"),
        pytest.param([PRO | {"store": "other"}], id="unknown store"),
    ],
)
async def test_malformed_request_is_rejected(send_evidence, evidence):
    assert (await send_evidence(*evidence)).status_code == 422


async def test_refresh_requires_a_device_credential(client):
    assert (await client.put("/entitlements/refresh", json={"evidence": []})).status_code == 401


@pytest.mark.parametrize("store", ["appStore", "googlePlay"])
async def test_production_server_refuses_stand_in_evidence(
    settings, device, task_queue, tmp_path, store
):
    settings.app_store = create_app_store_settings(
        tmp_path, create_signing_chain(), generate_private_key()
    )
    settings.google_play = GooglePlaySettings(
        service_account_file=write_service_account_file(
            tmp_path, rsa.generate_private_key(65537, 2048), token_uri="unused"
        )
    )
    app = create_app(open_production_services, settings, task_queue)
    body = {"evidence": [PRO | {"store": store}, EXAM | {"store": store}]}

    async with LifespanManager(app), AsyncClient(transport=ASGITransport(app)) as client:
        response = await client.put(
            "http://test/entitlements/refresh", json=body, headers=device.headers
        )

    assert get_granted_names(response) == set()
