import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import type { ApplicationResult } from '../../domain/monitor/checks';
import { useProfile, useUpdateProfile } from '../../hooks/useProfile';

/** Shown for an approved application. It goes on to ask for the new license number. */
export function DriverModeOffer({ result }: { result?: ApplicationResult }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mode, tlcLicenseNumber } = useProfile();
  const { mutate: updateProfile } = useUpdateProfile();

  const openDriverSetup = (): void => {
    navigation.navigate('Tabs', { screen: 'Monitor' }, { pop: true });
    if (tlcLicenseNumber === null) {
      navigation.navigate('EditProfile', { focusField: 'tlcLicenseNumber' });
    }
  };

  if (mode === 'driver' || result?.application?.status !== 'approved') return null;
  return (
    <Banner
      tone="success"
      icon="ribbon-outline"
      title={t('monitor.application.driverMode.title')}
      message={t('monitor.application.driverMode.message')}
      action={{
        label: t('monitor.application.driverMode.action'),
        onPress: () => updateProfile({ mode: 'driver' }, { onSuccess: openDriverSetup }),
      }}
    />
  );
}
