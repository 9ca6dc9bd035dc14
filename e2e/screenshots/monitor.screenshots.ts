import type { TFunction } from 'i18next';

import { sampleProfiles } from '../../dev/sampleProfiles';
import type { CheckKind } from '../../src/domain/monitor/checks';
import type { AppPage } from '../AppPage';
import { expect, test as baseTest } from '../fixtures';

class MonitorPage {
  constructor(
    private readonly app: AppPage,
    private readonly t: TFunction,
    private readonly capture: (stateName: string) => Promise<void>,
  ) {}

  async launchSample(sampleName: keyof typeof sampleProfiles) {
    await this.app.launch({ profile: sampleProfiles[sampleName].values });
    await this.app.openTab(this.t('common.tabs.Monitor'));
  }

  async checkAll() {
    const response = this.app.page.waitForResponse('**/checks');
    await this.app.pressButton(this.t('monitor.checkAll'));
    await response;
    await expect(
      this.app.page.getByRole('button', { name: this.t('monitor.checkAll') }),
    ).toBeEnabled();
  }

  async checkSample(sampleName: keyof typeof sampleProfiles) {
    await this.launchSample(sampleName);
    await this.checkAll();
    await expect(this.app.getText(this.t('monitor.status.unchecked'))).toHaveCount(0);
  }

  openCard(kind: CheckKind) {
    return this.app.pressButton(new RegExp(`^${this.t(`monitor.kinds.${kind}`)}`));
  }

  goBack() {
    return this.app.pressExactButton(this.t('common.back'));
  }

  async captureResult(kind: CheckKind, stateName: string) {
    await this.openCard(kind);
    await expect(this.app.getText(this.t('monitor.sections.channels'))).toBeVisible();
    await expect(this.app.page.getByLabel(this.t('common.loading'))).toBeHidden();
    await this.capture(stateName);
    await this.goBack();
  }

  async captureTicket(rowText: string, stateName: string) {
    await this.app.page.getByRole('button', { name: rowText }).first().click();
    await expect(this.app.getText(this.t('tickets.fields.firstSeenAt'))).toBeVisible();
    await this.capture(stateName);
    await this.goBack();
  }
}

const test = baseTest.extend<{ monitor: MonitorPage }>({
  monitor: ({ app, t, capture }, provideFixture) =>
    provideFixture(new MonitorPage(app, t, capture)),
});

test('empty profile', async ({ app, capture, t }) => {
  await app.launch();
  await expect(app.getText(t('monitor.overview.setup.title'))).toBeVisible();
  await capture('monitor-empty');
});

test('open tickets, from first use to offline', async ({ app, capture, context, monitor, t }) => {
  await monitor.launchSample('openTickets');
  await expect(app.getText(t('monitor.overview.unchecked.title'))).toBeVisible();
  await capture('monitor-first-use');
  await monitor.openCard('tickets');
  await capture('tickets-first-use');
  await monitor.goBack();

  await monitor.checkAll();
  await capture('monitor-content');
  await monitor.captureResult('driver', 'driver-content');
  await monitor.captureResult('vehicle', 'vehicle-content');
  await monitor.captureResult('tickets', 'tickets-content');
  await app.getText(t('monitor.locked.alerts.description')).scrollIntoViewIfNeeded();
  await capture('monitor-locked');
  await monitor.openCard('tickets');
  await monitor.captureTicket(t('tickets.violations.fireHydrant'), 'ticket-content');

  await context.setOffline(true);
  await expect(app.getText(t('monitor.offline'))).toBeVisible();
  await app.getText(t('monitor.offline')).scrollIntoViewIfNeeded();
  await capture('tickets-offline');
  await monitor.goBack();
  await app.getText(t('monitor.offline')).scrollIntoViewIfNeeded();
  await capture('monitor-offline');
});

