import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { HeroCard } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { isMedallionNumber } from '../../domain/monitor/checkRequests';
import { fieldsByMode } from '../../domain/settings/identifiers';
import { useProfile } from '../../hooks/useProfile';

export function ProfileHero(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const savedFields = fieldsByMode[profile.mode]
    .filter((field) => field !== 'plateState')
    .filter((field) => profile[field] !== null);
  const isEmpty = savedFields.length === 0;
  const state = profile.plateState ?? '';
  const isMedallion = isMedallionNumber(profile.plateNumber ?? '', state);
  return (
    <HeroCard>
      <Column gap="xs">
        <Text role="heading" variant="heading" color="onHero">
          {t('settings.profile.title')}
        </Text>
        {isEmpty && <Text color="onHero">{t('settings.profile.empty')}</Text>}
        {savedFields.map((field) => (
          <Row key={field} accessible wrap justify="space-between" style={{ rowGap: 0 }}>
            <Text color="onHero">
              {field === 'plateNumber' && isMedallion
                ? t('settings.profile.medallion')
                : t(`settings.profile.${field}`, { state })}
            </Text>
            <Text variant="bodyStrong" color="onHero">
              {profile[field]}
            </Text>
          </Row>
        ))}
      </Column>
      <Button
        variant="accent"
        icon={isEmpty ? 'add' : 'create-outline'}
        label={t(isEmpty ? 'settings.profile.add' : 'profile.editTitle')}
        onPress={() => navigation.navigate('EditProfile', {})}
      />
    </HeroCard>
  );
}
