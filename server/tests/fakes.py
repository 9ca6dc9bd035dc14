import json
from dataclasses import dataclass
from datetime import UTC, datetime

from rooflight.celery_app import TASK_DEFINITIONS


class FakeClock:
    """Starts at the real time and moves only when a test sets `current_time` or advances it."""

    def __init__(self):
        self.current_time = datetime.now(UTC).replace(microsecond=0)

    def get_current_time(self):
        return self.current_time

    def advance_time(self, duration):
        self.current_time += duration


class RecordingMailer:
    def __init__(self):
        self.messages = []

    async def send_to_support(self, message):
        self.messages.append(message)


@dataclass(frozen=True)
class EnqueuedTask:
    name: str
    arguments: list
    delay_seconds: float | None = None


class RecordingTaskQueue:
    def __init__(self):
        self.tasks = []

    async def enqueue_task(self, task_name, *arguments, delay_seconds=None):
        self.tasks.append(EnqueuedTask(task_name, json.loads(json.dumps(arguments)), delay_seconds))
        return True

    async def run_tasks(self, resources):
        """Run each task that has no delay, including those that the tasks enqueue."""
        functions = {definition.name: definition.function for definition in TASK_DEFINITIONS}
        while task := next((task for task in self.tasks if not task.delay_seconds), None):
            self.tasks.remove(task)
            await functions[task.name](resources, *task.arguments)
