import type { IconName } from '../../components/Icon';
import type { Tone } from '../../constants/theme';
import { getAlertRequest, type Alert } from '../../domain/alerts/alert';
import type { ApiSchemas } from '../../domain/apiSchemas';
import type { CheckWording } from '../../hooks/monitor/useCheckWording';
import { formatMoney } from '../../i18n/formatters';
import { getReminderText } from '../../i18n/notificationText';
import { checkIcons } from '../monitor/checkKinds';
import { describeFinding, describeRequest, getFindingTone } from '../monitor/text/resultText';
import { getViolationName } from '../monitor/text/ticketText';

interface AlertDescription {
  title: string;
  message: string;
  icon: IconName;
  tone: Tone;
}

/** A whole amount has no cents, as in the push about it. */
function formatAmount(cents: number): string {
  return formatMoney(cents).replace(/\.00$/, '');
}

function describeNewTicket(
  { t, formatDate }: CheckWording,
  alert: ApiSchemas['TicketNewAlert'],
): AlertDescription {
  const { amountDueCents, issueDate } = alert;
  const violation = getViolationName(t, alert);
  const icon = checkIcons.tickets;
  if (!amountDueCents) {
    const title = t('alerts.ticket.new', { violation });
    return amountDueCents === null
      ? { title, message: t('alerts.ticket.amountUnknown'), icon, tone: 'warning' }
      : { title, message: t('alerts.ticket.nothingDue'), icon, tone: 'info' };
  }
  const amount = formatAmount(amountDueCents);
  return {
    title: t('alerts.ticket.newWithAmount', { violation, amount }),
    message: issueDate
      ? t('alerts.ticket.issued', { date: formatDate(issueDate) })
      : t('alerts.ticket.amountDue', { amount }),
    icon,
    tone: 'warning',
  };
}

const changeAppearances = {
  cleared: { icon: 'checkmark-circle-outline', tone: 'success' },
  amountPublished: { icon: checkIcons.tickets, tone: 'warning' },
  decreased: { icon: 'trending-down', tone: 'info' },
  interestAdded: { icon: 'trending-up', tone: 'neutral' },
  increased: { icon: 'trending-up', tone: 'warning' },
} satisfies Record<string, Pick<AlertDescription, 'icon' | 'tone'>>;

function classifyChange({
  amountDueCents,
  previousAmountDueCents,
  isInterestOnly,
}: ApiSchemas['TicketChangedAlert']): keyof typeof changeAppearances {
  if (amountDueCents === 0) return 'cleared';
  if (previousAmountDueCents === null) return 'amountPublished';
  if (amountDueCents < previousAmountDueCents) return 'decreased';
  return isInterestOnly ? 'interestAdded' : 'increased';
}

function describeChangedTicket(
  { t }: CheckWording,
  alert: ApiSchemas['TicketChangedAlert'],
): AlertDescription {
  const change = classifyChange(alert);
  const amount = formatAmount(alert.amountDueCents);
  return {
    title: t(`alerts.ticket.${change}`, { violation: getViolationName(t, alert) }),
    message:
      alert.previousAmountDueCents === null
        ? t('alerts.ticket.amountDue', { amount })
        : t('alerts.ticket.amountChange', {
            previousAmount: formatAmount(alert.previousAmountDueCents),
            amount,
          }),
    ...changeAppearances[change],
  };
}

/** Returns the text, icon and tone of `alert`. */
export function describeAlert(wording: CheckWording, alert: Alert): AlertDescription {
  const { t } = wording;
  switch (alert.kind) {
    case 'ticketNew':
      return describeNewTicket(wording, alert);
    case 'ticketChanged':
      return describeChangedTicket(wording, alert);
    case 'statusIssue':
      return {
        title: t(`alerts.statusIssue.${alert.checkKind}`),
        message: alert.flags.map((flag) => describeFinding(t, alert.checkKind, flag)).join(' '),
        icon: checkIcons[alert.checkKind],
        tone: getFindingTone(alert.flags[0]!),
      };
    case 'deadline': {
      const { title, body } = getReminderText(t, wording, alert);
      return { title, message: body, icon: 'calendar-outline', tone: 'info' };
    }
  }
}

/** Names the plate, license or application that `alert` is about, or labels it as a reminder. */
export function describeSubject(wording: CheckWording, alert: Alert): string {
  return alert.kind === 'deadline'
    ? wording.t('alerts.reminder')
    : describeRequest(wording, getAlertRequest(alert));
}
