from datetime import datetime, timedelta

import pytest
from sqlalchemy import func, select

from dev.source.server import Fault
from rooflight.monitoring.baselines import BASELINE_RETRY_DELAY, retry_baselines
from rooflight.public_data.soda import datasets


async def test_free_device_cannot_save_a_target(device_client):
    response = await device_client.post(
        "/targets", json={"checks": [], "language": "en", "push": None}
    )

    assert (response.status_code, response.json()["code"]) == (403, "proRequired")


async def test_free_device_cannot_read_latest_checks(device_client):
    response = await device_client.get("/checks/latest")

    assert (response.status_code, response.json()["code"]) == (403, "proRequired")


async def test_device_without_a_target_gets_404_for_latest_checks(subscriber, new_subscriber):
    response = await new_subscriber.send_request("GET", "/checks/latest")

    assert response.status_code == 404


async def test_saving_a_target_returns_the_baseline_of_each_check(new_subscriber):
    latest = await new_subscriber.save_target()

    assert {result["kind"]: result["status"] for result in latest["results"]} == {
        "driver": "ok",
        "vehicle": "ok",
        "tickets": "ok",
        "application": "ok",
    }


async def test_stored_result_equals_the_result_of_the_check(subscriber):
    subscriber.add_boot_risk()

    result = await subscriber.run_manual_check("tickets")

    assert await subscriber.get_latest_result("tickets") | {"id": result["id"]} == result


async def test_baseline_with_a_balance_creates_no_alert(new_subscriber, run_daily_job):
    new_subscriber.add_ticket()

    await new_subscriber.save_target()
    await run_daily_job()

    assert await new_subscriber.list_alerts() == []


async def test_issue_in_the_baseline_creates_one_alert(new_subscriber, run_daily_job):
    new_subscriber.add_boot_risk()

    await new_subscriber.save_target()
    await new_subscriber.save_target()
    await run_daily_job()

    [alert] = await new_subscriber.list_alerts()
    assert (alert["kind"], alert["flags"]) == ("statusIssue", ["bootRisk"])


async def test_baseline_uses_the_listing_that_the_app_last_saw(new_subscriber):
    new_subscriber.delist_driver()

    await new_subscriber.save_target(
        checks=[new_subscriber.build_check("driver") | {"wasListed": True}]
    )

    [alert] = await new_subscriber.list_alerts()
    assert alert["flags"] == ["noLongerListed"]


async def test_saving_again_keeps_the_stored_listing(subscriber, run_daily_job):
    await subscriber.save_target(checks=[subscriber.build_check("driver") | {"wasListed": False}])
    subscriber.delist_driver()

    await run_daily_job()

    assert await subscriber.list_alert_kinds() == ["statusIssue"]


async def test_saving_unchanged_identifiers_sends_no_source_request(subscriber, source):
    source.requests.clear()

    await subscriber.save_target(language="es")

    assert not source.requests


async def test_source_error_omits_only_the_affected_baseline(new_subscriber, source):
    source.fault = Fault(dataset=datasets.TICKETS)

    latest = await new_subscriber.save_target()

    assert {result["kind"] for result in latest["results"]} == {"driver", "vehicle", "application"}


async def test_failed_baseline_is_retried_without_ticket_alerts(
    new_subscriber, source, clock, resources
):
    new_subscriber.add_ticket()
    source.fault = Fault(dataset=datasets.TICKETS)
    await new_subscriber.save_target()
    source.fault = None
    clock.advance_time(BASELINE_RETRY_DELAY)

    await retry_baselines(resources)

    assert (await new_subscriber.get_latest_result("tickets"))["totalDueCents"] == 11_500
    assert await new_subscriber.list_alerts() == []


async def test_changed_plate_takes_a_new_baseline(subscriber, run_daily_job):
    subscriber.plate = "T777777C"
    subscriber.add_ticket()

    await subscriber.save_target()
    await run_daily_job()

    assert (await subscriber.get_latest_result("tickets"))["queryKey"] == "tickets:T777777C:NY"
    assert await subscriber.list_alerts() == []


async def test_only_the_current_plate_alerts_after_a_change(subscriber, run_daily_job):
    subscriber.add_ticket()
    subscriber.plate = "T777777C"
    await subscriber.save_target()
    ticket = subscriber.add_ticket()

    await run_daily_job()

    [alert] = await subscriber.list_alerts()
    assert alert["summonsNumber"] == ticket["summons_number"]


async def test_removed_identifier_has_no_stored_result(subscriber):
    latest = await subscriber.save_target(checks=[subscriber.build_check("driver")])

    assert [result["kind"] for result in latest["results"]] == ["driver"]


async def test_saving_again_keeps_monitored_since(subscriber, clock):
    first_saved_at = clock.current_time
    clock.advance_time(timedelta(hours=1))

    latest = await subscriber.save_target()

    assert datetime.fromisoformat(latest["monitoredSince"]) == first_saved_at


@pytest.mark.parametrize(
    "overrides",
    [
        {"checks": [{"kind": "driver", "licenseNumber": "12"}]},
        {"checks": [{"kind": "driver", "licenseNumber": "5100001"}] * 2},
        {"language": "fr"},
        {"push": {"token": "abc/../def", "platform": "ios"}},
        {"push": {"token": "abc\x00", "platform": "android"}},
        {"push": {"token": "a" * 5000, "platform": "android"}},
    ],
    ids=["license", "duplicate_kind", "language", "token_path", "token_nul", "token_length"],
)
async def test_invalid_target_is_rejected(new_subscriber, overrides):
    response = await new_subscriber.send_request(
        "POST", "/targets", json=new_subscriber.build_target(**overrides)
    )

    assert (response.status_code, response.json()["code"]) == (422, "invalidRequest")


async def test_deleting_a_target_leaves_no_row_of_the_device(
    subscriber, run_daily_job, sync_engine, tables
):
    subscriber.add_ticket()
    await run_daily_job()

    await subscriber.delete_target()

    device_tables = [table for table in tables if table.foreign_keys or table.name == "devices"]
    with sync_engine.connect() as connection:
        row_counts = {
            table.name: connection.scalar(select(func.count()).select_from(table))
            for table in device_tables
        }
    assert row_counts.keys() >= {"devices", "purchases", "targets", "snapshots", "alerts", "pushes"}
    assert set(row_counts.values()) == {0}


async def test_free_device_can_delete_itself(device_client, device):
    first_response = await device_client.delete(f"/targets/{device.id}")
    second_response = await device_client.delete(f"/targets/{device.id}")

    assert (first_response.status_code, second_response.status_code) == (204, 401)


async def test_device_cannot_delete_another_device(device_client, subscriber):
    response = await device_client.delete(f"/targets/{subscriber.device.id}")

    assert response.status_code == 403
    assert await subscriber.get_latest_result("driver") is not None
