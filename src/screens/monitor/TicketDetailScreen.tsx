import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { HeroCard } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { Column } from '../../components/Layout';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { TicketsResult } from '../../domain/monitor/checks';
import { isOutstanding } from '../../domain/monitor/ticketHistory';
import { useCheckStates } from '../../hooks/monitor/useCheckStates';
import { useCheckWording } from '../../hooks/monitor/useCheckWording';
import { useTrackedTickets } from '../../hooks/monitor/useSavedResults';
import { formatMoney } from '../../i18n/formatters';
import { joinPhrases } from '../../i18n/joinPhrases';
import type { ScreenProps } from '../../navigation/routes';
import { OfflineBanner } from './CheckBanners';
import { DetailSections } from './DetailSections';
import { HeroAmount, HeroDates, HeroTitle, HeroTopRow } from './HeroParts';
import { PaymentButtons } from './PaymentButtons';
import {
  describeTicketStage,
  getAmountDueLabel,
  getViolationName,
  listTicketSections,
} from './text/ticketText';
import { TicketsScreen } from './TicketsScreen';

interface TicketDetailProps {
  result: TicketsResult;
  summonsNumber: string;
}

function TicketDetail({ result, summonsNumber }: TicketDetailProps): ReactElement {
  const wording = useCheckWording();
  const ticketsQuery = useTrackedTickets(result);
  const { t } = wording;
  if (!ticketsQuery.data) {
    return (
      <Screen title={t('tickets.detail.title')}>
        <QueryFallback queries={[ticketsQuery]} />
      </Screen>
    );
  }
  const ticket = ticketsQuery.data.find((candidate) => candidate.summonsNumber === summonsNumber);
  if (!ticket) return <TicketsScreen />;

  const { label, tone, explanation } = describeTicketStage(wording, ticket);
  const isPayable = isOutstanding(ticket);
  return (
    <Screen
      title={t('tickets.detail.title')}
      footer={isPayable && <PaymentButtons result={result} summonsNumber={summonsNumber} />}
    >
      <OfflineBanner hasResults />
      <HeroCard>
        <Column>
          <HeroTopRow
            caption={getAmountDueLabel(wording, ticket)}
            plate={joinPhrases(result.plate, result.state)}
          />
          {ticket.amountDueCents === null ? (
            <HeroTitle title={t('tickets.detail.noAmount')} />
          ) : (
            <HeroAmount>{formatMoney(ticket.amountDueCents)}</HeroAmount>
          )}
          <Text variant="cardTitle" color="onHero">
            {getViolationName(t, ticket)}
          </Text>
        </Column>
        <HeroDates result={result} />
      </HeroCard>
      <Banner tone={tone} title={label} message={explanation} />
      {isPayable && <Footnote>{t('tickets.detail.copyHint')}</Footnote>}
      <DetailSections sections={listTicketSections(wording, ticket)} />
      <Footnote>{t('monitor.disclaimers.finance')}</Footnote>
    </Screen>
  );
}

/** Falls back to the list when the plate changed while this screen was open. */
export function TicketDetailScreen({ route }: ScreenProps<'TicketDetail'>): ReactElement {
  const { result } = useCheckStates().checkStates.tickets;
  return result ? <TicketDetail result={result} {...route.params} /> : <TicketsScreen />;
}
