import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useToast } from '../../context/ToastContext';
import { useStoreName } from '../../hooks/billing/useBillingText';
import { useRestore, type RestoreOutcome } from '../../hooks/billing/useStore';

export function RestoreButton({ disabled }: { disabled?: boolean }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const store = useStoreName();
  const restore = useRestore();

  // No dialog: another modal can be open when the request ends, and iOS presents only one.
  const reportOutcome = (outcome: RestoreOutcome | 'failed'): void => {
    if (outcome !== 'cancelled') showToast({ message: t(`billing.restore.${outcome}`, { store }) });
  };

  return (
    <Button
      variant="text"
      label={t('billing.restore.action')}
      disabled={disabled}
      loading={restore.isPending}
      onPress={() =>
        restore.mutate(undefined, {
          onSuccess: reportOutcome,
          onError: () => reportOutcome('failed'),
        })
      }
    />
  );
}
