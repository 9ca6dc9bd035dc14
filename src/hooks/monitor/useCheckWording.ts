import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  parseCalendarDate,
  toCalendarDate,
  toNewYorkDate,
  type CalendarDate,
} from '../../domain/calendarDate';
import type { Formatters } from '../../i18n/formatters';
import { useNow } from '../useClock';
import { useFormatters } from '../useFormatters';

/** What the text of a result depends on. Its identity changes only with the language or the date. */
export interface CheckWording extends Formatters {
  t: TFunction;
  /** The date in New York. */
  today: CalendarDate;
  /** "today, 5:42 AM", "yesterday, 5:42 AM" or the full date and time. */
  formatRecentTime: (timestamp: string) => string;
}

export function useCheckWording(): CheckWording {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const now = useNow();
  const today = toNewYorkDate(now);
  const deviceDate = toCalendarDate(now);
  return useMemo(() => {
    const formatRecentTime = (timestamp: string): string => {
      const dayCount = differenceInCalendarDays(parseCalendarDate(deviceDate), timestamp);
      if (dayCount > 1) return formatters.formatDateTime(timestamp);
      const time = formatters.formatTime(timestamp);
      return t(dayCount === 1 ? 'monitor.time.yesterday' : 'monitor.time.today', { time });
    };
    return { ...formatters, t, today, formatRecentTime };
  }, [deviceDate, formatters, t, today]);
}
