import asyncio
import gc
import time

import structlog
from celery import Celery
from celery.signals import setup_logging, worker_init

from rooflight.alerts.tasks import TASK_DEFINITIONS as ALERT_TASKS
from rooflight.logs import get_elapsed_milliseconds
from rooflight.monitoring.tasks import TASK_DEFINITIONS as MONITORING_TASKS
from rooflight.resources import open_resources
from rooflight.services import ServicesFactory
from rooflight.settings import Settings
from rooflight.support.tasks import TASK_DEFINITIONS as SUPPORT_TASKS
from rooflight.task_definition import TaskDefinition
from rooflight.task_queue import CeleryTaskQueue, create_celery

logger = structlog.get_logger(__name__)

TASK_DEFINITIONS: list[TaskDefinition] = [
    *MONITORING_TASKS,
    *ALERT_TASKS,
    *SUPPORT_TASKS,
]


@setup_logging.connect
def keep_logging_configuration(**_: object) -> None:
    """Celery replaces the root logger's handlers unless this signal has a receiver."""


@worker_init.connect
def freeze_imported_objects(**_: object) -> None:
    """Spare the garbage collector the imported modules: a fifth of a daily batch's CPU time."""
    gc.freeze()


def create_worker(open_services: ServicesFactory, settings: Settings) -> Celery:
    """Return the Celery application that both `celery worker` and `celery beat` run."""
    celery = create_celery(settings)
    task_queue = CeleryTaskQueue(celery)

    def register_task(definition: TaskDefinition) -> None:
        async def run_with_resources(*arguments: object) -> None:
            async with open_resources(settings, open_services, task_queue) as resources:
                await definition.function(resources, *arguments)

        @celery.task(name=definition.name, shared=False, lazy=False)
        def run_task(*arguments: object) -> None:
            # Still bound when Celery logs the exception of a failed task.
            structlog.contextvars.bind_contextvars(
                task_name=definition.name, task_id=run_task.request.id
            )
            start_time = time.perf_counter()
            asyncio.run(run_with_resources(*arguments))
            logger.info("task.finished", duration_ms=get_elapsed_milliseconds(start_time))

    for definition in TASK_DEFINITIONS:
        register_task(definition)
    celery.conf.beat_schedule = {
        definition.name: {"task": definition.name, "schedule": definition.schedule}
        for definition in TASK_DEFINITIONS
        if definition.schedule is not None
    }
    return celery
