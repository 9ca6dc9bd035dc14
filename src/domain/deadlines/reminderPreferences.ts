export interface ReminderPreferences {
  /** Covers deadline reminders and the server's push alerts. */
  enabled: boolean;
  defaultOffsetsDays: number[];
  quietHoursEnabled: boolean;
  /** An hour of local time from 0 to 23, inclusive. */
  quietHourStart: number;
  /** Exclusive. A value below `quietHourStart` is an hour of the next day. */
  quietHourEnd: number;
}

/** The windows for the drug test and the renewal course open 90 days ahead. */
export const reminderOffsetOptions = [90, 60, 30, 14, 7, 3, 1, 0];

export const defaultReminderPreferences: ReminderPreferences = {
  enabled: false,
  defaultOffsetsDays: [30, 7, 1],
  quietHoursEnabled: false,
  // Only quiet hours that cover 09:00 move a reminder, so the initial range suits a night driver.
  quietHourStart: 6,
  quietHourEnd: 14,
};
