import { useMemo, useState, type ReactElement } from 'react';
import { RefreshControl, SectionList, StyleSheet } from 'react-native';

import { Footnote } from '../../components/Footnote';
import { QueryFallback } from '../../components/QueryFallback';
import { screenContentStyle } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { spacing } from '../../constants/theme';
import type { SavedAlert } from '../../domain/alerts/alert';
import { groupAlerts, type AlertSection } from '../../domain/alerts/alertSections';
import { useAlertDownload, useRefreshAlerts } from '../../hooks/alerts/useAlertDownload';
import { useAlerts } from '../../hooks/alerts/useAlerts';
import { useCheckWording } from '../../hooks/monitor/useCheckWording';
import { useToday } from '../../hooks/useClock';
import { useRefreshColors } from '../../hooks/useRefreshColors';
import { NotificationBanner } from '../deadlines/NotificationBanner';
import { AlertRow, AlertSectionHeader } from './AlertRow';
import { DownloadBanner, EmptyInbox, UnreadSummary } from './InboxStates';

// Each section's header and footer count as cells, so the default of 10 does not fill the screen.
const INITIAL_CELL_COUNT = 14;

interface InboxProps {
  /** True while the alert of a tapped push has yet to arrive. */
  isAwaitingAlert: boolean;
  onOpenAlert: (alert: SavedAlert) => void;
}

export function Inbox({ isAwaitingAlert, onOpenAlert }: InboxProps): ReactElement {
  const refreshColors = useRefreshColors();
  const wording = useCheckWording();
  const today = useToday();
  const { alertsQuery, loadMore } = useAlerts();
  const { isLoading, isFetching } = useAlertDownload();
  const refreshAlerts = useRefreshAlerts();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const alerts = alertsQuery.data;
  const sections = useMemo(() => groupAlerts(alerts ?? [], today), [alerts, today]);
  const { t } = wording;
  const hasAlerts = sections.length > 0;
  const isDownloadingAlert = isAwaitingAlert && isFetching;

  function refreshInbox(): void {
    setIsRefreshing(true);
    void refreshAlerts().finally(() => setIsRefreshing(false));
  }

  return (
    <SectionList<SavedAlert, AlertSection>
      sections={sections}
      initialNumToRender={INITIAL_CELL_COUNT}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      onEndReached={loadMore}
      refreshControl={
        <RefreshControl refreshing={isRefreshing} onRefresh={refreshInbox} {...refreshColors} />
      }
      renderSectionHeader={({ section }) => (
        <AlertSectionHeader title={t(`alerts.sections.${section.key}`)} />
      )}
      renderItem={({ item, index, section }) => (
        <AlertRow
          alert={item}
          wording={wording}
          sectionKey={section.key}
          isLastInSection={index === section.data.length - 1}
          onOpen={onOpenAlert}
        />
      )}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <>
          <DownloadBanner onRetry={refreshInbox} />
          <NotificationBanner />
          {hasAlerts && <UnreadSummary />}
          {hasAlerts && isDownloadingAlert && <Skeleton cardCount={1} />}
        </>
      }
      ListEmptyComponent={
        !alerts || isLoading || isDownloadingAlert ? (
          <QueryFallback queries={[alertsQuery]} />
        ) : (
          <EmptyInbox />
        )
      }
      ListFooterComponentStyle={styles.footer}
      ListFooterComponent={<Footnote>{t('alerts.disclaimer')}</Footnote>}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...screenContentStyle, gap: 0 },
  header: { gap: spacing.md, marginBottom: spacing.md },
  footer: { marginTop: 'auto', paddingTop: spacing.sm },
});
