"""Sends to iPhones through Apple's HTTP/2 provider API."""

from datetime import timedelta
from http import HTTPStatus
from urllib.parse import quote

import httpx2
import jwt
from pydantic import BaseModel, ValidationError
from redis.asyncio import Redis
from redis.exceptions import RedisError

from rooflight.clock import Clock
from rooflight.push.sender import (
    PUSH_TIME_TO_LIVE,
    ApnsEnvironment,
    PushMessage,
    PushOutcome,
    PushResult,
)
from rooflight.push.settings import ApnsSettings

APNS_URLS = {
    ApnsEnvironment.PRODUCTION: "https://api.push.apple.com",
    ApnsEnvironment.SANDBOX: "https://api.sandbox.push.apple.com",
}
# APNs refuses a provider token that is older than 60 minutes or was replaced within 20.
PROVIDER_TOKEN_LIFETIME = timedelta(minutes=40)
SERVER_ERROR_RETRY_DELAY = timedelta(minutes=15)
DEAD_TOKEN_REASONS = {"Unregistered", "ExpiredToken", "BadDeviceToken"}


class ApnsError(BaseModel):
    reason: str


class ApnsSender:
    def __init__(
        self,
        settings: ApnsSettings,
        environment: ApnsEnvironment,
        http_client: httpx2.AsyncClient,
        redis: Redis,
        clock: Clock,
    ) -> None:
        self._settings = settings
        self._private_key = jwt.Key.load(settings.private_key_file.read_text(), "ES256")
        self._base_url = APNS_URLS[environment]
        self._http_client = http_client
        self._redis = redis
        self._clock = clock
        self._provider_token_key = f"apns-provider-token:{settings.key_id}"

    async def send_push(self, message: PushMessage) -> PushResult:
        try:
            result = _parse_response(await self._post_message(message))
            if result.reason == "ExpiredProviderToken":
                await self._redis.delete(self._provider_token_key)
                result = _parse_response(await self._post_message(message))
        except (httpx2.HTTPError, RedisError) as error:
            return PushResult(PushOutcome.RETRY_LATER, type(error).__name__)
        return result

    async def _post_message(self, message: PushMessage) -> httpx2.Response:
        expires_at = self._clock.get_current_time() + PUSH_TIME_TO_LIVE
        return await self._http_client.post(
            f"{self._base_url}/3/device/{quote(message.token, safe='')}",
            headers={
                "authorization": f"bearer {await self._get_provider_token()}",
                "apns-topic": self._settings.bundle_id,
                "apns-push-type": "alert",
                "apns-priority": "10",
                "apns-expiration": str(int(expires_at.timestamp())),
                "apns-collapse-id": message.collapse_id,
            },
            json={
                "aps": {
                    "alert": {"title": message.title, "body": message.body},
                    "sound": "default",
                },
                # expo-notifications reads custom data from the top-level `body` key only.
                "body": message.data,
            },
        )

    async def _get_provider_token(self) -> str:
        """Return the token that all worker processes share through Redis."""
        shared_token = await self._redis.get(self._provider_token_key)
        if shared_token is None:
            new_token = jwt.encode(
                {"iss": self._settings.team_id, "iat": self._clock.get_current_time()},
                self._private_key,
                headers={"kid": self._settings.key_id},
            )
            await self._redis.set(
                self._provider_token_key, new_token, ex=PROVIDER_TOKEN_LIFETIME, nx=True
            )
            return await self._get_provider_token()
        return shared_token.decode() if isinstance(shared_token, bytes) else str(shared_token)


def _parse_response(response: httpx2.Response) -> PushResult:
    if response.is_success:
        return PushResult(PushOutcome.ACCEPTED)
    try:
        reason = ApnsError.model_validate_json(response.content).reason
    except ValidationError:
        reason = f"HTTP {response.status_code}"
    if reason in DEAD_TOKEN_REASONS:
        return PushResult(PushOutcome.DEAD_TOKEN, reason)
    # `IdleTimeout` has status 400, but concerns the connection and not the message.
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS or reason == "IdleTimeout":
        return PushResult(PushOutcome.RETRY_LATER, reason)
    # 403 is a credential error: the message is deliverable once an operator corrects the key.
    if response.is_server_error or response.status_code == HTTPStatus.FORBIDDEN:
        return PushResult(PushOutcome.RETRY_LATER, reason, SERVER_ERROR_RETRY_DELAY)
    return PushResult(PushOutcome.REJECTED, reason)
