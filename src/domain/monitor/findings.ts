import { differenceInHours } from 'date-fns/differenceInHours';

import { toNewYorkDate, type CalendarDate } from '../calendarDate';
import type { CheckFlag, CheckResult, SavedResults, TicketsResult, VehicleResult } from './checks';

// Two daily checks are at most 26.5 hours apart: a retry until 07:00 on a 25-hour day.
const STALE_AGE_HOURS = 27;

/** `risk` endangers the license or the car. `unconfirmed` is neither an issue nor a clear result. */
export type Severity = 'risk' | 'attention' | 'unconfirmed';

/** The server's flags and the app's own findings, most serious first. */
export const severityByFinding = {
  noLongerListed: 'risk',
  notActive: 'risk',
  expired: 'risk',
  dmvRevoked: 'risk',
  dmvSuspended: 'risk',
  dmvExpired: 'risk',
  dmvScofflaw: 'risk',
  permitNotActive: 'risk',
  permitExpired: 'risk',
  bootRisk: 'risk',
  registrationRisk: 'risk',
  applicationDenied: 'risk',
  expiryPassed: 'attention',
  permitExpiryPassed: 'attention',
  applicationOverdue: 'attention',
  balanceDue: 'attention',
  totalIncomplete: 'attention',
  identifierMismatch: 'attention',
  applicationStatusUnknown: 'attention',
  licenseNotFound: 'unconfirmed',
  medallionNotFound: 'unconfirmed',
  applicationNotFound: 'unconfirmed',
  applicationNotNumeric: 'unconfirmed',
  plateUnconfirmed: 'unconfirmed',
  stale: 'unconfirmed',
  registrationExpiryPassed: 'unconfirmed',
  dmvUnavailable: 'unconfirmed',
  lastKnownPlate: 'unconfirmed',
} as const satisfies Record<CheckFlag, Severity> & Record<string, Severity>;

export type Finding = keyof typeof severityByFinding;

export const findingsByPriority = Object.keys(severityByFinding) as Finding[];

export function isIssue(finding: Finding): boolean {
  return severityByFinding[finding] !== 'unconfirmed';
}

/** A mistyped plate has no tickets either, so an empty history needs TLC's list to confirm it. */
function isPlateUnconfirmed(result: TicketsResult, vehicleResult?: VehicleResult): boolean {
  if (result.plate === null || result.tickets.length > 0 || !vehicleResult) return false;
  const { vehicle, lastSeen } = vehicleResult;
  return vehicle ? vehicle.plate !== result.plate : !lastSeen.wasListed;
}

function evaluateConditions(
  result: CheckResult,
  savedResults: SavedResults,
  today: CalendarDate,
): Partial<Record<Finding, boolean>> {
  const hasPassed = (date?: CalendarDate | null): boolean => (date ?? today) < today;
  const lacksFlag = (flag: CheckFlag): boolean => !result.flags.includes(flag);
  const isNotFound = result.status === 'notFound';
  switch (result.kind) {
    case 'driver':
      return {
        licenseNotFound: isNotFound,
        expiryPassed: hasPassed(result.driver?.expirationDate) && lacksFlag('expired'),
      };
    case 'vehicle': {
      const { vehicle, dmvSignal } = result;
      return {
        licenseNotFound: isNotFound,
        expiryPassed: hasPassed(vehicle?.expirationDate) && lacksFlag('expired'),
        permitExpiryPassed:
          hasPassed(vehicle?.permit?.expirationDate) && lacksFlag('permitExpired'),
        registrationExpiryPassed:
          hasPassed(dmvSignal?.registrationExpirationDate) && lacksFlag('dmvExpired'),
        dmvUnavailable: dmvSignal?.status === 'error',
      };
    }
    case 'tickets':
      return {
        medallionNotFound: isNotFound,
        plateUnconfirmed: isPlateUnconfirmed(result, savedResults.vehicle),
        lastKnownPlate: result.isLastKnownPlate,
      };
    case 'application':
      return {
        applicationNotFound: isNotFound && result.isNumeric,
        applicationNotNumeric: !result.isNumeric,
        applicationOverdue:
          result.application?.status === 'incomplete' && hasPassed(result.deadlineDate),
      };
  }
}

/** Returns the findings of `result` at `now`, most serious first. */
export function listFindings(
  result: CheckResult,
  savedResults: SavedResults,
  now: Date,
): Finding[] {
  const flags = new Set<Finding>(result.flags);
  const conditions = {
    ...evaluateConditions(result, savedResults, toNewYorkDate(now)),
    stale: differenceInHours(now, result.checkedAt) >= STALE_AGE_HOURS,
  };
  return findingsByPriority.filter((finding) => flags.has(finding) || conditions[finding]);
}
