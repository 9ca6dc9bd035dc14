import { useTranslation } from 'react-i18next';

import type { Language } from '../domain/profile';
import { formattersByLanguage, type Formatters } from '../i18n/formatters';

export function useLanguage(): Language {
  return useTranslation().i18n.resolvedLanguage as Language;
}

export function useFormatters(): Formatters {
  return formattersByLanguage[useLanguage()];
}
