from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Concatenate

from celery.schedules import crontab

from rooflight.resources import Resources


@dataclass(frozen=True)
class TaskDefinition:
    """An idempotent task: `function(resources, *arguments)`. Beat enqueues it on `schedule`."""

    name: str
    function: Callable[Concatenate[Resources, ...], Awaitable[object]]
    schedule: timedelta | crontab | None = None
