import { sampleProfiles } from '../../dev/sampleProfiles';
import { expect, test } from '../fixtures';

test('support report', async ({ app, capture, context, page, t }) => {
  await app.launch();
  await app.openTab(t('common.tabs.Settings'));
  await app.pressButton(t('support.helpTitle'));
  await expect(app.getText(t('support.topics.general.introduction'))).toBeVisible();
  await capture('support-first-use');
  await app.pressButton(t('support.commonQuestions.recordNotFound.question'));
  await app.pressButton(t('support.send'));
  await expect(app.getText(t('support.message.empty'))).toBeVisible();
  await capture('support-invalid');

  await page
    .getByLabel(t('support.message.label'))
    .fill(t('support.commonQuestions.ticketDelay.question'));
  await page.getByRole('switch', { name: t('support.details.toggle') }).click();
  await page.route('**/support-reports', (route) => route.abort());
  await app.pressButton(t('support.send'));
  await expect(app.getText(t('support.errors.failed'))).toBeVisible();
  await app.getText(t('support.details.language')).scrollIntoViewIfNeeded();
  await capture('support-error');

  await app.pressButton(t('common.back'));
  await context.setOffline(true);
  await app.pressButton(t('support.helpTitle'));
  await expect(app.getText(t('support.errors.offline'))).toBeVisible();
  await capture('support-offline-draft');
});

test('report about a result', async ({ app, capture, page, t }) => {
  await app.launch({ profile: sampleProfiles.allClear.values });
  await app.pressButton(t('monitor.checkAll'));
  await app.pressButton('Maria R.');
  await app.pressButton(t('monitor.reportProblem'));
  await expect(page.getByRole('heading', { name: t('support.reportTitle') })).toBeVisible();
  await page.getByRole('switch', { name: t('support.details.toggle') }).click();
  await capture('support-check-result');
});
