import { createTestServices } from '../../../test/createTestServices';
import { buildScheduledReminder } from '../../../test/factories/deadlines';
import { reconcileReminders } from './reconcileReminders';

const schedule = ['first', 'second'].map(buildScheduledReminder);

test('the device ends with exactly the schedule', async () => {
  const { push } = createTestServices();
  await push.scheduleReminder(buildScheduledReminder('stale'));
  await push.scheduleReminder({ ...buildScheduledReminder('first'), title: 'Previous title' });
  await reconcileReminders(push, schedule, new AbortController().signal);
  expect(await push.getScheduledReminders()).toEqual(schedule);
});

test('nothing more is scheduled after an abort', async () => {
  const { push } = createTestServices();
  const abortController = new AbortController();
  push.onScheduleChange(() => abortController.abort());
  await reconcileReminders(push, schedule, abortController.signal);
  expect(await push.getScheduledReminderIds()).toEqual(['first']);
});
