import asyncio
from datetime import datetime, timedelta

import pytest
from sqlalchemy import text

from rooflight.checks.evaluation import INTERACTIVE_LIMITS
from rooflight.monitoring.checking import run_checks
from rooflight.monitoring.models import Snapshot
from rooflight.monitoring.snapshots import list_checks

COUNT_LOCK_WAITS = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture
async def alerts(subscriber):
    for _ in range(3):
        subscriber.add_ticket()
    await subscriber.run_manual_check("tickets")
    return await subscriber.list_alerts()


async def fetch_page(subscriber, **parameters):
    return await subscriber.fetch_json("GET", "/alerts", params=parameters)


async def test_pages_hold_every_alert_once(subscriber, alerts):
    first_page = await fetch_page(subscriber, limit=2)
    second_page = await fetch_page(subscriber, limit=2, since=first_page["cursor"])

    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)
    assert first_page["alerts"] + second_page["alerts"] == alerts


async def test_empty_page_keeps_the_cursor(subscriber, alerts):
    cursor = (await fetch_page(subscriber))["cursor"]

    page = await fetch_page(subscriber, since=cursor)

    assert page == {"alerts": [], "cursor": cursor, "hasMore": False}


async def test_cursor_does_not_skip_an_alert_that_commits_late(
    subscriber, pause_before_call, resources
):
    subscriber.add_ticket()
    subscriber.delist_driver()
    [check] = await list_checks(resources, Snapshot.kind == "tickets")
    slow_transaction = run_checks(resources, [check], INTERACTIVE_LIMITS, should_push=True)

    async with pause_before_call("add_pushes", slow_transaction):
        later_transaction = asyncio.create_task(subscriber.run_manual_check("driver"))
        async with resources.autocommit_engine.connect() as connection:
            while not (later_transaction.done() or await connection.scalar(COUNT_LOCK_WAITS)):
                pass
        first_page = await fetch_page(subscriber)
    await later_transaction
    second_page = await fetch_page(subscriber, since=first_page["cursor"])

    kinds = [alert["kind"] for alert in first_page["alerts"] + second_page["alerts"]]
    assert kinds == ["ticketNew", "statusIssue"]


@pytest.mark.parametrize(
    "parameters", [{"since": -1}, {"since": 2**63}, {"since": "x"}, {"limit": 0}, {"limit": 501}]
)
async def test_invalid_page_parameter_is_rejected(device_client, parameters):
    assert (await device_client.get("/alerts", params=parameters)).status_code == 422


async def test_read_time_is_set_once_and_only_on_that_alert(subscriber, alerts, clock):
    first_read_at = clock.current_time

    for _ in range(2):
        response = await subscriber.send_request("POST", f"/alerts/{alerts[0]['id']}/read")
        assert response.status_code == 204
        clock.advance_time(timedelta(hours=1))

    read_alert, *other_alerts = await subscriber.list_alerts()
    assert datetime.fromisoformat(read_alert["readAt"]) == first_read_at
    assert other_alerts == alerts[1:]


async def test_device_cannot_list_the_alerts_of_another(device_client, alerts):
    assert (await device_client.get("/alerts")).json()["alerts"] == []


async def test_device_cannot_mark_the_alert_of_another(device_client, subscriber, alerts):
    response = await device_client.post(f"/alerts/{alerts[0]['id']}/read")

    assert response.status_code == 404
    assert await subscriber.list_alerts() == alerts
