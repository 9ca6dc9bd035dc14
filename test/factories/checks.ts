import { buildTicketsResult } from '../../dev/memoryApi/cannedResults';
import type { TicketsResult } from '../../src/domain/monitor/checks';

export function buildEmptyTicketsResult(overrides: Partial<TicketsResult> = {}) {
  return buildTicketsResult({
    status: 'ok',
    flags: [],
    tickets: [],
    openTicketCount: 0,
    totalDueCents: 0,
    ...overrides,
  });
}
