import { act, screen, waitFor } from '@testing-library/react-native';

import { openTab, pressButton } from '../../../test/actions/controls';
import { openDeadlines } from '../../../test/actions/deadlines';
import { setUpFixedDate } from '../../../test/fakeTimers';
import { restartApp } from '../../../test/renderApp';

const TITLE = 'Rooflight Pro has ended';

setUpFixedDate();

async function openAfterLapse() {
  const services = await openDeadlines([{}], { purchases: ['monitorPro'] });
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
  const { billing } = await openAfterLapse();
  await pressButton('Got it');
  await expectNoNotice();
  await act(() => billing.grantProduct('monthly'));
  await screen.findByText('Notifications are off');
  await act(() => billing.revokeFeature('monitorPro'));
  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});
