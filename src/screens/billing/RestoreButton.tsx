import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Text } from '../../components/Text';
import { useToast } from '../../context/ToastContext';
import { useRestore } from '../../hooks/billing/useStore';
import { useStoreName } from './useBillingText';

export function RestoreButton({ disabled }: { disabled?: boolean }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const store = useStoreName();
  const restore = useRestore();
  const outcome = restore.isError ? 'failed' : restore.data;

  const restorePurchases = (): void =>
    restore.mutate(undefined, {
      onSuccess: (result) => {
        if (result === 'restored') showToast({ message: t('billing.restore.restored') });
      },
    });

  return (
    <>
      <Button
        variant="text"
        label={t('billing.restore.action')}
        disabled={disabled}
        loading={restore.isPending}
        onPress={restorePurchases}
      />
      {(outcome === 'failed' || outcome === 'nothingFound' || outcome === 'rejected') && (
        <Dialog title={t(`billing.restore.${outcome}.title`)} onDismiss={restore.reset}>
          <Text color="onSurfaceVariant">{t(`billing.restore.${outcome}.message`, { store })}</Text>
          <Button label={t('common.done')} onPress={restore.reset} />
        </Dialog>
      )}
    </>
  );
}
