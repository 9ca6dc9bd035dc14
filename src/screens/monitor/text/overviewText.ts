import type { Tone } from '../../../constants/theme';
import type { TicketsResult } from '../../../domain/monitor/checks';
import type { CheckState } from '../../../domain/monitor/checkState';
import type { Overview } from '../../../domain/monitor/overview';
import { findUrgentStep } from '../../../domain/monitor/ticketStage';
import type { CheckWording } from '../../../hooks/monitor/useCheckWording';
import { formatMoney } from '../../../i18n/formatters';
import { describeFinding, getBadge, getFindingTone, summarizeRecord } from './resultText';
import { describeRelativeDate } from './ticketText';

interface OverviewText {
  title: string;
  message: string | null;
  tone?: Tone;
}

function describeBalance(wording: CheckWording, result: TicketsResult): string {
  const { t, today } = wording;
  if (result.judgmentDueCents > 0) {
    return t('tickets.overview.inJudgment', { amount: formatMoney(result.judgmentDueCents) });
  }
  const urgentStep = findUrgentStep(result.tickets, today);
  if (!urgentStep)
    return t('tickets.overview.balance', { amount: formatMoney(result.totalDueCents) });
  return t(`tickets.overview.${urgentStep.nextStep.kind}`, {
    amount: formatMoney(urgentStep.amountDueCents),
    when: describeRelativeDate(wording, urgentStep.nextStep.earliestDate),
  });
}

function describeTopFinding(
  wording: CheckWording,
  { finding, result, issueCount }: Extract<Overview, { state: 'finding' }>,
): OverviewText {
  const { t } = wording;
  return {
    tone: getFindingTone(finding),
    title:
      issueCount > 0
        ? t('monitor.overview.issues', { count: issueCount })
        : t(finding === 'stale' ? 'monitor.overview.stale' : 'monitor.overview.unconfirmed'),
    message:
      finding === 'balanceDue' && result.kind === 'tickets'
        ? describeBalance(wording, result)
        : describeFinding(t, result.kind, finding),
  };
}

/** `singleCheck` is set when Monitor has one card, whose own wording then replaces the general one. */
export function describeOverview(
  wording: CheckWording,
  overview: Overview,
  singleCheck: CheckState | undefined,
): OverviewText {
  const { t } = wording;
  switch (overview.state) {
    case 'finding':
      return describeTopFinding(wording, overview);
    case 'setup':
      return {
        title: t('monitor.overview.setup.title'),
        message: t(
          singleCheck ? `monitor.purposes.${singleCheck.kind}` : 'monitor.overview.setup.message',
        ),
      };
    case 'checking':
      return { title: t('monitor.checking'), message: t('monitor.overview.checking') };
    case 'unchecked':
    case 'failed':
      return {
        title: t(`monitor.overview.${overview.state}.title`),
        message: t(`monitor.overview.${overview.state}.message`),
      };
    case 'partlyChecked': {
      const kinds = overview.uncheckedKinds.map((kind) => t(`monitor.kinds.${kind}`)).join(', ');
      return {
        title: t('monitor.overview.partlyChecked.title'),
        message: t('monitor.overview.partlyChecked.message', { kinds }),
      };
    }
    case 'missingIdentifier':
      return {
        title: t('monitor.overview.partlyChecked.title'),
        message: t('monitor.overview.missingIdentifier', {
          identifier: t(`monitor.missing.${overview.kind}.identifier`),
        }),
      };
    case 'clear': {
      if (!singleCheck?.result) {
        return {
          tone: 'success',
          title: t('monitor.status.clear'),
          message: t('monitor.overview.clear'),
        };
      }
      const { label, tone } = getBadge(wording, singleCheck);
      return { tone, title: label, message: summarizeRecord(wording, singleCheck.result) };
    }
  }
}
