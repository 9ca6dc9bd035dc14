import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DatePickerModal, en, es, registerTranslation } from 'react-native-paper-dates';

import { parseCalendarDate, toCalendarDate, type CalendarDate } from '../domain/calendarDate';
import { useLanguage } from '../hooks/useFormatters';

registerTranslation('en', en);
registerTranslation('es', es);

interface DatePickerProps {
  title: string;
  value: CalendarDate | null;
  minimumDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onClose: () => void;
}

/** A full-screen calendar, shown while it is mounted. */
export function DatePicker({
  title,
  value,
  minimumDate,
  onSelect,
  onClose,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <DatePickerModal
      visible
      mode="single"
      locale={useLanguage()}
      label={title}
      saveLabel={t('common.done')}
      // A typed date would be day-first in Spanish and month-first on the user's documents.
      allowEditing={false}
      date={value ? parseCalendarDate(value) : undefined}
      validRange={minimumDate ? { startDate: parseCalendarDate(minimumDate) } : undefined}
      onDismiss={onClose}
      onConfirm={({ date }) => {
        if (date) onSelect(toCalendarDate(date));
        onClose();
      }}
    />
  );
}
