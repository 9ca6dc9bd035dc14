import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptCard } from '../../components/PromptCard';
import { Text } from '../../components/Text';
import type { CalendarDate } from '../../domain/calendarDate';
import { getDrugTestWindowStart, type Suggestion } from '../../domain/deadlines/suggestions';
import {
  useCreateDeadline,
  useDismissSuggestion,
  useRestoreSuggestion,
} from '../../hooks/deadlines/useDeadlines';
import { useSuggestions } from '../../hooks/deadlines/usePublicRecord';
import { useReminderPreferences } from '../../hooks/deadlines/useReminderPreferences';
import { useToday } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import type { Formatters } from '../../i18n/formatters';
import { useDeadlineToast } from './useDeadlineToast';

function describeSuggestion(
  t: TFunction,
  { formatDate }: Formatters,
  { kind, dueDate, finalDate }: Suggestion,
  today: CalendarDate,
): string {
  const dates = {
    windowStart: formatDate(getDrugTestWindowStart(dueDate)),
    dueDate: formatDate(dueDate),
    finalDate: formatDate(finalDate),
  };
  // Only a renewal is suggested after its due date.
  return dueDate < today
    ? t('deadlines.suggestion.lateRenewalDetail', dates)
    : t(`deadlines.suggestion.${kind}.detail`, dates);
}

/** Offers one suggestion at a time, so that the user's own deadlines stay in view. */
export function SuggestionCard(): ReactElement | null {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const showToast = useDeadlineToast();
  const suggestions = useSuggestions();
  const preferences = useReminderPreferences().data;
  const createDeadline = useCreateDeadline();
  const dismissSuggestion = useDismissSuggestion();
  const restoreSuggestion = useRestoreSuggestion();

  const [suggestion] = suggestions;
  if (!suggestion || !preferences) return null;
  const { key, kind, type, dueDate } = suggestion;
  const title = t(`deadlines.suggestion.${kind}.title`);
  const description = describeSuggestion(t, formatters, suggestion, today);
  const addSuggestion = (): void =>
    createDeadline.mutate(
      {
        type,
        title,
        dueDate,
        notes: description,
        reminderOffsetsDays: preferences.defaultOffsetsDays,
        suggestionKey: key,
      },
      {
        onSuccess: () =>
          showToast({
            message: t('deadlines.added', { date: formatters.formatDate(dueDate) }),
          }),
      },
    );
  const declineSuggestion = (): void =>
    dismissSuggestion.mutate(key, {
      onSuccess: () =>
        showToast({
          message: t('deadlines.suggestion.dismissed'),
          action: { label: t('deadlines.undo'), onPress: () => restoreSuggestion.mutate(key) },
        }),
    });

  return (
    <PromptCard
      tone="info"
      acceptAction={{
        label: t('deadlines.suggestion.add'),
        accessibilityLabel: t('deadlines.suggestion.addLabel', { title }),
        onPress: addSuggestion,
      }}
      dismissAction={{ label: t('deadlines.suggestion.dismiss'), onPress: declineSuggestion }}
    >
      <Text variant="caption" color="primary">
        {t('deadlines.suggestion.source', { count: suggestions.length })}
      </Text>
      <Text variant="cardTitle">{t(`deadlines.suggestion.${kind}.question`)}</Text>
      <Text color="onSurfaceVariant">{description}</Text>
    </PromptCard>
  );
}
