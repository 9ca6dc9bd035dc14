import { screen } from '@testing-library/react-native';

import { enterText, pressButton, submitForm } from '../actions/controls';
import { openProfileSetup, readProfile } from '../actions/settings';
import { renderApp } from '../renderApp';

test('the plate "t 123 45c" with state NY is stored as T12345C', async () => {
  const services = await renderApp({ profile: null });
  await openProfileSetup();
  await enterText('Plate or medallion number', 't 123 45c');
  await pressButton('Save and continue');
  await screen.findByRole('tab', { name: 'Monitor' });
  expect(await readProfile(services)).toMatchObject({ plateNumber: 'T12345C', plateState: 'NY' });
});

test('the state ZZ is rejected with a message', async () => {
  const services = await renderApp({ profile: null });
  await openProfileSetup();
  await enterText('Plate or medallion number', 't 123 45c');
  await enterText('Plate state', 'ZZ');
  await submitForm('Save and continue');
  expect(screen.getByText('Enter a two-letter US state code, such as NY.')).toBeOnTheScreen();
  expect(await readProfile(services)).toBeNull();
});
