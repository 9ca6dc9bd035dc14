from collections import Counter
from datetime import UTC, datetime
from functools import partial
from itertools import pairwise

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from rooflight.checks.rules.common import CheckContext
from rooflight.checks.rules.tickets import build_tickets_result
from rooflight.checks.schemas import (
    ApplicationCheckResult,
    CheckFlag,
    CheckSource,
    CheckStatus,
    DmvSignal,
    DmvStatus,
    TicketsCheckRequest,
    VehicleCheckResult,
)
from rooflight.monitoring.detection import NON_ALERTING_FLAGS, DetectionState, detect_changes
from rooflight.public_data.soda.tickets import parse_ticket
from rooflight.public_data.sources import Lookup

CONTEXT = CheckContext(datetime(2027, 1, 12, 17, tzinfo=UTC), CheckSource.AUTO)
REQUEST = TicketsCheckRequest(kind="tickets", plate="5C48", state="NY")


def build_row(summons_number, amount_due, **columns):
    return {
        "summons_number": str(summons_number),
        "amount_due": str(amount_due),
        "issue_date": "12/20/2026",
        **columns,
    }


def build_judgment(summons_number, amount_due):
    return build_row(summons_number, amount_due, judgment_entry_date="01/05/2027")


def build_result(*rows, plate="Y100001C"):
    lookup = Lookup([parse_ticket(row) for row in rows], None)
    return build_tickets_result(REQUEST, lookup, CONTEXT, plate=plate, is_last_known_plate=False)


def build_vehicle_result(*flags, dmv_status=None, vin="VIN1"):
    signal = dmv_status and DmvSignal.model_construct(status=dmv_status, flags=flags, vin=vin)
    return VehicleCheckResult.model_construct(
        kind="vehicle", query_key="", flags=flags, dmv_signal=signal
    )


def detect_sequence(*results):
    """Return the changes of each result, with the state serialized in between as it is stored."""
    state = DetectionState()
    changes_per_result = []
    for result in results:
        changes, state = detect_changes(state, result)
        state = DetectionState.model_validate_json(state.model_dump_json(exclude_defaults=True))
        changes_per_result.append(changes)
    return changes_per_result


def detect_last_kinds(*results):
    return [change.kind for change in detect_sequence(*results)[-1]]


def test_balance_creates_no_status_issue():
    assert detect_last_kinds(build_result(), build_result(build_row(1, 115))) == ["ticketNew"]


def test_changed_amount_has_the_old_and_the_new_value():
    _, [change] = detect_sequence(build_result(build_row(1, 115)), build_result(build_row(1, 125)))

    assert (change.previous_amount_due_cents, change.amount_due_cents) == (11_500, 12_500)


def test_interest_together_with_a_penalty_is_not_interest_only():
    _, [change] = detect_sequence(
        build_result(build_row(1, 115)), build_result(build_row(1, 126, interest_amount="1"))
    )

    assert not change.is_interest_only


def test_written_off_ticket_changes_to_zero():
    _, [change] = detect_sequence(
        build_result(build_row(1, 115)), build_result({"summons_number": "1"})
    )

    assert change.amount_due_cents == 0


def test_temporarily_unreadable_amount_creates_no_alert():
    readable, unreadable = build_result(build_row(1, 115)), build_result(build_row(1, "n/a"))

    assert detect_sequence(readable, unreadable, readable) == [[], [], []]


def test_amount_that_becomes_readable_is_a_change():
    _, [change] = detect_sequence(build_result(build_row(1, "n/a")), build_result(build_row(1, 65)))

    assert (change.previous_amount_due_cents, change.amount_due_cents) == (None, 6_500)


def test_summons_that_disappears_and_returns_is_not_new():
    listed = build_result(build_row(1, 115))

    assert detect_sequence(listed, build_result(), listed) == [[], [], []]


def test_boot_risk_that_returns_with_its_tickets_is_not_repeated():
    listed = build_result(build_judgment(1, 400))

    assert detect_last_kinds(listed, build_result(), build_result(), listed) == []


def test_boot_risk_from_other_tickets_alerts_while_the_first_ones_are_unlisted():
    kinds = detect_last_kinds(
        build_result(build_judgment(1, 400)), build_result(), build_result(build_judgment(2, 400))
    )

    assert kinds == ["statusIssue", "ticketNew"]


def test_boot_risk_alerts_again_after_it_was_paid_down():
    results = [build_result(build_judgment(1, amount)) for amount in (400, 349, 351)]

    assert detect_last_kinds(*results) == ["statusIssue", "ticketChanged"]


def test_history_of_the_next_plate_of_a_medallion_is_a_baseline():
    assert detect_last_kinds(build_result(), build_result(build_row(1, 115), plate="Y2C")) == []


def test_first_resolved_plate_of_a_medallion_is_a_baseline():
    assert detect_last_kinds(build_result(plate=None), build_result(build_row(1, 115))) == []


