import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { Calendar, en, es, registerTranslation } from 'react-native-paper-dates';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMPACT_MAX_FONT_SCALE, radii, spacing, typography } from '../constants/theme';
import { parseCalendarDate, toCalendarDate, type CalendarDate } from '../domain/calendarDate';
import { useColors } from '../hooks/useColors';
import { useLanguage } from '../hooks/useFormatters';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { ModalOverlay } from './ModalOverlay';
import { Text } from './Text';

// Plain `es` abbreviates the weekdays as in Spain, with X for Wednesday.
registerTranslation('en-US', en);
registerTranslation('es-US', es);

/** The calendar fills its parent. This height fits its header and six weeks. */
const CALENDAR_HEIGHT = 432;

interface DatePickerProps {
  title: string;
  value: CalendarDate | null;
  minimumDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  /** Adds a button that removes an optional date. */
  onClear?: () => void;
  onClose: () => void;
}

/** A calendar in a bottom sheet, shown while it is mounted. A tap on a day selects it and closes. */
export function DatePicker({
  title,
  value,
  minimumDate,
  onSelect,
  onClear,
  onClose,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // The library dims the month name, which then fails contrast, and sets the days in small type.
  const calendarTheme = useTheme({
    colors: { onSurfaceVariant: colors.onSurface },
    fonts: { bodySmall: typography.body, titleSmall: typography.cardTitle },
  });

  return (
    <ModalOverlay accessibilityLabel={title} onDismiss={onClose} style={styles.overlay}>
      <View
        style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
      >
        <Row justify="space-between" style={styles.header}>
          <Text role="heading" variant="screenTitle" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {title}
          </Text>
          <IconButton
            icon="close"
            color="onSurface"
            accessibilityLabel={t('common.close')}
            onPress={onClose}
          />
        </Row>
        <View testID="calendar" style={styles.calendar}>
          <ThemeProvider theme={calendarTheme}>
            <Calendar
              mode="single"
              locale={`${language}-US`}
              date={value ? parseCalendarDate(value) : undefined}
              validRange={minimumDate ? { startDate: parseCalendarDate(minimumDate) } : undefined}
              onChange={({ date }) => {
                void selectionAsync();
                if (date) onSelect(toCalendarDate(date));
                onClose();
              }}
            />
          </ThemeProvider>
        </View>
        {onClear && (
          <Button
            variant="text"
            label={t('common.removeDate')}
            onPress={() => {
              onClear();
              onClose();
            }}
          />
        )}
      </View>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  header: { paddingTop: spacing.md, paddingLeft: spacing.screen, paddingRight: spacing.xs },
  calendar: { height: CALENDAR_HEIGHT },
});
