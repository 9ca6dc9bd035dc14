import asyncio

import pytest

from dev.source.rows import build_vin
from dev.source.server import Fault, ResponseBarrier
from rooflight.checks import evaluation
from rooflight.public_data.soda.datasets import FHV_VEHICLES, REGISTRATIONS
from rooflight.public_data.sources import LookupLimits

PLATE = "T123456C"
VIN = build_vin(PLATE)
BODY = {"kind": "vehicle", "plate": PLATE, "state": "NY"}


@pytest.fixture(autouse=True)
def vehicles(source, factory):
    source.tables[FHV_VEHICLES].add_rows(factory.build_fhv_vehicle(PLATE))
    return source.tables[FHV_VEHICLES]


@pytest.fixture
def add_registration(source, factory):
    return lambda vin=VIN, **columns: source.tables[REGISTRATIONS].add_rows(
        factory.build_registration(vin, **columns)
    )


async def test_clear_registration_is_ok_with_its_make(add_registration, run_check):
    add_registration(make="TOYOT")

    signal = (await run_check(BODY)).dmv_signal

    assert (signal.status, signal.make) == ("ok", "Toyota")


async def test_signal_has_the_date_of_the_dmv_data(source, add_registration, run_check):
    add_registration()
    source.tables[REGISTRATIONS].age_days = 60

    signal = (await run_check(BODY)).dmv_signal

    assert signal.source_updated_at == source.tables[REGISTRATIONS].get_modified_at()


@pytest.mark.parametrize(
    ("column", "expected_flag"),
    [
        ("suspension_indicator", "dmvSuspended"),
        ("revocation_indicator", "dmvRevoked"),
        ("scofflaw_indicator", "dmvScofflaw"),
    ],
)
async def test_indicator_makes_the_vehicle_an_issue(
    add_registration, run_check, column, expected_flag
):
    add_registration(**{column: "Y"})

    result = await run_check(BODY)

    assert (result.status, result.flags) == ("issue", [expected_flag])


async def test_padded_values_are_read(vehicles, add_registration, run_check):
    vehicles.update_rows({"vehicle_vin_number": "NY12345"}, dmv_license_plate_number=PLATE)
    add_registration("NY12345".ljust(17), make="FORD ", suspension_indicator="Y ")

    signal = (await run_check(BODY)).dmv_signal

    assert (signal.make, signal.flags) == ("Ford", ["dmvSuspended"])


async def test_newest_registration_counts(add_registration, factory, run_check):
    for day, indicator in [(-800, "Y"), (-10, "N"), (-400, "Y")]:
        add_registration(
            reg_valid_date=factory.format_timestamp(day), suspension_indicator=indicator
        )

    assert (await run_check(BODY)).flags == []


@pytest.mark.parametrize(("day", "expected_flags"), [(-20, []), (-21, ["dmvExpired"])])
async def test_expiry_is_flagged_only_before_the_data_date(
    source, add_registration, factory, run_check, day, expected_flags
):
    source.tables[REGISTRATIONS].age_days = 20
    add_registration(reg_expiration_date=factory.format_timestamp(day))

    assert (await run_check(BODY)).flags == expected_flags


async def test_last_known_vin_is_used_after_the_vehicle_leaves_the_list(
    vehicles, add_registration, run_check
):
    listed = await run_check(BODY)
    vehicles.remove_rows(dmv_license_plate_number=PLATE)
    add_registration(suspension_indicator="Y")

    result = await run_check(BODY, **dict(listed.last_seen))

    assert result.flags == ["noLongerListed", "dmvSuspended"]


async def test_vehicle_without_a_vin_has_no_signal(vehicles, run_check):
    vehicles.update_rows({"vehicle_vin_number": None}, dmv_license_plate_number=PLATE)

    assert (await run_check(BODY)).dmv_signal is None


async def test_unregistered_vin_is_not_found(run_check):
    assert (await run_check(BODY)).dmv_signal.status == "notFound"


async def test_unreadable_indicator_is_not_reported_as_clear(add_registration, run_check):
    add_registration(suspension_indicator=None)

    assert (await run_check(BODY)).dmv_signal.status == "error"


async def test_vehicle_result_arrives_when_dmv_data_is_stale(source, add_registration, run_check):
    add_registration()
    source.tables[REGISTRATIONS].age_days = 61

    result = await run_check(BODY)

    assert (result.status, result.dmv_signal.status) == ("ok", "error")


async def test_vehicle_result_arrives_when_dmv_times_out(source, run_checks, monkeypatch):
    monkeypatch.setattr(evaluation, "DMV_TIMEOUT_SECONDS", 0.05)
    source.barrier = ResponseBarrier(REGISTRATIONS)
    limits = LookupLimits(timeout_seconds=3600, max_concurrent_requests=8)

    [result] = await asyncio.wait_for(run_checks([BODY], limits), timeout=60)

    assert (result.status, result.dmv_signal.status) == ("ok", "error")


async def test_earlier_signal_stays_while_dmv_fails(source, add_registration, run_check):
    add_registration(suspension_indicator="Y")
    flagged = await run_check(BODY)
    source.fault = Fault(dataset=REGISTRATIONS)

    first_failure = await run_check(BODY, **dict(flagged.last_seen))
    second_failure = await run_check(BODY, **dict(first_failure.last_seen))

    assert (second_failure.flags, second_failure.dmv_signal.status) == (["dmvSuspended"], "error")


async def test_earlier_signal_of_another_vin_is_dropped(source, run_check):
    source.fault = Fault(dataset=REGISTRATIONS)

    result = await run_check(BODY, last_vin=build_vin("OLD"), last_dmv_flags=["dmvSuspended"])

    assert result.flags == []
