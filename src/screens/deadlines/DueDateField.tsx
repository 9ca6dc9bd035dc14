import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DatePicker } from '../../components/DatePicker';
import { FormField } from '../../components/FormField';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { fontFamilies, radii, spacing } from '../../constants/theme';
import { useToday } from '../../hooks/useClock';
import { useColors } from '../../hooks/useColors';
import { useFormatters } from '../../hooks/useFormatters';
import type { DeadlineFormValues } from './deadlineFormValues';

interface DueDateFieldProps {
  control: Control<DeadlineFormValues>;
  isCompleted: boolean;
}

export function DueDateField({ control, isCompleted }: DueDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const today = useToday();
  const { formatDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: 'dueDate',
    rules: { required: t('deadlines.form.dueDateRequired') },
  });
  const label = t('deadlines.form.dueDate');
  const valueText = value ? formatDate(value) : t('common.chooseDate');
  const isOverdue = value !== '' && value < today && !isCompleted;

  return (
    <FormField
      label={label}
      error={error?.message}
      hint={isOverdue ? t('deadlines.form.dueDatePast') : undefined}
    >
      <Touchable
        aria-label={`${label}, ${valueText}`}
        onPress={() => setIsPickerOpen(true)}
        style={[
          styles.control,
          { backgroundColor: colors.surface, borderColor: colors.controlOutline },
          error && { borderWidth: 2, borderColor: colors.error },
        ]}
      >
        <Text color={value ? 'onSurface' : 'onSurfaceVariant'} style={styles.value}>
          {valueText}
        </Text>
        <Icon name="calendar-outline" />
      </Touchable>
      {isPickerOpen && (
        <DatePicker
          title={label}
          value={value || null}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FormField>
  );
}

// The metrics match Paper's outlined text input.
const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  value: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 24 },
});
