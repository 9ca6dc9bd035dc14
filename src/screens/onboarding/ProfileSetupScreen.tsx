import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { parseIdentifiers } from '../../domain/settings/identifiers';
import { useCompleteOnboarding } from '../../hooks/onboarding/useCompleteOnboarding';
import { useIdentifierForm } from '../../hooks/settings/useIdentifierForm';
import { useLanguage } from '../../hooks/useFormatters';
import type { OnboardingScreenProps } from '../../navigation/OnboardingNavigator';
import { IdentifierFields } from '../settings/IdentifierFields';

export function ProfileSetupScreen({ route }: OnboardingScreenProps<'ProfileSetup'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useIdentifierForm();
  const completeOnboarding = useCompleteOnboarding();
  const { mode } = route.params;
  const { isDirty } = form.formState;

  const submitForm = form.handleSubmit((inputs) => {
    Keyboard.dismiss();
    completeOnboarding.mutate({
      ...route.params,
      ...parseIdentifiers(inputs),
      language,
      examDate: null,
    });
  });

  return (
    <Screen
      title={t('onboarding.setup.title')}
      footer={
        <Button
          variant={isDirty ? 'primary' : 'secondary'}
          label={t(isDirty ? 'onboarding.setup.save' : 'onboarding.setup.skip')}
          loading={completeOnboarding.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <Text color="onSurfaceVariant">
        {t(`onboarding.setup.introduction.${mode === 'candidate' ? 'candidate' : 'driver'}`)}
      </Text>
      <IdentifierFields form={form} mode={mode} />
      <Banner tone="info" icon="shield-checkmark-outline" message={t('onboarding.setup.privacy')} />
      <DiscardChangesGuard hasUnsavedChanges={isDirty} />
    </Screen>
  );
}
