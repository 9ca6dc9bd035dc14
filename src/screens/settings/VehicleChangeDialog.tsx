import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { Identifiers } from '../../domain/profile';

interface VehicleChangeDialogProps {
  savedIdentifiers: Identifiers;
  onConfirm: (vehicleLicenseNumber: string | null) => void;
  onDismiss: () => void;
}

/** Asks whether the saved vehicle license still applies after the plate has changed. */
export function VehicleChangeDialog({
  savedIdentifiers: { plateNumber, vehicleLicenseNumber },
  onConfirm,
  onDismiss,
}: VehicleChangeDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog title={t('profile.vehicleChange.title')} onDismiss={onDismiss}>
      <Text color="onSurfaceVariant">
        {t('profile.vehicleChange.message', {
          plateNumber: plateNumber ?? '',
          vehicleLicenseNumber: vehicleLicenseNumber ?? '',
        })}
      </Text>
      <Column gap="sm">
        <Button label={t('profile.vehicleChange.remove')} onPress={() => onConfirm(null)} />
        <Button
          variant="secondary"
          label={t('profile.vehicleChange.keep')}
          onPress={() => onConfirm(vehicleLicenseNumber)}
        />
        <Button variant="text" label={t('common.discard.cancel')} onPress={onDismiss} />
      </Column>
    </Dialog>
  );
}
