import asyncio

from celery import Celery

from rooflight.resources import open_resources
from rooflight.services import ServicesFactory
from rooflight.settings import Settings
from rooflight.task_definition import TaskDefinition
from rooflight.task_queue import CeleryTaskQueue, create_celery

TASK_DEFINITIONS: list[TaskDefinition] = []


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
            asyncio.run(run_with_resources(*arguments))

    for definition in TASK_DEFINITIONS:
        register_task(definition)
    celery.conf.beat_schedule = {
        definition.name: {"task": definition.name, "schedule": definition.schedule}
        for definition in TASK_DEFINITIONS
        if definition.schedule is not None
    }
    return celery
