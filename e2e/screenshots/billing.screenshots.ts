import type { TFunction } from 'i18next';

import { createFakePurchase } from '../../dev/FakeBilling';
import type { PaidFeature } from '../../src/domain/billing/entitlements';
import { seedStoreState } from '../../test/factories/purchases';
import type { AppPage } from '../AppPage';
import { expect, test } from '../fixtures';

async function openPaywall(app: AppPage, t: TFunction, feature: PaidFeature = 'monitorPro') {
  await app.openTab(t('common.tabs.Settings'));
  await app.pressButton(new RegExp(`^${t(`billing.${feature}.name`)}`));
}

test('purchase', async ({ app, capture, t }) => {
  const trialLabel = t('billing.startTrial.day', { count: 7 });
  await app.launch();
  await openPaywall(app, t, 'examUnlock');
  await expect(app.getText(trialLabel)).toBeVisible();
  await capture('billing-exam-offer');

  await app.pressButton(t('common.close'));
  await openPaywall(app, t);
  await expect(app.getText(trialLabel)).toBeVisible();
  await capture('billing-pro-offer');

  const store = t('billing.stores.appStore');
  const toast = app.getText(t('billing.restore.nothingFound', { store }));
  await app.pressButton(t('billing.restore.action'));
  // `hover` waits for the end of the toast's animation.
  await toast.hover();
  await capture('billing-nothing-to-restore');
  await expect(toast).toBeHidden();

  await app.runDevAction('Purchases are refused');
  await app.pressButton(trialLabel);
  await app.getText(t('billing.failed.title')).scrollIntoViewIfNeeded();
  await capture('billing-failed');

  await app.runDevAction('Purchases stay pending');
  await app.pressButton(trialLabel);
  await expect(app.getText(t('billing.pending.title'))).toBeVisible();
  await capture('billing-pending');
});

test('new subscriber', async ({ app, capture, t }) => {
  await app.launch({ purchases: ['examUnlock'] });
  await openPaywall(app, t, 'examUnlock');
  await app.pressButton(t('billing.startTrial.day', { count: 7 }));
  await expect(app.getText(t('billing.notificationOffer.message'))).toBeVisible();
  await capture('billing-notification-offer');

  await app.pressButton(t('billing.notificationOffer.decline'));
  await app.pressButton(t('common.close'));
  await capture('billing-settings-owned');

  await openPaywall(app, t);
  await expect(app.getText(t('billing.monitorPro.owned'))).toBeVisible();
  await capture('billing-owned');
});

test('no prices', async ({ app, capture, context, t }) => {
  await app.launch({ storage: seedStoreState({ availability: 'unavailable' }) });
  await openPaywall(app, t);
  await expect(app.getText(t('billing.unavailable.title'))).toBeVisible();
  await capture('billing-store-unavailable');

  await app.runDevAction('Store never answers');
  await context.setOffline(true);
  await app.pressButton(t('common.retry'));
  await expect(app.getText(t('billing.offline.message'))).toBeVisible();
  await capture('billing-offline');

  await context.setOffline(false);
  await expect(app.getText(t('billing.priceLoading'))).toBeVisible();
  await capture('billing-loading');
});

test('rejected evidence', async ({ app, capture, page, t }) => {
  await page.route('**/entitlements/refresh', (route) =>
    route.continue({ postData: { evidence: [] } }),
  );
  const purchases = [createFakePurchase('examUnlock', false)];
  await app.launch({ storage: seedStoreState({ purchases, isTrialEligible: false }) });
  await openPaywall(app, t, 'examUnlock');
  await expect(app.getText(t('billing.rejected.title'))).toBeVisible();
  await capture('billing-rejected');
});
