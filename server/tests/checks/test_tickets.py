import pytest

from dev.source.server import Fault
from rooflight.public_data.soda.datasets import MEDALLIONS, TICKETS
from rooflight.public_data.sources import SourceError

PLATE = "T123456C"
BODY = {"kind": "tickets", "plate": PLATE, "state": "NY"}
CAMERA = {"violation": "PHTO SCHOOL ZN SPEED VIOLATION", "fine": 50}
JUDGMENT = {"age_days": 200, "judgment_entry_date": "01/05/2026"}


@pytest.fixture
def add_ticket(source, factory):
    return lambda plate=PLATE, **columns: source.tables[TICKETS].add_rows(
        factory.build_ticket(plate, **columns)
    )


async def test_plate_without_tickets_is_ok_and_named(run_check):
    result = await run_check(BODY)

    assert (result.status, result.plate, result.state, result.tickets) == ("ok", PLATE, "NY", [])


async def test_total_is_the_sum_of_the_open_tickets(add_ticket, run_check):
    add_ticket(fine=65, penalty=60, interest=16.57, payment=50)
    add_ticket(fine=50, interest=0.1)
    add_ticket(payment=115)
    add_ticket(payment=125)

    result = await run_check(BODY)

    assert (result.status, result.flags) == ("issue", ["balanceDue"])
    assert (result.open_ticket_count, result.total_due_cents) == (2, 14_167)


async def test_tickets_under_every_plate_type_count(add_ticket, run_check):
    for license_type in ("OMT", "PAS", "999"):
        add_ticket(license_type=license_type)

    assert (await run_check(BODY)).open_ticket_count == 3


async def test_same_plate_in_two_states_is_kept_apart(add_ticket, run_checks):
    add_ticket(fine=65)
    add_ticket(fine=50, state="NJ")

    results = await run_checks([BODY, BODY | {"state": "NJ"}, BODY | {"state": "CT"}])

    assert [result.total_due_cents for result in results] == [6_500, 5_000, 0]


async def test_repeated_summons_counts_once_with_its_highest_balance(add_ticket, run_check):
    for payment in (115, 0, 15):
        add_ticket(summons_number="1234567890", payment=payment)

    result = await run_check(BODY)

    assert (len(result.tickets), result.total_due_cents) == (1, 11_500)


async def test_whole_history_is_read_across_pages(source, factory, run_check, small_page_size):
    source.tables[TICKETS].set_rows(factory.build_ticket(PLATE) for _ in range(small_page_size + 1))

    assert (await run_check(BODY)).total_due_cents == (small_page_size + 1) * 11_500


async def test_tickets_are_sorted_by_date_with_unusable_dates_last(add_ticket, run_check):
    for issue_date in ("12/07/2099", "12/01/2023", "2024-05-02T00:00:00.000", "01/15/2025"):
        add_ticket(issue_date=issue_date)

    dates = [str(ticket.issue_date) for ticket in (await run_check(BODY)).tickets]

    assert dates == ["2025-01-15", "2024-05-02", "2023-12-01", "None"]


async def test_row_without_amounts_is_written_off(source, run_check):
    source.tables[TICKETS].add_rows({"plate": PLATE, "state": "NY", "summons_number": "1234567890"})

    result = await run_check(BODY)

    assert (result.status, result.tickets[0].status) == ("ok", "writtenOff")


@pytest.mark.parametrize(
    ("columns", "expected_status"),
    [
        ({"payment": 115}, "paid"),
        ({"reduction": 115}, "closed"),
        ({"violation_status": "HEARING PENDING"}, "open"),
        ({"violation_status": "HEARING HELD-NOT GUILTY"}, "open"),
    ],
)
async def test_ticket_status_follows_the_amounts(add_ticket, run_check, columns, expected_status):
    add_ticket(**columns)

    assert (await run_check(BODY)).tickets[0].status == expected_status


@pytest.mark.parametrize("amount_due", ["N/A", None])
async def test_unreadable_amount_due_is_never_ok(add_ticket, run_check, amount_due):
    add_ticket(amount_due=amount_due)

    result = await run_check(BODY)

    assert (result.flags, result.is_total_incomplete) == (["totalIncomplete"], True)


async def test_row_without_a_summons_number_fails_its_plate_only(add_ticket, run_checks):
    add_ticket(summons_number=None)

    failed, other = await run_checks([BODY, BODY | {"plate": "T999999C"}])

    assert (type(failed), other.status) == (SourceError, "ok")


