"""Publishes Celery messages. PostgreSQL records the pending work; a message only triggers it."""

import asyncio
import ssl
from typing import Protocol

import structlog
from celery import Celery
from kombu.exceptions import OperationalError

from rooflight.clock import NEW_YORK
from rooflight.settings import Settings

logger = structlog.get_logger(__name__)

BROKER_TIMEOUT_SECONDS = 2


class TaskQueue(Protocol):
    async def enqueue_task(
        self, task_name: str, *arguments: object, delay_seconds: float | None = None
    ) -> bool:
        """Enqueue `task_name` with JSON `arguments`. Call it after the transaction has committed.

        Returns False when the broker is unreachable: a scheduled task picks the work up later.
        """


def create_celery(settings: Settings) -> Celery:
    celery = Celery("rooflight", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        timezone=NEW_YORK.key,
        task_ignore_result=True,
        task_publish_retry_policy={"max_retries": 1, "interval_start": 0},
        worker_prefetch_multiplier=1,
        broker_connection_max_retries=None,
        broker_transport_options={
            # Beat enqueues lost work again, so no message needs redelivery. With the emulation,
            # a Celery 5.7 worker exits if Redis stops while it holds an unacknowledged message.
            "ack_emulation": False,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
        },
    )
    if settings.redis_url.startswith("rediss://"):
        # Celery's default for rediss:// skips certificate verification.
        celery.conf.broker_use_ssl = {"ssl_cert_reqs": ssl.CERT_REQUIRED}
    return celery


class CeleryTaskQueue:
    def __init__(self, celery: Celery) -> None:
        self._celery = celery

    async def enqueue_task(
        self, task_name: str, *arguments: object, delay_seconds: float | None = None
    ) -> bool:
        try:
            await asyncio.to_thread(
                self._celery.send_task, task_name, arguments, countdown=delay_seconds
            )
        except OperationalError:
            logger.warning("task.enqueue_failed", enqueued_task_name=task_name)
            return False
        return True
