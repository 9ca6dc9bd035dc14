import { differenceInDays } from 'date-fns/differenceInDays';
import orderBy from 'lodash/orderBy';

import type { Ticket, TicketsResult } from './checks';

const NEW_TICKET_DAY_COUNT = 7;

export interface SavedTicket extends Ticket {
  firstSeenAt: string;
  lastSeenAt: string;
  /** True when the first check of the plate already listed the ticket. */
  isBaseline: boolean;
}

export interface TrackedTicket extends SavedTicket {
  isListed: boolean;
  isNew: boolean;
}

/** Returns the tickets of `result` and the saved ones that it no longer lists, newest first. */
export function mergeTicketHistory(
  { tickets, checkedAt }: TicketsResult,
  savedTickets: readonly SavedTicket[],
): TrackedTicket[] {
  const savedByNumber = new Map(savedTickets.map((ticket) => [ticket.summonsNumber, ticket]));
  const listedNumbers = new Set(tickets.map((ticket) => ticket.summonsNumber));
  const listedTickets = tickets.map((ticket) => {
    const { firstSeenAt = checkedAt, isBaseline = true } =
      savedByNumber.get(ticket.summonsNumber) ?? {};
    const isNew = !isBaseline && differenceInDays(checkedAt, firstSeenAt) < NEW_TICKET_DAY_COUNT;
    return { ...ticket, firstSeenAt, lastSeenAt: checkedAt, isBaseline, isListed: true, isNew };
  });
  const unlistedTickets = savedTickets
    .filter((ticket) => !listedNumbers.has(ticket.summonsNumber))
    .map((ticket) => ({ ...ticket, isListed: false, isNew: false }));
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
