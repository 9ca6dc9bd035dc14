import asyncio
import ssl
from contextlib import nullcontext

import pytest

from rooflight.celery_app import create_worker
from rooflight.support.service import MAIL_REPORT_TASK
from rooflight.task_queue import CeleryTaskQueue, create_celery


@pytest.fixture
def worker(services, settings):
    with create_worker(lambda *_: nullcontext(services), settings) as worker:
        yield worker


@pytest.fixture
async def report_id(device_client):
    return (await device_client.post("/support-reports", data={"message": "Hi"})).json()["id"]


async def test_enqueued_task_reaches_the_broker(worker, redis):
    assert await CeleryTaskQueue(worker).enqueue_task(MAIL_REPORT_TASK, "id")

    assert await redis.llen(worker.conf.task_default_queue) == 1


async def test_task_runs_its_async_function(worker, report_id, mailer):
    await asyncio.to_thread(worker.tasks[MAIL_REPORT_TASK].apply, [report_id])

    assert len(mailer.messages) == 1


async def test_failed_task_is_logged_by_name_without_its_exception_message(
    worker, report_id, mailer, log_stream
):
    plate = "T123456C"

    async def raise_error(_):
        raise ValueError(plate)

    mailer.send_to_support = raise_error

    await asyncio.to_thread(worker.tasks[MAIL_REPORT_TASK].apply, [report_id])

    assert MAIL_REPORT_TASK in log_stream.getvalue()
    assert "ValueError" in log_stream.getvalue()
    assert plate not in log_stream.getvalue()


def test_beat_schedules_only_the_tasks_with_a_schedule(worker):
    assert "support.enqueue_due_reports" in worker.conf.beat_schedule
    assert MAIL_REPORT_TASK not in worker.conf.beat_schedule


def test_broker_certificate_is_verified_over_tls(settings):
    celery = create_celery(settings.model_copy(update={"redis_url": "rediss://redis.invalid"}))

    assert celery.connection_for_write().ssl == {"ssl_cert_reqs": ssl.CERT_REQUIRED}
