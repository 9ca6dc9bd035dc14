import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { useDeadlines } from '../../hooks/deadlines/useDeadlines';
import { useReminderPreferences } from '../../hooks/deadlines/useReminderPreferences';
import type { ScreenProps } from '../../navigation/routes';
import { DeadlineForm } from './DeadlineForm';

export function DeadlineFormScreen({
  route,
  navigation,
}: ScreenProps<'DeadlineForm'>): ReactElement {
  const { deadlineId, type = 'renewal' } = route.params;
  const { t } = useTranslation();
  const deadlinesQuery = useDeadlines();
  const preferencesQuery = useReminderPreferences();

  // The state outlives the stored row, so the form stays mounted while it closes after a deletion.
  const storedDeadline = deadlinesQuery.data?.find(({ id }) => id === deadlineId);
  const [deadline, setDeadline] = useState(storedDeadline);
  if (storedDeadline && storedDeadline !== deadline) setDeadline(storedDeadline);

  if (!deadlinesQuery.data || !preferencesQuery.data) {
    return (
      <Screen title={t('deadlines.form.editTitle')}>
        <QueryFallback queries={[deadlinesQuery, preferencesQuery]} />
      </Screen>
    );
  }
  if (deadlineId && !deadline) {
    return (
      <Screen title={t('deadlines.form.editTitle')}>
        <StateMessage
          icon="calendar-clear-outline"
          tone="neutral"
          title={t('deadlines.missing.title')}
          message={t('deadlines.missing.message')}
          action={{
            label: t('deadlines.missing.action'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Deadlines' }),
          }}
        />
      </Screen>
    );
  }
  return (
    <DeadlineForm deadline={deadline} initialType={type} preferences={preferencesQuery.data} />
  );
}
