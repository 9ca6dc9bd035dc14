import { screen } from '@testing-library/react-native';

import { storedProfile } from '../../src/services/storage/storedProfile';
import { readStoredValue } from '../../src/services/storage/storedValue';
import type { TestServices } from '../createTestServices';
import { openTab, pressButton, selectOption } from './controls';

export async function openProfileSetup(modeTitle = /I drive/) {
  await pressButton('Accept and continue');
  await selectOption(modeTitle);
  await pressButton('Continue');
}

export async function skipOnboarding() {
  await openProfileSetup();
  await pressButton('Skip for now');
  await screen.findByRole('tab', { name: 'Monitor' });
}

export async function confirmDeletion() {
  await openTab('Settings');
  await pressButton(/Delete all my data/);
  await pressButton('Delete everything');
}

export async function deleteAllData() {
  await confirmDeletion();
  await screen.findByText('Before you start');
}

export function readProfile({ storage }: TestServices) {
  return readStoredValue(storage, storedProfile);
}
