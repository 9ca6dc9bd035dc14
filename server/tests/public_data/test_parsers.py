from datetime import date

import pytest

from rooflight.public_data.soda.applications import parse_application
from rooflight.public_data.soda.drivers import parse_driver
from rooflight.public_data.soda.fields import parse_cents, parse_date, parse_time
from rooflight.public_data.soda.tickets import parse_ticket
from rooflight.public_data.soda.violations import parse_violation


@pytest.mark.parametrize(
    ("text", "expected_date"),
    [
        ("05/02/2024", date(2024, 5, 2)),
        ("2024-05-02", date(2024, 5, 2)),
        ("2024-05-02T17:00:01.000", date(2024, 5, 2)),
        ("51/71/2004", None),
        ("29/06/2014", None),
        ("2024-05-0", None),
        ("12/31/9999", None),
        ("Not Applicable", None),
    ],
)
def test_date_is_read_in_both_orders_or_is_null(text, expected_date):
    assert parse_date(text) == expected_date


@pytest.mark.parametrize(
    ("text", "expected_time"),
    [
        ("02:45P", "14:45"),
        ("08:05A", "08:05"),
        ("00:47A", "00:47"),
        ("12:10A", "00:10"),
        ("12:10P", "12:10"),
        ("17:30", "17:30"),
        ("01:38", None),
        ("17:30A", None),
        ("85:61P", None),
    ],
)
def test_time_is_converted_to_24_hours_unless_ambiguous(text, expected_time):
    assert parse_time(text) == expected_time


@pytest.mark.parametrize(
    ("text", "expected_cents"),
    [
        ("115", 11_500),
        ("60.4", 6_040),
        ("1.15", 115),
        (".5", 50),
        ("0", 0),
        ("", None),
        ("NaN", None),
        ("1e999", None),
        ("9" * 30, None),
    ],
)
def test_amount_is_exact_cents_or_null(text, expected_cents):
    assert parse_cents(text) == expected_cents


@pytest.mark.parametrize(
    ("description", "expected_violation"),
    [
        ("PHTO SCHOOL ZN SPEED VIOLATION", ("speedCamera", True, None)),
        ("FAILURE TO STOP AT RED LIGHT", ("redLightCamera", True, None)),
        ("BUS LANE VIOLATION", ("busLaneCamera", True, None)),
        ("MOBILE BUS LANE VIOLATION", ("busLaneCamera", True, None)),
        ("MTA CAMERA VIOLATION - DOUBLE PARKING", ("doubleParkingCamera", True, None)),
        ("WEIGH IN MOTION VIOLATION", ("overweightCamera", True, None)),
        ("NO STANDING-BUS LANE", ("busLane", False, None)),
        ("No Parking - Street Cleaning", ("streetCleaning", False, None)),
        ("NOISE  CAMERA", ("other", True, "Noise camera")),
        ("MISCELLANEOUS", ("other", False, "Miscellaneous")),
        ("", ("other", False, None)),
    ],
)
def test_description_gives_the_code_and_the_ticket_type(description, expected_violation):
    assert parse_violation(description) == expected_violation


@pytest.mark.parametrize(
    ("counties", "expected_borough"),
    [
        (["NY", "MN"], "manhattan"),
        (["K", "BK"], "brooklyn"),
        (["Q", "QN"], "queens"),
        (["BX", "Bronx"], "bronx"),
        (["R", "ST"], "statenIsland"),
        (["", "XX"], None),
    ],
)
def test_county_spellings_give_one_borough(counties, expected_borough):
    assert {parse_ticket({"county": county}).borough for county in counties} == {expected_borough}


@pytest.mark.parametrize(
    ("value", "expected_status"),
    [
        ("APPEAL REMANDED", "pending"),
        ("HEARING HELD-GUILTY", "upheld"),
        ("HEARING HELD-GUILTY REDUCTION", "reduced"),
        ("HEARING HELD-NOT GUILTY", "dismissed"),
        ("HEARING HELD-REINSTATEMENT", "reinstated"),
        ("MEDIATION", "other"),
        (None, None),
    ],
)
def test_violation_status_gives_the_dispute_status(value, expected_status):
    assert parse_ticket({"violation_status": value}).dispute_status == expected_status


@pytest.mark.parametrize(
    ("value", "expected_agency"),
    [("TRAFFIC", "trafficEnforcement"), ("CON RAIL", "other"), (None, None)],
)
def test_issuing_agency_gives_a_code(value, expected_agency):
    assert parse_ticket({"issuing_agency": value}).agency == expected_agency


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("CHEN,WEI", "Wei C."),
        ("DE LA CRUZ, ANA MARIA,J", "Ana Maria D."),
        ("KHAN,,ALI,", "Ali K."),
        ("KHAN", None),
    ],
)
def test_name_never_shows_the_last_name(name, expected_name):
    assert parse_driver({"name": name}).display_name == expected_name


@pytest.mark.parametrize(
    ("phrase", "expected_codes"),
    [
        ("Not Applicable", []),
        ("Fingerprints needed", ["fingerprints"]),
        ("Copy of DMV license needed", ["dmvLicenseCopy"]),
        ("Fingerprints needed; Copy of DMV license needed", ["fingerprints", "dmvLicenseCopy"]),
        ("Fingerprints & other items needed.", ["fingerprints", "otherItems"]),
        ("Copy of DMV license & other items.", ["dmvLicenseCopy", "otherItems"]),
        ("Fingerprints, copy of DMV lic, other.", ["fingerprints", "dmvLicenseCopy", "otherItems"]),
        ("Open items needed.", ["otherItems"]),
    ],
)
def test_other_requirements_become_checklist_items(phrase, expected_codes):
    requirements = parse_application({"other_requirements": phrase}).requirements

    assert [item.code for item in requirements if item.status == "needed"] == expected_codes


def test_checklist_omits_only_requirements_that_do_not_apply():
    row = {
        "drug_test": "Complete",
        "wav_course": "Not Applicable",
        "defensive_driving": "Needed",
        "driver_exam": "Scheduled",
    }

    assert {item.code: item.status for item in parse_application(row).requirements} == {
        "drugTest": "complete",
        "defensiveDriving": "needed",
        "driverExam": "unknown",
        "medicalForm": "unknown",
    }
