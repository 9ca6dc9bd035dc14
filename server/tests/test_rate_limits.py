from uuid import uuid4

import pytest
from httpx2 import ASGITransport, AsyncClient
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from rooflight.settings import RateLimitSettings

# The transport is in-process: these documentation addresses only label the requests.
PROXY_ADDRESS = "192.0.2.1"
FIRST_ADDRESS = "198.51.100.1"
SECOND_ADDRESS = "198.51.100.2"


@pytest.fixture
def limit_name():
    return "requests_per_address"


@pytest.fixture
def settings(settings, limit_name):
    return settings.model_copy(update={"rate_limit": RateLimitSettings(**{limit_name: "1/hour"})})


@pytest.fixture
def post_from(app):
    proxied_app = ProxyHeadersMiddleware(app, trusted_hosts=PROXY_ADDRESS)

    async def post_from(peer_address, path, **options):
        transport = ASGITransport(proxied_app, client=(peer_address, 1))
        async with AsyncClient(transport=transport, base_url="http://test") as client:
            return await client.post(path, **options)

    return post_from


@pytest.fixture
def register_from(post_from):
    def register_from(peer_address, forwarded_for=None):
        headers = {"X-Forwarded-For": forwarded_for} if forwarded_for else {}
        return post_from(peer_address, "/devices", json={"deviceId": str(uuid4())}, headers=headers)

    return register_from


@pytest.fixture
def post_report(post_from):
    def post_report(peer_address, headers):
        return post_from(peer_address, "/support-reports", data={"message": "Hi"}, headers=headers)

    return post_report


@pytest.mark.parametrize("limit_name", ["requests_per_address", "registrations_per_address"])
async def test_address_over_its_limit_gets_429_with_retry_after(register_from):
    await register_from(FIRST_ADDRESS)

    response = await register_from(FIRST_ADDRESS)

    assert (response.status_code, response.json()["code"]) == (429, "rateLimited")
    assert 0 < int(response.headers["Retry-After"]) <= 3600


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        (FIRST_ADDRESS, SECOND_ADDRESS, 201),
        (f"::ffff:{FIRST_ADDRESS}", f"::ffff:{SECOND_ADDRESS}", 201),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 201),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
    ],
)
async def test_limit_applies_to_an_ipv4_address_or_an_ipv6_network(
    register_from, first_address, second_address, expected_status
):
    await register_from(first_address)

    assert (await register_from(second_address)).status_code == expected_status


async def test_clients_behind_a_trusted_proxy_have_separate_limits(register_from):
    await register_from(PROXY_ADDRESS, forwarded_for=FIRST_ADDRESS)

    assert (await register_from(PROXY_ADDRESS, forwarded_for=SECOND_ADDRESS)).status_code == 201


@pytest.mark.parametrize(
    ("peer_address", "forwarded_for"),
    [(FIRST_ADDRESS, SECOND_ADDRESS), (PROXY_ADDRESS, f"{SECOND_ADDRESS}, {FIRST_ADDRESS}")],
)
async def test_forwarded_address_that_the_client_supplies_is_ignored(
    register_from, peer_address, forwarded_for
):
    await register_from(FIRST_ADDRESS)

    assert (await register_from(peer_address, forwarded_for)).status_code == 429


async def test_health_is_exempt(client):
    await client.get("/health")

    assert (await client.get("/health")).status_code == 200


@pytest.mark.parametrize("limit_name", ["requests_per_device", "reports_per_device"])
async def test_device_limit_holds_across_addresses(post_report, device):
    await post_report(FIRST_ADDRESS, device.headers)

    assert (await post_report(SECOND_ADDRESS, device.headers)).status_code == 429


@pytest.mark.parametrize(
    ("limit_name", "expected_status"), [("requests_per_device", 202), ("reports_per_address", 429)]
)
async def test_devices_at_one_address_share_only_the_address_limits(
    post_report, device, register_device, expected_status
):
    other_device = await register_device()
    await post_report(FIRST_ADDRESS, device.headers)

    assert (await post_report(FIRST_ADDRESS, other_device.headers)).status_code == expected_status


@pytest.mark.parametrize("limit_name", ["requests_per_device"])
async def test_request_with_an_incorrect_secret_does_not_count_for_the_device(post_report, device):
    await post_report(SECOND_ADDRESS, device.headers | {"Authorization": "Bearer incorrect"})

    assert (await post_report(FIRST_ADDRESS, device.headers)).status_code == 202


@pytest.mark.parametrize("limit_name", ["checks_per_device"])
async def test_check_limit_holds_when_the_identifier_changes(device_client):
    await device_client.post("/checks", json={"kind": "driver", "licenseNumber": "5100001"})

    response = await device_client.post(
        "/checks", json={"kind": "driver", "licenseNumber": "5100002"}
    )

    assert (response.status_code, response.json()["code"]) == (429, "rateLimited")
