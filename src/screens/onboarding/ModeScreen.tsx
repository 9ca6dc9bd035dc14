import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import type { UserMode } from '../../domain/profile';
import type { OnboardingScreenProps } from '../../navigation/OnboardingNavigator';
import { ModePicker } from '../settings/ModePicker';
import { BrandScreen } from './BrandScreen';

export function ModeScreen({ navigation, route }: OnboardingScreenProps<'Mode'>): ReactElement {
  const { t } = useTranslation();
  const [mode, setMode] = useState<UserMode>('driver');
  return (
    <BrandScreen
      footer={
        <Button
          label={t('common.continue')}
          onPress={() => navigation.navigate('ProfileSetup', { ...route.params, mode })}
        />
      }
    >
      <Text role="heading" variant="heading" style={{ marginTop: spacing.xs }}>
        {t('onboarding.mode.title')}
      </Text>
      <ModePicker value={mode} onChange={setMode} />
      <Footnote>{t('onboarding.mode.note')}</Footnote>
    </BrandScreen>
  );
}
