import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { toCalendarDate, type CalendarDate } from '../domain/calendarDate';

const CLOCK_INTERVAL_MS = 60_000;

/** Timers stop in the background, so `listener` also runs on return to the foreground. */
function subscribeToClock(listener: () => void): () => void {
  const interval = setInterval(listener, CLOCK_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(listener);
  return () => {
    clearInterval(interval);
    unsubscribeFromFocus();
  };
}

/** Returns the current time, at most a minute old. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => subscribeToClock(() => setNow(new Date())), []);
  return now;
}

/** Returns the device's date, and renders again only when that changes. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToClock, () => toCalendarDate(new Date()));
}
