import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, HeroCard } from '../../components/Card';
import { Column } from '../../components/Layout';
import { ListGroup } from '../../components/ListGroup';
import { ListRow, SwitchRow } from '../../components/ListRow';
import { LockedPrompt } from '../../components/LockedPrompt';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import type { ReminderPreferences } from '../../domain/deadlines/reminderPreferences';
import { getDeliveryHour, REMINDER_HOUR } from '../../domain/deadlines/reminders';
import { useEntitlements } from '../../hooks/billing/useEntitlements';
import {
  useReminderPreferences,
  useUpdateReminderPreferences,
} from '../../hooks/deadlines/useReminderPreferences';
import { useFormatters } from '../../hooks/useFormatters';
import { HourPickerDialog } from './HourPickerDialog';
import { NotificationBanner } from './NotificationBanner';
import { ReminderOffsetPicker } from './ReminderOffsetPicker';

const quietHourFields = [
  { name: 'quietHourStart', oppositeName: 'quietHourEnd', icon: 'bed-outline' },
  { name: 'quietHourEnd', oppositeName: 'quietHourStart', icon: 'alarm-outline' },
] as const;

function ReminderSettings({ preferences }: { preferences: ReminderPreferences }): ReactElement {
  const { t } = useTranslation();
  const { formatHour } = useFormatters();
  const { mutate: updatePreferences } = useUpdateReminderPreferences();
  const [editedField, setEditedField] = useState<(typeof quietHourFields)[number] | null>(null);
  const deliveryHour = getDeliveryHour(preferences);

  return (
    <>
      <NotificationBanner />
      <HeroCard>
        <Column accessible>
          <Text variant="caption" color="onHero">
            {t('notifications.settings.deliveryTime')}
          </Text>
          <Text variant="display" color="onHero">
            {formatHour(deliveryHour)}
          </Text>
          <Text color="onHero">
            {t(
              deliveryHour === REMINDER_HOUR
                ? 'notifications.settings.deliveryDefault'
                : 'notifications.settings.deliveryMoved',
            )}
          </Text>
        </Column>
      </HeroCard>

      <SectionTitle>{t('notifications.settings.defaultsTitle')}</SectionTitle>
      <Card>
        <ReminderOffsetPicker
          value={preferences.defaultOffsetsDays}
          onChange={(defaultOffsetsDays) => updatePreferences({ defaultOffsetsDays })}
          hint={t(
            preferences.defaultOffsetsDays.length > 0
              ? 'notifications.settings.defaultsHint'
              : 'notifications.settings.defaultsEmpty',
          )}
        />
      </Card>

      <SectionTitle>{t('notifications.settings.quietTitle')}</SectionTitle>
      <ListGroup>
        <SwitchRow
          icon="moon-outline"
          title={t('notifications.settings.quietToggle')}
          description={t('notifications.settings.quietDescription')}
          value={preferences.quietHoursEnabled}
          onChange={(quietHoursEnabled) => updatePreferences({ quietHoursEnabled })}
        />
        {preferences.quietHoursEnabled &&
          quietHourFields.map((field) => (
            <ListRow
              key={field.name}
              icon={field.icon}
              title={t(`notifications.settings.${field.name}`)}
              description={formatHour(preferences[field.name])}
              onPress={() => setEditedField(field)}
            />
          ))}
      </ListGroup>
      <Text variant="caption" color="onSurfaceVariant">
        {t('notifications.settings.quietHint')}
      </Text>

      {editedField && (
        <HourPickerDialog
          title={t(`notifications.settings.${editedField.name}`)}
          value={preferences[editedField.name]}
          disabledHour={preferences[editedField.oppositeName]}
          onSelect={(hour) => updatePreferences({ [editedField.name]: hour })}
          onClose={() => setEditedField(null)}
        />
      )}
    </>
  );
}

export function ReminderSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { monitorPro } = useEntitlements();
  const preferencesQuery = useReminderPreferences();
  const content = preferencesQuery.data ? (
    <ReminderSettings preferences={preferencesQuery.data} />
  ) : (
    <QueryFallback queries={[preferencesQuery]} />
  );
  return (
    <Screen title={t('notifications.settings.title')}>
      {monitorPro ? (
        content
      ) : (
        <LockedPrompt
          layout="screen"
          feature="monitorPro"
          title={t('notifications.settings.lockedTitle')}
          message={t('notifications.settings.lockedMessage')}
        />
      )}
    </Screen>
  );
}
