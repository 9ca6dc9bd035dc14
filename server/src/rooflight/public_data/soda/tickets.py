from collections import defaultdict
from collections.abc import Collection, Mapping

from rooflight.public_data.codes import Agency, DisputeStatus
from rooflight.public_data.records import TicketRecord
from rooflight.public_data.soda.client import build_in_condition
from rooflight.public_data.soda.datasets import TICKET_AMOUNT_COLUMNS, TICKETS
from rooflight.public_data.soda.fields import (
    Row,
    get_code,
    get_text,
    parse_cents,
    parse_date,
    parse_time,
)
from rooflight.public_data.soda.outcomes import convert_matches
from rooflight.public_data.soda.reader import DatasetReader, Query
from rooflight.public_data.soda.ticket_codes import AGENCIES, BOROUGHS, DISPUTE_STATUSES
from rooflight.public_data.soda.violations import parse_violation
from rooflight.public_data.sources import (
    MAX_TICKETS_PER_PLATE,
    LookupBudget,
    Outcome,
    PlateKey,
    SourceError,
)

# With about 20 tickets a plate, most requests fit in one page.
PLATES_PER_REQUEST = 125


class SodaTicketSource:
    def __init__(self, reader: DatasetReader) -> None:
        self._reader = reader
        self._query = Query(
            dataset=TICKETS,
            build_condition=_build_plate_condition,
            get_key=lambda row: PlateKey(get_text(row, "plate"), get_text(row, "state")),
            parse_row=parse_ticket,
            keys_per_request=PLATES_PER_REQUEST,
            max_rows_per_key=MAX_TICKETS_PER_PLATE,
        )

    async def find_tickets(
        self, plates: Collection[PlateKey], budget: LookupBudget
    ) -> Mapping[PlateKey, Outcome[list[TicketRecord]]]:
        tickets = await self._reader.find_records(self._query, plates, budget)
        return convert_matches(tickets, _deduplicate_tickets)


def parse_ticket(row: Row) -> TicketRecord:
    amounts = [get_text(row, column) for column in TICKET_AMOUNT_COLUMNS]
    fine, penalty, interest, reduction, payment, amount_due = map(parse_cents, amounts)
    violation = parse_violation(get_text(row, "violation"))
    judgment_entry = get_text(row, "judgment_entry_date")
    agency = get_code(row, "issuing_agency")
    dispute = get_code(row, "violation_status")
    return TicketRecord(
        summons_number=get_text(row, "summons_number"),
        issue_date=parse_date(get_text(row, "issue_date")),
        issue_time=parse_time(get_text(row, "violation_time")),
        violation=violation.code,
        violation_text=violation.fallback_text,
        is_camera=violation.is_camera,
        has_judgment=bool(judgment_entry),
        judgment_date=parse_date(judgment_entry),
        has_amounts=any(amounts),
        fine_cents=fine,
        penalty_cents=penalty,
        interest_cents=interest,
        reduction_cents=reduction,
        payment_cents=payment,
        amount_due_cents=amount_due,
        agency=AGENCIES.get(agency, Agency.OTHER) if agency else None,
        borough=BOROUGHS.get(get_code(row, "county")),
        dispute_status=DISPUTE_STATUSES.get(dispute, DisputeStatus.OTHER) if dispute else None,
    )


def _build_plate_condition(keys: Collection[PlateKey]) -> str:
    """Omit `license_type`: officers record one plate under several types."""
    plates_by_state = defaultdict(list)
    for plate, state in keys:
        plates_by_state[state].append(plate)
    return " OR ".join(
        f"({build_in_condition('plate', plates)} AND {build_in_condition('state', [state])})"
        for state, plates in plates_by_state.items()
    )


def _deduplicate_tickets(tickets: list[TicketRecord]) -> list[TicketRecord]:
    """Keep one row per summons number: the one with the highest amount due."""
    by_amount_due = sorted(tickets, key=lambda ticket: ticket.amount_due_cents or 0)
    by_summons_number = {ticket.summons_number: ticket for ticket in by_amount_due}
    if not all(summons_number.isalnum() for summons_number in by_summons_number):
        raise SourceError(f"{TICKETS.id}: a row has no valid summons_number")
    return list(by_summons_number.values())
