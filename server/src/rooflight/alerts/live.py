"""Tells every API process, through Redis, which devices have new alerts."""

import asyncio
from collections.abc import AsyncIterator, Collection, Iterable, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import structlog
from redis import RedisError
from redis.asyncio import Redis

logger = structlog.get_logger(__name__)

CHANNEL_NAME = "rooflight:alerts"
RECONNECT_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 30


async def publish_alert_signal(redis: Redis, device_ids: Collection[UUID]) -> None:
    """Call after the commit. While Redis is down, the listeners' reconnection is the signal."""
    if not device_ids:
        return
    try:
        await redis.publish(CHANNEL_NAME, " ".join(map(str, device_ids)))
    except RedisError as error:
        logger.warning("alert_signal.publish_failed", error_type=type(error).__name__)


class AlertSignalListener:
    """Shares one Redis subscription among the WebSockets of a process."""

    def __init__(self, redis: Redis) -> None:
        self.is_stopping = False
        self._redis = redis
        self._events: dict[UUID, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe_device(self, device_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the device may have new alerts."""
        event = asyncio.Event()
        device_events = self._events.setdefault(device_id, set())
        device_events.add(event)
        try:
            yield event
        finally:
            device_events.remove(event)
            if not device_events:
                del self._events[device_id]

    async def listen_until_stopped(self) -> None:
        while not self.is_stopping:
            try:
                await self._read_messages()
            except RedisError as error:
                logger.warning("alert_signal.disconnected", error_type=type(error).__name__)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _read_messages(self) -> None:
        async with self._redis.pubsub() as pubsub:
            await pubsub.subscribe(CHANNEL_NAME)
            while not self.is_stopping:
                message = await pubsub.get_message(timeout=PING_INTERVAL_SECONDS)
                if message is None:
                    # A connection that is only read never notices that its peer is gone.
                    await pubsub.ping()
                elif message["type"] == "subscribe":
                    # Signals published before this subscription or resubscription are lost.
                    self._set_events(self._events)
                elif message["type"] == "message":
                    self._set_events(map(UUID, message["data"].decode().split()))

    def _set_events(self, device_ids: Iterable[UUID]) -> None:
        for device_id in device_ids:
            for event in self._events.get(device_id, ()):
                event.set()


@asynccontextmanager
async def open_alert_signal_listener(redis: Redis) -> AsyncIterator[AlertSignalListener]:
    listener = AlertSignalListener(redis)
    task = asyncio.create_task(listener.listen_until_stopped())
    try:
        yield listener
    finally:
        # redis-py sends through `asyncio.wait_for`, which can lose a cancellation in Python 3.11.
        listener.is_stopping = True
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task
