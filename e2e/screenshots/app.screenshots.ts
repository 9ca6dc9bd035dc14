import { getPrefixedKey } from '../../dev/createPrefixedStorage';
import { storedProfile } from '../../src/services/storage/storedProfile';
import { expect, test } from '../fixtures';

test('crash', async ({ app, capture, t }) => {
  await app.launch({ storage: { [getPrefixedKey('app', storedProfile.key)]: 'invalid JSON' } });
  await expect(app.getText(t('common.crash.title'))).toBeVisible();
  await capture('app-crash');
});
