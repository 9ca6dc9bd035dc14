import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { enterText, pressButton, selectOption } from '../../test/actions/controls';
import { openProfileSetup, readProfile, skipOnboarding } from '../../test/actions/settings';
import { createTestServices } from '../../test/createTestServices';
import { launchApp, renderApp } from '../../test/renderApp';

const LICENSE_LABEL = 'TLC license number';
const LICENSE_ERROR = 'Enter the 5 to 8 digits on your TLC license.';

async function renderProfileSetup(modeTitle?: RegExp) {
  const services = await renderApp({ profile: null });
  await openProfileSetup(modeTitle);
  return services;
}

test('the language chosen on the disclaimer is stored in the profile', async () => {
  const services = await renderApp({ profile: null });
  await selectOption('Español');
  await pressButton('Aceptar y continuar');
  await pressButton('Continuar');
  await pressButton('Omitir por ahora');
  await screen.findByRole('tab', { name: 'Ajustes' });
  expect(await readProfile(services)).toMatchObject({ language: 'es' });
});

test.each([
  ['Privacy', 'Deleting your data'],
  ['Terms of use', 'No guarantee'],
])('%s opens before the disclaimer is accepted', async (linkName, expectedHeading) => {
  await renderApp({ profile: null });
  await pressButton(linkName);
  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('no request is sent before the profile is saved', async () => {
  const services = createTestServices({ profile: null });
  const fetch = jest.spyOn(services.memoryApi, 'fetch');
  await launchApp(services);
  await openProfileSetup();
  expect(fetch).not.toHaveBeenCalled();
});

test('a candidate is asked only for an application number', async () => {
  await renderProfileSetup(/getting my license/);
  expect(await screen.findByLabelText('Application number')).toBeOnTheScreen();
  expect(screen.queryByLabelText(LICENSE_LABEL)).toBeNull();
});

test('an unfinished number gets its error only when the field loses focus', async () => {
  await renderProfileSetup();
  await enterText(LICENSE_LABEL, '512');
  expect(screen.queryByText(LICENSE_ERROR)).toBeNull();
  fireEvent(screen.getByLabelText(LICENSE_LABEL), 'blur');
  expect(await screen.findByText(LICENSE_ERROR)).toBeOnTheScreen();
});

test('a number that cannot become valid has an error until it is corrected', async () => {
  await renderProfileSetup();
  await enterText(LICENSE_LABEL, '512x');
  expect(screen.getByText(LICENSE_ERROR)).toBeOnTheScreen();
  await enterText(LICENSE_LABEL, '512');
  expect(screen.queryByText(LICENSE_ERROR)).toBeNull();
});

test('a failed save is reported and keeps the typed text', async () => {
  const { storage } = await renderProfileSetup();
  await enterText(LICENSE_LABEL, '5123456');
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full.'));
  await pressButton('Save and continue');
  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText(LICENSE_LABEL)).toHaveDisplayValue('5123456');
});

test('a credential from a previous installation is used only to delete its device', async () => {
  const services = createTestServices({ profile: null, purchases: ['monitorPro'] });
  const { deviceId } = await services.api.getCredential();
  const fetch = jest.spyOn(services.memoryApi, 'fetch');
  await launchApp(services);
  await skipOnboarding();
  await waitFor(() => expect(services.memoryApi.getRequests('GET /alerts')).not.toEqual([]));
  const methods = fetch.mock.calls
    .filter(([request]) => request.headers.get('X-Device-Id') === deviceId)
    .map(([request]) => request.method);
  expect(methods).toEqual(['DELETE']);
});
