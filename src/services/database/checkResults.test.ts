import {
  buildDriverResult,
  buildTicket,
  buildTicketsResult,
} from '../../../dev/memoryApi/cannedResults';
import { createTestDatabase } from '../../../test/testDatabase';
import type { TicketsResult } from '../../domain/monitor/checks';
import { mergeTicketHistory } from '../../domain/monitor/ticketHistory';
import { readCheckResults, readTicketHistory, writeCheckResult } from './checkResults';
import type { Database } from './database';

const DAY_1 = '2027-03-01T10:30:00Z';
const DAY_2 = '2027-03-02T10:30:00Z';
const DAY_9 = '2027-03-09T10:30:00Z';

let database: Database;
beforeEach(() => {
  database = createTestDatabase();
});

/** Saves a result with `summonsNumbers` and returns the rows that the Tickets screen would list. */
async function saveTickets(
  checkedAt: string,
  summonsNumbers: string[],
  overrides: Partial<TicketsResult> = {},
) {
  const tickets = summonsNumbers.map((summonsNumber) => buildTicket({ summonsNumber }));
  const result = buildTicketsResult({ checkedAt, tickets, ...overrides });
  await writeCheckResult(database, result);
  return mergeTicketHistory(result, await readTicketHistory(database, result));
}

test('only the results of the given query keys are read', async () => {
  const driver = buildDriverResult();
  await writeCheckResult(database, driver);
  await writeCheckResult(database, buildTicketsResult());
  expect(await readCheckResults(database, [driver.queryKey, 'tickets:OTHER:NY'])).toEqual({
    driver,
  });
});

test('an older result never replaces a newer one', async () => {
  const driver = buildDriverResult({ checkedAt: '2027-03-01T10:30:00.250000Z' });
  await writeCheckResult(database, driver);
  await writeCheckResult(database, buildDriverResult({ checkedAt: DAY_1 }));
  expect(await readCheckResults(database, [driver.queryKey])).toEqual({ driver });
});

test('an older result adds no ticket', async () => {
  await saveTickets(DAY_2, []);
  await saveTickets(DAY_1, ['1']);
  expect(await saveTickets(DAY_9, [])).toEqual([]);
});

test('a ticket keeps the time at which it was first seen', async () => {
  await saveTickets(DAY_1, ['1']);
  expect(await saveTickets(DAY_2, ['1'])).toMatchObject([
    { firstSeenAt: DAY_1, lastSeenAt: DAY_2 },
  ]);
});

test('a ticket that disappears keeps its row as no longer listed', async () => {
  await saveTickets(DAY_1, ['1']);
  expect(await saveTickets(DAY_2, [])).toMatchObject([
    { summonsNumber: '1', isListed: false, lastSeenAt: DAY_1 },
  ]);
});

test('a ticket that returns is listed and not new', async () => {
  await saveTickets(DAY_1, ['1']);
  await saveTickets(DAY_2, []);
  expect(await saveTickets(DAY_9, ['1'])).toMatchObject([{ isListed: true, isNew: false }]);
});

test('only a ticket that appears after the first check is new', async () => {
  await saveTickets(DAY_1, ['1']);
  expect(await saveTickets(DAY_2, ['2', '1'])).toMatchObject([{ isNew: true }, { isNew: false }]);
});

test('a ticket stops being new after a week', async () => {
  await saveTickets(DAY_1, []);
  await saveTickets(DAY_2, ['1']);
  expect(await saveTickets(DAY_9, ['1'])).toMatchObject([{ isNew: false }]);
});

test("a medallion that moves to another car leaves the old plate's tickets behind", async () => {
  await saveTickets(DAY_1, ['1'], { queryKey: 'tickets:7A21:NY', plate: 'Y100001C' });
  expect(await saveTickets(DAY_2, [], { queryKey: 'tickets:7A21:NY', plate: 'Y100002C' })).toEqual(
    [],
  );
});

test("the tickets of a medallion's next plate are not new", async () => {
  await saveTickets(DAY_1, [], { queryKey: 'tickets:7A21:NY', plate: 'Y100001C' });
  expect(
    await saveTickets(DAY_2, ['1'], { queryKey: 'tickets:7A21:NY', plate: 'Y100002C' }),
  ).toMatchObject([{ isNew: false }]);
});

test('a result that could not be saved is merged with the saved tickets', async () => {
  await saveTickets(DAY_1, ['1', '2']);
  const tickets = [buildTicket({ summonsNumber: '1' })];
  const result = buildTicketsResult({ checkedAt: DAY_2, tickets });
  expect(mergeTicketHistory(result, await readTicketHistory(database, result))).toMatchObject([
    { summonsNumber: '1', isListed: true },
    { summonsNumber: '2', isListed: false },
  ]);
});