@pytest.mark.parametrize(
    ("amount_due", "issue_date", "expected_kinds"),
    [(0, "01/05/2024", []), (115, "01/05/2024", ["ticketNew"]), (0, "01/05/2027", ["ticketNew"])],
)
def test_first_listed_summons_is_new_unless_old_and_settled(amount_due, issue_date, expected_kinds):
    result = build_result(build_row(1, amount_due, issue_date=issue_date))

    assert detect_last_kinds(build_result(), result) == expected_kinds


def test_suspension_that_moves_between_lists_alerts_once():
    unlisted = build_vehicle_result(CheckFlag.NO_LONGER_LISTED)
    inactive = build_vehicle_result(CheckFlag.NOT_ACTIVE)

    assert list(map(len, detect_sequence(unlisted, inactive, unlisted))) == [1, 0, 0]


@pytest.mark.parametrize(
    ("interim_status", "vin", "expected_kinds"),
    [
        (DmvStatus.NOT_FOUND, "VIN1", []),
        (DmvStatus.NOT_FOUND, "VIN2", ["statusIssue"]),
        (DmvStatus.OK, "VIN1", ["statusIssue"]),
    ],
)
def test_dmv_flag_alerts_again_only_after_a_clean_record_or_for_another_vin(
    interim_status, vin, expected_kinds
):
    kinds = detect_last_kinds(
        build_vehicle_result(CheckFlag.DMV_SUSPENDED, dmv_status=DmvStatus.ISSUE),
        build_vehicle_result(dmv_status=interim_status, vin=vin),
        build_vehicle_result(CheckFlag.DMV_SUSPENDED, dmv_status=DmvStatus.ISSUE, vin=vin),
    )

    assert kinds == expected_kinds


def test_denial_is_not_repeated_after_the_application_was_not_found():
    build_application = partial(
        ApplicationCheckResult.model_construct, kind="application", query_key=""
    )
    denied = build_application(status=CheckStatus.ISSUE, flags=[CheckFlag.APPLICATION_DENIED])
    not_found = build_application(status=CheckStatus.NOT_FOUND, flags=[])

    assert detect_last_kinds(denied, not_found, denied) == []


deterministic = settings(derandomize=True, database=None, deadline=None, max_examples=100)
# The amount due of each listed summons number, on consecutive days.
ticket_histories = st.lists(
    st.dictionaries(st.sampled_from("1234"), st.sampled_from([0, 115, 400, "n/a"])),
    min_size=1,
    max_size=6,
)


def build_daily_results(history):
    return [build_result(*(build_judgment(*item) for item in day.items())) for day in history]


@deterministic
@given(ticket_histories)
def test_each_summons_after_the_baseline_is_new_exactly_once(history):
    changes = [change for day in detect_sequence(*build_daily_results(history)) for change in day]

    new_numbers = [change.summons_number for change in changes if change.kind == "ticketNew"]
    assert sorted(new_numbers) == sorted(set().union(*history) - history[0].keys())


@deterministic
@given(ticket_histories)
def test_applying_the_alerts_to_the_baseline_gives_the_listed_amounts(history):
    results = build_daily_results(history)
    amounts = {ticket.summons_number: ticket.amount_due_cents for ticket in results[0].tickets}

    for result, changes in zip(results, detect_sequence(*results), strict=True):
        for change in changes:
            if change.kind == "ticketChanged":
                assert change.previous_amount_due_cents == amounts[change.summons_number] or (
                    amounts[change.summons_number] is None
                )
                assert change.previous_amount_due_cents != change.amount_due_cents
            if change.kind != "statusIssue":
                amounts[change.summons_number] = change.amount_due_cents
        for ticket in result.tickets:
            assert ticket.amount_due_cents in (None, amounts[ticket.summons_number] or 0)


@deterministic
@given(ticket_histories)
def test_repeating_a_result_changes_no_alert(history):
    """Skipping a result with an unchanged hash relies on this."""
    results = build_daily_results(history)

    changes = detect_sequence(*(result for result in results for _ in range(2)))

    assert changes[0::2] == detect_sequence(*results)
    assert not any(changes[1::2])


@deterministic
@given(
    st.lists(st.sets(st.sampled_from(sorted(set(CheckFlag) - {CheckFlag.NOT_ACTIVE}))), max_size=6)
)
def test_flag_alerts_once_each_time_that_it_appears(daily_flags):
    results = [build_vehicle_result(*flags) for flags in daily_flags]

    alerted_flags = [
        flag for day in detect_sequence(*results) for issue in day for flag in issue.flags
    ]

    assert Counter(alerted_flags) == Counter(
        flag
        for previous, current in pairwise([set(), *daily_flags])
        for flag in current - previous - NON_ALERTING_FLAGS
    )
