import { subDays } from 'date-fns/subDays';
import orderBy from 'lodash/orderBy';

import type { Ticket, TicketsResult } from './checks';

const NEW_TICKET_DAY_COUNT = 7;

/** The saved data about a plate's tickets that its latest result does not hold. */
export interface TicketHistory {
  /** The time of the first check of the plate. */
  baselineAt: string;
  /** Omits the tickets that were first seen at `baselineAt`. */
  firstSeenAtBySummons: Map<string, string>;
  /** The tickets that were last seen in another check. */
  previousTickets: (Ticket & { lastSeenAt: string })[];
}

export interface TrackedTicket extends Ticket {
  firstSeenAt: string;
  lastSeenAt: string;
  isListed: boolean;
  isNew: boolean;
}

/** Returns the tickets of the result and the saved ones that it no longer lists, newest first. */
export function mergeTicketHistory(
  { tickets, checkedAt }: TicketsResult,
  { baselineAt, firstSeenAtBySummons, previousTickets }: TicketHistory,
): TrackedTicket[] {
  const getFirstSeenAt = ({ summonsNumber }: Ticket): string =>
    firstSeenAtBySummons.get(summonsNumber) ?? baselineAt;
  const newTicketThresholdMs = Math.max(
    Date.parse(baselineAt),
    subDays(checkedAt, NEW_TICKET_DAY_COUNT).getTime(),
  );
  const listedTickets = tickets.map((ticket) => {
    const firstSeenAt = getFirstSeenAt(ticket);
    const isNew = Date.parse(firstSeenAt) > newTicketThresholdMs;
    return { firstSeenAt, lastSeenAt: checkedAt, isListed: true, isNew, ...ticket };
  });
  const listedNumbers = new Set(tickets.map((ticket) => ticket.summonsNumber));
  const unlistedTickets = previousTickets
    .filter((ticket) => !listedNumbers.has(ticket.summonsNumber))
    .map((ticket) => ({
      firstSeenAt: getFirstSeenAt(ticket),
      isListed: false,
      isNew: false,
      ...ticket,
    }));
  return orderBy(
    [...listedTickets, ...unlistedTickets],
    ({ issueDate }) => issueDate ?? '',
    'desc',
  );
}

/** A ticket with an unreadable amount counts, since it may have a balance. */
export function isOutstanding({ isListed, status }: TrackedTicket): boolean {
  return isListed && (status === 'open' || status === 'unknown');
}
