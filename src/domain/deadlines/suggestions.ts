import sortBy from 'lodash/sortBy';

import { addCalendarDays, addCalendarMonths, type CalendarDate } from '../calendarDate';
import type { Deadline, DeadlineType } from './deadline';

/** How many days before the record's date each kind of deadline is due. */
const leadDayCounts = {
  licenseRenewal: 30,
  vehicleRenewal: 30,
  permitRenewal: 30,
  // A medallion expires on May 31, and filing after April 30 can carry a penalty.
  medallionRenewal: 31,
  drugTest: 0,
  application: 0,
};
const DRUG_TEST_WINDOW_DAY_COUNT = 90;
/** A license lasts 3 years, with a test due on both anniversaries and at expiration. */
const DRUG_TEST_MONTH_OFFSETS = [-24, -12, 0];

/** The dates in the saved check results. */
export interface RecordDates {
  licenseExpiration?: CalendarDate | null;
  vehicleExpiration?: CalendarDate | null;
  medallionExpiration?: CalendarDate | null;
  permitExpiration?: CalendarDate | null;
  applicationDeadline?: CalendarDate | null;
}

export interface Suggestion {
  /** Changes with the due date, so the next license term is suggested again. */
  key: string;
  kind: keyof typeof leadDayCounts;
  type: DeadlineType;
  dueDate: CalendarDate;
  /** The expiration date for a renewal, and `dueDate` otherwise. */
  finalDate: CalendarDate;
}

type Candidate = Omit<Suggestion, 'key'>;

export function getDrugTestWindowStart(dueDate: CalendarDate): CalendarDate {
  return addCalendarDays(dueDate, -DRUG_TEST_WINDOW_DAY_COUNT);
}

function listCandidates(recordDates: RecordDates, today: CalendarDate): Candidate[] {
  const { licenseExpiration } = recordDates;
  const drugTestDate =
    licenseExpiration &&
    DRUG_TEST_MONTH_OFFSETS.map((monthOffset) =>
      addCalendarMonths(licenseExpiration, monthOffset),
    ).find((date) => date >= today);
  const sources = [
    { kind: 'licenseRenewal', type: 'renewal', finalDate: licenseExpiration },
    { kind: 'vehicleRenewal', type: 'renewal', finalDate: recordDates.vehicleExpiration },
    { kind: 'medallionRenewal', type: 'renewal', finalDate: recordDates.medallionExpiration },
    { kind: 'permitRenewal', type: 'renewal', finalDate: recordDates.permitExpiration },
    { kind: 'drugTest', type: 'drugTest', finalDate: drugTestDate },
    { kind: 'application', type: 'other', finalDate: recordDates.applicationDeadline },
  ] as const;

  return sources.flatMap(({ kind, type, finalDate }) => {
    if (!finalDate || finalDate < today) return [];
    return { kind, type, dueDate: addCalendarDays(finalDate, -leadDayCounts[kind]), finalDate };
  });
}

function isEnteredManually(
  { type, dueDate, finalDate }: Candidate,
  deadlines: Deadline[],
): boolean {
  return deadlines.some(
    (deadline) =>
      deadline.suggestionKey === null &&
      deadline.type === type &&
      [dueDate, finalDate].includes(deadline.dueDate),
  );
}

interface SuggestionInput {
  recordDates: RecordDates;
  deadlines: Deadline[];
  /** The keys of the suggestions that were added or dismissed. */
  handledKeys: string[];
  today: CalendarDate;
}

/** Returns the deadlines that the public record implies and the user lacks, earliest first. */
export function listSuggestions({
  recordDates,
  deadlines,
  handledKeys,
  today,
}: SuggestionInput): Suggestion[] {
  const suggestions = listCandidates(recordDates, today)
    .filter((candidate) => !isEnteredManually(candidate, deadlines))
    .map((candidate) => ({ ...candidate, key: `${candidate.kind}:${candidate.dueDate}` }))
    .filter(({ key }) => !handledKeys.includes(key));
  return sortBy(suggestions, 'dueDate');
}
