import type { RecordedPush } from '../../dev/memoryApi/MemoryMonitoring';
import { sampleProfiles } from '../../dev/sampleProfiles';
import type { ApiSchemas } from '../../src/domain/apiSchemas';
import { seedEnabledNotifications } from '../../test/factories/deadlines';
import type { AppPage } from '../AppPage';
import { expect, test } from '../fixtures';

const profile = sampleProfiles.openTickets.values;

async function addSummons(app: AppPage) {
  const response = await app.sendServerRequest('POST', '/dev/source/summons', {
    data: { plate: profile.plateNumber, state: profile.plateState },
  });
  return ((await response.json()) as { summonsNumber: string }).summonsNumber;
}

async function runDailyJob(app: AppPage) {
  const { deviceId } = await app.getCredential();
  await app.sendServerRequest('POST', `/dev/daily-run?deviceId=${deviceId}`);
}

async function listPushes(app: AppPage) {
  const { deviceId } = await app.getCredential();
  const response = await app.sendServerRequest('GET', `/dev/devices/${deviceId}/pushes`);
  return (await response.json()) as RecordedPush[];
}

async function listServerAlerts(app: AppPage) {
  const response = await app.sendDeviceRequest('GET', '/alerts');
  return ((await response.json()) as ApiSchemas['AlertPage']).alerts;
}

test.beforeEach(async ({ app, page }) => {
  const tokenUpload = page.waitForResponse(
    (response) =>
      response.url().endsWith('/targets') && /"token"/.test(response.request().postData() ?? ''),
    { timeout: 0 },
  );
  await app.launch({ profile, purchases: ['monitorPro'], storage: seedEnabledNotifications() });
  await tokenUpload;
  await expect(app.getText('$240.00 due')).toBeVisible();
});

test('a new summons gives one push and one alert, which opens Tickets', async ({ app, page }) => {
  const summonsNumber = await addSummons(app);
  await runDailyJob(app);
  await runDailyJob(app);
  expect(await listPushes(app)).toMatchObject([{ title: 'New ticket' }]);

  // Only the socket has told the open app of this alert.
  await app.pressButton('Alerts, 1 unread');
  await app.pressButton('New ticket: Fire hydrant, $115');
  await expect(page.getByRole('heading', { name: 'Tickets', exact: true })).toBeVisible();
  await expect(app.getText(summonsNumber)).toBeVisible();
  await expect
    .poll(() => listServerAlerts(app))
    .toMatchObject([{ kind: 'ticketNew', readAt: expect.any(String) }]);
});

test('the push about a delisted driver opens the new result', async ({ app, page }) => {
  await app.sendServerRequest('POST', '/dev/source/delist', {
    data: { licenseNumber: profile.tlcLicenseNumber },
  });
  await app.runDevAction('Run the daily job now');
  await expect(app.getText('Last run today')).toBeVisible();

  await app.pressButton('Open dev menu');
  await app.pressButton('Tap push: Possible issue with your license');
  await expect(page.getByRole('heading', { name: 'TLC driver license' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'No longer listed' })).toBeVisible();
});

test('a manual check fills the inbox, and no push follows', async ({ app, page }) => {
  await addSummons(app);
  await app.pressButton('Check now: Tickets');
  await app.pressButton('Alerts, 1 unread');
  await expect(page.getByRole('button', { name: 'New ticket: Fire hydrant, $115' })).toBeVisible();

  await runDailyJob(app);
  expect(await listServerAlerts(app)).toHaveLength(1);
  expect(await listPushes(app)).toEqual([]);
});
