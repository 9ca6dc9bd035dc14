import { sampleProfiles } from '../../dev/sampleProfiles';
import { completeOnboarding } from '../actions/onboarding';
import { expect, test } from '../fixtures';

test('a fresh install reaches a ticket total, which a restart keeps', async ({ app, page, t }) => {
  await app.launch({ profile: null });
  await completeOnboarding(app, t, { mode: 'driver', plateNumber: 't 123 456c' });

  await app.pressButton('Check all');
  await expect(app.getText('$240.00 due')).toBeVisible();

  await page.reload();
  await app.pressButton(/^Tickets/);
  await expect(app.getText(/^\$240\.00$/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Summons' })).toHaveCount(3);
});

test('a driver who leaves the active list sees a possible issue', async ({ app }) => {
  await app.launch({ profile: sampleProfiles.allClear.values });
  await app.pressButton('Check now: Driver');
  await expect(app.getText('No issue found')).toBeVisible();

  await app.runDevAction('Delist the driver');
  await app.runDevAction('End the cooldowns');
  await app.pressButton('Check now: Driver');
  await expect(app.getText('No longer listed')).toBeVisible();
});
