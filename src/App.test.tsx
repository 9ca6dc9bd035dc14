import { focusManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { pressButton } from '../test/actions/controls';
import { createTestServices } from '../test/createTestServices';
import { launchApp, renderApp, restartApp, setAppState } from '../test/renderApp';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['driver', 'Monitor'],
  ['both', 'Monitor'],
  ['candidate', 'Exam'],
] as const)('%s mode opens on the %s tab', async (mode, expectedTab) => {
  await renderApp({ profile: { mode } });
  expect(await screen.findByRole('tab', { name: expectedTab })).toBeSelected();
});

test("the app opens in the profile's language", async () => {
  await renderApp({ profile: { language: 'es' } });
  expect(await screen.findByRole('tab', { name: 'Ajustes' })).toBeOnTheScreen();
});

test('start-up does not wait for a server that never answers', async () => {
  const services = createTestServices({ purchases: ['monitorPro'] });
  jest.spyOn(services.api, 'sendRequestAs').mockReturnValue(new Promise(() => undefined));
  await launchApp(services);
  expect(await screen.findByRole('tab', { name: 'Monitor' })).toBeOnTheScreen();
});

test('an app that unmounted in the background is in the foreground on its next mount', async () => {
  const services = await renderApp();
  setAppState('background');
  await restartApp(services);
  expect(focusManager.isFocused()).toBe(true);
});

describe('after a crash in rendering', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const services = createTestServices();
    jest
      .spyOn(services.storage, 'getItem')
      .mockRejectedValueOnce(new Error('Storage read failed.'));
    await launchApp(services);
  });

  test('a message is shown', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('a retry returns to the app', async () => {
    await pressButton('Try again');

    expect(await screen.findByRole('tab', { name: 'Monitor' })).toBeOnTheScreen();
  });
});
