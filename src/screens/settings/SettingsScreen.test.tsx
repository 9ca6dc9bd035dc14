import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { enterText, openTab, pressButton, selectOption } from '../../../test/actions/controls';
import { readProfile } from '../../../test/actions/settings';
import type { AppSeed } from '../../../test/appSeed';
import { renderApp, restartApp } from '../../../test/renderApp';

jest.mock('expo-linking', () => ({ openURL: jest.fn().mockResolvedValue(true) }));

const PLATE_LABEL = 'Plate or medallion number';
const plate = { plateNumber: 'T111111C', plateState: 'NY' };

async function renderSettings(profile: AppSeed['profile'] = plate) {
  const services = await renderApp({ profile });
  await openTab('Settings');
  return services;
}

async function editPlate(text: string) {
  await pressButton('Edit profile');
  await enterText(PLATE_LABEL, text);
}

test('a medallion number is labelled as a medallion', async () => {
  await renderSettings({ plateNumber: '7A21', plateState: 'NY' });
  expect(await screen.findByText('Medallion')).toBeOnTheScreen();
});

test('a saved plate shows in Settings', async () => {
  await renderSettings();
  await editPlate('t222222c');
  await pressButton('Save');
  expect(await screen.findByText('T222222C')).toBeOnTheScreen();
});

test('saving keeps the numbers that the mode hides', async () => {
  const services = await renderSettings({ ...plate, mode: 'driver', applicationNumber: '6100001' });
  await editPlate('T222222C');
  await pressButton('Save');
  await screen.findByText('T222222C');
  expect(await readProfile(services)).toMatchObject({ applicationNumber: '6100001' });
});

test.each([
  ['Yes, remove that license', null],
  ['No, it is the same car', '5900001'],
])('after a plate change, "%s" stores the vehicle license %s', async (answer, expectedLicense) => {
  const services = await renderSettings({ ...plate, vehicleLicenseNumber: '5900001' });
  await editPlate('T222222C');
  await pressButton('Save');
  await pressButton(answer);
  await screen.findByText('T222222C');
  expect(await readProfile(services)).toMatchObject({ vehicleLicenseNumber: expectedLicense });
});

test('leaving an edited profile asks before discarding it', async () => {
  await renderSettings();
  await editPlate('T222222C');
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByLabelText(PLATE_LABEL)).toHaveDisplayValue('T222222C');
});

test('a language change survives a restart', async () => {
  const services = await renderSettings();
  await selectOption('Español');
  await screen.findByText('Su perfil');
  await restartApp(services);
  expect(await screen.findByRole('tab', { name: 'Ajustes' })).toBeOnTheScreen();
});

test('a mode that stops checking a saved plate says so', async () => {
  await renderSettings();
  await pressButton(/^Mode/);
  await selectOption(/getting my license/);
  expect(await screen.findByText(/tickets are not checked in this mode/)).toBeOnTheScreen();
});

test('a switch has its label in the prop that the native view reads', async () => {
  await renderSettings();
  expect(await screen.findByLabelText('Notifications')).toHaveProp(
    'accessibilityLabel',
    'Notifications',
  );
});

test('a data source opens its official page', async () => {
  await renderSettings();
  await pressButton('Data sources');
  await pressButton('Parking and camera tickets');
  expect(openURL).toHaveBeenCalledWith('https://data.cityofnewyork.us/d/nc67-uf89');
});

test('the deletion dialog says that a subscription is cancelled in the store', async () => {
  await renderSettings();
  await pressButton(/Delete all my data/);
  expect(await screen.findByText(/does not cancel a subscription. Cancel it in/)).toBeOnTheScreen();
});
