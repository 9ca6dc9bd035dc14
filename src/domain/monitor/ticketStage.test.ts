import { buildTicket } from '../../../dev/memoryApi/cannedResults';
import type { Ticket } from './checks';
import { findUrgentStep, getTicketStage } from './ticketStage';

const TODAY = '2027-03-01';

function buildTicketWithFee(earliestDate: string) {
  return buildTicket({ nextStep: { kind: 'lateFee', earliestDate, amountCents: 1000 } });
}

test.each<[Partial<Ticket>, string]>([
  [{}, 'lateFee'],
  [{ nextStep: null }, 'open'],
  [{ nextStep: null, disputeStatus: 'pending' }, 'hearingPending'],
  [{ nextStep: null, disputeStatus: 'pending', isInJudgment: true }, 'inJudgment'],
  [{ nextStep: null, disputeStatus: 'pending', status: 'paid' }, 'paid'],
])('a ticket with %j is at the stage %s', (overrides, expected) => {
  expect(getTicketStage({ ...buildTicket(overrides), isListed: true })).toBe(expected);
});

test('the urgent step is the earliest one', () => {
  const tickets = [
    buildTicket({ nextStep: null }),
    buildTicketWithFee('2027-03-09'),
    buildTicketWithFee('2027-03-05'),
  ];
  expect(findUrgentStep(tickets, TODAY)?.nextStep.earliestDate).toBe('2027-03-05');
});

test('a step more than two weeks away is not urgent', () => {
  expect(findUrgentStep([buildTicketWithFee('2027-03-16')], TODAY)).toBeNull();
});
