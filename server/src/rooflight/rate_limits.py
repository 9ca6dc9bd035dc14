"""Fixed-window rate limits, counted in Redis so that every API process shares them."""

import time
from ipaddress import AddressValueError, IPv6Address, IPv6Network
from typing import Annotated, Any, Literal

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

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64
# After a Redis error the limits are skipped for this long, so requests do not each await a timeout.
REDIS_RETRY_SECONDS = 5

RateLimitName = Literal[
    "requests_per_address",
    "requests_per_device",
    "registrations_per_address",
    "refreshes_per_device",
    "reports_per_address",
    "reports_per_device",
]


class RateLimiter:
    def __init__(self, settings: Settings, redis: Redis) -> None:
        options: dict[str, Any] = {"connection_pool": redis.connection_pool}
        storage = RedisStorage(f"async+{settings.redis_url}", implementation="redispy", **options)
        self._strategy = FixedWindowRateLimiter(storage)
        self._limits = {name: limits.parse(value) for name, value in settings.rate_limit}
        self._redis_retry_time = 0.0

    async def enforce_limit(self, name: RateLimitName, key: str) -> None:
        """Count a request for `key`, and raise `RateLimitedError` if it exceeds the limit `name`.

        While Redis is unreachable every request is allowed.
        """
        if time.monotonic() < self._redis_retry_time:
            return
        limit = self._limits[name]
        try:
            if await self._strategy.hit(limit, name, key):
                return
            window = await self._strategy.get_window_stats(limit, name, key)
        except RedisError as error:
            self._redis_retry_time = time.monotonic() + REDIS_RETRY_SECONDS
            logger.warning("rate_limit.redis_unavailable", error_type=type(error).__name__)
            return
        raise RateLimitedError(f"{name} exceeds {limit}", window.reset_time - time.time())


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
