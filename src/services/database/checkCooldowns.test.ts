import { createTestDatabase } from '../../../test/testDatabase';
import { startCooldown } from './checkCooldowns';
import type { Database } from './database';

const START_MS = Date.UTC(2027, 2, 1);
const request = { kind: 'tickets', plate: 'T123456C', state: 'NY' } as const;

let database: Database;
beforeEach(async () => {
  database = createTestDatabase();
  await startCooldown(database, request, START_MS);
});

test.each([
  [0, 60],
  [59_001, 1],
  [60_000, 0],
])('after %i ms, %i s remain', async (elapsedMs, expected) => {
  expect(await startCooldown(database, request, START_MS + elapsedMs)).toBe(expected);
});

test('a blocked check does not extend the cooldown', async () => {
  await startCooldown(database, request, START_MS + 30_000);
  expect(await startCooldown(database, request, START_MS + 60_000)).toBe(0);
});

test('a changed identifier resets the cooldown', async () => {
  expect(await startCooldown(database, { ...request, plate: 'T654321C' }, START_MS)).toBe(0);
});

test('a check of another kind leaves the cooldown running', async () => {
  expect(await startCooldown(database, { ...request, kind: 'vehicle' }, START_MS)).toBe(0);
  expect(await startCooldown(database, request, START_MS)).toBe(60);
});

test('a clock that was set back does not block checks', async () => {
  expect(await startCooldown(database, request, START_MS - 86_400_000)).toBe(0);
});
