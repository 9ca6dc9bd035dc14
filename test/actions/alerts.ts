import { screen } from '@testing-library/react-native';

import type { AppSeed } from '../appSeed';
import { createTestServices, type TestServices } from '../createTestServices';
import { seedEnabledNotifications } from '../factories/deadlines';
import { driverProfile } from '../factories/profile';
import { launchApp } from '../renderApp';
import { pressButton } from './controls';

/** A driver with Pro and notifications, whose identifiers are those of the canned results. */
export function createSubscriberServices({ profile, ...seed }: AppSeed = {}) {
  return createTestServices({
    profile: { ...driverProfile, ...profile },
    purchases: ['monitorPro'],
    storage: seedEnabledNotifications(),
    ...seed,
  });
}

/** Starts the app and waits until the server has confirmed its target. */
export async function launchSubscriberApp(services: TestServices = createSubscriberServices()) {
  await launchApp(services);
  await screen.findByText('First run around 5:30 AM');
  return services;
}

export async function openInbox() {
  await pressButton(/^Alerts/);
  await screen.findByRole('heading', { name: 'Alerts' });
}
