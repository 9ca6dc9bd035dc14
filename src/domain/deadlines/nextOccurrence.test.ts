import { buildDeadline } from '../../../test/factories/deadlines';
import { sampleTimeZones, setTimeZone } from '../../../test/timeZone';
import { getNextOccurrence } from './nextOccurrence';

const context = { completionDate: '2027-10-31', isGreenCab: false, deadlines: [] };

describe.each(sampleTimeZones)('in %s', (timeZone) => {
  test.each([
    ['an inspection recurs 4 months from completion', 'inspection', false, '2028-02-29'],
    ["a green cab's inspection recurs 6 months from completion", 'inspection', true, '2028-04-30'],
    ['a drug test recurs a year from its due date', 'drugTest', true, '2028-11-20'],
    ['insurance recurs a year from its due date', 'insurance', false, '2028-11-20'],
  ] as const)('%s', (_description, type, isGreenCab, expectedDueDate) => {
    setTimeZone(timeZone);
    const deadline = buildDeadline({ type, dueDate: '2027-11-20' });
    expect(getNextOccurrence(deadline, { ...context, isGreenCab })?.input.dueDate).toBe(
      expectedDueDate,
    );
  });
});

test.each(['renewal', 'course', 'other'] as const)('the type %s does not recur', (type) => {
  expect(getNextOccurrence(buildDeadline({ type }), context)).toBeNull();
});

test('the next occurrence keeps the title, notes and reminder offsets', () => {
  const fields = { title: 'Camry policy', notes: 'Call the broker', reminderOffsetsDays: [14] };
  expect(
    getNextOccurrence(buildDeadline({ type: 'insurance', ...fields }), context)?.input,
  ).toMatchObject(fields);
});

test('the notes of a suggested deadline are not carried over', () => {
  const deadline = buildDeadline({
    type: 'drugTest',
    notes: 'Test by Jun 15, 2027.',
    suggestionKey: 'drugTest:2027-06-15',
  });
  expect(getNextOccurrence(deadline, context)?.input.notes).toBeNull();
});

test('a next occurrence that is already in the list is not offered again', () => {
  const deadline = buildDeadline({ type: 'insurance', dueDate: '2027-11-20' });
  const deadlines = [deadline, buildDeadline({ type: 'insurance', dueDate: '2028-11-20' })];
  expect(getNextOccurrence(deadline, { ...context, deadlines })).toBeNull();
});

test('a next drug test that was added from a suggestion is not offered again', () => {
  const deadline = buildDeadline({ type: 'drugTest', title: 'LabCorp', dueDate: '2027-10-20' });
  const suggestedDeadline = buildDeadline({
    type: 'drugTest',
    title: 'Yearly drug test',
    dueDate: '2028-10-20',
    suggestionKey: 'drugTest:2028-10-20',
  });
  expect(getNextOccurrence(deadline, { ...context, deadlines: [suggestedDeadline] })).toBeNull();
});

test("another car's deadline with the same title does not prevent the offer", () => {
  const deadline = buildDeadline({ type: 'insurance', dueDate: '2027-11-20' });
  const deadlines = [deadline, buildDeadline({ type: 'insurance', dueDate: '2028-03-01' })];
  expect(getNextOccurrence(deadline, { ...context, deadlines })).not.toBeNull();
});
