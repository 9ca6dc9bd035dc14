import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { parseCalendarDate } from '../../src/domain/calendarDate';
import type { Deadline } from '../../src/domain/deadlines/deadline';
import type { ScheduledReminder } from '../../src/domain/deadlines/reminders';
import { saveDeadline } from '../../src/services/database/deadlines';
import type { AppSeed } from '../appSeed';
import { getCalendarDayTestId } from '../calendarDay';
import { createTestServices, type TestServices } from '../createTestServices';
import { buildDeadline, seedEnabledNotifications } from '../factories/deadlines';
import { launchApp } from '../renderApp';
import { openTab, pressButton } from './controls';

export const proWithNotifications: AppSeed = {
  purchases: ['monitorPro'],
  storage: seedEnabledNotifications(),
};

export async function openDeadlines(deadlines: Partial<Deadline>[] = [], seed: AppSeed = {}) {
  const services = createTestServices(seed);
  for (const overrides of deadlines)
    await saveDeadline(services.database, buildDeadline(overrides));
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
  fireEvent.press(await screen.findByTestId(getCalendarDayTestId(parseCalendarDate(dueDate))));
}

export function expectScheduledReminders(
  { push }: TestServices,
  expectedReminders: Partial<ScheduledReminder>[],
) {
  return waitFor(async () =>
    expect(await push.getScheduledReminders()).toMatchObject(expectedReminders),
  );
}
