import json
from datetime import UTC, date, datetime, time, timedelta

import pytest
from sqlalchemy import update

from dev.source.rows import build_vin
from dev.source.server import Fault
from rooflight.checks import evaluation
from rooflight.clock import NEW_YORK
from rooflight.monitoring import daily_run, recording
from rooflight.monitoring.daily_run import RETRY_DELAY
from rooflight.monitoring.models import Snapshot
from rooflight.monitoring.schedule import get_next_run_start
from rooflight.monitoring.summary import RunSummary, log_run_summary, summarize_run
from rooflight.public_data.soda import datasets
from rooflight.public_data.sources import MAX_TICKETS_PER_PLATE


def count_ticket_lookups(source):
    return sum(
        request.dataset is datasets.TICKETS and "$where" in request.parameters
        for request in source.requests
    )


@pytest.fixture
async def subscribers(create_subscriber):
    """Three targets, each with a summons that is newer than its baseline."""
    subscribers = [await create_subscriber() for _ in range(3)]
    for subscriber in subscribers:
        await subscriber.save_target()
        subscriber.add_ticket()
    return subscribers


async def count_alerts(subscribers):
    return [len(await subscriber.list_alerts()) for subscriber in subscribers]


async def test_new_summons_creates_an_alert_with_its_values(subscriber, run_daily_job):
    ticket = subscriber.add_ticket()

    await run_daily_job()

    [alert] = await subscriber.list_alerts()
    expected = {
        "kind": "ticketNew",
        "checkKind": "tickets",
        "queryKey": f"tickets:{subscriber.plate}:NY",
        "summonsNumber": ticket["summons_number"],
        "violation": "fireHydrant",
        "amountDueCents": 11_500,
    }
    assert alert.items() >= expected.items()


async def test_change_is_not_repeated_on_the_next_day(subscriber, run_daily_job):
    subscriber.add_ticket()

    await run_daily_job()
    await run_daily_job()

    assert await subscriber.list_alert_kinds() == ["ticketNew"]
    assert len(await subscriber.list_pushes()) == 1


async def test_driver_who_leaves_the_list_and_returns_gets_one_alert(
    subscriber, run_daily_job, source
):
    subscriber.delist_driver()
    await run_daily_job()
    await run_daily_job()
    source.list_driver(subscriber.license_number)
    await run_daily_job()

    [alert] = await subscriber.list_alerts()
    assert (alert["checkKind"], alert["flags"]) == ("driver", ["noLongerListed"])
    assert (await subscriber.get_latest_result("driver"))["status"] == "ok"


async def test_driver_who_leaves_the_list_again_gets_another_alert(
    subscriber, run_daily_job, source
):
    subscriber.delist_driver()
    await run_daily_job()
    source.list_driver(subscriber.license_number)
    await run_daily_job()
    subscriber.delist_driver()
    await run_daily_job()

    assert await subscriber.list_alert_kinds() == ["statusIssue", "statusIssue"]


async def test_expiry_that_passes_alerts_although_the_row_is_unchanged(
    new_subscriber, run_daily_job, source
):
    tomorrow = source.row_factory.format_timestamp(1)
    source.list_driver(new_subscriber.license_number, expiration_date=tomorrow)
    await new_subscriber.save_target()

    await run_daily_job()
    alerts_on_expiry_date = await new_subscriber.list_alerts()
    await run_daily_job()

    assert alerts_on_expiry_date == []
    assert [alert["flags"] for alert in await new_subscriber.list_alerts()] == [["expired"]]


async def test_denied_application_alerts(subscriber, run_daily_job):
    subscriber.deny_application()

    await run_daily_job()

    assert [alert["flags"] for alert in await subscriber.list_alerts()] == [["applicationDenied"]]


async def test_delisted_vehicle_is_still_checked_at_the_dmv(subscriber, run_daily_job, source):
    subscriber.delist_vehicle()
    await run_daily_job()
    source.tables[datasets.REGISTRATIONS].update_rows(
        {"suspension_indicator": "Y"}, vin=build_vin(subscriber.plate)
    )
    await run_daily_job()

    alerts = await subscriber.list_alerts()
    assert [alert["flags"] for alert in alerts] == [["noLongerListed"], ["dmvSuspended"]]


async def test_unchanged_results_skip_detection_and_get_the_run_time(
    subscriber, run_daily_job, clock, monkeypatch
):
    monkeypatch.setattr(recording, "detect_changes", lambda *_: pytest.fail("detection ran"))

    await run_daily_job()

    latest = await subscriber.get_latest_checks()
    times = {latest["lastRunAt"], *(result["checkedAt"] for result in latest["results"])}
    assert set(map(datetime.fromisoformat, times)) == {clock.current_time}


