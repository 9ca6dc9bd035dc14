import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormField, type FormFieldProps } from '../../components/FormField';
import { Row } from '../../components/Layout';
import { spacing } from '../../constants/theme';
import { reminderOffsetOptions } from '../../domain/deadlines/reminderPreferences';
import { ChoiceChip } from './ChoiceChip';

interface ReminderOffsetPickerProps extends Omit<FormFieldProps, 'label'> {
  value: number[];
  onChange: (offsetsDays: number[]) => void;
}

export function ReminderOffsetPicker({
  value,
  onChange,
  ...fieldProps
}: ReminderOffsetPickerProps): ReactElement {
  const { t } = useTranslation();
  const toggleOffset = (offsetDays: number): void =>
    onChange(
      value.includes(offsetDays)
        ? value.filter((selectedOffset) => selectedOffset !== offsetDays)
        : [...value, offsetDays].sort((first, second) => second - first),
    );
  return (
    <FormField label={t('notifications.offsets.label')} {...fieldProps}>
      <Row wrap align="stretch" style={styles.options}>
        {reminderOffsetOptions.map((offsetDays) => (
          <ChoiceChip
            key={offsetDays}
            role="checkbox"
            label={
              offsetDays === 0
                ? t('notifications.offsets.sameDay')
                : t('notifications.offsets.days', { count: offsetDays })
            }
            selected={value.includes(offsetDays)}
            onPress={() => toggleOffset(offsetDays)}
          />
        ))}
      </Row>
    </FormField>
  );
}

const styles = StyleSheet.create({
  options: { marginVertical: spacing.xs },
});
