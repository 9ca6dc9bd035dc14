import minBy from 'lodash/minBy';

import type { ApiSchemas } from '../apiSchemas';
import { countDaysBetween, type CalendarDate } from '../calendarDate';
import type { Ticket } from './checks';
import type { TrackedTicket } from './ticketHistory';

const URGENT_DAY_COUNT = 14;

type NextStep = ApiSchemas['NextStep'];

export type TicketStage =
  Ticket['status'] | NextStep['kind'] | 'unlisted' | 'inJudgment' | 'hearingPending';

/** `open` remains only for a ticket without an estimate. */
export function getTicketStage(ticket: Ticket & Pick<TrackedTicket, 'isListed'>): TicketStage {
  if (!ticket.isListed) return 'unlisted';
  if (ticket.status !== 'open') return ticket.status;
  if (ticket.isInJudgment) return 'inJudgment';
  if (ticket.disputeStatus === 'pending') return 'hearingPending';
  return ticket.nextStep?.kind ?? 'open';
}

export function isUrgent({ earliestDate }: NextStep, today: CalendarDate): boolean {
  return countDaysBetween(today, earliestDate) <= URGENT_DAY_COUNT;
}

/** Returns the earliest late fee or judgment among `tickets` if it is urgent. */
export function findUrgentStep(
  tickets: readonly Ticket[],
  today: CalendarDate,
): { nextStep: NextStep; amountDueCents: number } | null {
  const { nextStep, amountDueCents } =
    minBy(tickets, (ticket) => ticket.nextStep?.earliestDate) ?? {};
  return nextStep && amountDueCents && isUrgent(nextStep, today)
    ? { nextStep, amountDueCents }
    : null;
}
