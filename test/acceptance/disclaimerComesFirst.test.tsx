import { screen } from '@testing-library/react-native';

import { skipOnboarding } from '../actions/settings';
import { renderApp } from '../renderApp';

test('a fresh install shows only the disclaimer until it is accepted', async () => {
  await renderApp({ profile: null });
  expect(screen.getByText('Rooflight is independent')).toBeOnTheScreen();
  expect(screen.queryByText('What brings you here?')).toBeNull();
  expect(screen.queryAllByRole('tab')).toEqual([]);
});

test('after setup with everything skipped, Monitor asks for a plate', async () => {
  await renderApp({ profile: null });
  await skipOnboarding();
  expect(await screen.findAllByText('Add your plate to check')).toHaveLength(2);
});
