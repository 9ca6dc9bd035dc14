import pytest

from rooflight.push.providers import create_push_sender
from rooflight.push.sender import ApnsEnvironment, PushOutcome, PushPlatform, PushResult
from tests.push.factories import build_message


@pytest.fixture
def sender(apns_settings, api, redis, clock):
    return create_push_sender(
        apns=apns_settings,
        apns_sandbox=apns_settings,
        fcm=None,
        http_client=api.http_client,
        redis=redis,
        clock=clock,
    )


@pytest.mark.parametrize(
    ("environment", "expected_host"),
    [
        (ApnsEnvironment.PRODUCTION, "api.push.apple.com"),
        (ApnsEnvironment.SANDBOX, "api.sandbox.push.apple.com"),
        (None, "api.push.apple.com"),
    ],
)
async def test_apns_environment_selects_the_host(sender, api, environment, expected_host):
    await sender.send_push(build_message(apns_environment=environment))

    assert api.requests[0].url.host == expected_host


async def test_unconfigured_provider_is_named_in_the_rejection(sender):
    result = await sender.send_push(build_message(platform=PushPlatform.ANDROID))

    assert result == PushResult(PushOutcome.REJECTED, "settings group fcm is not configured")
