import { act, screen, waitFor } from '@testing-library/react-native';

import { buildTicketNewAlert } from '../../../dev/memoryApi/cannedAlerts';
import { buildDriverResult } from '../../../dev/memoryApi/cannedResults';
import { createSubscriberServices, launchSubscriberApp } from '../../../test/actions/alerts';
import {
  enterText,
  openTab,
  pressButton,
  selectOption,
  submitForm,
} from '../../../test/actions/controls';
import { mockErrorResponse } from '../../../test/actions/monitor';
import type { TestServices } from '../../../test/createTestServices';
import { seedEnabledNotifications } from '../../../test/factories/deadlines';
import { advanceTime, setUpFakeTimers } from '../../../test/fakeTimers';
import { launchApp, restartApp, returnToForeground, setAppState } from '../../../test/renderApp';
import { getQueryKey } from '../../domain/monitor/checkRequests';
import { writeCheckResult } from '../../services/database/checkResults';

const initialQueryKeys = ['driver:5800001', 'vehicle:T123456C:NY:', 'tickets:T123456C:NY'];

setUpFakeTimers();

function getTarget({ memoryApi }: TestServices) {
  return [...memoryApi.monitoring.targets.values()].pop();
}

function getTargetQueryKeys(services: TestServices) {
  return getTarget(services)?.checks.map(getQueryKey);
}

async function waitForPushToken(services: TestServices) {
  const { value } = await services.push.getToken();
  await waitFor(() => expect(getTarget(services)?.push?.token).toBe(value));
  return value;
}

function findUnreadBadge() {
  return screen.findByLabelText('Alerts, 1 unread');
}

async function changePlate(plate: string) {
  await openTab('Settings');
  await pressButton(/Edit profile/);
  await enterText('Plate or medallion number', plate);
  await submitForm('Save');
  await screen.findByRole('tab', { name: 'Settings' });
}

describe('target', () => {
  test('a free user sends none until Pro is granted', async () => {
    const services = await launchApp(createSubscriberServices({ purchases: [] }));
    await screen.findByText('Ready to check');
    expect(getTarget(services)).toBeUndefined();
    await act(() => services.billing.grantProduct('monthly'));
    await waitFor(() => expect(getTargetQueryKeys(services)).toEqual(initialQueryKeys));
  });

  test('it carries the last listing of a saved result', async () => {
    const services = createSubscriberServices();
    await writeCheckResult(services.database, buildDriverResult());
    await launchSubscriberApp(services);
    expect(services.memoryApi.getRequests('POST /targets')[0]?.body).toHaveProperty(
      'checks.0.wasListed',
      true,
    );
  });

  test('it follows a cleared plate and its return', async () => {
    const services = await launchSubscriberApp();
    await changePlate('');
    await waitFor(() => expect(getTargetQueryKeys(services)).toEqual(['driver:5800001']));
    await changePlate('T123456C');
    await waitFor(() => expect(getTargetQueryKeys(services)).toEqual(initialQueryKeys));
  });

  test('it follows a change of mode', async () => {
    const services = await launchSubscriberApp(
      createSubscriberServices({ profile: { applicationNumber: '6100001' } }),
    );
    await openTab('Settings');
    await pressButton(/^Mode/);
    await selectOption(/getting my license/);
    await waitFor(() => expect(getTargetQueryKeys(services)).toEqual(['application:6100001']));
  });

  test('a language that is chosen offline is sent after the reconnection', async () => {
    const services = await launchSubscriberApp();
    act(() => services.networkStatus.setOnline(false));
    await openTab('Settings');
    await selectOption('Español');
    await screen.findByRole('tab', { name: 'Ajustes' });
    expect(getTarget(services)?.language).toBe('en');
    act(() => services.networkStatus.setOnline(true));
    await waitFor(() => expect(getTarget(services)?.language).toBe('es'));
  });

  test('a failed upload is retried', async () => {
    const services = await launchSubscriberApp();
    services.memoryApi.fault = 'serverError';
    await changePlate('');
    expect(getTargetQueryKeys(services)).toEqual(initialQueryKeys);
    services.memoryApi.fault = null;
    await advanceTime(30_000);
    await waitFor(() => expect(getTargetQueryKeys(services)).toEqual(['driver:5800001']));
  });

  test('it is sent again when the server has lost it', async () => {
    const services = await launchSubscriberApp();
    await waitForPushToken(services);
    setAppState('background');
    services.memoryApi.monitoring.targets.clear();
    setAppState('active');
    await waitFor(() => expect(getTargetQueryKeys(services)).toEqual(initialQueryKeys));
  });

  test('it is sent for the new device id after a re-registration', async () => {
    const { api, memoryApi } = await launchSubscriberApp();
    memoryApi.rejectedDeviceIds.add((await api.getCredential()).deviceId);
    returnToForeground();
    await waitFor(() => expect(memoryApi.monitoring.targets.size).toBe(2));
  });
});

