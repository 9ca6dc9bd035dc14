import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';

const proFeatures = [
  { name: 'dailyChecks', icon: 'sync-outline' },
  { name: 'alerts', icon: 'notifications-outline' },
] as const;

export function LockedProCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle>{t('monitor.locked.title')}</SectionTitle>
      <ListGroup>
        {proFeatures.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`monitor.locked.${name}.title`)}
            description={t(`monitor.locked.${name}.description`)}
            trailingIcon="lock-closed"
            onPress={() => navigation.navigate('Paywall', { feature: 'monitorPro' })}
          />
        ))}
      </ListGroup>
    </>
  );
}
