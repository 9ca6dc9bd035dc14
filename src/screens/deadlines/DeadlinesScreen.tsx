import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { LockedPrompt } from '../../components/LockedPrompt';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen, screenContentStyle } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { spacing } from '../../constants/theme';
import type { Deadline } from '../../domain/deadlines/deadline';
import { groupDeadlines } from '../../domain/deadlines/deadlineSections';
import { useEntitlements } from '../../hooks/billing/useEntitlements';
import { useDeadlines } from '../../hooks/deadlines/useDeadlines';
import { useToday } from '../../hooks/useClock';
import { useColors } from '../../hooks/useColors';
import { LapseNotice } from '../settings/LapseNotice';
import { DeadlineRow } from './DeadlineRow';
import { EmptyDeadlines } from './EmptyDeadlines';
import { NotificationBanner } from './NotificationBanner';
import { SuggestionCard } from './SuggestionCard';
import { useDeadlineActions } from './useDeadlineActions';
import { ADD_BUTTON_CLEARANCE } from './useDeadlineToast';

function DeadlineList({ deadlines }: { deadlines: Deadline[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const today = useToday();
  const { monitorPro } = useEntitlements();
  const { toggleCompletion, requestDeletion, dialogs } = useDeadlineActions();
  const sections = useMemo(() => groupDeadlines(deadlines, today), [deadlines, today]);
  const expectsReminders = deadlines.some(
    ({ completedAt, reminderOffsetsDays }) =>
      completedAt === null && reminderOffsetsDays.length > 0,
  );

  return (
    <>
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.content}
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <SectionTitle>{t(`deadlines.sections.${section.key}`)}</SectionTitle>
          </View>
        )}
        renderItem={({ item: deadline }) => (
          <DeadlineRow
            deadline={deadline}
            today={today}
            onOpen={() => navigation.navigate('DeadlineForm', { deadlineId: deadline.id })}
            onToggleCompletion={() => toggleCompletion(deadline)}
            onRequestDeletion={() => requestDeletion(deadline)}
          />
        )}
        ListHeaderComponentStyle={styles.stack}
        ListHeaderComponent={
          <>
            <LapseNotice />
            {expectsReminders && <NotificationBanner />}
            {deadlines.length > 0 ? <SuggestionCard /> : <EmptyDeadlines />}
            {/* Adds a bottom gap only when the header has content. */}
            <View />
          </>
        }
        ListFooterComponentStyle={styles.stack}
        ListFooterComponent={
          <>
            {expectsReminders && !monitorPro && (
              <LockedPrompt
                feature="monitorPro"
                title={t('notifications.settings.lockedTitle')}
                message={t('notifications.settings.lockedMessage')}
              />
            )}
            <Footnote>{t('deadlines.verify')}</Footnote>
          </>
        }
      />
      <Button
        icon="add"
        label={t('deadlines.add')}
        onPress={() => navigation.navigate('DeadlineForm', {})}
        style={[styles.addButton, { boxShadow: `0 6px 14px -6px ${colors.backdrop}` }]}
      />
      {dialogs}
    </>
  );
}

export function DeadlinesScreen(): ReactElement {
  const { t } = useTranslation();
  const deadlinesQuery = useDeadlines();
  const deadlines = deadlinesQuery.data;
  return (
    <Screen title={t('common.tabs.Deadlines')} kind="tab" scrollable={!deadlines}>
      {deadlines ? (
        <DeadlineList deadlines={deadlines} />
      ) : (
        <QueryFallback queries={[deadlinesQuery]} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...screenContentStyle, paddingBottom: ADD_BUTTON_CLEARANCE + spacing.screen },
  // The list puts an empty cell, and so a second gap, before each section.
  sectionHeader: { marginTop: -spacing.md },
  stack: { gap: spacing.md },
  addButton: { position: 'absolute', right: spacing.screen, bottom: spacing.lg, maxWidth: '85%' },
});
