from datetime import date

import pytest

from dev.source.server import Fault
from rooflight.public_data.soda.datasets import (
    FHV_VEHICLES,
    GREEN_CAB_PERMITS,
    INACTIVE_MEDALLIONS,
    MEDALLIONS,
)
from rooflight.public_data.sources import SourceError

PLATE = "T123456C"
BODY = {"kind": "vehicle", "plate": PLATE, "state": "NY"}


@pytest.fixture
def add_vehicle(source, factory):
    return lambda plate=PLATE, **columns: source.tables[FHV_VEHICLES].add_rows(
        factory.build_fhv_vehicle(plate, **columns)
    )


@pytest.fixture
def add_permit(source, factory):
    return lambda plate=PLATE, **columns: source.tables[GREEN_CAB_PERMITS].add_rows(
        factory.build_permit("AA105", plate, **columns)
    )


@pytest.fixture
def add_medallion(source, factory):
    return lambda dataset, plate="Y100001C", **columns: source.tables[dataset].add_rows(
        factory.build_medallion("7A21", plate, **columns)
    )


@pytest.mark.parametrize("plate", [PLATE, "GO", "LIMOKING"])
async def test_listed_plate_is_ok(add_vehicle, run_check, plate):
    add_vehicle(plate)

    result = await run_check(BODY, plate=plate)

    assert (result.status, result.vehicle.plate, result.vehicle.model_year) == ("ok", plate, 2022)


@pytest.mark.parametrize(
    ("base_type", "expected_class"),
    [
        ("BLACK CAR", "blackCar"),
        ("Black-Car", "blackCar"),
        ("LIVERY", "livery"),
        ("LUXURY", "luxury"),
        ("HIGH VOLUME", "otherForHire"),
    ],
)
async def test_class_survives_spelling_drift(add_vehicle, run_check, base_type, expected_class):
    add_vehicle(base_type=base_type)

    assert (await run_check(BODY)).vehicle.vehicle_class == expected_class


async def test_vehicle_listed_without_a_plate_is_found_by_its_license(add_vehicle, run_check):
    add_vehicle(None, vehicle_license_number="C12345")

    assert (await run_check(BODY, vehicle_license="C12345")).status == "ok"


@pytest.mark.parametrize(("plate", "vehicle_license"), [(PLATE, "C99999"), ("T999999C", "C12345")])
async def test_plate_and_license_of_different_records_are_flagged(
    add_vehicle, run_check, plate, vehicle_license
):
    add_vehicle(vehicle_license_number="C12345")

    result = await run_check(BODY, plate=plate, vehicle_license=vehicle_license)

    assert result.flags == ["identifierMismatch"]


async def test_plate_of_another_state_does_not_match_a_new_york_vehicle(add_vehicle, run_check):
    add_vehicle()

    assert (await run_check(BODY, state="NJ")).status == "notFound"


async def test_vehicle_that_left_the_list_is_an_issue(run_check):
    result = await run_check(BODY, was_listed=True)

    assert (result.flags, result.last_seen.was_listed) == (["noLongerListed"], True)


@pytest.mark.parametrize("dataset", [FHV_VEHICLES, MEDALLIONS, GREEN_CAB_PERMITS])
async def test_absence_needs_an_answer_from_every_list(source, run_check, dataset):
    source.fault = Fault(dataset=dataset)

    assert isinstance(await run_check(BODY, plate="LIMOKING", was_listed=True), SourceError)


@pytest.mark.parametrize("vehicle_license", [None, "5900001", "C12345"])
async def test_delisted_for_hire_vehicle_is_reported_while_the_medallion_list_fails(
    source, run_check, vehicle_license
):
    source.fault = Fault(dataset=MEDALLIONS)

    result = await run_check(BODY, vehicle_license=vehicle_license, was_listed=True)

    assert result.flags == ["noLongerListed"]


@pytest.mark.parametrize(("days_left", "expected_flags"), [(0, []), (-1, ["expired"])])
async def test_license_is_valid_through_its_expiration_date(
    add_vehicle, factory, run_check, days_left, expected_flags
):
    add_vehicle(expiration_date=factory.format_timestamp(days_left))

    assert (await run_check(BODY)).flags == expected_flags


async def test_status_other_than_active_is_an_issue(add_vehicle, run_check):
    add_vehicle(active="NO")

    assert (await run_check(BODY)).flags == ["notActive"]


