import asyncio
from dataclasses import asdict
from datetime import timedelta

import pytest

from dev.push_sender import RecordingPushSender
from dev.source.server import Fault
from rooflight.alerts.delivery import FIRST_RETRY_DELAY, LEASE_DURATION
from rooflight.checks.service import run_check
from rooflight.monitoring.daily_run import RETRY_DELAY
from rooflight.monitoring.recording import record_results
from rooflight.monitoring.snapshots import list_checks
from rooflight.public_data.soda import datasets
from rooflight.push.sender import PushOutcome, PushResult


class ScriptedPushSender(RecordingPushSender):
    """Answers with `failures` first, and runs `on_next_send` during the next send."""

    def __init__(self, redis):
        super().__init__(redis)
        self.attempts = []
        self.failures = []
        self.on_next_send = None

    async def send_push(self, message):
        self.attempts.append(message)
        callback, self.on_next_send = self.on_next_send, None
        if callback:
            await callback()
        return self.failures.pop(0) if self.failures else await super().send_push(message)


@pytest.fixture
def push_sender(redis):
    return ScriptedPushSender(redis)


@pytest.fixture
async def pending_push(subscriber, run_daily_job, push_sender):
    """The push for a new summons, after the provider has failed once."""
    subscriber.add_ticket()
    push_sender.failures = [PushResult(PushOutcome.RETRY_LATER)]
    await run_daily_job()
    return push_sender.attempts.pop()


def change_every_check(subscriber):
    subscriber.add_boot_risk()
    subscriber.deny_application()
    subscriber.delist_vehicle()
    subscriber.delist_driver()


async def test_push_goes_to_the_saved_platform_and_environment(subscriber, run_daily_job):
    push = {"token": subscriber.push_token, "platform": "ios", "apnsEnvironment": "sandbox"}
    await subscriber.save_target(push=push)
    subscriber.add_ticket()

    await run_daily_job()

    [message] = await subscriber.list_pushes()
    assert (message.platform, message.apns_environment) == ("ios", "sandbox")


async def test_push_is_in_the_language_of_the_device(subscriber, run_daily_job):
    await subscriber.save_target(language="es")
    subscriber.add_ticket()

    await run_daily_job()

    assert [push.title for push in await subscriber.list_pushes()] == ["Nueva multa"]


async def test_ticket_alerts_of_one_run_share_a_push(subscriber, run_daily_job):
    subscriber.add_ticket()
    subscriber.add_ticket()

    await run_daily_job()

    assert [push.title for push in await subscriber.list_pushes()] == ["2 new tickets"]


async def test_interest_alone_goes_to_the_inbox_without_a_push(
    new_subscriber, run_daily_job, source
):
    new_subscriber.add_ticket()
    await new_subscriber.save_target()
    source.tables[datasets.TICKETS].update_rows(
        {"interest_amount": "0.3", "amount_due": "115.3"}, plate=new_subscriber.plate
    )

    await run_daily_job()

    assert await new_subscriber.list_alert_kinds() == ["ticketChanged"]
    assert await new_subscriber.list_pushes() == []


async def test_inbox_fills_while_notifications_are_off(subscriber, run_daily_job, push_sender):
    await subscriber.save_target(push=None)
    subscriber.add_ticket()

    await run_daily_job()

    assert await subscriber.list_alert_kinds() == ["ticketNew"]
    assert push_sender.attempts == []


async def test_phone_that_registered_again_gets_only_the_push_of_its_new_device(
    subscriber, new_subscriber, run_daily_job
):
    await new_subscriber.save_target(**subscriber.build_target())
    subscriber.add_ticket()

    await run_daily_job()

    [push] = await subscriber.list_pushes()
    [alert] = await new_subscriber.list_alerts()
    assert push.data["alertId"] == alert["id"]


async def test_pushes_hold_no_license_number_or_plate(subscriber, run_daily_job):
    change_every_check(subscriber)

    await run_daily_job()

    serialized_pushes = str([asdict(push) for push in await subscriber.list_pushes()])
    assert "your license" in serialized_pushes
    assert subscriber.license_number not in serialized_pushes
    assert subscriber.plate not in serialized_pushes


async def test_cap_keeps_the_three_most_severe_pushes(subscriber, run_daily_job):
    change_every_check(subscriber)

    await run_daily_job()

    pushes = await subscriber.list_pushes()
    assert sorted((push.data["checkKind"], push.data["alertKind"]) for push in pushes) == [
        ("driver", "statusIssue"),
        ("tickets", "statusIssue"),
        ("vehicle", "statusIssue"),
    ]
    assert len(await subscriber.list_alerts()) == 5


async def test_cap_does_not_hide_a_suspension_that_a_retry_finds(
    subscriber, run_daily_job, run_due_tasks, source
):
    change_every_check(subscriber)
    source.fault = Fault(dataset=datasets.FHV_DRIVERS)
    await run_daily_job()
    source.fault = None

    await run_due_tasks(RETRY_DELAY)

    check_kinds = [push.data["checkKind"] for push in await subscriber.list_pushes()]
    assert check_kinds == ["vehicle", "tickets", "driver"]


