import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroCard } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { TicketsResult } from '../../domain/monitor/checks';
import { formatMoney } from '../../i18n/formatters';
import { joinPhrases } from '../../i18n/joinPhrases';
import { HeroAmount, HeroDates, HeroTopRow } from './HeroParts';

export function TicketsHero({ result }: { result: TicketsResult }): ReactElement {
  const { t } = useTranslation();
  const { medallionNumber, judgmentDueCents } = result;
  const unknownCount = result.tickets.filter(({ status }) => status === 'unknown').length;
  return (
    <HeroCard>
      <Column>
        <HeroTopRow
          caption={t(result.isTotalIncomplete ? 'tickets.totalAtLeast' : 'tickets.totalDue')}
          plate={joinPhrases(result.plate, result.state)}
        />
        <HeroAmount>{formatMoney(result.totalDueCents)}</HeroAmount>
        <Text color="onHero">
          {joinPhrases(
            t('tickets.openCount', { count: result.openTicketCount }),
            unknownCount > 0 && t('tickets.unknownCount', { total: unknownCount }),
            judgmentDueCents > 0 &&
              t('tickets.inJudgment', { amount: formatMoney(judgmentDueCents) }),
            medallionNumber && t('monitor.identifiers.medallion', { number: medallionNumber }),
          )}
        </Text>
      </Column>
      <HeroDates result={result} />
    </HeroCard>
  );
}
