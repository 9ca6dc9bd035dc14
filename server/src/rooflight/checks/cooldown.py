"""Allows a device one manual check per kind each minute, until the identifier changes."""

import hmac
from uuid import UUID

import structlog
from redis import RedisError
from redis.asyncio import Redis

from rooflight.checks.schemas import CheckRequest
from rooflight.errors import ErrorCode, RateLimitedError

logger = structlog.get_logger(__name__)

COOLDOWN_SECONDS = 60
COOLDOWN_KEY_PREFIX = "cooldown"

# Returns the remaining milliseconds of a cooldown with the same digest, or starts a new cooldown.
_START_COOLDOWN_SCRIPT = """
if redis.call('GET', KEYS[1]) == ARGV[1] then
    return redis.call('PTTL', KEYS[1])
end
redis.call('SET', KEYS[1], ARGV[1], 'EX', ARGV[2])
return 0
"""


class CooldownError(RateLimitedError):
    code = ErrorCode.COOLDOWN


async def start_cooldown(
    redis: Redis, device_id: UUID, device_secret: str, request: CheckRequest
) -> None:
    """Raise `CooldownError` during a cooldown. While Redis is unreachable, allow the check."""
    # Identifiers are few enough to enumerate, so the digest is keyed with `device_secret`,
    # which the server does not store.
    digest = hmac.new(device_secret.encode(), request.query_key.encode(), "sha256").hexdigest()
    key = f"{COOLDOWN_KEY_PREFIX}:{device_id}:{request.kind}"
    try:
        remaining_milliseconds = await redis.register_script(_START_COOLDOWN_SCRIPT)(
            keys=[key], args=[digest, COOLDOWN_SECONDS]
        )
    except RedisError as error:
        logger.warning("cooldown.redis_unavailable", error_type=type(error).__name__)
        return
    if remaining_milliseconds > 0:
        raise CooldownError(
            f"the same {request.kind} check ran less than {COOLDOWN_SECONDS} s ago",
            retry_after_seconds=remaining_milliseconds / 1000,
        )
