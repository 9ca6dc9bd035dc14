import { getQueryKey } from '../../src/domain/monitor/checkRequests';
import type {
  CheckRequest,
  CheckResult,
  SavedResults,
  Ticket,
} from '../../src/domain/monitor/checks';
import {
  buildApplicationResult,
  buildDriverResult,
  buildTicket,
  buildTicketsResult,
  buildVehicleResult,
  getRelativeDate,
} from './cannedResults';
import { createErrorResponse, defineRoute, type MemoryRoute } from './defineRoute';

const FIRST_ADDED_SUMMONS_NUMBER = 1_500_000_000;

export class MemoryChecks {
  /** The canned result of each kind, whatever identifiers a request names. */
  readonly results: Required<SavedResults> = {
    driver: buildDriverResult(),
    vehicle: buildVehicleResult(),
    tickets: buildTicketsResult(),
    application: buildApplicationResult(),
  };
  isSourceAvailable = true;

  readonly routes: MemoryRoute[] = [
    defineRoute('post', '/checks', ({ body }) =>
      this.isSourceAvailable ? this.getResult(body) : createErrorResponse(503, 'sourceUnavailable'),
    ),
  ];

  getResult(request: CheckRequest): CheckResult {
    return {
      ...this.results[request.kind],
      queryKey: getQueryKey(request),
      checkedAt: new Date().toISOString(),
    };
  }

  /** Adds an open $115 fire hydrant ticket to the canned tickets. */
  addSummons(): Ticket {
    const { tickets, openTicketCount, totalDueCents } = this.results.tickets;
    const amountDueCents = 11_500;
    const ticket = buildTicket({
      summonsNumber: String(FIRST_ADDED_SUMMONS_NUMBER + tickets.length),
      issueDate: getRelativeDate(-5),
      amountDueCents,
      nextStep: { kind: 'lateFee', earliestDate: getRelativeDate(25), amountCents: 1000 },
    });
    this.results.tickets = buildTicketsResult({
      tickets: [ticket, ...tickets],
      openTicketCount: openTicketCount + 1,
      totalDueCents: totalDueCents + amountDueCents,
    });
    return ticket;
  }
}
