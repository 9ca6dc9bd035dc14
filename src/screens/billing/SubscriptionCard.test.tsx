import { act, screen } from '@testing-library/react-native';

import { openTab } from '../../../test/actions/controls';
import { renderApp } from '../../../test/renderApp';

const PRO_OFFER_TEXT = 'Daily checks, alerts and deadline reminders.';

test('a former subscriber keeps the link to the store', async () => {
  const { billing } = await renderApp({ purchases: ['monitorPro'] });
  await openTab('Settings');
  await screen.findByText(/^The current period ends/);

  await act(() => billing.revokeFeature('monitorPro'));

  await screen.findByText(PRO_OFFER_TEXT);
  expect(screen.getByText('Manage subscription')).toBeOnTheScreen();
});

test('an owner of only the exam unlock has no subscription to manage', async () => {
  await renderApp({ purchases: ['examUnlock'] });

  await openTab('Settings');

  await screen.findByText(PRO_OFFER_TEXT);
  expect(screen.queryByText('Manage subscription')).toBeNull();
});
