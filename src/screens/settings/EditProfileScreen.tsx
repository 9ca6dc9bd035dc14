import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { Identifiers } from '../../domain/profile';
import { keepsPreviousVehicleLicense, parseIdentifiers } from '../../domain/settings/identifiers';
import { useIdentifierForm } from '../../hooks/settings/useIdentifierForm';
import { useProfile, useUpdateProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../navigation/routes';
import { IdentifierFields } from './IdentifierFields';
import { VehicleChangeDialog } from './VehicleChangeDialog';

export function EditProfileScreen({ navigation, route }: ScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const form = useIdentifierForm(profile);
  const { mutate: updateProfile, isPending, isSuccess } = useUpdateProfile();
  const [unconfirmedIdentifiers, setUnconfirmedIdentifiers] = useState<Identifiers | null>(null);

  // The guard has to render without unsaved changes before the screen can close.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  const submitForm = form.handleSubmit((inputs) => {
    Keyboard.dismiss();
    const identifiers = parseIdentifiers(inputs);
    if (keepsPreviousVehicleLicense(profile, identifiers)) setUnconfirmedIdentifiers(identifiers);
    else updateProfile(identifiers);
  });

  return (
    <Screen
      title={t('profile.editTitle')}
      footer={
        <Button label={t('common.save')} loading={isPending} onPress={() => void submitForm()} />
      }
    >
      <Text color="onSurfaceVariant">{t('profile.editIntroduction')}</Text>
      <IdentifierFields form={form} mode={profile.mode} focusField={route.params.focusField} />
      <DiscardChangesGuard hasUnsavedChanges={form.formState.isDirty && !isSuccess} />
      {unconfirmedIdentifiers && (
        <VehicleChangeDialog
          savedIdentifiers={profile}
          onConfirm={(vehicleLicenseNumber) => {
            setUnconfirmedIdentifiers(null);
            updateProfile({ ...unconfirmedIdentifiers, vehicleLicenseNumber });
          }}
          onDismiss={() => setUnconfirmedIdentifiers(null)}
        />
      )}
    </Screen>
  );
}
