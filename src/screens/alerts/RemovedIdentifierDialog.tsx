import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { CheckAlert } from '../../domain/alerts/alert';
import { useCheckWording } from '../../hooks/monitor/useCheckWording';
import { describeAlert, describeSubject } from './alertText';

interface RemovedIdentifierDialogProps {
  alert: CheckAlert;
  onDismiss: () => void;
}

/** Replaces the result screen, which would show the record of another plate or license. */
export function RemovedIdentifierDialog({
  alert,
  onDismiss,
}: RemovedIdentifierDialogProps): ReactElement {
  const wording = useCheckWording();
  const { t } = wording;
  const { title, message } = describeAlert(wording, alert);
  const identifier = describeSubject(wording, alert);
  return (
    <Dialog title={title} onDismiss={onDismiss}>
      <Column>
        <Text>{message}</Text>
        {alert.kind !== 'statusIssue' && (
          <Text selectable>{t('tickets.summons', { number: alert.summonsNumber })}</Text>
        )}
      </Column>
      <Banner tone="neutral" message={t('alerts.removedIdentifier.message', { identifier })} />
      <Button label={t('common.close')} onPress={onDismiss} />
    </Dialog>
  );
}
