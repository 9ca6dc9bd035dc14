import asyncio
from contextlib import asynccontextmanager
from datetime import UTC, datetime, timedelta
from itertools import count

import pytest

from dev.purchases import grant_pro
from dev.source.server import ResponseBarrier
from rooflight.monitoring.daily_run import dispatch_daily_run
from rooflight.monitoring.schedule import get_next_run_start
from rooflight.public_data.soda import datasets
from tests.fakes import FakeClock
from tests.monitoring.subscriber import Subscriber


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
        await task_queue.run_tasks(resources)

    return run_due_tasks


@pytest.fixture
def run_daily_job(clock, run_due_tasks):
    """Advances the clock to the start of the next daily run, and runs it."""

    async def run_daily_job():
        await run_due_tasks(get_next_run_start(clock.current_time) - clock.current_time)

    return run_daily_job


@pytest.fixture
def pause_after_ticket_read(source):
    """Runs `operation` until the source has read its ticket rows, and resumes it on exit."""

    @asynccontextmanager
    async def pause_after_ticket_read(operation):
        barrier = source.barrier = ResponseBarrier(datasets.TICKETS)
        async with asyncio.TaskGroup() as task_group:
            task = task_group.create_task(operation)
            await barrier.reached.wait()
            source.barrier = None
            yield task
            barrier.released.set()

    return pause_after_ticket_read
