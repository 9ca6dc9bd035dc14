import groupBy from 'lodash/groupBy';

import { addCalendarDays, parseCalendarDate, type CalendarDate } from '../calendarDate';
import type { SavedAlert } from './alert';

const periods = ['today', 'lastWeek', 'earlier'] as const;

export interface AlertSection {
  key: (typeof periods)[number];
  data: SavedAlert[];
}

/** Groups `alerts` by their date on the device, and keeps their order. */
export function groupAlerts(alerts: readonly SavedAlert[], today: CalendarDate): AlertSection[] {
  const todayStartMs = parseCalendarDate(today).getTime();
  const weekStartMs = parseCalendarDate(addCalendarDays(today, -7)).getTime();
  const alertsByPeriod = groupBy(alerts, ({ createdAt }): AlertSection['key'] => {
    const createdAtMs = Date.parse(createdAt);
    if (createdAtMs >= todayStartMs) return 'today';
    return createdAtMs >= weekStartMs ? 'lastWeek' : 'earlier';
  });
  return periods
    .map((key) => ({ key, data: alertsByPeriod[key] ?? [] }))
    .filter(({ data }) => data.length > 0);
}
