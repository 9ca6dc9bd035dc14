import type { TFunction } from 'i18next';

import type { Tone } from '../../../constants/theme';
import { countDaysBetween, type CalendarDate } from '../../../domain/calendarDate';
import type { Ticket } from '../../../domain/monitor/checks';
import type { TrackedTicket } from '../../../domain/monitor/ticketHistory';
import { getTicketStage, isUrgent, type TicketStage } from '../../../domain/monitor/ticketStage';
import type { CheckWording } from '../../../hooks/monitor/useCheckWording';
import { formatMoney } from '../../../i18n/formatters';
import { buildSection, type DetailSection } from './detailSection';
import type { Badge } from './resultText';

// `issueTime` has no date of its own. This date has no daylight saving change in any time zone.
const REFERENCE_DATE = '2000-01-01';

const toneByStage: Record<TicketStage, Tone> = {
  open: 'neutral',
  lateFee: 'neutral',
  judgment: 'neutral',
  hearingPending: 'info',
  inJudgment: 'error',
  unknown: 'warning',
  paid: 'success',
  closed: 'success',
  writtenOff: 'neutral',
  unlisted: 'neutral',
};

/** The city posts fees late, so `date` may be past. */
export function describeRelativeDate({ t, today }: CheckWording, date: CalendarDate): string {
  const count = countDaysBetween(today, date);
  return count > 0 ? t('tickets.when.days', { count }) : t('tickets.when.imminent');
}

export function getViolationName(
  t: TFunction,
  { violation, violationText }: Pick<Ticket, 'violation' | 'violationText'>,
): string {
  return violationText
    ? t('tickets.untranslatedViolation', { text: violationText })
    : t(`tickets.violations.${violation}`);
}

export function describeIssueDate({ t, formatDate }: CheckWording, { issueDate }: Ticket): string {
  return issueDate === null ? t('tickets.noDate') : formatDate(issueDate);
}

export function describeTicketStage(
  wording: CheckWording,
  ticket: TrackedTicket,
): Badge & { explanation: string } {
  const { t, today, formatDate } = wording;
  const stage = getTicketStage(ticket);
  const { nextStep } = ticket;
  if (nextStep?.kind === stage) {
    const { kind, earliestDate, amountCents } = nextStep;
    return {
      tone: isUrgent(nextStep, today) ? 'warning' : toneByStage[kind],
      label: t(`tickets.statuses.${kind}`, { when: describeRelativeDate(wording, earliestDate) }),
      explanation: t(`tickets.explanations.${kind}`, {
        amount: formatMoney(amountCents),
        date: formatDate(earliestDate),
      }),
    };
  }
  return {
    tone: toneByStage[stage],
    label: t(`tickets.statuses.${stage}`),
    explanation: t(`tickets.explanations.${stage}`),
  };
}

export function listTicketSections(wording: CheckWording, ticket: TrackedTicket): DetailSection[] {
  const { t, formatDate, formatTime } = wording;
  const { issueTime, borough, agency, disputeStatus, judgmentDate, amountDueCents } = ticket;
  const formatCharge = (cents: number | null): string | null => (cents ? formatMoney(cents) : null);
  const formatCredit = (cents: number | null): string | null =>
    cents ? formatMoney(-cents) : null;
  return [
    buildSection(t('tickets.detail.details'), [
      [t('tickets.fields.summonsNumber'), ticket.summonsNumber],
      [t('tickets.fields.issueDate'), describeIssueDate(wording, ticket)],
      [t('tickets.fields.issueTime'), issueTime && formatTime(`${REFERENCE_DATE}T${issueTime}`)],
      [t('tickets.fields.borough'), borough && t(`tickets.boroughs.${borough}`)],
      [t('tickets.fields.agency'), agency && t(`tickets.agencies.${agency}`)],
      [
        t('tickets.fields.disputeStatus'),
        disputeStatus && t(`tickets.disputeStatuses.${disputeStatus}`),
      ],
      [t('tickets.fields.judgmentDate'), judgmentDate && formatDate(judgmentDate)],
      [t('tickets.fields.firstSeenAt'), formatDate(ticket.firstSeenAt)],
      [t('tickets.fields.lastSeenAt'), !ticket.isListed && formatDate(ticket.lastSeenAt)],
    ]),
    buildSection(t('tickets.detail.amounts'), [
      [t('tickets.fields.fineCents'), formatCharge(ticket.fineCents)],
      [t('tickets.fields.penaltyCents'), formatCharge(ticket.penaltyCents)],
      [t('tickets.fields.interestCents'), formatCharge(ticket.interestCents)],
      [t('tickets.fields.reductionCents'), formatCredit(ticket.reductionCents)],
      [t('tickets.fields.paymentCents'), formatCredit(ticket.paymentCents)],
      [getAmountDueLabel(wording, ticket), amountDueCents !== null && formatMoney(amountDueCents)],
    ]),
  ];
}

export function getAmountDueLabel({ t }: CheckWording, { isListed }: TrackedTicket): string {
  return t(isListed ? 'tickets.fields.amountDueCents' : 'tickets.detail.lastAmountDue');
}
