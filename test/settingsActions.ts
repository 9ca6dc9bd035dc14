import { act, fireEvent, screen } from '@testing-library/react-native';

import { storedProfile } from '../src/services/storage/storedProfile';
import { readStoredValue } from '../src/services/storage/storedValue';
import type { TestServices } from './createTestServices';
import { openTab, pressButton } from './renderApp';

/** Replaces the text of a field, and waits for the form's asynchronous validation. */
export async function enterText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(() => Promise.resolve(fireEvent.changeText(input, text)));
}

/** Presses a button, and waits for the form's asynchronous validation. */
export async function submitForm(buttonName: string) {
  const button = await screen.findByRole('button', { name: buttonName, disabled: false });
  await act(() => Promise.resolve(fireEvent.press(button)));
}

export async function selectOption(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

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
