"""The interface between the push outbox and the push providers."""

from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from typing import Protocol

# The next daily run supersedes a push that a switched-off phone has not received.
PUSH_TIME_TO_LIVE = timedelta(days=1)
DEFAULT_RETRY_DELAY = timedelta(minutes=1)


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class ApnsEnvironment(StrEnum):
    PRODUCTION = "production"
    SANDBOX = "sandbox"


class PushOutcome(StrEnum):
    ACCEPTED = "accepted"
    DEAD_TOKEN = "deadToken"  # noqa: S105
    RETRY_LATER = "retryLater"
    REJECTED = "rejected"


@dataclass(frozen=True, kw_only=True)
class PushMessage:
    token: str
    platform: PushPlatform
    title: str
    body: str
    data: dict[str, str]
    """Reaches the app as `notification.request.content.data`."""
    collapse_id: str
    """At most 64 ASCII characters. Messages with one `collapse_id` show as one notification."""
    apns_environment: ApnsEnvironment | None = None
    """Read for iOS only, where `None` means production."""


@dataclass(frozen=True)
class PushResult:
    outcome: PushOutcome
    reason: str | None = None
    """The provider's error code, for logs."""
    retry_after: timedelta = DEFAULT_RETRY_DELAY
    """The minimum delay before the next attempt when `outcome` is `RETRY_LATER`."""


class PushSender(Protocol):
    async def send_push(self, message: PushMessage) -> PushResult:
        """Make one delivery attempt. Provider and network failures are results, not exceptions."""
