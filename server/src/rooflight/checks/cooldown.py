"""Allows a device one manual check per kind each minute, until the identifier changes."""

import hmac
from uuid import UUID

from rooflight.checks.schemas import CheckRequest
from rooflight.errors import ErrorCode, RateLimitedError
from rooflight.rate_limits import RateLimiter

COOLDOWN_SECONDS = 60
COOLDOWN_KEY_PREFIX = "cooldown"


class CooldownError(RateLimitedError):
    code = ErrorCode.COOLDOWN


async def enforce_cooldown(
    rate_limiter: RateLimiter, device_id: UUID, device_secret: str, request: CheckRequest
) -> None:
    """Start a cooldown, or raise `CooldownError` during one."""
    # Identifiers are few enough to enumerate, so the digest is keyed with `device_secret`,
    # which the server does not store.
    digest = hmac.new(device_secret.encode(), request.query_key.encode(), "sha256").hexdigest()
    key = f"{COOLDOWN_KEY_PREFIX}:{device_id}:{request.kind}"
    remaining_seconds = await rate_limiter.start_cooldown(key, digest, COOLDOWN_SECONDS)
    if remaining_seconds > 0:
        raise CooldownError(
            f"the same {request.kind} check ran less than {COOLDOWN_SECONDS} s ago",
            retry_after_seconds=remaining_seconds,
        )
