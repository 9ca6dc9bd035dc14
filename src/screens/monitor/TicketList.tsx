import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';

import { Column } from '../../components/Layout';
import { QueryFallback } from '../../components/QueryFallback';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StateMessage } from '../../components/StateMessage';
import { spacing } from '../../constants/theme';
import type { TicketsResult } from '../../domain/monitor/checks';
import { isOutstanding, type TrackedTicket } from '../../domain/monitor/ticketHistory';
import { useCheckWording } from '../../hooks/monitor/useCheckWording';
import { useTrackedTickets } from '../../hooks/monitor/useSavedResults';
import { useRefreshColors } from '../../hooks/useRefreshColors';
import { ConnectionBanners, FindingBanners } from './CheckBanners';
import { ResultFooter } from './ResultFooter';
import { TicketRow } from './TicketRow';
import { TicketsHero } from './TicketsHero';
import type { ScreenCheck } from './useScreenCheck';

interface TicketListProps extends ScreenCheck {
  result: TicketsResult;
  plate: string;
}

function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

export function TicketList({ check, runner, result, plate }: TicketListProps): ReactElement {
  const refreshColors = useRefreshColors();
  const wording = useCheckWording();
  const [filter, setFilter] = useState<'open' | 'all'>('open');
  const ticketsQuery = useTrackedTickets(result);
  const ticketsByFilter = useMemo(() => {
    const all = ticketsQuery.data ?? [];
    return { all, open: all.filter(isOutstanding) };
  }, [ticketsQuery.data]);
  const listRef = useRef<FlatList<TrackedTicket>>(null);
  useEffect(() => {
    if (runner.activeTrigger === 'button') listRef.current?.scrollToOffset({ offset: 0 });
  }, [runner.activeTrigger]);
  const { t } = wording;
  const isClear = check.findings.length === 0;

  return (
    <FlatList
      ref={listRef}
      data={ticketsByFilter[filter]}
      keyExtractor={({ summonsNumber }) => summonsNumber}
      renderItem={({ item }) => <TicketRow ticket={item} wording={wording} />}
      ItemSeparatorComponent={RowSeparator}
      contentContainerStyle={styles.content}
      refreshControl={<RefreshControl {...runner.refresh} {...refreshColors} />}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          <ConnectionBanners check={check} />
          <TicketsHero result={result} />
          <FindingBanners check={check} />
          {ticketsByFilter.all.length > 0 && (
            <SegmentedControl
              accessibilityLabel={t('tickets.filter.label')}
              options={(['open', 'all'] as const).map((value) => ({
                value,
                label: t(`tickets.filter.${value}`, { total: ticketsByFilter[value].length }),
              }))}
              value={filter}
              onChange={setFilter}
            />
          )}
        </Column>
      }
      ListEmptyComponent={
        ticketsQuery.data ? (
          <StateMessage
            icon={isClear ? 'checkmark-circle-outline' : 'receipt-outline'}
            tone={isClear ? 'success' : 'neutral'}
            title={t('tickets.noneOpen', { plate, state: result.state })}
            message={t('tickets.publicationDelay')}
          />
        ) : (
          <QueryFallback queries={[ticketsQuery]} />
        )
      }
      ListFooterComponent={<ResultFooter check={check} result={result} />}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.screen },
  header: { marginBottom: spacing.md },
  separator: { height: spacing.md },
  footer: { marginTop: spacing.md },
});
