import type { AppPage } from '../AppPage';
import { expect, test } from '../fixtures';

/** Sends no evidence, so the answer holds only what the app has proved before. */
async function fetchServerEntitlements(app: AppPage): Promise<unknown> {
  const response = await app.sendDeviceRequest('PUT', '/entitlements/refresh', { evidence: [] });
  return response.json();
}

test("buying Pro from Monitor's locked card entitles the device on the server", async ({ app }) => {
  await app.launch();

  await app.pressButton('Automatic daily checks');
  await app.pressButton('Start 7-day free trial');
  await app.pressButton('Turn on reminders and alerts');

  await expect(app.page.getByRole('heading', { name: 'Monitor', exact: true })).toBeVisible();
  await expect(app.getText('Automatic daily checks')).toBeHidden();
  await expect
    .poll(() => fetchServerEntitlements(app))
    .toMatchObject({ monitorPro: true, trialActive: true, examUnlock: false });
});

test('an expired subscription locks Pro in the app and on the server', async ({ app }) => {
  await app.launch({ purchases: ['monitorPro', 'examUnlock'] });
  await expect.poll(() => fetchServerEntitlements(app)).toMatchObject({ monitorPro: true });

  await app.runDevAction('Expire Pro');

  await expect(app.getText('Automatic daily checks')).toBeVisible();
  expect(await fetchServerEntitlements(app)).toMatchObject({ monitorPro: false, examUnlock: true });
});
