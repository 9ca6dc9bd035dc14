import type { Language } from '../../domain/profile';
import { storedQuestionLanguage } from '../../services/storage/storedQuestionLanguage';
import { useLanguage } from '../useFormatters';
import { useStoredValue, useUpdateStoredValue } from '../useStoredValue';

/** The language of the questions, which is saved apart from the language of the app. */
export function useQuestionLanguage(): [Language, (language: Language) => void] {
  const appLanguage = useLanguage();
  const { data: savedLanguage } = useStoredValue(storedQuestionLanguage);
  const { mutate: setLanguage } = useUpdateStoredValue(
    storedQuestionLanguage,
    (_savedLanguage, language: Language) => (language === appLanguage ? null : language),
  );
  return [savedLanguage ?? appLanguage, setLanguage];
}
