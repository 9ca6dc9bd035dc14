from collections.abc import Sequence
from datetime import date, timedelta

from rooflight.checks.identifiers import is_medallion_number
from rooflight.checks.rules.common import CheckContext, build_base_fields, select_flags
from rooflight.checks.schemas import (
    CheckFlag,
    NextStep,
    NextStepKind,
    Ticket,
    TicketsCheckRequest,
    TicketsCheckResult,
    TicketsLastSeen,
    TicketStatus,
)
from rooflight.public_data.codes import DisputeStatus
from rooflight.public_data.records import TicketRecord
from rooflight.public_data.sources import Lookup

BOOT_THRESHOLD_CENTS = 35_000
REGISTRATION_JUDGMENT_COUNT = 3
REGISTRATION_WINDOW_MONTHS = 18

# Pairs of the time since the issue date and the total penalty from then on, in cents.
PARKING_PENALTIES = (
    (timedelta(days=30), 1_000),
    (timedelta(days=45), 3_000),
    (timedelta(days=75), 6_000),
)
CAMERA_PENALTIES = ((timedelta(days=30), 2_500),)
PARKING_JUDGMENT_DELAY = timedelta(days=100)
CAMERA_JUDGMENT_DELAY = timedelta(days=75)


def build_tickets_result(
    request: TicketsCheckRequest,
    lookup: Lookup[list[TicketRecord]],
    context: CheckContext,
    *,
    plate: str | None,
    is_last_known_plate: bool,
) -> TicketsCheckResult:
    """`plate` is the plate of `lookup`, or None when the request's medallion is unresolved."""
    records = sorted(
        lookup.match or [],
        key=lambda record: (
            _get_usable_issue_date(record, context.today) or date.min,
            record.summons_number,
        ),
        reverse=True,
    )
    tickets = [_build_ticket(record, context.today) for record in records]
    open_tickets = [ticket for ticket in tickets if ticket.status is TicketStatus.OPEN]
    judgments = [ticket for ticket in open_tickets if ticket.is_in_judgment]
    judgment_due_cents = _sum_amounts_due(judgments)
    is_total_incomplete = any(ticket.status is TicketStatus.UNKNOWN for ticket in tickets)
    is_medallion = is_medallion_number(request.plate, request.state)
    flags = select_flags(
        {
            CheckFlag.BOOT_RISK: judgment_due_cents > BOOT_THRESHOLD_CENTS,
            CheckFlag.REGISTRATION_RISK: _has_registration_risk(judgments),
            CheckFlag.BALANCE_DUE: bool(open_tickets),
            CheckFlag.TOTAL_INCOMPLETE: is_total_incomplete,
        }
    )
    return TicketsCheckResult(
        **build_base_fields(
            request,
            context,
            flags=flags,
            is_found=plate is not None,
            source_updated_at=lookup.source_updated_at,
        ),
        kind="tickets",
        plate=plate,
        state=request.state,
        medallion_number=request.plate if is_medallion else None,
        is_last_known_plate=is_last_known_plate,
        tickets=tickets,
        open_ticket_count=len(open_tickets),
        total_due_cents=_sum_amounts_due(open_tickets),
        judgment_due_cents=judgment_due_cents,
        is_total_incomplete=is_total_incomplete,
        last_seen=TicketsLastSeen(last_plate=plate if is_medallion else None),
    )


def _build_ticket(record: TicketRecord, today: date) -> Ticket:
    status = _get_status(record)
    is_open = status is TicketStatus.OPEN
    return Ticket(
        summons_number=record.summons_number,
        status=status,
        issue_date=_get_usable_issue_date(record, today),
        issue_time=record.issue_time,
        violation=record.violation,
        violation_text=record.violation_text,
        is_camera=record.is_camera,
        fine_cents=record.fine_cents,
        penalty_cents=record.penalty_cents,
        interest_cents=record.interest_cents,
        reduction_cents=record.reduction_cents,
        payment_cents=record.payment_cents,
        amount_due_cents=record.amount_due_cents,
        agency=record.agency,
        borough=record.borough,
        dispute_status=record.dispute_status,
        is_in_judgment=is_open and record.has_judgment,
        judgment_date=record.judgment_date,
        next_step=_estimate_next_step(record, today) if is_open else None,
    )


def _get_usable_issue_date(record: TicketRecord, today: date) -> date | None:
    return record.issue_date if record.issue_date and record.issue_date <= today else None


def _get_status(record: TicketRecord) -> TicketStatus:
    if not record.has_amounts:
        return TicketStatus.WRITTEN_OFF
    if record.amount_due_cents is None:
        return TicketStatus.UNKNOWN
    if record.amount_due_cents > 0:
        return TicketStatus.OPEN
    return TicketStatus.PAID if record.payment_cents else TicketStatus.CLOSED


def _estimate_next_step(record: TicketRecord, today: date) -> NextStep | None:
    """Return the first late fee not yet posted, or judgment once that is possible or next."""
    issue_date = _get_usable_issue_date(record, today)
    if issue_date is None or record.has_judgment or record.dispute_status is DisputeStatus.PENDING:
        return None
    penalties, judgment_delay = (
        (CAMERA_PENALTIES, CAMERA_JUDGMENT_DELAY)
        if record.is_camera
        else (PARKING_PENALTIES, PARKING_JUDGMENT_DELAY)
    )
    judgment_date = issue_date + judgment_delay
    posted_cents = record.penalty_cents or 0
    if today < judgment_date:
        for delay, total_cents in penalties:
            if total_cents > posted_cents:
                return NextStep(
                    kind=NextStepKind.LATE_FEE,
                    earliest_date=issue_date + delay,
                    amount_cents=total_cents - posted_cents,
                )
    return NextStep(
        kind=NextStepKind.JUDGMENT,
        earliest_date=judgment_date,
        amount_cents=record.amount_due_cents or 0,
    )


def _sum_amounts_due(tickets: Sequence[Ticket]) -> int:
    return sum(ticket.amount_due_cents or 0 for ticket in tickets)


def _has_registration_risk(judgments: Sequence[Ticket]) -> bool:
    """Return whether three judgments fall in any 18 months. The risk lasts until they are paid."""
    dates = sorted(
        filter(None, (ticket.judgment_date or ticket.issue_date for ticket in judgments))
    )
    return any(
        _is_within_months(first, last, REGISTRATION_WINDOW_MONTHS)
        for first, last in zip(dates, dates[REGISTRATION_JUDGMENT_COUNT - 1 :], strict=False)
    )


def _is_within_months(first: date, last: date, month_count: int) -> bool:
    elapsed_months = (last.year - first.year) * 12 + last.month - first.month
    return (elapsed_months, last.day) <= (month_count, first.day)