test('clear results that fail to refresh, turn into an issue and age', async ({
  app,
  capture,
  monitor,
  page,
  t,
}) => {
  await monitor.checkSample('allClear');
  await capture('monitor-clear');
  await monitor.captureResult('tickets', 'tickets-empty');

  await app.runDevAction('End the cooldowns');
  await app.runDevAction('Source times out');
  await app.pressButton(t('monitor.checkAll'));
  await expect(page.getByRole('button', { disabled: true })).toHaveCount(4);
  await capture('monitor-loading');
  await expect(app.getText(t('monitor.failures.unavailable'))).toHaveCount(3);
  await capture('monitor-error');
  await monitor.captureResult('driver', 'driver-error');

  await page.clock.setSystemTime(Date.now() + 3 * 86_400_000);
  await page.reload();
  await expect(app.getText(t('monitor.findings.stale.summary'))).toBeVisible();
  await capture('monitor-stale');
});

test('driver who left the list', async ({ app, capture, monitor, t }) => {
  await monitor.checkSample('dmvSuspended');
  await app.runDevAction('End the cooldowns');
  await app.runDevAction('Delist the driver');
  await monitor.checkAll();
  await expect(app.getText(t('monitor.overview.issues', { count: 2 }))).toBeVisible();
  await capture('monitor-issues');
  await monitor.captureResult('driver', 'driver-no-longer-listed');
  await monitor.captureResult('vehicle', 'vehicle-dmv-signal');
});

test('boot risk', async ({ monitor, t }) => {
  await monitor.checkSample('bootRisk');
  await monitor.captureResult('tickets', 'tickets-boot-risk');
  await monitor.openCard('tickets');
  await monitor.captureTicket(t('tickets.statuses.inJudgment'), 'ticket-in-judgment');
});

test('unreadable tickets after a failed first check', async ({
  app,
  capture,
  monitor,
  page,
  t,
}) => {
  await monitor.launchSample('malformedTickets');
  await monitor.openCard('tickets');
  await app.runDevAction('Source times out');
  await app.pressButton(t('monitor.checkNow'));
  await expect(page.getByLabel(t('common.loading'))).toBeVisible();
  await capture('tickets-loading');
  await expect(app.getText(t('monitor.failures.unavailable'))).toBeVisible();
  await capture('tickets-error');

  await app.runDevAction('Source answers normally');
  await app.runDevAction('End the cooldowns');
  await app.pressButton(t('monitor.checkNow'));
  await page.getByRole('radio', { checked: false }).click();
  await capture('tickets-incomplete');
});

test('records that are not found', async ({ capture, monitor }) => {
  await monitor.checkSample('notFound');
  await capture('monitor-not-found');
  await monitor.captureResult('driver', 'driver-not-found');
  await monitor.captureResult('tickets', 'tickets-unconfirmed-plate');
});

test('plate without a license number', async ({ app, capture, monitor, page, t }) => {
  await app.launch({ profile: { ...sampleProfiles.allClear.values, tlcLicenseNumber: null } });
  await monitor.checkAll();
  await expect(app.getText(t('monitor.overview.partlyChecked.title'))).toBeVisible();
  await capture('monitor-missing-license');

  await app.runDevAction('End the cooldowns');
  await page.route('**/checks', async (route) =>
    route.fulfill({
      response: await route.fetch(),
      status: 422,
      json: { code: 'tooManyTickets', message: '' },
    }),
  );
  await app.pressButton(t('monitor.checkNowLabel', { kind: t('monitor.kinds.tickets') }));
  await app.getText(t('monitor.openCityPay')).scrollIntoViewIfNeeded();
  await capture('monitor-too-many-tickets');
});

test('application in progress', async ({ capture, monitor }) => {
  await monitor.checkSample('applicationIncomplete');
  await capture('monitor-candidate');
  await monitor.captureResult('application', 'application-content');
});

for (const [sampleName, kind, stateName] of [
  ['medallion', 'tickets', 'tickets-medallion'],
  ['unresolvedMedallion', 'tickets', 'tickets-unresolved-medallion'],
  ['applicationApproved', 'application', 'application-approved'],
  ['applicationDenied', 'application', 'application-denied'],
  ['applicationOverdue', 'application', 'application-overdue'],
] as const) {
  test(stateName, async ({ monitor }) => {
    await monitor.checkSample(sampleName);
    await monitor.captureResult(kind, stateName);
  });
}
