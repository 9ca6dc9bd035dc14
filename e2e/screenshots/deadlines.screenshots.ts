import type { TFunction } from 'i18next';

import { sampleProfiles } from '../../dev/sampleProfiles';
import { seedEnabledNotifications } from '../../test/factories/deadlines';
import type { AppPage } from '../AppPage';
import { expect, test } from '../fixtures';

async function openSampleDeadlines(app: AppPage, t: TFunction) {
  await app.runRestartingDevAction('Add sample deadlines');
  await app.openTab(t('common.tabs.Deadlines'));
  await expect(app.getText('Insurance renewal')).toBeVisible();
}

test('free user', async ({ app, page, capture, t }) => {
  await app.launch();
  await app.openTab(t('common.tabs.Deadlines'));
  await expect(app.getText(t('deadlines.empty.title'))).toBeVisible();
  await capture('deadlines-empty');

  await app.pressButton(t('deadlines.types.inspection.title'));
  await expect(app.getText(t('deadlines.types.inspection.rule'))).toBeVisible();
  await capture('deadlines-form-locked');

  await page.getByRole('radio', { name: t('deadlines.types.other.name') }).click();
  await app.pressButton(t('common.save'));
  await expect(app.getText(t('deadlines.form.titleRequired'))).toBeVisible();
  await capture('deadlines-form-errors');

  await app.pressButton(t('deadlines.form.dueDate'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('deadlines-date-picker');
  await app.pressButton(t('common.close'));

  await openSampleDeadlines(app, t);
  await capture('deadlines-list');

  await page.getByRole('checkbox', { name: 'Vehicle inspection' }).click();
  await expect(app.getText(t('deadlines.next.title'))).toBeVisible();
  await capture('deadlines-next-occurrence');

  await app.pressButton(t('deadlines.next.dismiss'));
  await app.getText(t('deadlines.verify')).scrollIntoViewIfNeeded();
  await page.getByRole('button', { name: t('deadlines.undo') }).click({ trial: true });
  await capture('deadlines-completed');
});

test('Pro user', async ({ app, page, capture, t }) => {
  await app.launch({ purchases: ['monitorPro'], storage: seedEnabledNotifications() });
  await openSampleDeadlines(app, t);
  await app.pressButton('Vehicle inspection');
  await expect(app.getText(t('notifications.offsets.label'))).toBeVisible();
  await capture('deadlines-form-edit');

  await app.pressButton(t('deadlines.deletion.action'));
  await capture('deadlines-delete');
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('common.back'));

  await app.runDevAction('Deny the notification permission');
  await expect(app.getText(t('notifications.blocked.title'))).toBeVisible();
  await capture('deadlines-permission-denied');
  await app.runDevAction('Grant the notification permission');

  await app.openTab(t('common.tabs.Settings'));
  await app.pressButton(t('notifications.link.description'));
  await page.getByRole('switch', { name: t('notifications.settings.quietToggle') }).click();
  await expect(app.getText(t('notifications.settings.deliveryMoved'))).toBeVisible();
  await capture('deadlines-reminder-settings');

  await app.pressButton(t('notifications.settings.quietHourEnd'));
  await capture('deadlines-hour-picker');
  await app.pressButton(t('common.cancel'));

  await app.runDevAction('Expire Pro');
  await expect(app.getText(t('notifications.settings.lockedTitle'))).toBeVisible();
  await capture('deadlines-reminder-settings-locked');

  await app.pressButton(t('common.back'));
  await app.openTab(t('common.tabs.Deadlines'));
  await expect(app.getText(t('settings.lapse.title'))).toBeVisible();
  await capture('deadlines-lapsed');
});

test('notifications off and a deleted deadline', async ({ app, capture, t }) => {
  await app.launch({ purchases: ['monitorPro'] });
  await openSampleDeadlines(app, t);
  await expect(app.getText(t('notifications.off.title'))).toBeVisible();
  await capture('deadlines-notifications-off');

  await app.runDevAction('Tap the reminder of a deleted deadline');
  await expect(app.getText(t('deadlines.missing.title'))).toBeVisible();
  await capture('deadlines-deleted');
});

test('suggestions', async ({ app, capture, t }) => {
  await app.launch({ profile: sampleProfiles.allClear.values });
  await app.pressButton(t('monitor.checkAll'));
  await app.openTab(t('common.tabs.Deadlines'));
  await expect(app.getText(t('deadlines.suggestion.dismiss'))).toBeVisible();
  await capture('deadlines-empty-suggestion');

  await openSampleDeadlines(app, t);
  await expect(app.getText(t('deadlines.suggestion.dismiss'))).toBeVisible();
  await capture('deadlines-suggestion');
});

test('loading and error', async ({ app, capture, t }) => {
  const abortDatabaseLoad = await app.blockDatabaseLoad();
  await app.launch();
  await app.openTab(t('common.tabs.Deadlines'));
  await capture('deadlines-loading');

  abortDatabaseLoad();
  await expect(app.getText(t('common.loadFailed.title'))).toBeVisible();
  await capture('deadlines-error');
});
