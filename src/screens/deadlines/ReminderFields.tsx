import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { Column } from '../../components/Layout';
import { ListGroup } from '../../components/ListGroup';
import { spacing } from '../../constants/theme';
import type { ReminderPreferences } from '../../domain/deadlines/reminderPreferences';
import { getNextTriggerTime } from '../../domain/deadlines/reminders';
import {
  useEnableNotifications,
  useNotificationStatus,
} from '../../hooks/deadlines/useNotifications';
import { useNow } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import type { DeadlineFormValues } from './deadlineFormValues';
import { NotificationBanner } from './NotificationBanner';
import { ProSwitchRow } from './ProSwitchRow';
import { ReminderOffsetPicker } from './ReminderOffsetPicker';

interface ReminderFieldsProps {
  control: Control<DeadlineFormValues>;
  preferences: ReminderPreferences;
}

export function ReminderFields({ control, preferences }: ReminderFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const now = useNow();
  const status = useNotificationStatus();
  const enableNotifications = useEnableNotifications();
  const dueDate = useWatch({ control, name: 'dueDate' });
  const { field: switchField } = useController({ control, name: 'hasReminders' });
  const isOn = switchField.value && status !== 'locked';
  const { field: offsetsField, fieldState } = useController({
    control,
    name: 'reminderOffsetsDays',
    rules: {
      validate: (offsetsDays) =>
        !isOn || offsetsDays.length > 0 || t('deadlines.form.offsetsRequired'),
    },
  });

  const hasSchedule = dueDate !== '' && offsetsField.value.length > 0;
  const nextTriggerTime = hasSchedule
    ? getNextTriggerTime(dueDate, offsetsField.value, preferences, now)
    : null;
  const onDescription =
    nextTriggerTime && status === 'on'
      ? t('deadlines.form.nextReminder', { time: formatDateTime(nextTriggerTime) })
      : t('deadlines.form.remindOn');

  return (
    <ListGroup>
      <ProSwitchRow
        title={t('deadlines.form.remind')}
        description={isOn ? onDescription : t('deadlines.form.remindOff')}
        value={isOn}
        onChange={(hasReminders) => {
          switchField.onChange(hasReminders);
          if (hasReminders && status === 'off') enableNotifications.mutate();
        }}
        onOpenPaywall={() => switchField.onChange(true)}
      />
      {isOn && (
        <Column gap="md" style={styles.details}>
          <NotificationBanner />
          <ReminderOffsetPicker
            value={offsetsField.value}
            onChange={offsetsField.onChange}
            error={fieldState.error?.message}
          />
          {hasSchedule && !nextTriggerTime && (
            <Banner tone="warning" message={t('deadlines.form.remindersPassed')} />
          )}
        </Column>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ details: { paddingVertical: spacing.md } });
