import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptCard } from '../../components/PromptCard';
import { Text } from '../../components/Text';
import { useLapseNotice } from '../../hooks/settings/useLapseNotice';

/** Without this notice, a former subscriber could take the absence of alerts for good news. */
export function LapseNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isVisible, dismissNotice } = useLapseNotice();
  if (!isVisible) return null;
  return (
    <PromptCard
      tone="warning"
      acceptAction={{
        label: t('settings.lapse.renew'),
        onPress: () => navigation.navigate('Paywall', { feature: 'monitorPro' }),
      }}
      dismissAction={{ label: t('settings.lapse.dismiss'), onPress: dismissNotice }}
    >
      <Text variant="cardTitle" color="warning">
        {t('settings.lapse.title')}
      </Text>
      <Text>{t('settings.lapse.message')}</Text>
    </PromptCard>
  );
}
