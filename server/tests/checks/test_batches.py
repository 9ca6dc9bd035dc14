import asyncio

from dev.source.rows import build_vin
from dev.source.server import Fault
from rooflight.checks.evaluation import BACKGROUND_LIMITS
from rooflight.public_data.soda import reader
from rooflight.public_data.soda.datasets import TICKETS
from rooflight.public_data.soda.tickets import PLATES_PER_REQUEST
from rooflight.public_data.sources import MAX_TICKETS_PER_PLATE, RowLimitError, SourceError


def build_tickets_body(plate):
    return {"kind": "tickets", "plate": plate, "state": "NY"}


async def test_outcomes_follow_the_order_of_mixed_and_repeated_requests(run_checks):
    driver = {"kind": "driver", "license_number": "5800001"}

    results = await run_checks([build_tickets_body("BB"), driver, build_tickets_body("AA"), driver])

    assert [result.query_key for result in results] == [
        "tickets:BB:NY",
        "driver:5800001",
        "tickets:AA:NY",
        "driver:5800001",
    ]


async def test_each_plate_of_a_large_batch_gets_its_own_tickets(source, factory, run_checks):
    fines = range(1, 401)
    source.tables[TICKETS].set_rows(factory.build_ticket(f"T{fine}", fine=fine) for fine in fines)

    results = await run_checks([build_tickets_body(f"T{fine}") for fine in fines])

    assert [result.total_due_cents for result in results] == [fine * 100 for fine in fines]


async def test_plates_share_requests_and_one_health_query(source, run_checks):
    await run_checks([build_tickets_body(f"T{index}") for index in range(PLATES_PER_REQUEST * 3)])

    assert source.request_count == 3 + 1


async def test_concurrent_checks_share_one_health_query(source, run_check):
    await asyncio.gather(*(run_check(build_tickets_body(f"T{index}")) for index in range(10)))

    assert source.request_count == 10 + 1


async def test_longest_keys_fit_the_url_limit_of_the_source(run_checks):
    # The stand-in's server rejects a request line of more than 8,190 bytes.
    applications = [
        {"kind": "application", "application_number": f"9{index:019}"} for index in range(600)
    ]
    vehicles = [
        {
            "kind": "vehicle",
            "vehicle_license": f"5{index:07}",
            "last_vin": build_vin(str(index))[1:],
        }
        for index in range(600)
    ]

    application_results = await run_checks(applications, BACKGROUND_LIMITS)
    vehicle_results = await run_checks(vehicles, BACKGROUND_LIMITS)

    assert {result.status for result in application_results} == {"notFound"}
    assert {result.dmv_signal.status for result in vehicle_results} == {"notFound"}


async def test_failing_dataset_fails_only_its_own_checks(source, run_checks):
    source.list_driver("5800001")
    source.fault = Fault(dataset=TICKETS)

    tickets, driver = await run_checks(
        [build_tickets_body("AA"), {"kind": "driver", "license_number": "5800001"}]
    )

    assert (type(tickets), driver.status) == (SourceError, "ok")


async def test_plate_over_the_ticket_limit_fails_alone(source, factory, run_checks):
    excess_rows = [factory.build_ticket("AA")] * (MAX_TICKETS_PER_PLATE + 1)
    source.tables[TICKETS].set_rows([*excess_rows, factory.build_ticket("BB")])

    refused, other = await run_checks(map(build_tickets_body, ["AA", "BB"]), BACKGROUND_LIMITS)

    assert (type(refused), other.total_due_cents) == (RowLimitError, 11_500)


async def test_plate_at_the_ticket_limit_is_answered(source, factory, run_checks):
    source.tables[TICKETS].set_rows([factory.build_ticket("AA")] * MAX_TICKETS_PER_PLATE)

    [result] = await run_checks([build_tickets_body("AA")], BACKGROUND_LIMITS)

    assert result.flags == ["balanceDue"]


async def test_long_history_takes_one_request_beside_the_health_query(source, factory, run_check):
    ticket = factory.build_ticket("AA")
    source.tables[TICKETS].set_rows(
        ticket | {"summons_number": str(index)} for index in range(10_000)
    )

    result = await run_check(build_tickets_body("AA"))

    assert (result.open_ticket_count, source.request_count) == (10_000, 1 + 1)


async def test_chunk_over_its_row_limit_fails_only_its_largest_plate(
    source, factory, run_checks, monkeypatch
):
    monkeypatch.setattr(reader, "MAX_ROWS_PER_CHUNK", 4)
    source.tables[TICKETS].set_rows(map(factory.build_ticket, ["AA"] * 3 + ["BB"] * 2))

    failed, other = await run_checks(map(build_tickets_body, ["AA", "BB"]))

    assert (type(failed), other.open_ticket_count) == (SourceError, 2)