@pytest.mark.parametrize(
    "transition_date", [date(2027, 3, 14), date(2027, 11, 7)], ids=["spring", "fall"]
)
async def test_one_run_starts_at_0530_on_each_day_around_a_daylight_saving_change(
    create_subscriber, run_due_tasks, source, clock, transition_date
):
    clock.current_time = datetime.combine(transition_date - timedelta(days=2), time(17), UTC)
    subscriber = await create_subscriber()
    await subscriber.save_target()
    subscriber.add_ticket()

    run_times = []
    for _ in range(3 * 48):
        request_count = source.request_count
        await run_due_tasks(timedelta(minutes=30))
        if source.request_count > request_count:
            run_times.append(clock.current_time)
            subscriber.add_ticket()

    assert run_times == [
        datetime.combine(transition_date + timedelta(days=offset), time(5, 30), NEW_YORK)
        for offset in (-1, 0, 1)
    ]
    assert await subscriber.list_alert_kinds() == ["ticketNew"] * 3
    assert len(await subscriber.list_pushes()) == 3


async def test_run_resumes_after_days_of_downtime(subscriber, run_daily_job, clock):
    subscriber.add_ticket()
    clock.advance_time(timedelta(days=3))

    await run_daily_job()

    assert await subscriber.list_alert_kinds() == ["ticketNew"]


async def test_targets_missed_by_an_overloaded_run_go_first_in_the_next(
    subscribers, resources, settings, clock
):
    settings.daily_batch_size = 1

    for _ in subscribers:
        clock.current_time = get_next_run_start(clock.current_time)
        await daily_run.dispatch_daily_run(resources)
        await daily_run.check_batch(resources)

    assert await count_alerts(subscribers) == [1, 1, 1]


async def test_batch_looks_its_plates_up_in_one_request(subscribers, run_daily_job, source):
    source.requests.clear()

    await run_daily_job()

    assert count_ticket_lookups(source) == 1


async def test_run_continues_past_the_dispatched_batches(
    subscribers, run_daily_job, settings, monkeypatch
):
    settings.daily_batch_size = 1
    monkeypatch.setattr(daily_run, "MAX_BATCHES_PER_DISPATCH", 1)

    await run_daily_job()

    assert await count_alerts(subscribers) == [1, 1, 1]


async def test_large_snapshots_shorten_a_batch(subscribers, run_daily_job, source, monkeypatch):
    monkeypatch.setattr(daily_run, "MAX_BATCH_CONTENT_BYTES", 1)
    source.requests.clear()

    await run_daily_job()

    assert count_ticket_lookups(source) == 3


async def test_unreadable_stored_request_fails_only_its_target(
    subscribers, run_daily_job, sync_engine
):
    with sync_engine.begin() as connection:
        connection.execute(
            update(Snapshot)
            .where(Snapshot.device_id == subscribers[1].device.id)
            .values(request_json="{}")
        )

    await run_daily_job()

    assert await count_alerts(subscribers) == [1, 0, 1]
    assert (await subscribers[1].get_latest_checks())["lastRunAt"] is None


async def test_exception_on_one_plate_fails_only_its_target(
    subscribers, run_daily_job, monkeypatch
):
    build_tickets_result = evaluation.build_tickets_result

    def raise_for_one_plate(request, *arguments, **options):
        if request.plate == subscribers[1].plate:
            raise OverflowError
        return build_tickets_result(request, *arguments, **options)

    monkeypatch.setattr(evaluation, "build_tickets_result", raise_for_one_plate)

    await run_daily_job()

    assert await count_alerts(subscribers) == [1, 0, 1]


async def test_plate_over_the_ticket_limit_fails_alone_without_a_retry(
    subscribers, run_daily_job, run_due_tasks, source
):
    ticket = subscribers[1].add_ticket()
    source.tables[datasets.TICKETS].add_rows(*[ticket] * MAX_TICKETS_PER_PLATE)
    await run_daily_job()
    source.requests.clear()

    await run_due_tasks(RETRY_DELAY)

    assert await count_alerts(subscribers) == [1, 0, 1]
    assert not source.requests


async def test_summary_counts_the_outcomes_and_pushes(
    subscribers, run_daily_job, source, resources, clock, purchase_verifier
):
    failing_subscriber, lapsed_subscriber, checked_subscriber = subscribers
    await checked_subscriber.save_target(checks=[checked_subscriber.build_check("tickets")])
    await failing_subscriber.save_target(push=None)
    purchase_verifier.refunded_references.add(str(lapsed_subscriber.device.id))
    clock.advance_time(timedelta(days=30))
    source.fault = Fault(dataset=datasets.APPLICATIONS)

    await run_daily_job()

    assert await summarize_run(resources, clock.current_time) == RunSummary(
        checked_count=1,
        failed_count=1,
        lapsed_count=1,
        unattempted_count=0,
        pushed_count=1,
        pending_push_count=0,
    )


async def test_summary_log_reports_a_run_that_no_worker_started(
    subscriber, resources, clock, log_stream
):
    clock.current_time = get_next_run_start(clock.current_time) + timedelta(hours=2)

    await log_run_summary(resources)

    entry = json.loads(log_stream.getvalue().splitlines()[-1])
    assert (entry["event"], entry["unattempted_count"]) == ("daily_run.summary", 1)