async def test_cap_holds_across_concurrent_transactions(subscriber, resources, run_due_tasks):
    change_every_check(subscriber)
    results = [
        (check, await run_check(resources, check.request)) for check in await list_checks(resources)
    ]

    await asyncio.gather(
        *(record_results(resources, [result], should_push=True) for result in results)
    )
    await run_due_tasks()

    assert len(await subscriber.list_pushes()) == 3


async def test_cap_resets_on_the_next_day(subscriber, run_daily_job):
    change_every_check(subscriber)
    await run_daily_job()
    subscriber.add_ticket()

    await run_daily_job()

    assert len(await subscriber.list_pushes()) == 4


async def test_retry_sends_the_same_message_and_collapse_id(
    subscriber, pending_push, run_due_tasks
):
    await run_due_tasks(FIRST_RETRY_DELAY)
    await run_due_tasks(timedelta(hours=1))

    assert await subscriber.list_pushes() == [pending_push]


async def test_push_outlasts_a_provider_outage_of_hours(
    subscriber, pending_push, run_due_tasks, push_sender
):
    push_sender.failures = [PushResult(PushOutcome.RETRY_LATER)] * 10

    for _ in range(11):
        await run_due_tasks(timedelta(hours=1))

    assert await subscriber.list_pushes() == [pending_push]


async def test_retry_waits_for_the_delay_that_the_provider_asks_for(
    pending_push, run_due_tasks, push_sender
):
    push_sender.failures = [PushResult(PushOutcome.RETRY_LATER, retry_after=timedelta(minutes=15))]
    await run_due_tasks(FIRST_RETRY_DELAY)

    await run_due_tasks(timedelta(minutes=14))

    assert len(push_sender.attempts) == 1


async def test_unsent_push_is_retried_after_midnight(subscriber, pending_push, run_due_tasks):
    await run_due_tasks(timedelta(hours=19))

    assert await subscriber.list_pushes() == [pending_push]


async def test_unsent_push_expires_when_the_next_run_starts(
    pending_push, run_daily_job, push_sender
):
    await run_daily_job()

    assert push_sender.attempts == []


async def test_turning_notifications_off_cancels_an_unsent_push(
    subscriber, pending_push, run_due_tasks, push_sender
):
    await subscriber.save_target(push=None)

    await run_due_tasks(FIRST_RETRY_DELAY)

    assert push_sender.attempts == []


async def test_changed_plate_cancels_an_unsent_push(
    subscriber, pending_push, run_due_tasks, push_sender
):
    subscriber.plate = "T777777C"
    await subscriber.save_target()

    await run_due_tasks(FIRST_RETRY_DELAY)

    assert push_sender.attempts == []


async def test_push_in_flight_is_not_sent_by_a_second_worker(
    pending_push, run_due_tasks, push_sender
):
    push_sender.on_next_send = run_due_tasks

    await run_due_tasks(FIRST_RETRY_DELAY)

    assert push_sender.attempts == [pending_push]


async def test_push_of_a_cancelled_delivery_is_sent_after_its_lease(
    subscriber, pending_push, run_due_tasks, push_sender
):
    async def cancel_delivery():
        delivery.cancel()
        await asyncio.Event().wait()

    push_sender.on_next_send = cancel_delivery
    delivery = asyncio.create_task(run_due_tasks(FIRST_RETRY_DELAY))
    await asyncio.wait([delivery])

    await run_due_tasks(LEASE_DURATION)

    assert await subscriber.list_pushes() == [pending_push]


async def test_rejected_push_is_not_retried(pending_push, run_due_tasks, push_sender):
    push_sender.failures = [PushResult(PushOutcome.REJECTED)]

    await run_due_tasks(FIRST_RETRY_DELAY)
    await run_due_tasks(timedelta(hours=1))

    assert len(push_sender.attempts) == 1


async def test_dead_token_gets_no_further_push(subscriber, run_daily_job, push_sender):
    push_sender.failures = [PushResult(PushOutcome.DEAD_TOKEN)]

    for _ in range(2):
        subscriber.add_ticket()
        await run_daily_job()

    assert len(push_sender.attempts) == 1


async def test_token_saved_during_a_send_to_a_dead_token_is_kept(
    subscriber, run_daily_job, push_sender
):
    push_sender.failures = [PushResult(PushOutcome.DEAD_TOKEN)]
    push_sender.on_next_send = lambda: subscriber.save_target(
        push={"token": "new-token", "platform": "android"}
    )

    for _ in range(2):
        subscriber.add_ticket()
        await run_daily_job()

    assert [push.token for push in push_sender.attempts] == [subscriber.push_token, "new-token"]
