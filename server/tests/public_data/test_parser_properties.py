from datetime import UTC, date, datetime

from hypothesis import given, settings
from hypothesis import strategies as st

from rooflight.checks.rules.application import build_application_result
from rooflight.checks.rules.common import CheckContext
from rooflight.checks.rules.tickets import build_tickets_result
from rooflight.checks.schemas import (
    ApplicationCheckRequest,
    CheckSource,
    TicketsCheckRequest,
    VehicleCheckRequest,
)
from rooflight.public_data.soda import datasets, vehicle_rows
from rooflight.public_data.soda.applications import parse_application
from rooflight.public_data.soda.drivers import parse_driver
from rooflight.public_data.soda.fields import parse_cents, parse_date
from rooflight.public_data.soda.tickets import parse_ticket
from rooflight.public_data.sources import Lookup

CONTEXT = CheckContext(datetime(2027, 1, 9, 12, tzinfo=UTC), CheckSource.MANUAL)
VALUES = st.one_of(
    st.none(),
    st.integers(),
    st.floats(),
    st.text(max_size=12),
    st.dates().map(date.isoformat),
    st.sampled_from(["12/31/9999", "01/02/2027", "115", "-5", "a\0b,c\0", [], {"url": "x"}]),
)

seeded = settings(derandomize=True, database=None, deadline=None, max_examples=100)


def generate_rows(columns):
    return st.fixed_dictionaries({}, optional=dict.fromkeys(columns, VALUES))


@seeded
@given(generate_rows(datasets.TICKETS.columns))
def test_malformed_fields_never_drop_an_open_ticket(row):
    request = TicketsCheckRequest(kind="tickets", plate="AA", state="NY")
    ticket = parse_ticket(row | {"summons_number": "1", "amount_due": "12.34"})

    result = build_tickets_result(
        request, Lookup([ticket], None), CONTEXT, plate="AA", is_last_known_plate=False
    )

    assert result.total_due_cents == 1234


@seeded
@given(generate_rows(datasets.APPLICATIONS.columns))
def test_malformed_fields_never_fail_an_application(row):
    request = ApplicationCheckRequest(kind="application", application_number="123")
    application = parse_application(row | {"status": "Incomplete"})

    assert build_application_result(request, Lookup(application, None), CONTEXT).status == "ok"


@seeded
@given(generate_rows(datasets.FHV_DRIVERS.columns))
def test_display_name_is_printable(row):
    assert (parse_driver(row).display_name or "").isprintable()


@seeded
@given(
    generate_rows(
        datasets.FHV_VEHICLES.columns
        + datasets.MEDALLIONS.columns
        + datasets.GREEN_CAB_PERMITS.columns
    ),
    st.sampled_from(
        [
            vehicle_rows.parse_fhv_vehicle,
            vehicle_rows.parse_authorized_medallion,
            vehicle_rows.parse_inactive_medallion,
            vehicle_rows.parse_unlisted_green_cab,
        ]
    ),
)
def test_parsed_plate_and_vin_are_valid_in_the_next_request(row, parse_vehicle):
    vehicle = parse_vehicle(row)

    request = VehicleCheckRequest(
        kind="vehicle",
        vehicle_license="7A21",
        plate=vehicle.plate,
        state="NY",
        last_vin=vehicle.vin,
    )

    assert (request.plate, request.last_vin) == (vehicle.plate, vehicle.vin)


@seeded
@given(st.integers(min_value=0, max_value=10**10))
def test_amount_round_trips_exactly(cents):
    assert parse_cents(f"{cents // 100}.{cents % 100:02}") == cents


@seeded
@given(st.dates(date(1900, 1, 1), date(2199, 12, 31)))
def test_date_round_trips_in_both_formats(day):
    assert parse_date(f"{day:%m/%d/%Y}") == parse_date(f"{day}T00:00:00.000") == day
