"""Compares a result with the earlier results of the same query key. No I/O."""

from datetime import timedelta
from typing import NamedTuple

from pydantic import BaseModel

from rooflight.alerts.schemas import (
    BaseTicketChange,
    Change,
    StatusIssue,
    TicketChange,
    TicketChanged,
    TicketNew,
)
from rooflight.checks.schemas import (
    CheckFlag,
    CheckResult,
    CheckStatus,
    DmvStatus,
    Ticket,
    TicketsCheckResult,
    TicketStatus,
    VehicleCheckResult,
)
from rooflight.clock import get_new_york_date

# Ticket alerts already cover a balance. The other two describe the source's data, not the driver.
NON_ALERTING_FLAGS = {
    CheckFlag.BALANCE_DUE,
    CheckFlag.TOTAL_INCOMPLETE,
    CheckFlag.APPLICATION_STATUS_UNKNOWN,
}
# One suspension alternates between these as a cab moves between TLC's lists.
SUSPENSION_FLAGS = {CheckFlag.NO_LONGER_LISTED, CheckFlag.NOT_ACTIVE}
# The city lists a ticket within weeks. An older one was missing from an incomplete upload.
MAX_LISTING_DELAY = timedelta(days=90)


class TicketAmounts(NamedTuple):
    due_cents: int | None
    interest_cents: int


class DetectionState(BaseModel):
    """What earlier results showed. The default value is the state before the baseline."""

    flags: set[CheckFlag] = set()
    vin: str | None = None
    dmv_flags: set[CheckFlag] = set()
    """The flags of the last registration record found for `vin`."""
    plate: str | None = None
    tickets: dict[str, TicketAmounts] = {}
    """The last readable amounts of every summons number ever listed for `plate`."""
    unlisted_summons_numbers: set[str] = set()
    """The open tickets that the latest result omits."""
    unlisted_flags: set[CheckFlag] = set()
    """The flags that ended when open tickets left the list."""


class Detection(NamedTuple):
    changes: list[Change]
    state: DetectionState


def detect_changes(previous: DetectionState, result: CheckResult) -> Detection:
    """Return the changes to alert, a status issue first, and the state for the next result."""
    if result.kind == "tickets":
        return _detect_ticket_changes(previous, result)
    if result.kind == "vehicle":
        return _detect_vehicle_changes(previous, result)
    if result.status is CheckStatus.NOT_FOUND:
        # An application can be in neither dataset while it moves to the historical one.
        return Detection([], previous)
    return Detection(
        _detect_status_issue(result, previous.flags), DetectionState(flags=set(result.flags))
    )


def _detect_status_issue(result: CheckResult, known_flags: set[CheckFlag]) -> list[Change]:
    if known_flags & SUSPENSION_FLAGS:
        known_flags = known_flags | SUSPENSION_FLAGS
    flags = [flag for flag in result.flags if flag not in known_flags | NON_ALERTING_FLAGS]
    if not flags:
        return []
    return [StatusIssue(check_kind=result.kind, query_key=result.query_key, flags=flags)]


def _detect_vehicle_changes(previous: DetectionState, result: VehicleCheckResult) -> Detection:
    state = DetectionState(flags=set(result.flags))
    if signal := result.dmv_signal:
        state.vin, state.dmv_flags = signal.vin, set(signal.flags)
        if signal.status in (DmvStatus.NOT_FOUND, DmvStatus.ERROR) and signal.vin == previous.vin:
            state.dmv_flags |= previous.dmv_flags
    return Detection(_detect_status_issue(result, previous.flags | previous.dmv_flags), state)


def _detect_ticket_changes(previous: DetectionState, result: TicketsCheckResult) -> Detection:
    # Also true when a medallion has moved to another plate, whose history is not new tickets.
    is_baseline = previous.plate != result.plate
    if is_baseline:
        previous = DetectionState()

    tickets = dict(previous.tickets)
    ticket_changes = []
    for ticket in result.tickets:
        previous_amounts = tickets.get(ticket.summons_number)
        if previous_amounts and ticket.status is TicketStatus.UNKNOWN:
            continue
        tickets[ticket.summons_number] = _get_amounts(ticket)
        if not is_baseline and (change := _compare_ticket(result, ticket, previous_amounts)):
            ticket_changes.append(change)

    listed_numbers = {ticket.summons_number for ticket in result.tickets}
    unlisted_numbers = {
        number for number in tickets.keys() - listed_numbers if tickets[number].due_cents
    }
    flags = set(result.flags)
    # A risk that disappears with its tickets and returns with them was already alerted.
    unlisted_flags = set(previous.unlisted_flags)
    if unlisted_numbers - previous.unlisted_summons_numbers:
        unlisted_flags |= previous.flags
    known_flags = set(previous.flags)
    if previous.unlisted_summons_numbers - unlisted_numbers:
        known_flags |= previous.unlisted_flags

    return Detection(
        [*_detect_status_issue(result, known_flags), *ticket_changes],
        DetectionState(
            flags=flags,
            plate=result.plate,
            tickets=tickets,
            unlisted_summons_numbers=unlisted_numbers,
            unlisted_flags=unlisted_flags - flags if unlisted_numbers else set(),
        ),
    )


def _get_amounts(ticket: Ticket) -> TicketAmounts:
    due_cents = 0 if ticket.status is TicketStatus.WRITTEN_OFF else ticket.amount_due_cents
    return TicketAmounts(due_cents, ticket.interest_cents or 0)


def _compare_ticket(
    result: TicketsCheckResult, ticket: Ticket, previous: TicketAmounts | None
) -> TicketChange | None:
    current = _get_amounts(ticket)
    if previous is None:
        if current.due_cents == 0 and not _is_recent(ticket, result):
            return None
        return TicketNew(
            **dict(_describe_ticket(result, ticket)), amount_due_cents=current.due_cents
        )
    due_difference = (current.due_cents or 0) - (previous.due_cents or 0)
    if due_difference == 0:
        return None
    return TicketChanged(
        **dict(_describe_ticket(result, ticket)),
        previous_amount_due_cents=previous.due_cents,
        amount_due_cents=current.due_cents or 0,
        is_interest_only=due_difference == current.interest_cents - previous.interest_cents,
    )


def _is_recent(ticket: Ticket, result: TicketsCheckResult) -> bool:
    earliest_date = get_new_york_date(result.checked_at) - MAX_LISTING_DELAY
    return ticket.issue_date is not None and ticket.issue_date >= earliest_date


def _describe_ticket(result: TicketsCheckResult, ticket: Ticket) -> BaseTicketChange:
    return BaseTicketChange(
        check_kind=result.kind,
        query_key=result.query_key,
        summons_number=ticket.summons_number,
        issue_date=ticket.issue_date,
        violation=ticket.violation,
        violation_text=ticket.violation_text,
    )
