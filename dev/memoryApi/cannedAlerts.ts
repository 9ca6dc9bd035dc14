import uniqueId from 'lodash/uniqueId';

import type { ApiSchemas } from '../../src/domain/apiSchemas';
import { buildTicket } from './cannedResults';

type TicketNewAlert = ApiSchemas['TicketNewAlert'];

export function buildTicketNewAlert(overrides: Partial<TicketNewAlert> = {}): TicketNewAlert {
  const { summonsNumber, issueDate, violation, violationText, amountDueCents } = buildTicket();
  return {
    // The time keeps ids unique across reloads, which the app's database survives.
    id: uniqueId(`alert-${Date.now()}-`),
    kind: 'ticketNew',
    checkKind: 'tickets',
    queryKey: 'tickets:T123456C:NY',
    createdAt: new Date().toISOString(),
    readAt: null,
    summonsNumber,
    issueDate,
    violation,
    violationText,
    amountDueCents,
    ...overrides,
  };
}
