import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { parseCalendarDate } from '../src/domain/calendarDate';
import type { Deadline } from '../src/domain/deadlines/deadline';
import type { ScheduledReminder } from '../src/domain/deadlines/reminders';
import { listDeadlines, saveDeadline } from '../src/services/database/deadlines';
import type { AppSeed } from './appSeed';
import { createTestServices, type TestServices } from './createTestServices';
import { buildDeadline, seedEnabledNotifications } from './factories/deadlines';
import { launchApp, openTab, pressButton } from './renderApp';

export const proWithNotifications: AppSeed = {
  purchases: ['monitorPro'],
  storage: seedEnabledNotifications(),
};

/** Sets the clock to local noon on Saturday, January 9, 2027 before each test of the file. */
export function setUpFixedDate() {
  beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 9, 12) }));
  afterEach(() => jest.useRealTimers());
}

export async function openDeadlines(deadlines: Partial<Deadline>[] = [], seed: AppSeed = {}) {
  const services = createTestServices(seed);
  for (const overrides of deadlines)
    await saveDeadline(services.database, buildDeadline(overrides));
  // SQLite loads in real time, which a wait on fake timers does not cover.
  await listDeadlines(services.database);
  await launchApp(services);
  await openTab('Deadlines');
  await screen.findByRole('button', { name: 'Add deadline' });
  return services;
}

/** `dueDate` must lie in the month that the calendar opens on. */
export async function chooseDueDate(dueDate: string) {
  await pressButton(/^Due date/);
  // The calendar draws its days only after a layout event.
  const [monthView] = screen.getByTestId('calendar').findAll((node) => 'onLayout' in node.props);
  fireEvent(monthView!, 'layout', { nativeEvent: { layout: { width: 390, height: 432 } } });
  const date = parseCalendarDate(dueDate);
  fireEvent.press(
    await screen.findByTestId(
      `react-native-paper-dates-day-${date.getFullYear()}-${date.getMonth()}-${date.getDate()}`,
    ),
  );
}

/** Finds the switch by label: Testing Library's role query does not match Android's switch. */
export async function setSwitch(name: string, value: boolean) {
  fireEvent(await screen.findByLabelText(name), 'valueChange', value);
}

export function expectScheduledReminders(
  { push }: TestServices,
  expectedReminders: Partial<ScheduledReminder>[],
) {
  return waitFor(async () =>
    expect(await push.getScheduledReminders()).toMatchObject(expectedReminders),
  );
}
