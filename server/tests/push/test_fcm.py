import json
from datetime import timedelta

import httpx2
import pytest
from google.auth.exceptions import RefreshError

from rooflight.push.fcm import FcmSender
from rooflight.push.sender import PushOutcome, PushPlatform
from tests.provider_fakes import FakeTokenProvider
from tests.push.factories import build_message

MESSAGE = build_message(platform=PushPlatform.ANDROID)


@pytest.fixture
def token_provider():
    return FakeTokenProvider()


@pytest.fixture
def sender(api, token_provider):
    return FcmSender("project-1", token_provider, api.http_client)


async def test_request_is_authorized_for_the_project(sender, api):
    await sender.send_push(MESSAGE)

    assert api.requests[0].url.path == "/v1/projects/project-1/messages:send"
    assert api.requests[0].headers["authorization"] == "Bearer access-token"


async def test_payload_has_the_format_of_expo_notifications(sender, api):
    await sender.send_push(MESSAGE)

    assert json.loads(api.requests[0].content)["message"] == {
        "token": "device-token",
        "notification": {"title": "New ticket", "body": "Fire hydrant, $115"},
        "data": {"body": '{"alertId": "alert-1"}'},
        "android": {
            "priority": "HIGH",
            "ttl": "86400s",
            "notification": {"channelId": "alerts", "tag": "push-1"},
        },
    }


@pytest.mark.parametrize(
    ("status_code", "detail", "expected_outcome"),
    [
        (200, None, PushOutcome.ACCEPTED),
        (404, {"errorCode": "UNREGISTERED"}, PushOutcome.DEAD_TOKEN),
        (400, {"fieldViolations": [{"field": "message.token"}]}, PushOutcome.DEAD_TOKEN),
        (400, {"fieldViolations": [{"field": "message.data"}]}, PushOutcome.REJECTED),
        (404, None, PushOutcome.REJECTED),
        (403, {"errorCode": "SENDER_ID_MISMATCH"}, PushOutcome.RETRY_LATER),
        (429, {"errorCode": "QUOTA_EXCEEDED"}, PushOutcome.RETRY_LATER),
        (503, None, PushOutcome.RETRY_LATER),
    ],
)
async def test_response_maps_to_outcome(sender, api, status_code, detail, expected_outcome):
    api.set_response(status_code, detail and {"error": {"details": [detail]}})

    assert (await sender.send_push(MESSAGE)).outcome == expected_outcome


async def test_retry_delay_follows_the_retry_after_header(sender, api):
    api.set_response(503, headers={"Retry-After": "300"})

    assert (await sender.send_push(MESSAGE)).retry_after == timedelta(minutes=5)


async def test_network_failure_is_retried_later(sender, api):
    api.responses = [httpx2.ReadTimeout("timed out")]

    assert (await sender.send_push(MESSAGE)).outcome == PushOutcome.RETRY_LATER


async def test_oauth_failure_is_retried_later(sender, token_provider):
    token_provider.error = RefreshError("invalid_grant")

    assert (await sender.send_push(MESSAGE)).outcome == PushOutcome.RETRY_LATER
