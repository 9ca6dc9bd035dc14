import asyncio
from contextlib import asynccontextmanager
from datetime import UTC, datetime, timedelta
from functools import partial
from itertools import count

import pytest

from dev.purchases import grant_pro
from rooflight.alerts.delivery import deliver_pushes
from rooflight.monitoring import recording
from rooflight.monitoring.daily_run import dispatch_daily_run
from rooflight.monitoring.schedule import get_next_run_start
from tests.fakes import FakeClock
from tests.monitoring.subscriber import Subscriber

OPERATION_TIMEOUT_SECONDS = 60


@pytest.fixture
def clock():
    """Noon in New York, outside the daily run's window."""
    clock = FakeClock()
    clock.current_time = datetime(2027, 1, 12, 17, 0, tzinfo=UTC)
    return clock


@pytest.fixture
def create_subscriber(client, clock, redis, register_device, resources, source):
    """Creates a Pro device whose records are in good standing. It has no target yet."""
    indexes = count(1)

    async def create_subscriber(subscription_duration=timedelta(days=365)):
        index = next(indexes)
        device = await register_device()
        await grant_pro(resources, [device.id], clock.get_current_time() + subscription_duration)
        subscriber = Subscriber(
            client,
            redis,
            source,
            device,
            license_number=str(5_100_000 + index),
            plate=f"T{100_000 + index}C",
            application_number=str(6_100_000 + index),
        )
        subscriber.add_source_rows()
        return subscriber

    return create_subscriber


@pytest.fixture
async def new_subscriber(create_subscriber):
    return await create_subscriber()


@pytest.fixture
async def subscriber(create_subscriber):
    """A subscriber with a saved target whose baseline has no issue and no ticket."""
    subscriber = await create_subscriber()
    await subscriber.save_target()
    return subscriber


@pytest.fixture
def run_due_tasks(clock, resources, task_queue):
    """Does what beat and the workers do once `delay` has passed."""

    async def run_due_tasks(delay=timedelta()):
        clock.advance_time(delay)
        await dispatch_daily_run(resources)
        await deliver_pushes(resources)
        await task_queue.run_tasks(resources)

    return run_due_tasks


@pytest.fixture
def run_daily_job(clock, run_due_tasks):
    """Advances the clock to the start of the next daily run, and runs it."""

    async def run_daily_job():
        await run_due_tasks(get_next_run_start(clock.current_time) - clock.current_time)

    return run_daily_job


@pytest.fixture
def pause_before_call(monkeypatch):
    """Runs `operation` up to its first call of `recording.<function_name>`, and resumes on exit."""

    @asynccontextmanager
    async def pause_before_call(function_name, operation):
        function = getattr(recording, function_name)
        reached, released = asyncio.Event(), asyncio.Event()

        async def call_when_released(*arguments):
            monkeypatch.setattr(recording, function_name, function)
            reached.set()
            await released.wait()
            return await function(*arguments)

        monkeypatch.setattr(recording, function_name, call_when_released)
        async with asyncio.timeout(OPERATION_TIMEOUT_SECONDS), asyncio.TaskGroup() as task_group:
            task = task_group.create_task(operation)
            await reached.wait()
            yield task
            released.set()

    return pause_before_call


@pytest.fixture
def pause_after_lookup(pause_before_call):
    """Pauses an operation that has its results and has not started to record them."""
    return partial(pause_before_call, "lock_targets")
