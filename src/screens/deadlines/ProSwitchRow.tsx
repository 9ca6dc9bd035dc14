import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { SwitchRow } from '../../components/ListRow';
import { useEntitlements } from '../../hooks/billing/useEntitlements';

interface ProSwitchRowProps {
  title: string;
  description: string;
  value: boolean;
  onChange: (value: boolean) => void;
  onOpenPaywall?: () => void;
}

/** A notification switch. Without Pro it is off, shows a lock and opens the Paywall. */
export function ProSwitchRow({ onOpenPaywall, ...rowProps }: ProSwitchRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { monitorPro } = useEntitlements();

  if (monitorPro) return <SwitchRow icon="notifications-outline" {...rowProps} />;
  return (
    <SwitchRow
      icon="lock-closed-outline"
      title={rowProps.title}
      description={t('notifications.includedWithPro')}
      value={false}
      onChange={() => {
        Keyboard.dismiss();
        onOpenPaywall?.();
        navigation.navigate('Paywall', { feature: 'monitorPro' });
      }}
    />
  );
}
