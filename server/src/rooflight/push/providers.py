"""The production `PushSender`, which routes each message to its platform's provider."""

from dataclasses import dataclass

import httpx2
from redis.asyncio import Redis

from rooflight.clock import Clock
from rooflight.google_auth import ServiceAccountTokenProvider
from rooflight.push.apns import ApnsSender
from rooflight.push.fcm import FCM_SCOPE, FcmSender
from rooflight.push.sender import (
    ApnsEnvironment,
    PushMessage,
    PushOutcome,
    PushPlatform,
    PushResult,
    PushSender,
)
from rooflight.push.settings import ApnsSettings, FcmSettings


@dataclass(frozen=True)
class RoutingPushSender:
    senders: dict[str, PushSender]
    """The configured senders, by the name of their settings group."""

    async def send_push(self, message: PushMessage) -> PushResult:
        group = _get_settings_group(message)
        if group not in self.senders:
            return PushResult(PushOutcome.REJECTED, f"settings group {group} is not configured")
        return await self.senders[group].send_push(message)


def create_push_sender(
    *,
    apns: ApnsSettings | None,
    apns_sandbox: ApnsSettings | None,
    fcm: FcmSettings | None,
    http_client: httpx2.AsyncClient,
    redis: Redis,
    clock: Clock,
) -> PushSender:
    """Build the sender. APNs requires an `http_client` with `http2=True`."""
    senders: dict[str, PushSender] = {}
    if apns:
        senders["apns"] = ApnsSender(apns, ApnsEnvironment.PRODUCTION, http_client, redis, clock)
    if apns_sandbox:
        senders["apns_sandbox"] = ApnsSender(
            apns_sandbox, ApnsEnvironment.SANDBOX, http_client, redis, clock
        )
    if fcm:
        token_provider = ServiceAccountTokenProvider(fcm.service_account_file, FCM_SCOPE)
        senders["fcm"] = FcmSender(fcm.project_id, token_provider, http_client)
    return RoutingPushSender(senders)


def _get_settings_group(message: PushMessage) -> str:
    if message.platform == PushPlatform.ANDROID:
        return "fcm"
    return "apns_sandbox" if message.apns_environment == ApnsEnvironment.SANDBOX else "apns"
