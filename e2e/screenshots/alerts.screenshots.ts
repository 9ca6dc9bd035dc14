import { buildTicketNewAlert } from '../../dev/memoryApi/cannedAlerts';
import { getRelativeDate } from '../../dev/memoryApi/cannedResults';
import { sampleProfiles } from '../../dev/sampleProfiles';
import { buildStatusIssueAlert, buildTicketChangedAlert } from '../../test/factories/alerts';
import { seedEnabledNotifications } from '../../test/factories/deadlines';
import { getPastTimestamp } from '../../test/factories/timestamps';
import { expect, test } from '../fixtures';

const ALERTS_URL = /\/alerts\?since=/;
const profile = sampleProfiles.openTickets.values;

function buildReadFields(hourCount: number) {
  return { createdAt: getPastTimestamp(hourCount), readAt: getPastTimestamp(0) };
}

const alerts = [
  buildStatusIssueAlert({ queryKey: 'driver:5800002' }),
  buildTicketNewAlert({ issueDate: getRelativeDate(-6) }),
  buildTicketChangedAlert({
    violation: 'speedCamera',
    previousAmountDueCents: 5000,
    amountDueCents: 7500,
    createdAt: getPastTimestamp(50),
  }),
  buildTicketChangedAlert({
    violation: 'doubleParking',
    amountDueCents: 0,
    ...buildReadFields(98),
  }),
  buildTicketChangedAlert({
    amountDueCents: 11_586,
    isInterestOnly: true,
    ...buildReadFields(300),
  }),
  buildTicketNewAlert({
    queryKey: 'tickets:T100001C:NY',
    issueDate: getRelativeDate(-45),
    ...buildReadFields(900),
  }),
];

test('locked inbox', async ({ app, capture, t }) => {
  await app.launch({ profile });
  await app.pressExactButton(t('alerts.title'));
  await expect(app.getText(t('alerts.locked.title'))).toBeVisible();
  await capture('alerts-locked');
});

test('first use', async ({ app, capture, page, t }) => {
  await page.route(ALERTS_URL, () => undefined);
  await app.launch({ purchases: ['monitorPro'] });
  await app.pressButton(t('alerts.title'));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('alerts-loading');

  await page.unroute(ALERTS_URL);
  await page.reload();
  await app.pressButton(t('alerts.title'));
  await expect(app.getText(t('alerts.empty.setupTitle'))).toBeVisible();
  await capture('alerts-first-use');
});

test('subscriber', async ({ app, capture, page, t }) => {
  await app.launch({ profile, purchases: ['monitorPro'], storage: seedEnabledNotifications() });
  await expect(app.getText(t('alerts.autoCheck.firstRun'))).toBeVisible();
  await expect(app.getText(t('monitor.findings.balanceDue.label'))).toBeVisible();
  await capture('alerts-monitor-before-first-run');
  await app.pressButton(t('alerts.title'));
  await expect(app.getText(t('alerts.empty.title'))).toBeVisible();
  await capture('alerts-empty');

  await page.route(ALERTS_URL, (route) => route.abort());
  await app.returnToForeground();
  await expect(app.getText(t('alerts.downloadFailed'))).toBeVisible();
  await capture('alerts-error');

  await page.route(ALERTS_URL, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { alerts, cursor: 0, hasMore: false } }),
  );
  await app.runDevAction('Run the daily job now');
  await expect(app.getText(t('alerts.markAllRead'))).toBeVisible();
  await capture('alerts-content');
  await app.pressButton(t('alerts.removedIdentifier.label'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('alerts-former-plate');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('common.back'));
  await expect(app.getText(t('alerts.autoCheck.lastRun', { time: '' }))).toBeVisible();
  await capture('alerts-monitor-badge');

  // Four days later, the sample inspection has had its reminder and no further daily run exists.
  await app.runRestartingDevAction('Add sample deadlines');
  await page.clock.setSystemTime(getPastTimestamp(-96));
  await app.returnToForeground();
  await expect(app.getText(t('alerts.autoCheck.overdue', { date: '' }))).toBeVisible();
  await capture('alerts-monitor-overdue');

  await page.context().setOffline(true);
  await app.pressButton(t('alerts.title'));
  await expect(app.getText(t('alerts.offline'))).toBeVisible();
  await expect(app.getText('Vehicle inspection')).toBeVisible();
  await capture('alerts-offline');
});
