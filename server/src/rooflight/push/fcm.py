"""Sends to Android phones through the FCM HTTP v1 API."""

import json
from datetime import timedelta
from http import HTTPStatus

import httpx2
from google.auth.exceptions import GoogleAuthError
from pydantic import AliasPath, BaseModel, Field, ValidationError

from rooflight.google_auth import AccessTokenProvider
from rooflight.push.sender import (
    DEFAULT_RETRY_DELAY,
    PUSH_TIME_TO_LIVE,
    PushMessage,
    PushOutcome,
    PushResult,
)

FCM_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
ANDROID_CHANNEL_ID = "alerts"
# 401 and 403 are credential errors: the message is deliverable once an operator corrects them.
RETRYABLE_STATUSES = {HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN, HTTPStatus.TOO_MANY_REQUESTS}


class FcmErrorDetail(BaseModel):
    error_code: str | None = Field(None, validation_alias="errorCode")
    invalid_field: str | None = Field(
        None, validation_alias=AliasPath("fieldViolations", 0, "field")
    )


class FcmError(BaseModel):
    details: list[FcmErrorDetail] = Field(validation_alias=AliasPath("error", "details"))


class FcmSender:
    def __init__(
        self, project_id: str, token_provider: AccessTokenProvider, http_client: httpx2.AsyncClient
    ) -> None:
        self._url = f"https://fcm.googleapis.com/v1/projects/{project_id}/messages:send"
        self._token_provider = token_provider
        self._http_client = http_client

    async def send_push(self, message: PushMessage) -> PushResult:
        try:
            access_token = await self._token_provider.get_access_token()
            response = await self._http_client.post(
                self._url,
                headers={"Authorization": f"Bearer {access_token}"},
                json={"message": _build_payload(message)},
            )
        except (httpx2.HTTPError, GoogleAuthError) as error:
            return PushResult(PushOutcome.RETRY_LATER, type(error).__name__)
        return _parse_response(response)


def _build_payload(message: PushMessage) -> dict[str, object]:
    return {
        "token": message.token,
        "notification": {"title": message.title, "body": message.body},
        # expo-notifications parses `data.body` as JSON and hands it to the app as custom data.
        "data": {"body": json.dumps(message.data)},
        "android": {
            "priority": "HIGH",
            "ttl": f"{PUSH_TIME_TO_LIVE.total_seconds():.0f}s",
            "notification": {"channelId": ANDROID_CHANNEL_ID, "tag": message.collapse_id},
        },
    }


def _parse_response(response: httpx2.Response) -> PushResult:
    if response.is_success:
        return PushResult(PushOutcome.ACCEPTED)
    try:
        details = FcmError.model_validate_json(response.content).details
    except ValidationError:
        details = []
    error_codes = (detail.error_code for detail in details if detail.error_code)
    reason = next(error_codes, f"HTTP {response.status_code}")
    is_token_malformed = any(detail.invalid_field == "message.token" for detail in details)
    if reason == "UNREGISTERED" or is_token_malformed:
        return PushResult(PushOutcome.DEAD_TOKEN, reason)
    if response.is_server_error or response.status_code in RETRYABLE_STATUSES:
        return PushResult(PushOutcome.RETRY_LATER, reason, _get_retry_delay(response))
    return PushResult(PushOutcome.REJECTED, reason)


def _get_retry_delay(response: httpx2.Response) -> timedelta:
    header = response.headers.get("Retry-After", "")
    requested_delay = timedelta(seconds=int(header) if header.isdecimal() else 0)
    return max(requested_delay, DEFAULT_RETRY_DELAY)
