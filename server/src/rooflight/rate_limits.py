"""Fixed-window rate limits and cooldowns, kept in Redis so that every API process shares them."""

import asyncio
import time
from collections.abc import Awaitable, Callable
from ipaddress import AddressValueError, IPv6Address, IPv6Network
from typing import Annotated, Any, Literal, TypeVar

import limits
import structlog
from fastapi import Depends
from fastapi.requests import HTTPConnection
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from redis import RedisError
from redis.asyncio import Redis

from rooflight.errors import RateLimitedError
from rooflight.settings import Settings

logger = structlog.get_logger(__name__)

T = TypeVar("T")

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64
REDIS_TIMEOUT_SECONDS = 2
# After a Redis error the limits are skipped for this long, so requests do not each await a timeout.
REDIS_RETRY_SECONDS = 5
START_COOLDOWN_SCRIPT = """
if redis.call('GET', KEYS[1]) == ARGV[1] then
    return redis.call('PTTL', KEYS[1])
end
redis.call('SET', KEYS[1], ARGV[1], 'EX', ARGV[2])
return 0
"""

RateLimitName = Literal[
    "requests_per_address",
    "requests_per_device",
    "checks_per_device",
    "registrations_per_address",
    "refreshes_per_device",
    "reports_per_address",
    "reports_per_device",
]


class RateLimiter:
    """Allows every request while Redis is unreachable. `redis` needs no timeout of its own."""

    def __init__(self, settings: Settings, redis: Redis) -> None:
        options: dict[str, Any] = {"connection_pool": redis.connection_pool}
        storage = RedisStorage(f"async+{settings.redis_url}", implementation="redispy", **options)
        self._strategy = FixedWindowRateLimiter(storage)
        self._limits = {name: limits.parse(value) for name, value in settings.rate_limit}
        self._cooldown_script = redis.register_script(START_COOLDOWN_SCRIPT)
        self._redis_retry_time = 0.0

    async def enforce_limit(self, name: RateLimitName, key: str) -> None:
        """Count a request for `key`. Raise `RateLimitedError` if it exceeds the limit `name`."""
        limit = self._limits[name]
        if await self._call_redis(lambda: self._strategy.hit(limit, name, key)) is not False:
            return
        if window := await self._call_redis(
            lambda: self._strategy.get_window_stats(limit, name, key)
        ):
            raise RateLimitedError(f"{name} exceeds {limit}", window.reset_time - time.time())

    async def start_cooldown(self, key: str, value: str, duration_seconds: int) -> float:
        """Return the remaining seconds of a cooldown with `value`, or start one and return 0."""
        remaining_milliseconds: int | None = await self._call_redis(
            lambda: self._cooldown_script(keys=[key], args=[value, duration_seconds])
        )
        return (remaining_milliseconds or 0) / 1000

    async def _call_redis(self, operation: Callable[[], Awaitable[T]]) -> T | None:
        if time.monotonic() < self._redis_retry_time:
            return None
        try:
            async with asyncio.timeout(REDIS_TIMEOUT_SECONDS):
                return await operation()
        except (RedisError, TimeoutError) as error:
            self._redis_retry_time = time.monotonic() + REDIS_RETRY_SECONDS
            logger.warning("rate_limit.redis_unavailable", error_type=type(error).__name__)
            return None


async def get_client_address(connection: HTTPConnection) -> str:
    """Return the client's IPv4 address or IPv6 network.

    Uvicorn has already applied X-Forwarded-For if the peer is in FORWARDED_ALLOW_IPS.
    """
    host = connection.client.host if connection.client else "unknown"
    try:
        address = IPv6Address(host)
    except AddressValueError:
        return host
    return str(
        address.ipv4_mapped
        or IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    )


ClientAddress = Annotated[str, Depends(get_client_address)]
