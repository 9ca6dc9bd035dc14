import type { TFunction } from 'i18next';

import type { Reminder, ReminderText } from '../domain/deadlines/reminders';
import type { ChannelNames } from '../services/push/push';
import type { Formatters } from './formatters';

export function getChannelNames(t: TFunction): ChannelNames {
  return {
    alerts: t('notifications.channels.alerts'),
    reminders: t('notifications.channels.reminders'),
  };
}

/** The body names the date and not the days left, so it stays true when it is read days later. */
export function getReminderText(
  t: TFunction,
  { formatWeekdayDate }: Formatters,
  { deadlineTitle, dueDate }: Pick<Reminder, 'deadlineTitle' | 'dueDate'>,
): ReminderText {
  return {
    title: deadlineTitle,
    body: t('notifications.reminderBody', { date: formatWeekdayDate(dueDate) }),
  };
}
