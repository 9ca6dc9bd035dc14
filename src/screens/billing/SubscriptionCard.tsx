import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { PaidFeature } from '../../domain/billing/entitlements';
import { useOwnedDescription, useStoreName } from '../../hooks/billing/useBillingText';
import { useEntitlements } from '../../hooks/billing/useEntitlements';
import { useOpenSubscriptionSettings } from '../../hooks/billing/useStore';
import { featureIcons } from './featureIcons';
import { RestoreButton } from './RestoreButton';

function FeatureRow({ feature }: { feature: PaidFeature }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwned = useEntitlements()[feature];
  const ownedDescription = useOwnedDescription(feature);
  return (
    <ListRow
      icon={isOwned ? 'checkmark-circle' : featureIcons[feature]}
      tone={isOwned ? 'success' : 'info'}
      title={t(`billing.${feature}.name`)}
      description={isOwned ? ownedDescription : t(`billing.${feature}.summary`)}
      onPress={() => navigation.navigate('Paywall', { feature })}
    />
  );
}

/** The state of both purchases, for Settings. */
export function SubscriptionCard(): ReactElement {
  const { t } = useTranslation();
  const { monitorPro, expiresAt } = useEntitlements();
  // After a declined payment Pro is locked, while the store still retries the charge.
  const hasSubscribed = monitorPro || expiresAt !== null;
  const openSubscriptionSettings = useOpenSubscriptionSettings();
  const store = useStoreName();
  return (
    <ListGroup>
      <FeatureRow feature="monitorPro" />
      {hasSubscribed && (
        <ListRow
          icon="card-outline"
          title={t('billing.manage')}
          description={t('billing.manageDescription', { store })}
          trailingIcon="open-outline"
          onPress={openSubscriptionSettings}
        />
      )}
      <FeatureRow feature="examUnlock" />
      <RestoreButton />
    </ListGroup>
  );
}
