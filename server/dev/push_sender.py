"""A `PushSender` that records messages in Redis, where the API process can read a worker's."""

from pydantic import TypeAdapter
from redis.asyncio import Redis

from rooflight.push.sender import PushMessage, PushOutcome, PushResult

MESSAGE_ADAPTER = TypeAdapter(PushMessage)
RECORD_LIFETIME_SECONDS = 24 * 60 * 60


class RecordingPushSender:
    def __init__(self, redis: Redis) -> None:
        self._redis = redis

    async def send_push(self, message: PushMessage) -> PushResult:
        key = _get_record_key(message.token)
        async with self._redis.pipeline() as pipeline:
            pipeline.rpush(key, MESSAGE_ADAPTER.dump_json(message))
            pipeline.expire(key, RECORD_LIFETIME_SECONDS)
            await pipeline.execute()
        return PushResult(PushOutcome.ACCEPTED)


async def list_recorded_pushes(redis: Redis, token: str) -> list[PushMessage]:
    """Return the messages that any process sent to `token`, oldest first."""
    records = await redis.lrange(_get_record_key(token), 0, -1)  # type: ignore[misc]
    return [MESSAGE_ADAPTER.validate_json(record) for record in records]


def _get_record_key(token: str) -> str:
    return f"dev:pushes:{token}"
