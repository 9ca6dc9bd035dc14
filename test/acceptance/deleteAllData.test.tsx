import { screen, waitFor } from '@testing-library/react-native';

import { confirmDeletion } from '../actions/settings';
import { renderApp } from '../renderApp';

test("deleting a Pro user's data returns to onboarding and deletes the server's target", async () => {
  const { memoryApi } = await renderApp({
    profile: { plateNumber: 'T123456C', plateState: 'NY' },
    purchases: ['monitorPro'],
  });
  await waitFor(() => expect(memoryApi.monitoring.targets.size).toBe(1));

  await confirmDeletion();

  expect(await screen.findByText('Before you start')).toBeOnTheScreen();
  await waitFor(() => expect(memoryApi.monitoring.targets.size).toBe(0));
});
