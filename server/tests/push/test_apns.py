import asyncio
import json

import httpx2
import jwt
import pytest

from rooflight.push.apns import ApnsSender
from rooflight.push.sender import ApnsEnvironment, PushOutcome
from tests.push.factories import build_message


@pytest.fixture
def create_sender(apns_settings, api, redis, clock):
    return lambda: ApnsSender(
        apns_settings, ApnsEnvironment.PRODUCTION, api.http_client, redis, clock
    )


async def test_custom_data_is_in_the_top_level_body_key(create_sender, api):
    await create_sender().send_push(build_message())

    assert json.loads(api.requests[0].content) == {
        "aps": {"alert": {"title": "New ticket", "body": "Fire hydrant, $115"}, "sound": "default"},
        "body": {"alertId": "alert-1"},
    }


@pytest.mark.parametrize(
    ("header", "expected_value"),
    [
        ("apns-topic", "com.rooflight.app"),
        ("apns-push-type", "alert"),
        ("apns-collapse-id", "push-1"),
    ],
)
async def test_request_has_header(create_sender, api, header, expected_value):
    await create_sender().send_push(build_message())

    assert api.requests[0].headers[header] == expected_value


async def test_device_token_stays_one_path_segment(create_sender, api):
    await create_sender().send_push(build_message(token="a/b?c"))

    assert api.requests[0].url.raw_path == b"/3/device/a%2Fb%3Fc"


async def test_provider_token_is_signed_with_the_team_key(create_sender, api, apns_key):
    await create_sender().send_push(build_message())

    token = api.requests[0].headers["authorization"].removeprefix("bearer ")
    assert jwt.decode(token, jwt.Key.load(apns_key.public_key(), "ES256"))["iss"] == "TEAM"
    assert jwt.get_unverified_header(token)["kid"] == "KEY"


async def test_concurrent_senders_share_one_provider_token(create_sender, api):
    await asyncio.gather(*(create_sender().send_push(build_message()) for _ in range(5)))

    assert len({request.headers["authorization"] for request in api.requests}) == 1


async def test_expired_provider_token_is_replaced_for_a_second_attempt(create_sender, api):
    api.responses.insert(0, httpx2.Response(403, json={"reason": "ExpiredProviderToken"}))

    result = await create_sender().send_push(build_message())

    assert result.outcome == PushOutcome.ACCEPTED
    assert len({request.headers["authorization"] for request in api.requests}) == 2


@pytest.mark.parametrize(
    ("status_code", "reason", "expected_outcome"),
    [
        (200, None, PushOutcome.ACCEPTED),
        (410, "Unregistered", PushOutcome.DEAD_TOKEN),
        (400, "BadDeviceToken", PushOutcome.DEAD_TOKEN),
        (400, "DeviceTokenNotForTopic", PushOutcome.REJECTED),
        (413, "PayloadTooLarge", PushOutcome.REJECTED),
        (403, "InvalidProviderToken", PushOutcome.RETRY_LATER),
        (400, "IdleTimeout", PushOutcome.RETRY_LATER),
        (429, "TooManyRequests", PushOutcome.RETRY_LATER),
        (503, "Shutdown", PushOutcome.RETRY_LATER),
        (502, None, PushOutcome.RETRY_LATER),
    ],
)
async def test_response_maps_to_outcome(create_sender, api, status_code, reason, expected_outcome):
    api.set_response(status_code, reason and {"reason": reason})

    assert (await create_sender().send_push(build_message())).outcome == expected_outcome


async def test_network_failure_is_retried_later(create_sender, api):
    api.responses = [httpx2.ConnectTimeout("timed out")]

    assert (await create_sender().send_push(build_message())).outcome == PushOutcome.RETRY_LATER
