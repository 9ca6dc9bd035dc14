import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from '../domain/profile';

/** Formats a `CalendarDate` as it is, and an ISO timestamp in the device's time zone. */
type DateFormatter = (isoValue: string) => string;

export interface Formatters {
  /** Mar 4, 2028 */
  formatDate: DateFormatter;
  /** Mar 4 */
  formatMonthDay: DateFormatter;
  /** Sat, Mar 4 */
  formatWeekdayDate: DateFormatter;
  /** 5:42 AM */
  formatTime: DateFormatter;
  /** Mar 4, 2028, 5:42 AM */
  formatDateTime: DateFormatter;
  /** 5 AM, for an hour from 0 to 23 */
  formatHour: (hour: number) => string;
}

function createFormatters(
  locale: Locale,
  patterns: { date: string; monthDay: string; time: string; hour: string },
): Formatters {
  const createFormatter =
    (pattern: string): DateFormatter =>
    (isoValue) =>
      format(parseISO(isoValue), pattern, { locale });
  return {
    formatDate: createFormatter(patterns.date),
    formatMonthDay: createFormatter(patterns.monthDay),
    formatWeekdayDate: createFormatter(`EEE, ${patterns.monthDay}`),
    formatTime: createFormatter(patterns.time),
    formatDateTime: createFormatter(`${patterns.date}, ${patterns.time}`),
    formatHour: (hour) => format(new Date(2000, 0, 1, hour), patterns.hour, { locale }),
  };
}

// The no-break space keeps a time on one line.
export const formattersByLanguage: Record<Language, Formatters> = {
  en: createFormatters(enUS, {
    date: 'MMM d, yyyy',
    monthDay: 'MMM d',
    time: 'h:mm\u00A0a',
    hour: 'h a',
  }),
  es: createFormatters(es, {
    date: 'd MMM yyyy',
    monthDay: 'd MMM',
    time: 'h:mm\u00A0aaaa',
    hour: 'h aaaa',
  }),
};

const dollarFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

/** Both languages use the US form, $1,234.50, which is the one printed on a ticket. */
export function formatMoney(cents: number): string {
  return dollarFormat.format(cents / 100);
}
