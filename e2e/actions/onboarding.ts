import type { TFunction } from 'i18next';

import type { UserMode } from '../../src/domain/profile';
import { fieldsByMode, type IdentifierInputs } from '../../src/domain/settings/identifiers';
import type { AppPage } from '../AppPage';

/** Goes from the disclaimer to the home tab. Fields that `inputs` omits are skipped. */
export async function completeOnboarding(
  app: AppPage,
  t: TFunction,
  { mode = 'driver', ...inputs }: Partial<IdentifierInputs & { mode: UserMode }> = {},
) {
  const { page } = app;
  await app.pressButton(t('onboarding.disclaimer.accept'));
  await page.getByRole('radio', { name: t(`profile.modes.${mode}.title`) }).click();
  await app.pressExactButton(t('common.continue'));
  for (const field of fieldsByMode[mode]) {
    const text = inputs[field];
    if (text) await page.getByLabel(t(`profile.fields.${field}.label`)).fill(text);
  }
  const hasInputs = Object.keys(inputs).length > 0;
  await app.pressButton(t(hasInputs ? 'onboarding.setup.save' : 'onboarding.setup.skip'));
  await page.getByRole('tablist').waitFor();
}