test('Pro ends as soon as the server has revoked it', async () => {
  const services = await launchSubscriberApp();
  await waitForPushToken(services);
  services.memoryApi.entitlements.acceptsEvidence = false;
  mockErrorResponse(services.memoryApi, '/checks/latest', 403, 'proRequired');
  returnToForeground();
  expect(await screen.findByText('With Rooflight Pro')).toBeOnTheScreen();
  expect(screen.queryByText('Daily checks not started')).toBeNull();
});

describe('push token', () => {
  test('a rotated token is sent', async () => {
    const services = await launchSubscriberApp();
    const initialToken = await waitForPushToken(services);
    await act(() => services.push.rotateToken());
    expect(await waitForPushToken(services)).not.toBe(initialToken);
  });

  test('none is sent while the phone blocks notifications', async () => {
    const services = await launchSubscriberApp(
      createSubscriberServices({ storage: seedEnabledNotifications('denied') }),
    );
    expect(getTarget(services)?.push).toBeNull();
  });

  test('it is removed when the permission is revoked in system settings', async () => {
    const services = await launchSubscriberApp();
    await waitForPushToken(services);
    setAppState('background');
    await services.push.setPermission('denied');
    setAppState('active');
    await waitFor(() => expect(getTarget(services)?.push).toBeNull());
  });

  test('a failed token request at launch keeps the token on the server', async () => {
    const services = await launchSubscriberApp();
    const token = await waitForPushToken(services);
    const previousTarget = getTarget(services);
    jest.spyOn(services.push, 'getToken').mockRejectedValue(new Error('Token request timed out.'));
    await restartApp(services);
    await waitFor(() => expect(getTarget(services)).not.toBe(previousTarget));
    expect(getTarget(services)?.push?.token).toBe(token);
  });
});

describe('socket', () => {
  test('a signal brings the alert and its result to Monitor', async () => {
    const { memoryApi } = await launchSubscriberApp();
    memoryApi.checks.addSummons();
    act(() => memoryApi.monitoring.runDailyJob());
    await findUnreadBadge();
    expect(screen.getByText(/\$280\.00 due/)).toBeOnTheScreen();
  });

  test('it is closed in the background and reopened in the foreground', async () => {
    const { sockets } = (await launchSubscriberApp()).memoryApi.monitoring;
    setAppState('background');
    expect(sockets).toMatchObject([{ isClosed: true }]);
    setAppState('active');
    await waitFor(() => expect(sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]));
  });

  test('it is closed when Pro lapses', async () => {
    const { billing, memoryApi } = await launchSubscriberApp();
    await act(() => billing.revokeFeature('monitorPro'));
    await waitFor(() => expect(memoryApi.monitoring.sockets).toMatchObject([{ isClosed: true }]));
  });
});

describe('without a socket', () => {
  const triggers: Record<string, (services: TestServices) => unknown> = {
    'a return to the foreground': returnToForeground,
    'a reconnection': ({ networkStatus }) => {
      act(() => networkStatus.setOnline(false));
      act(() => networkStatus.setOnline(true));
    },
    'a push': ({ push }) => act(() => push.deliverNotification({ alertId: 'alert' })),
    'a manual check': () => pressButton('Check now: Tickets'),
  };

  test.each(Object.entries(triggers))(
    '%s downloads new alerts',
    async (_description, runTrigger) => {
      const services = createSubscriberServices({ storage: {} });
      services.memoryApi.monitoring.acceptsSockets = false;
      await launchSubscriberApp(services);
      services.memoryApi.monitoring.addAlerts([buildTicketNewAlert()]);
      await runTrigger(services);
      expect(await findUnreadBadge()).toBeOnTheScreen();
    },
  );
});
