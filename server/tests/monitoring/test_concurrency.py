import asyncio
from datetime import timedelta

import pytest

from rooflight.checks.service import run_check
from rooflight.monitoring import daily_run, recording
from rooflight.monitoring.daily_run import LEASE_DURATION, dispatch_daily_run
from rooflight.monitoring.models import Snapshot
from rooflight.monitoring.schedule import get_next_run_start
from rooflight.monitoring.snapshots import list_checks
from rooflight.public_data.soda import datasets


class SimulatedCrashError(Exception):
    pass


async def raise_crash_error(*_, **__):
    raise SimulatedCrashError


async def assert_one_alert_and_one_push(subscriber):
    assert len(await subscriber.list_alerts()) == 1
    assert len(await subscriber.list_pushes()) == 1


async def test_batch_cancelled_during_its_lookup_runs_again_after_its_lease(
    subscriber, run_daily_job, run_due_tasks, pause_after_lookup
):
    subscriber.add_ticket()
    async with pause_after_lookup(run_daily_job()) as batch:
        batch.cancel()

    await run_due_tasks(LEASE_DURATION)

    await assert_one_alert_and_one_push(subscriber)


@pytest.mark.parametrize(
    ("module", "function_name"),
    [
        (recording, "insert_alerts"),
        (recording, "add_pushes"),
        (recording, "publish_alert_signal"),
        (daily_run, "_release_targets"),
    ],
    ids=["before_alerts", "before_pushes", "after_commit", "before_release"],
)
async def test_crash_at_any_step_of_a_batch_alerts_once(
    subscriber, run_daily_job, run_due_tasks, monkeypatch, module, function_name
):
    subscriber.add_ticket()
    with monkeypatch.context() as patch:
        patch.setattr(module, function_name, raise_crash_error)
        with pytest.raises(SimulatedCrashError):
            await run_daily_job()

    await run_due_tasks(LEASE_DURATION)

    await assert_one_alert_and_one_push(subscriber)


async def test_lost_messages_are_enqueued_again(
    subscriber, run_due_tasks, resources, clock, task_queue
):
    subscriber.add_ticket()
    clock.current_time = get_next_run_start(clock.current_time)
    await dispatch_daily_run(resources)
    task_queue.tasks.clear()

    await run_due_tasks(timedelta(minutes=1))

    await assert_one_alert_and_one_push(subscriber)


async def test_leased_target_is_not_claimed_by_a_second_worker(
    subscriber, run_daily_job, run_due_tasks, pause_after_lookup
):
    subscriber.add_ticket()

    async with pause_after_lookup(run_daily_job()):
        await run_due_tasks(timedelta(minutes=1))

        assert await subscriber.list_alerts() == []


async def test_two_workers_on_one_batch_alert_once(
    subscriber, run_daily_job, run_due_tasks, pause_after_lookup
):
    subscriber.add_ticket()

    async with pause_after_lookup(run_daily_job()):
        await run_due_tasks(LEASE_DURATION)

    await assert_one_alert_and_one_push(subscriber)


async def test_slower_of_two_workers_does_not_schedule_another_attempt(
    subscriber, run_daily_job, run_due_tasks, pause_after_lookup, source
):
    async with pause_after_lookup(run_daily_job()):
        await run_due_tasks(LEASE_DURATION)
    source.requests.clear()

    await run_due_tasks(timedelta(minutes=30))

    assert not source.requests


async def test_simultaneous_transactions_with_one_result_alert_once(
    subscriber, resources, run_due_tasks
):
    subscriber.add_ticket()
    [check] = await list_checks(resources, Snapshot.kind == "tickets")
    result = await run_check(resources, check.request)

    await asyncio.gather(
        *(
            recording.record_results(resources, [(check, result)], should_push=True)
            for _ in range(8)
        )
    )
    await run_due_tasks()

    await assert_one_alert_and_one_push(subscriber)


async def test_manual_check_during_the_daily_lookup_alerts_once(
    subscriber, run_daily_job, pause_after_lookup
):
    subscriber.add_ticket()

    async with pause_after_lookup(run_daily_job()):
        await subscriber.run_manual_check("tickets")

    assert await subscriber.list_alert_kinds() == ["ticketNew"]


async def test_daily_run_during_a_manual_lookup_alerts_once(
    subscriber, run_daily_job, pause_after_lookup
):
    subscriber.add_ticket()

    async with pause_after_lookup(subscriber.run_manual_check("tickets")):
        await run_daily_job()

    await assert_one_alert_and_one_push(subscriber)


async def test_slow_daily_lookup_does_not_revert_a_newer_manual_result(
    new_subscriber, run_daily_job, pause_after_lookup, source
):
    new_subscriber.add_ticket()
    await new_subscriber.save_target()

    async with pause_after_lookup(run_daily_job()):
        source.tables[datasets.TICKETS].update_rows(
            {"payment_amount": "115", "amount_due": "0"}, plate=new_subscriber.plate
        )
        await new_subscriber.run_manual_check("tickets")
    await run_daily_job()

    assert [alert["amountDueCents"] for alert in await new_subscriber.list_alerts()] == [0]


async def test_result_read_before_a_recorded_delisting_does_not_repeat_its_alert(
    subscriber, run_daily_job, pause_after_lookup
):
    async with pause_after_lookup(run_daily_job()):
        subscriber.delist_driver()
        await subscriber.run_manual_check("driver")
    await run_daily_job()

    assert await subscriber.list_alert_kinds() == ["statusIssue"]


async def test_plate_changed_during_the_lookup_gets_no_alert_of_the_old_plate(
    subscriber, run_daily_job, pause_after_lookup
):
    subscriber.add_ticket()

    async with pause_after_lookup(run_daily_job()):
        subscriber.plate = "T777777C"
        await subscriber.save_target()

    assert await subscriber.list_alerts() == []
    assert (await subscriber.get_latest_result("tickets"))["plate"] == "T777777C"


async def test_target_deleted_during_the_lookup_is_left_out_of_its_batch(
    subscriber, new_subscriber, run_daily_job, pause_after_lookup
):
    await new_subscriber.save_target()
    subscriber.add_ticket()
    new_subscriber.add_ticket()

    async with pause_after_lookup(run_daily_job()):
        await new_subscriber.delete_target()

    assert await new_subscriber.list_pushes() == []
    await assert_one_alert_and_one_push(subscriber)
