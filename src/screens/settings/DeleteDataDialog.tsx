import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useStoreName } from '../../hooks/billing/useBillingText';
import { useEntitlements } from '../../hooks/billing/useEntitlements';
import { useOpenSubscriptionSettings } from '../../hooks/billing/useStore';
import { useRequestDeletion } from '../../hooks/settings/useDataDeletion';
import { useIsOnline } from '../../hooks/useIsOnline';

export function DeleteDataDialog({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { monitorPro } = useEntitlements();
  const openSubscriptionSettings = useOpenSubscriptionSettings();
  const store = useStoreName();
  const requestDeletion = useRequestDeletion();
  return (
    <Dialog title={t('settings.deletion.question')} onDismiss={onDismiss}>
      <Text color="onSurfaceVariant">{t('settings.deletion.message')}</Text>
      {!isOnline && <Text color="onSurfaceVariant">{t('settings.deletion.offline')}</Text>}
      <Column align="flex-start">
        <Text variant="bodyStrong">{t('settings.deletion.subscription', { store })}</Text>
        {monitorPro && (
          <Button
            variant="text"
            trailingIcon="open-outline"
            label={t('billing.manage')}
            onPress={openSubscriptionSettings}
          />
        )}
      </Column>
      <Column gap="sm">
        <Button
          variant="destructive"
          label={t('settings.deletion.confirm')}
          loading={requestDeletion.isPending}
          // The dialog would cover the toast that reports an error.
          onPress={() => requestDeletion.mutate(undefined, { onError: onDismiss })}
        />
        <Button variant="secondary" label={t('common.cancel')} onPress={onDismiss} />
      </Column>
    </Dialog>
  );
}
