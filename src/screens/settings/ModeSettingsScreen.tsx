import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { hasIdentifiersOutsideMode } from '../../domain/settings/identifiers';
import { useProfile, useUpdateProfile } from '../../hooks/useProfile';
import { ModePicker } from './ModePicker';

export function ModeSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  return (
    <Screen title={t('profile.mode')}>
      <Text color="onSurfaceVariant">{t('settings.mode.introduction')}</Text>
      <ModePicker value={profile.mode} onChange={(mode) => updateProfile.mutate({ mode })} />
      {profile.mode !== 'both' && hasIdentifiersOutsideMode(profile) && (
        <Banner tone="warning" message={t(`settings.mode.unchecked.${profile.mode}`)} />
      )}
    </Screen>
  );
}
