import { randomUUID } from 'node:crypto';

import { buildTicketNewAlert } from '../../dev/memoryApi/cannedAlerts';
import type { DeadlineAlert } from '../../src/domain/alerts/alert';
import type { ApiSchemas } from '../../src/domain/apiSchemas';
import { getPastTimestamp } from './timestamps';

export function buildTicketChangedAlert(
  overrides: Partial<ApiSchemas['TicketChangedAlert']> = {},
): ApiSchemas['TicketChangedAlert'] {
  return {
    ...buildTicketNewAlert(),
    kind: 'ticketChanged',
    previousAmountDueCents: 11_500,
    amountDueCents: 12_500,
    isInterestOnly: false,
    ...overrides,
  };
}

export function buildStatusIssueAlert(
  overrides: Partial<ApiSchemas['StatusIssueAlert']> = {},
): ApiSchemas['StatusIssueAlert'] {
  return {
    id: randomUUID(),
    kind: 'statusIssue',
    checkKind: 'driver',
    queryKey: 'driver:5800001',
    flags: ['noLongerListed'],
    createdAt: new Date().toISOString(),
    readAt: null,
    ...overrides,
  };
}

export function buildDeadlineAlert(overrides: Partial<DeadlineAlert> = {}): DeadlineAlert {
  return {
    id: randomUUID(),
    kind: 'deadline',
    deadlineId: randomUUID(),
    deadlineTitle: 'Defensive driving',
    dueDate: '2027-06-15',
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

/** Returns alerts that are an hour apart, oldest first. The newest is for $1, the next for $2. */
export function buildAlertHistory(alertCount: number) {
  const template = buildTicketNewAlert();
  return Array.from({ length: alertCount }, (_, index) => ({
    ...template,
    id: randomUUID(),
    createdAt: getPastTimestamp(alertCount - index),
    amountDueCents: (alertCount - index) * 100,
  }));
}
