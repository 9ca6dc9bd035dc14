import type { TFunction } from 'i18next';

import type { Tone } from '../../../constants/theme';
import { countDaysBetween, type CalendarDate } from '../../../domain/calendarDate';
import { getApplicationProgress } from '../../../domain/monitor/applicationProgress';
import { isMedallionNumber } from '../../../domain/monitor/checkRequests';
import type {
  ApplicationResult,
  CheckKind,
  CheckRequest,
  CheckResult,
  TicketsResult,
} from '../../../domain/monitor/checks';
import type { CheckState } from '../../../domain/monitor/checkState';
import { severityByFinding, type Finding, type Severity } from '../../../domain/monitor/findings';
import type { CheckWording } from '../../../hooks/monitor/useCheckWording';
import { formatMoney } from '../../../i18n/formatters';
import { joinPhrases } from '../../../i18n/joinPhrases';

const EXPIRY_COUNTDOWN_DAY_COUNT = 30;

const toneBySeverity: Record<Severity, Tone> = {
  risk: 'error',
  attention: 'warning',
  unconfirmed: 'neutral',
};

export interface Badge {
  label: string;
  tone: Tone;
}

export function getFindingTone(finding: Finding): Tone {
  return toneBySeverity[severityByFinding[finding]];
}

/** Returns one sentence that describes `finding` for a check of `kind`. */
export function describeFinding(t: TFunction, kind: CheckKind, finding: Finding): string {
  return t(`monitor.findings.${finding}.summary`, {
    license: t(kind === 'vehicle' ? 'monitor.licenses.vehicle' : 'monitor.licenses.driver'),
  });
}

export function getBadge({ t }: CheckWording, { result, findings: [finding] }: CheckState): Badge {
  if (!result) return { label: t('monitor.status.unchecked'), tone: 'neutral' };
  if (finding)
    return { label: t(`monitor.findings.${finding}.label`), tone: getFindingTone(finding) };
  if (result.kind === 'application' && result.application) {
    const { status } = result.application;
    const tone = status === 'approved' ? 'success' : 'info';
    return { label: t(`monitor.application.statuses.${status}`), tone };
  }
  return { label: t('monitor.status.clear'), tone: 'success' };
}

function describePlate(t: TFunction, plate: string, state: string): string {
  return isMedallionNumber(plate, state)
    ? t('monitor.identifiers.medallion', { number: plate })
    : t('monitor.identifiers.plate', { plate, state });
}

/** Names what `request` looks up, so that a typing error is noticed. */
export function describeRequest({ t }: CheckWording, request: CheckRequest): string {
  switch (request.kind) {
    case 'driver':
      return t('monitor.identifiers.license', { number: request.licenseNumber });
    case 'application':
      return t('monitor.identifiers.application', { number: request.applicationNumber });
    case 'tickets':
      return describePlate(t, request.plate, request.state);
    case 'vehicle': {
      const { plate, state, vehicleLicense } = request;
      return joinPhrases(
        plate && state && describePlate(t, plate, state),
        vehicleLicense && t('monitor.identifiers.license', { number: vehicleLicense }),
      );
    }
  }
}

function describeExpiry(
  { t, today, formatDate }: CheckWording,
  date: CalendarDate | null,
): string | null {
  if (date === null) return null;
  const dayCount = countDaysBetween(today, date);
  const nonBreakingDate = formatDate(date).replace(/ /g, '\u00a0');
  if (dayCount < 0) return t('monitor.summary.expired', { date: nonBreakingDate });
  if (dayCount === 0) return t('monitor.summary.expiresToday');
  return dayCount <= EXPIRY_COUNTDOWN_DAY_COUNT
    ? t('monitor.summary.expiresSoon', { count: dayCount })
    : t('monitor.summary.expires', { date: nonBreakingDate });
}

function summarizeTickets({ t }: CheckWording, result: TicketsResult): string | null {
  const { plate, state, openTicketCount, isTotalIncomplete } = result;
  if (plate === null) return null;
  if (openTicketCount === 0) {
    return isTotalIncomplete ? null : t('tickets.noneOpen', { plate, state });
  }
  const amount = formatMoney(result.totalDueCents);
  return joinPhrases(
    t('tickets.openCount', { count: openTicketCount }),
    t(isTotalIncomplete ? 'tickets.amountDueAtLeast' : 'tickets.amountDue', { amount }),
  );
}

function summarizeApplication(
  { t, today, formatDate }: CheckWording,
  result: ApplicationResult,
): string | null {
  if (!result.application) return null;
  const { status, interviewDate } = result.application;
  if (status === 'denied' || status === 'unknown') return null;
  if (status === 'pendingInterview' && interviewDate) {
    return t('monitor.application.interview', { date: formatDate(interviewDate) });
  }
  if (status !== 'incomplete') return t(`monitor.application.explanations.${status}`);
  const { remainingDayCount: count, ...stepCounts } = getApplicationProgress(result, today);
  return joinPhrases(
    stepCounts.totalCount > 0 && t('monitor.application.progress', stepCounts),
    count === 0 && t('monitor.application.lastDay'),
    count !== null && count > 0 && t('monitor.application.daysLeft', { count }),
  );
}

/** Returns one line about the matched record, or null when only a finding can describe it. */
export function summarizeRecord(wording: CheckWording, result: CheckResult): string | null {
  switch (result.kind) {
    case 'driver': {
      const { driver } = result;
      return (
        driver && joinPhrases(driver.displayName, describeExpiry(wording, driver.expirationDate))
      );
    }
    case 'vehicle': {
      if (!result.vehicle) return null;
      const { modelYear, vehicleClass, expirationDate } = result.vehicle;
      const name = result.dmvSignal?.make ?? wording.t(`monitor.vehicleClasses.${vehicleClass}`);
      return joinPhrases(
        modelYear === null ? name : wording.t('monitor.summary.vehicle', { modelYear, name }),
        describeExpiry(wording, expirationDate),
      );
    }
    case 'tickets':
      return summarizeTickets(wording, result);
    case 'application':
      return summarizeApplication(wording, result);
  }
}

/** Returns a sentence about the most serious finding, unless its badge already says it all. */
export function explainBadge(
  { t }: CheckWording,
  { kind, findings: [finding] }: CheckState,
): string | null {
  if (!finding || finding === 'stale' || finding === 'balanceDue') return null;
  return finding === 'licenseNotFound'
    ? t('monitor.findings.licenseNotFound.advice')
    : describeFinding(t, kind, finding);
}

/** Returns the screen reader announcement for a completed `check`. */
export function describeOutcome(wording: CheckWording, check: CheckState): string {
  const { kind, result, failure } = check;
  const name = wording.t(`monitor.kinds.${kind}`);
  if (failure) return joinPhrases(name, wording.t(`monitor.failures.${failure}`));
  return joinPhrases(
    name,
    getBadge(wording, check).label,
    result && summarizeRecord(wording, result),
    explainBadge(wording, check),
  );
}

export function listResultDates(
  { t, formatDate, formatRecentTime }: CheckWording,
  { checkedAt, sourceUpdatedAt }: CheckResult,
): string[] {
  const asOf = t('monitor.time.asOf', { time: formatRecentTime(checkedAt) });
  return sourceUpdatedAt === null
    ? [asOf]
    : [asOf, t('monitor.time.sourceUpdated', { date: formatDate(sourceUpdatedAt) })];
}
