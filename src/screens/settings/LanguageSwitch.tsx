import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/SegmentedControl';
import type { Language } from '../../domain/profile';
import { useLanguage } from '../../hooks/useFormatters';

// Each label is in its own language, so that a user who cannot read the current one finds it.
const languageOptions = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
] as const;

export function LanguageSwitch({
  onChange,
}: {
  onChange: (language: Language) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      accessibilityLabel={t('profile.language')}
      options={languageOptions}
      value={useLanguage()}
      onChange={onChange}
    />
  );
}
