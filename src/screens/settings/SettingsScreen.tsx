import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote } from '../../components/Footnote';
import { Column } from '../../components/Layout';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { getAppVersion } from '../../config/appConfig';
import { spacing } from '../../constants/theme';
import { useProfile, useUpdateProfile } from '../../hooks/useProfile';
import { SubscriptionCard } from '../billing/SubscriptionCard';
import { NotificationSettingsGroup } from '../deadlines/NotificationSettingsGroup';
import { DeleteDataDialog } from './DeleteDataDialog';
import { LanguageSwitch } from './LanguageSwitch';
import { modeIcons } from './ModePicker';
import { ProfileHero } from './ProfileHero';

const legalLinks = [
  { document: 'disclaimer', icon: 'information-circle-outline' },
  { document: 'dataSources', icon: 'library-outline' },
  { document: 'privacy', icon: 'shield-checkmark-outline' },
  { document: 'terms', icon: 'document-text-outline' },
] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mode } = useProfile();
  const updateProfile = useUpdateProfile();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  return (
    <Screen title={t('common.tabs.Settings')} kind="tab">
      <ProfileHero />

      <SectionTitle>{t('settings.sections.preferences')}</SectionTitle>
      <ListGroup>
        <Column style={{ paddingVertical: spacing.md }}>
          <LanguageSwitch onChange={(language) => updateProfile.mutate({ language })} />
        </Column>
        <ListRow
          icon={modeIcons[mode]}
          title={t('profile.mode')}
          description={t(`profile.modes.${mode}.name`)}
          onPress={() => navigation.navigate('ModeSettings')}
        />
      </ListGroup>

      <SectionTitle>{t('settings.sections.notifications')}</SectionTitle>
      <NotificationSettingsGroup />

      <SectionTitle>{t('settings.sections.purchases')}</SectionTitle>
      <SubscriptionCard />

      <SectionTitle>{t('settings.sections.about')}</SectionTitle>
      <ListGroup>
        <ListRow
          icon="chatbubble-ellipses-outline"
          title={t('support.helpTitle')}
          description={t('settings.supportDescription')}
          onPress={() => navigation.navigate('SupportReport', { topic: 'general' })}
        />
        {legalLinks.map(({ document, icon }) => (
          <ListRow
            key={document}
            icon={icon}
            title={t(`legal.${document}.title`)}
            onPress={() => navigation.navigate('Legal', { document })}
          />
        ))}
      </ListGroup>

      <ListGroup>
        <ListRow
          icon="trash-outline"
          tone="error"
          title={t('settings.deletion.title')}
          description={t('settings.deletion.description')}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </ListGroup>
      {isConfirmingDeletion && (
        <DeleteDataDialog onDismiss={() => setIsConfirmingDeletion(false)} />
      )}

      <Column style={{ marginTop: spacing.sm }}>
        <Text variant="captionStrong" color="onSurfaceVariant" align="center">
          {t('settings.version', { version: getAppVersion() })}
        </Text>
        <Footnote>{t('settings.independence')}</Footnote>
      </Column>
    </Screen>
  );
}
