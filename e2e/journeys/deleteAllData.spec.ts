import { completeOnboarding } from '../actions/onboarding';
import type { AppPage } from '../AppPage';
import { expect, test } from '../fixtures';

async function hasTarget(app: AppPage, deviceId: string) {
  const response = await app.sendServerRequest('GET', `/dev/devices/${deviceId}/target`);
  return ((await response.json()) as { hasTarget: boolean }).hasTarget;
}

async function launchMonitoredDevice(app: AppPage) {
  await app.launch({
    profile: { plateNumber: 'T100001C', plateState: 'NY' },
    purchases: ['monitorPro'],
  });
  const { deviceId } = await app.getCredential();
  await expect.poll(() => hasTarget(app, deviceId)).toBe(true);
  await app.openTab('Settings');
  return deviceId;
}

async function deleteAllData(app: AppPage) {
  await app.pressButton('Delete all my data');
  await app.pressButton('Delete everything');
  await expect(app.getText('Before you start')).toBeVisible();
}

test("a deletion removes a subscriber's target, and a new profile gets its own", async ({
  app,
  t,
}) => {
  const deviceId = await launchMonitoredDevice(app);
  await deleteAllData(app);
  await expect.poll(() => hasTarget(app, deviceId)).toBe(false);

  await completeOnboarding(app, t, { plateNumber: 'T100001C' });
  const { deviceId: nextDeviceId } = await app.getCredential();
  expect(nextDeviceId).not.toBe(deviceId);
  await expect.poll(() => hasTarget(app, nextDeviceId)).toBe(true);
});

test('an offline deletion reaches the server when the connection returns', async ({
  app,
  context,
}) => {
  const deviceId = await launchMonitoredDevice(app);
  await context.setOffline(true);
  await deleteAllData(app);
  expect(await hasTarget(app, deviceId)).toBe(true);

  await context.setOffline(false);
  await expect.poll(() => hasTarget(app, deviceId)).toBe(false);
});
