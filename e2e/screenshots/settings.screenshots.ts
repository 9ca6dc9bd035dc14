import { expect, test } from '../fixtures';

test('onboarding and Settings on first use', async ({ app, capture, page, t }) => {
  const openProfileSetup = async (mode: 'candidate' | 'both') => {
    await page.getByRole('radio', { name: t(`profile.modes.${mode}.title`) }).click();
    await app.pressExactButton(t('common.continue'));
  };
  const getField = (field: 'tlcLicenseNumber' | 'plateState') =>
    page.getByLabel(t(`profile.fields.${field}.label`));

  await app.launch({ profile: null });
  await capture('onboarding-disclaimer');
  await app.pressButton(t('onboarding.disclaimer.accept'));
  await capture('onboarding-mode');
  await openProfileSetup('candidate');
  await capture('onboarding-setup-candidate');
  await app.pressButton(t('common.back'));
  await openProfileSetup('both');
  await capture('onboarding-setup');
  await getField('tlcLicenseNumber').fill('123 456 789');
  await getField('plateState').fill('ZZ');
  await capture('onboarding-setup-invalid');

  await getField('tlcLicenseNumber').clear();
  await getField('plateState').fill('NY');
  await app.pressButton(t('onboarding.setup.skip'));
  await app.openTab(t('common.tabs.Settings'));
  await capture('settings-first-use');
});

test('Settings of a subscriber', async ({ app, capture, context, page, t }) => {
  await app.launch({
    profile: {
      mode: 'driver',
      tlcLicenseNumber: '5800001',
      plateNumber: 'T100001C',
      plateState: 'NY',
      vehicleLicenseNumber: '5900001',
    },
    purchases: ['monitorPro'],
  });
  await app.openTab(t('common.tabs.Settings'));
  await capture('settings-content');

  await app.pressButton(t('profile.editTitle'));
  await capture('settings-profile');
  await page.getByLabel(t('profile.fields.plateNumber.label')).fill('T123456C');
  await app.pressButton(t('common.save'));
  await expect(app.getText(t('profile.vehicleChange.title'))).toBeVisible();
  await capture('settings-vehicle-change');
  await app.pressButton(t('profile.vehicleChange.remove'));

  await app.pressButton(new RegExp(`^${t('profile.mode')}`));
  await page.getByRole('radio', { name: t('profile.modes.candidate.title') }).click();
  await expect(app.getText(t('settings.mode.unchecked.candidate'))).toBeVisible();
  await capture('settings-mode');
  await app.pressButton(t('common.back'));

  for (const document of ['disclaimer', 'dataSources', 'privacy', 'terms'] as const) {
    await app.pressButton(t(`legal.${document}.title`));
    await capture(`settings-legal-${document}`);
    await app.pressButton(t('common.back'));
  }
  await app.getText(t('settings.independence')).scrollIntoViewIfNeeded();
  await capture('settings-content-end');

  await app.pressButton(t('settings.deletion.title'));
  await capture('settings-deletion');
  await context.setOffline(true);
  await expect(app.getText(t('settings.deletion.offline'))).toBeVisible();
  await capture('settings-deletion-offline');

  await page.evaluate(() => {
    Storage.prototype.removeItem = () => {
      throw new Error('Simulated storage failure.');
    };
  });
  await app.pressButton(t('settings.deletion.confirm'));
  await expect(app.getText(t('settings.deletion.failed.title'))).toBeVisible();
  await capture('settings-deletion-error');
});
