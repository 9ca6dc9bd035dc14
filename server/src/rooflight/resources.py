"""The connection pools and clients of one event loop, shared by routes and tasks."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from redis.asyncio import BlockingConnectionPool, Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from redis.exceptions import ConnectionError as RedisConnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from rooflight.database import create_authentication_engine, create_engine
from rooflight.rate_limits import REDIS_TIMEOUT_SECONDS, RateLimiter
from rooflight.services import Services, ServicesFactory
from rooflight.settings import Settings
from rooflight.task_queue import TaskQueue

REDIS_POOL_SIZE = 50


@dataclass(frozen=True, kw_only=True)
class Resources:
    settings: Settings
    services: Services
    session_factory: async_sessionmaker[AsyncSession]
    # Shares the sessions' pool. Saves the BEGIN and COMMIT round trips of a single statement.
    autocommit_engine: AsyncEngine
    authentication_engine: AsyncEngine
    redis: Redis
    rate_limiter: RateLimiter
    task_queue: TaskQueue


def create_redis(
    settings: Settings, timeout_seconds: float | None = REDIS_TIMEOUT_SECONDS
) -> Redis:
    pool = BlockingConnectionPool.from_url(
        settings.redis_url,
        max_connections=REDIS_POOL_SIZE,
        timeout=timeout_seconds,
        socket_connect_timeout=timeout_seconds,
        socket_timeout=timeout_seconds,
        # One retry replaces a pooled connection that a Redis restart has closed.
        retry=Retry(NoBackoff(), retries=1, supported_errors=(RedisConnectionError,)),
    )
    return Redis.from_pool(pool)


@asynccontextmanager
async def open_resources(
    settings: Settings, open_services: ServicesFactory, task_queue: TaskQueue
) -> AsyncIterator[Resources]:
    async with AsyncExitStack() as stack:
        engine = create_engine(settings)
        stack.push_async_callback(engine.dispose)
        authentication_engine = create_authentication_engine(settings)
        stack.push_async_callback(authentication_engine.dispose)
        redis = await stack.enter_async_context(create_redis(settings))
        # redis-py's timeouts cost a task and three timers per command, on every request.
        limiter_redis = await stack.enter_async_context(
            create_redis(settings, timeout_seconds=None)
        )
        yield Resources(
            settings=settings,
            services=await stack.enter_async_context(open_services(settings, redis, engine)),
            session_factory=async_sessionmaker(engine, expire_on_commit=False),
            autocommit_engine=engine.execution_options(isolation_level="AUTOCOMMIT"),
            authentication_engine=authentication_engine,
            redis=redis,
            rate_limiter=RateLimiter(settings, limiter_redis),
            task_queue=task_queue,
        )


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


AppResources = Annotated[Resources, Depends(get_resources)]