@pytest.mark.parametrize(
    ("columns", "expected_step"),
    [
        ({"age_days": 26}, ("lateFee", 30, 1_000)),
        ({"age_days": 35, "penalty": 10}, ("lateFee", 45, 2_000)),
        ({"age_days": 66, "penalty": 10}, ("lateFee", 45, 2_000)),
        ({"age_days": 69, "penalty": 30}, ("lateFee", 75, 3_000)),
        ({"age_days": 92, "penalty": 60}, ("judgment", 100, 17_500)),
        ({"age_days": 100, "penalty": 10}, ("judgment", 100, 12_500)),
        ({"violation": "NO STANDING-BUS LANE"}, ("lateFee", 30, 1_000)),
        ({"violation": None}, ("lateFee", 30, 1_000)),
        (CAMERA, ("lateFee", 30, 2_500)),
        (CAMERA | {"age_days": 60, "penalty": 25}, ("judgment", 75, 7_500)),
    ],
)
async def test_next_step_has_the_earliest_date_that_the_rules_allow(
    add_ticket, run_check, columns, expected_step
):
    add_ticket(**columns)

    [ticket] = (await run_check(BODY)).tickets

    step = ticket.next_step
    days_after_issue = (step.earliest_date - ticket.issue_date).days
    assert (step.kind, days_after_issue, step.amount_cents) == expected_step


@pytest.mark.parametrize(
    "columns",
    [
        {"payment": 115},
        JUDGMENT,
        {"violation_status": "HEARING PENDING"},
        {"violation_status": "HEARING ADJOURNMENT"},
        {"issue_date": None},
        {"issue_date": "51/71/2004"},
        {"issue_date": "12/07/2099"},
    ],
)
async def test_ticket_without_a_predictable_step_has_no_estimate(add_ticket, run_check, columns):
    add_ticket(**columns)

    assert (await run_check(BODY)).tickets[0].next_step is None


@pytest.mark.parametrize(
    ("interest", "expected_flags"), [(0, ["balanceDue"]), (0.01, ["bootRisk", "balanceDue"])]
)
async def test_boot_risk_needs_more_than_350_dollars_in_judgment(
    add_ticket, run_check, interest, expected_flags
):
    add_ticket(**JUDGMENT, penalty=60)
    add_ticket(**JUDGMENT, penalty=60, interest=interest)
    add_ticket()

    assert (await run_check(BODY)).flags == expected_flags


async def test_paid_judgments_raise_no_risk(add_ticket, run_check):
    for _ in range(4):
        add_ticket(**JUDGMENT, payment=115)

    result = await run_check(BODY)

    assert (result.flags, result.tickets[0].is_in_judgment) == ([], False)


@pytest.mark.parametrize("judgment_entry_date", ["99/99/2026", "01/01/2001"])
async def test_judgment_with_an_implausible_date_still_counts(
    add_ticket, run_check, judgment_entry_date
):
    add_ticket(judgment_entry_date=judgment_entry_date)

    assert (await run_check(BODY)).judgment_due_cents == 11_500


@pytest.mark.parametrize(
    ("judgment_dates", "is_at_risk"),
    [
        (["01/15/2024", "06/01/2024"], False),
        (["01/15/2024", "06/01/2024", "07/15/2025"], True),
        (["01/15/2024", "06/01/2024", "07/16/2025"], False),
        (["01/15/2020", "01/15/2024", "06/01/2024", "07/01/2024"], True),
    ],
)
async def test_registration_risk_needs_three_judgments_in_18_months(
    add_ticket, run_check, judgment_dates, is_at_risk
):
    for judgment_date in judgment_dates:
        add_ticket(judgment_entry_date=judgment_date)

    assert ("registrationRisk" in (await run_check(BODY)).flags) is is_at_risk


async def test_medallion_resolves_to_its_current_plate(source, factory, add_ticket, run_check):
    source.tables[MEDALLIONS].add_rows(factory.build_medallion("7A21", "Y100001C"))
    add_ticket("Y100001C")

    result = await run_check(BODY, plate="7A21", last_plate="7A21A")

    assert (result.medallion_number, result.total_due_cents) == ("7A21", 11_500)
    assert result.plate == result.last_seen.last_plate == "Y100001C"


async def test_unlisted_medallion_resolves_to_its_last_known_plate(add_ticket, run_check):
    add_ticket("Y100001C")

    result = await run_check(BODY, plate="7A21", last_plate="Y100001C")

    assert (result.is_last_known_plate, result.total_due_cents) == (True, 11_500)


@pytest.mark.parametrize("last_plate", [None, "7A21"])
async def test_unresolved_medallion_is_not_found(run_check, last_plate):
    result = await run_check(BODY, plate="7A21", last_plate=last_plate)

    assert (result.status, result.plate) == ("notFound", None)


async def test_medallion_check_fails_while_the_medallion_list_fails(source, run_check):
    source.fault = Fault(dataset=MEDALLIONS)

    assert isinstance(await run_check(BODY, plate="7A21", last_plate="Y100001C"), SourceError)
