from sqlalchemy import event


async def test_manual_check_fills_the_inbox_without_a_push(subscriber, run_daily_job):
    subscriber.add_ticket()

    await subscriber.run_manual_check("tickets")
    await run_daily_job()

    assert await subscriber.list_alert_kinds() == ["ticketNew"]
    assert await subscriber.list_pushes() == []


async def test_manual_check_does_not_repeat_a_daily_alert(subscriber, run_daily_job):
    subscriber.add_ticket()

    await run_daily_job()
    await subscriber.run_manual_check("tickets")

    assert await subscriber.list_alert_kinds() == ["ticketNew"]


async def test_manual_check_uses_the_listing_that_only_the_server_saw(subscriber):
    subscriber.delist_driver()

    result = await subscriber.run_manual_check("driver", wasListed=False)

    assert result["flags"] == ["noLongerListed"]


async def test_manual_check_of_an_unmonitored_plate_is_not_stored(subscriber):
    expected = await subscriber.get_latest_checks()
    subscriber.plate = "T777777C"
    subscriber.add_ticket()

    await subscriber.run_manual_check("tickets")

    assert await subscriber.get_latest_checks() == expected
    assert await subscriber.list_alerts() == []


async def test_free_check_runs_only_the_authentication_query(device_client, resources):
    statements = []
    for engine in (resources.authentication_engine, resources.autocommit_engine):
        event.listen(
            engine.sync_engine,
            "before_cursor_execute",
            lambda statement, **_: statements.append(statement),
            named=True,
        )

    response = await device_client.post(
        "/checks", json={"kind": "tickets", "plate": "T123456C", "state": "NY"}
    )

    assert (response.status_code, len(statements)) == (200, 1)
