import pytest

from rooflight.alerts.push_text import STATUS_BODIES, build_push_text
from rooflight.alerts.schemas import StatusIssue, TicketChanged, TicketNew
from rooflight.checks.schemas import CheckFlag
from rooflight.monitoring.detection import NON_ALERTING_FLAGS
from rooflight.monitoring.schemas import Language

TICKET_FIELDS = {
    "check_kind": "tickets",
    "query_key": "tickets:T100001C:NY",
    "summons_number": "1400000001",
    "issue_date": None,
    "violation": "other",
    "violation_text": None,
}


def build_new_ticket(amount_due_cents):
    return TicketNew(**TICKET_FIELDS, amount_due_cents=amount_due_cents)


def build_changed_ticket(amount_due_cents):
    return TicketChanged(
        **TICKET_FIELDS,
        previous_amount_due_cents=11_500,
        amount_due_cents=amount_due_cents,
        is_interest_only=False,
    )


@pytest.mark.parametrize(
    ("changes", "expected_title", "expected_body"),
    [
        (
            [build_new_ticket(11_500)],
            "New ticket",
            "City records show $115 due on this ticket. Tap for details.",
        ),
        (
            [build_new_ticket(100_000), build_new_ticket(5_050)],
            "2 new tickets",
            "City records show $1,050.50 due on these tickets. Tap for details.",
        ),
        (
            [build_changed_ticket(0)],
            "A ticket's balance changed",
            "City records show $0 due on this ticket. Tap for details.",
        ),
        (
            [build_new_ticket(6_500), build_changed_ticket(12_500)],
            "New ticket",
            "City records show $65 due on this ticket. Another ticket's balance changed. "
            "Tap for details.",
        ),
    ],
)
def test_ticket_push_states_the_count_and_amount(changes, expected_title, expected_body):
    assert build_push_text(changes, Language.ENGLISH) == (expected_title, expected_body)


def test_unreadable_amount_omits_the_total():
    text = build_push_text([build_new_ticket(11_500), build_new_ticket(None)], Language.ENGLISH)

    assert text.body == "Tap for details."


def test_status_push_describes_the_most_severe_flag():
    issue = StatusIssue(check_kind="vehicle", query_key="", flags=["dmvSuspended", "dmvScofflaw"])

    assert build_push_text([issue], Language.SPANISH) == (
        "Posible problema con su vehículo",
        "El registro podría estar suspendido. Verifique con el DMV antes de manejar.",
    )


def test_every_alerting_flag_has_a_push_body():
    assert STATUS_BODIES.keys() == set(CheckFlag) - NON_ALERTING_FLAGS
