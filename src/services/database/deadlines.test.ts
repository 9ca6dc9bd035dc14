import { buildDeadline } from '../../../test/factories/deadlines';
import { createTestDatabase } from '../../../test/testDatabase';
import type { Database } from './database';
import {
  deleteDeadline,
  listDeadlines,
  listHandledSuggestionKeys,
  saveDeadline,
} from './deadlines';

const suggestionKey = 'drugTest:2027-03-04';
let database: Database;

beforeEach(() => {
  database = createTestDatabase();
});

test('a deadline is read back unchanged, with quotes and emoji', async () => {
  const deadline = buildDeadline({
    title: `Ana's "taxi" 🚕; --`,
    notes: 'First line\nSecond line',
    completedAt: '2027-01-09T17:00:00.000Z',
  });
  await saveDeadline(database, deadline);
  expect(await listDeadlines(database)).toEqual([deadline]);
});

test('adding a suggestion twice stores one deadline', async () => {
  await saveDeadline(database, buildDeadline({ suggestionKey }));
  await saveDeadline(database, buildDeadline({ suggestionKey }));
  expect(await listDeadlines(database)).toHaveLength(1);
});

test('a suggestion stays handled after its deadline is deleted', async () => {
  const deadline = buildDeadline({ suggestionKey });
  await saveDeadline(database, deadline);
  await deleteDeadline(database, deadline.id);
  expect(await listHandledSuggestionKeys(database)).toEqual([suggestionKey]);
});
