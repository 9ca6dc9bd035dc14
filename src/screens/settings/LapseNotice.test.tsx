import { act, screen, waitFor } from '@testing-library/react-native';

import { openTab, pressButton } from '../../../test/actions/controls';
import { openDeadlines } from '../../../test/actions/deadlines';
import { setUpFixedDate } from '../../../test/fakeTimers';
import { restartApp } from '../../../test/renderApp';
import type { KeyValueStorage } from '../../services/storage/storage';
import { storedHadPro } from '../../services/storage/storedHadPro';
import { readStoredValue } from '../../services/storage/storedValue';

const TITLE = 'Rooflight Pro has ended';

setUpFixedDate();

function waitUntilProIsRecorded(storage: KeyValueStorage) {
  return waitFor(async () => expect(await readStoredValue(storage, storedHadPro)).toBe(true));
}

async function openAfterLapse() {
  const services = await openDeadlines([{}], { purchases: ['monitorPro'] });
  await waitUntilProIsRecorded(services.storage);
  await act(() => services.billing.revokeFeature('monitorPro'));
  await screen.findByText(TITLE);
  return services;
}

function expectNoNotice() {
  return waitFor(() => expect(screen.queryByText(TITLE)).not.toBeOnTheScreen());
}

test('a user who never had Pro gets no notice', async () => {
  await openDeadlines([{}]);
  await expectNoNotice();
});

test('the notice of a lapse survives a restart', async () => {
  await restartApp(await openAfterLapse());
  await openTab('Deadlines');
  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

test('a new subscription removes the notice', async () => {
  const { billing } = await openAfterLapse();
  await act(() => billing.grantProduct('monthly'));
  await expectNoNotice();
});

test('a dismissed notice returns with the next lapse', async () => {
  const { billing, storage } = await openAfterLapse();
  await pressButton('Got it');
  await expectNoNotice();
  await act(() => billing.grantProduct('monthly'));
  await waitUntilProIsRecorded(storage);
  await act(() => billing.revokeFeature('monitorPro'));
  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});
