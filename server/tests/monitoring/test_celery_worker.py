"""The daily run on a Celery worker process, started through the development routes."""

import asyncio
import os
import signal
import subprocess
import sys
from contextlib import ExitStack, suppress

import pytest
from sqlalchemy import update

from benchmarks.harness import find_free_port, run_process, wait_for_port
from dev.monitoring_routes import router as monitoring_router
from dev.source.server import ResponseBarrier
from rooflight.clock import SystemClock
from rooflight.monitoring.daily_run import LEASE_DURATION, dispatch_daily_run
from rooflight.monitoring.models import Target
from rooflight.public_data.soda import datasets
from rooflight.task_queue import CeleryTaskQueue, create_celery
from tests.monitoring.live_client import open_authenticated_connection, receive_message

WORKER_COMMAND = [sys.executable, "-m", "celery", "-A", "dev.worker", "worker", "--concurrency=2"]
WORKER_TIMEOUT_SECONDS = 120
DISPATCH_INTERVAL_SECONDS = 5


def kill_worker(worker):
    """Kill the worker together with its pool processes."""
    with suppress(ProcessLookupError):
        os.killpg(worker.pid, signal.SIGKILL)


@pytest.fixture
def clock():
    return SystemClock()


@pytest.fixture
def task_queue(settings):
    with create_celery(settings) as celery:
        yield CeleryTaskQueue(celery)


@pytest.fixture
def app(app):
    app.include_router(monitoring_router)
    return app


@pytest.fixture
def start_worker(settings, source_url, pytestconfig):
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "NYC_OPEN_DATA_URL": source_url,
        "NYS_OPEN_DATA_URL": source_url,
    }
    with ExitStack() as stack:

        def start_worker(stdout=None):
            worker = stack.enter_context(
                subprocess.Popen(
                    [*WORKER_COMMAND, "--without-mingle"],
                    cwd=pytestconfig.rootpath,
                    env=environment,
                    start_new_session=True,
                    stdout=stdout,
                )
            )
            stack.callback(kill_worker, worker)
            return worker

        yield start_worker


async def test_new_summons_gives_one_push_and_one_alert_that_open_tickets(
    subscriber, start_worker, client
):
    start_worker()
    ticket = subscriber.add_ticket()

    await client.post("/dev/daily-run")

    [alert] = await subscriber.list_alerts()
    [push] = (await client.get(f"/dev/devices/{subscriber.device.id}/pushes")).json()
    assert (alert["kind"], alert["summonsNumber"]) == ("ticketNew", ticket["summons_number"])
    assert push["data"] == {
        "alertId": alert["id"],
        "alertKind": "ticketNew",
        "checkKind": "tickets",
    }
    assert (await subscriber.get_latest_result("tickets"))["totalDueCents"] == 11_500


async def test_alert_from_the_worker_is_signalled_on_the_websocket_of_the_api(
    subscriber, start_worker, client, server_address
):
    start_worker()
    subscriber.add_ticket()

    async with open_authenticated_connection(server_address, subscriber.device) as connection:
        await client.post("/dev/daily-run", params={"deviceId": str(subscriber.device.id)})

        assert await receive_message(connection) == {"type": "alertsChanged"}


async def test_batch_of_a_killed_worker_alerts_once_on_the_next_worker(
    subscriber, start_worker, client, source, resources
):
    first_worker = start_worker()
    subscriber.add_ticket()
    barrier = source.barrier = ResponseBarrier(datasets.TICKETS)
    daily_run = asyncio.create_task(client.post("/dev/daily-run"))
    await asyncio.wait_for(barrier.reached.wait(), WORKER_TIMEOUT_SECONDS)

    kill_worker(first_worker)
    source.barrier = None
    start_worker()
    async with resources.autocommit_engine.connect() as connection:
        await connection.execute(
            update(Target).values(next_attempt_at=Target.next_attempt_at - LEASE_DURATION)
        )
    # Repeated as beat does, since the killed worker's connection can still take a message.
    while not daily_run.done():
        await dispatch_daily_run(resources)
        await asyncio.wait([daily_run], timeout=DISPATCH_INTERVAL_SECONDS)

    assert await subscriber.list_alert_kinds() == ["ticketNew"]
    assert len(await subscriber.list_pushes()) == 1


async def test_server_has_no_target_after_the_device_deletes_its_data(subscriber, client):
    status_path = f"/dev/devices/{subscriber.device.id}/target"
    assert (await client.get(status_path)).json() == {"hasTarget": True}

    await subscriber.delete_target()

    assert (await client.get(status_path)).json() == {"hasTarget": False}


class TestRedisRestart:
    @pytest.fixture
    def redis_port(self):
        return find_free_port()

    @pytest.fixture
    def start_redis(self, redis_port):
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(redis_port), "--save", ""]
        with ExitStack() as stack:

            async def start_redis():
                process = stack.enter_context(run_process(command, {}))
                await wait_for_port(redis_port)
                return process

            yield start_redis

    @pytest.fixture
    async def redis_process(self, start_redis):
        return await start_redis()

    @pytest.fixture
    def redis_url(self, redis_process, redis_port):
        return f"redis://127.0.0.1:{redis_port}/0"

    async def test_worker_with_a_running_batch_survives_and_sends_its_push(
        self, subscriber, start_worker, client, source, redis_process, start_redis
    ):
        worker = start_worker(stdout=subprocess.PIPE)
        subscriber.add_ticket()
        barrier = source.barrier = ResponseBarrier(datasets.TICKETS)
        daily_run = asyncio.create_task(client.post("/dev/daily-run"))
        await asyncio.wait_for(barrier.reached.wait(), WORKER_TIMEOUT_SECONDS)

        redis_process.terminate()
        is_reconnecting = asyncio.to_thread(
            any, (b"Cannot connect" in line for line in worker.stdout)
        )
        assert await asyncio.wait_for(is_reconnecting, WORKER_TIMEOUT_SECONDS)
        await start_redis()
        barrier.released.set()
        await daily_run

        assert len(await subscriber.list_pushes()) == 1
