from datetime import timedelta

import pytest

from dev.source.rows import build_vin
from dev.source.server import Fault
from rooflight.monitoring.daily_run import RETRY_DELAY
from rooflight.public_data.soda import datasets

LICENSE_LISTS = (*datasets.DRIVER_LISTS, datasets.FHV_VEHICLES)


async def test_empty_lists_create_no_alert(subscriber, run_daily_job, source):
    for dataset in LICENSE_LISTS:
        source.tables[dataset].set_rows([])

    await run_daily_job()

    assert await subscriber.list_alerts() == []


async def test_absence_from_a_stale_list_alerts_only_once_the_list_is_current(
    subscriber, run_daily_job, source
):
    subscriber.delist_driver()
    for dataset in LICENSE_LISTS:
        source.tables[dataset].age_days = 6
    await run_daily_job()
    alerts_while_stale = await subscriber.list_alerts()
    for dataset in LICENSE_LISTS:
        source.tables[dataset].age_days = 1
    await run_daily_job()

    assert alerts_while_stale == []
    assert await subscriber.list_alert_kinds() == ["statusIssue"]


async def test_source_error_keeps_the_results_and_the_last_run_time(
    subscriber, run_daily_job, source
):
    await run_daily_job()
    expected = await subscriber.get_latest_checks()
    source.fault = Fault()

    await run_daily_job()

    assert await subscriber.get_latest_checks() == expected


async def test_failure_on_the_second_page_delays_the_alert_to_the_retry(
    new_subscriber, run_daily_job, run_due_tasks, source, small_page_size
):
    source.tables[datasets.TICKETS].add_rows(
        *(source.row_factory.build_ticket(new_subscriber.plate) for _ in range(small_page_size + 1))
    )
    await new_subscriber.save_target()
    ticket = new_subscriber.add_ticket()
    source.fault = Fault(min_offset=1)

    await run_daily_job()
    result_after_failure = await new_subscriber.get_latest_result("tickets")
    source.fault = None
    await run_due_tasks(RETRY_DELAY)

    assert result_after_failure["openTicketCount"] == small_page_size + 1
    [alert] = await new_subscriber.list_alerts()
    assert alert["summonsNumber"] == ticket["summons_number"]


async def test_throttled_request_is_repeated_within_the_batch(subscriber, run_daily_job, source):
    subscriber.add_ticket()
    source.fault = Fault(dataset=datasets.TICKETS, status=429, remaining_count=2)

    await run_daily_job()

    assert await subscriber.list_alert_kinds() == ["ticketNew"]


async def test_failing_dataset_does_not_delay_the_other_checks(subscriber, run_daily_job, source):
    subscriber.delist_driver()
    source.fault = Fault(dataset=datasets.TICKETS)

    await run_daily_job()

    assert len(await subscriber.list_pushes()) == 1


async def test_retry_repeats_only_the_failed_check(
    subscriber, run_daily_job, run_due_tasks, source
):
    source.fault = Fault(dataset=datasets.TICKETS)
    await run_daily_job()
    source.fault = None
    source.requests.clear()

    await run_due_tasks(RETRY_DELAY)

    assert {request.dataset for request in source.requests} == {datasets.TICKETS}


@pytest.mark.parametrize(("elapsed_minutes", "is_retried"), [(89, True), (90, False)])
async def test_failed_target_is_retried_until_0700(
    subscriber, run_daily_job, run_due_tasks, source, elapsed_minutes, is_retried
):
    source.fault = Fault()
    await run_daily_job()
    source.fault = None

    await run_due_tasks(timedelta(minutes=elapsed_minutes))

    assert ((await subscriber.get_latest_checks())["lastRunAt"] is not None) == is_retried


async def test_dmv_outage_does_not_repeat_a_dmv_alert(subscriber, run_daily_job, source):
    source.tables[datasets.REGISTRATIONS].update_rows(
        {"suspension_indicator": "Y"}, vin=build_vin(subscriber.plate)
    )

    for fault in (None, Fault(dataset=datasets.REGISTRATIONS), None):
        source.fault = fault
        await run_daily_job()

    assert [alert["flags"] for alert in await subscriber.list_alerts()] == [["dmvSuspended"]]


async def test_older_upload_of_the_ticket_data_creates_no_alert(
    new_subscriber, run_daily_job, source
):
    new_subscriber.add_ticket(payment=115)
    await new_subscriber.save_target()
    table = source.tables[datasets.TICKETS]
    table.update_rows({"payment_amount": "0", "amount_due": "115"}, plate=new_subscriber.plate)
    table.age_days = 3

    await run_daily_job()

    assert await new_subscriber.list_alerts() == []