@pytest.mark.parametrize(
    "fields",
    [
        {"plate": "7A21"},
        {"plate": "Y100001C"},
        {"plate": None, "vehicle_license": "7A21"},
        {"plate": "Y100001C", "vehicle_license": "7A21"},
    ],
)
async def test_yellow_cab_is_found_by_medallion_or_plate(add_medallion, run_check, fields):
    add_medallion(MEDALLIONS)

    result = await run_check(BODY, **fields)

    assert (result.status, result.vehicle.vehicle_class) == ("ok", "yellowCab")


@pytest.mark.parametrize(
    ("value", "expected_date"), [("05/31/2099", date(2099, 5, 31)), ("MEDALLION", None)]
)
async def test_medallion_expiration_is_in_the_type_column(
    add_medallion, run_check, value, expected_date
):
    add_medallion(MEDALLIONS, type=value)

    assert (await run_check(BODY, plate="7A21")).vehicle.expiration_date == expected_date


async def test_newest_medallion_row_counts(add_medallion, factory, run_check):
    for plate, day in [("7A21A", -3), ("Y100001C", -1), ("7A21B", -2)]:
        add_medallion(MEDALLIONS, plate, last_updated_date=factory.format_timestamp(day))

    assert (await run_check(BODY, plate="7A21")).vehicle.plate == "Y100001C"


@pytest.mark.parametrize("dataset", [MEDALLIONS, INACTIVE_MEDALLIONS])
async def test_medallion_row_of_a_past_upload_is_ignored(add_medallion, run_check, dataset):
    add_medallion(dataset, last_updated_date="2014-01-02T00:00:00.000")

    assert (await run_check(BODY, plate="7A21")).status == "notFound"


@pytest.mark.parametrize(
    ("columns", "expected_status"),
    [
        ({"current_status": "SUS"}, "suspended"),
        ({"current_status": "STO"}, "inStorage"),
        ({"current_status": "CUR", "suspension_date": "2026-01-02T00:00:00.000"}, "suspended"),
        ({"current_status": "XYZ"}, "inactive"),
    ],
)
async def test_inactive_medallion_is_an_issue(add_medallion, run_check, columns, expected_status):
    add_medallion(INACTIVE_MEDALLIONS, **columns)

    result = await run_check(BODY, plate="7A21")

    assert (result.flags, result.vehicle.license_status) == (["notActive"], expected_status)


@pytest.mark.parametrize("fields", [{}, {"plate": None, "vehicle_license": "AA105"}])
async def test_green_cab_has_its_permit_expiration(add_vehicle, add_permit, run_check, fields):
    add_vehicle(permit_license_number="AA105")
    add_permit(license_type="06/12/2099")

    result = await run_check(BODY, **fields)

    assert (result.status, result.vehicle.vehicle_class) == ("ok", "greenCab")
    assert result.vehicle.permit.expiration_date == date(2099, 6, 12)


@pytest.mark.parametrize(
    ("columns", "expected_flag"),
    [
        ({"plate": None, "license_status": None, "active": "NO"}, "permitNotActive"),
        ({"suspension_reason": "A,C"}, "permitNotActive"),
        ({"license_type": "01/02/2020"}, "permitExpired"),
    ],
)
async def test_green_cab_needs_a_valid_permit(
    add_vehicle, add_permit, run_check, columns, expected_flag
):
    add_vehicle(permit_license_number="AA105")
    add_permit(**columns)

    assert (await run_check(BODY)).flags == [expected_flag]


async def test_green_cab_needs_a_listed_vehicle_license(add_permit, run_check):
    add_permit(license_status="C12345")

    result = await run_check(BODY)

    assert (result.flags, result.vehicle.license_status) == (["notActive"], "notListed")
    assert (result.vehicle.license_number, result.vehicle.model_year) == ("C12345", 2022)


async def test_permit_leads_to_an_fhv_row_that_omits_it(add_vehicle, add_permit, run_check):
    add_vehicle(vehicle_license_number="C12345")
    add_permit(license_status="C12345")

    result = await run_check(BODY, plate=None, vehicle_license="AA105")

    assert (result.status, result.vehicle.vehicle_class) == ("ok", "greenCab")


async def test_permit_that_moved_to_another_vehicle_is_ignored(add_vehicle, add_permit, run_check):
    add_vehicle(permit_license_number="AA105")
    add_permit("T999999C", license_status="C99999")

    assert (await run_check(BODY)).vehicle.vehicle_class == "blackCar"


async def test_green_cab_is_not_ok_while_the_permit_list_fails(source, add_vehicle, run_check):
    add_vehicle(permit_license_number="AA105")
    source.fault = Fault(dataset=GREEN_CAB_PERMITS)

    assert isinstance(await run_check(BODY), SourceError)
