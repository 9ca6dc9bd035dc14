import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { buildScheduledReminder } from '../../../test/factories/deadlines';
import { createDevicePush } from './devicePush';

jest.mock('expo-application', () => ({ getIosPushNotificationServiceEnvironmentAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const library = jest.mocked(Notifications);
const channelNames = { alerts: 'Alertas', reminders: 'Recordatorios' };

function buildResponse(deadlineId: string) {
  const data: Record<string, unknown> = { deadlineId };
  return {
    notification: { date: 1, request: { identifier: deadlineId, content: { data } } },
  } as Notifications.NotificationResponse;
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  jest.useRealTimers();
});

test.each([
  ['a grant', 'granted', { status: 'granted', granted: true, canAskAgain: true }],
  [
    'iOS before the prompt',
    'undetermined',
    { status: 'undetermined', granted: false, canAskAgain: true },
  ],
  [
    'Android 13 before the prompt',
    'undetermined',
    { status: 'denied', granted: false, canAskAgain: true },
  ],
  ['a final refusal', 'denied', { status: 'denied', granted: false, canAskAgain: false }],
  [
    'disabled notifications on Android 13',
    'denied',
    { status: 'denied', granted: true, canAskAgain: true },
  ],
])('the permission for %s is %s', async (_description, expectedPermission, response) => {
  library.getPermissionsAsync.mockResolvedValue(
    response as Notifications.NotificationPermissionsStatus,
  );
  expect(await createDevicePush().getPermission()).toBe(expectedPermission);
});

describe('channels', () => {
  test('Android gets both channels with the given names', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await createDevicePush().configureChannels(channelNames);
    expect(library.setNotificationChannelAsync.mock.calls).toMatchObject([
      ['alerts', { name: 'Alertas' }],
      ['reminders', { name: 'Recordatorios' }],
    ]);
  });

  test('iOS gets no channel', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    await createDevicePush().configureChannels(channelNames);
    expect(library.setNotificationChannelAsync).not.toHaveBeenCalled();
  });
});

describe('token', () => {
  test.each([
    ['ios', 'development', 'sandbox'],
    ['ios', 'production', 'production'],
    ['ios', null, 'production'],
    ['android', null, null],
  ] as const)(
    'on %s, the environment %s is reported as %s',
    async (platform, environment, apnsEnvironment) => {
      jest.replaceProperty(Platform, 'OS', platform);
      library.getDevicePushTokenAsync.mockResolvedValue({ type: platform, data: 'token-1' });
      jest.mocked(getIosPushNotificationServiceEnvironmentAsync).mockResolvedValue(environment);
      expect(await createDevicePush().getToken()).toEqual({
        value: 'token-1',
        platform,
        apnsEnvironment,
      });
    },
  );

  test('a request that never settles times out', async () => {
    jest.useFakeTimers();
    library.getDevicePushTokenAsync.mockReturnValue(new Promise(() => undefined));
    const request = createDevicePush().getToken();
    jest.runAllTimers();
    await expect(request).rejects.toThrow('timed out');
  });

  test('an event that repeats the token is not a change', () => {
    const listener = jest.fn();
    createDevicePush().onTokenChange(listener);
    const [emitToken] = library.addPushTokenListener.mock.lastCall!;
    ['token-1', 'token-1', 'token-2'].forEach((data) => emitToken({ type: 'ios', data }));
    expect(listener).toHaveBeenCalledTimes(2);
  });
});

describe('taps', () => {
  test('the tap that launched the app is reported once, even when an event repeats it', () => {
    const listener = jest.fn();
    library.getLastNotificationResponse.mockReturnValue(buildResponse('first'));
    createDevicePush().onOpen(listener);
    const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall!;
    expect(listener).toHaveBeenCalledTimes(1);
    emitResponse(buildResponse('first'));
    emitResponse(buildResponse('second'));
    expect(listener.mock.calls).toEqual([[{ deadlineId: 'first' }], [{ deadlineId: 'second' }]]);
  });

  test('a reported tap is cleared, so that a later subscriber does not get it', () => {
    library.getLastNotificationResponse.mockReturnValue(buildResponse('first'));
    createDevicePush().onOpen(jest.fn());
    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

describe('in the foreground', () => {
  test('a notification is displayed', async () => {
    createDevicePush();
    const [handler] = library.setNotificationHandler.mock.lastCall!;
    expect(await handler?.handleNotification(buildResponse('first').notification)).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });

  test("a notification's data is reported", () => {
    const listener = jest.fn();
    createDevicePush().onReceive(listener);
    const [emitNotification] = library.addNotificationReceivedListener.mock.lastCall!;
    emitNotification(buildResponse('first').notification);
    expect(listener).toHaveBeenCalledWith({ deadlineId: 'first' });
  });
});

describe('reminders', () => {
  test('a reminder has a date trigger on the reminders channel and carries its deadline id', async () => {
    const reminder = buildScheduledReminder('reminder-1');
    await createDevicePush().scheduleReminder(reminder);
    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'reminder-1',
      content: {
        title: reminder.title,
        body: reminder.body,
        sound: true,
        data: { deadlineId: reminder.deadlineId },
      },
      trigger: { type: 'date', date: new Date(reminder.triggerAt), channelId: 'reminders' },
    });
  });

  test('scheduled reminders are listed by identifier', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([
      buildResponse('first').notification.request,
    ]);
    expect(await createDevicePush().getScheduledReminderIds()).toEqual(['first']);
  });

  test('clearing removes both scheduled and displayed notifications', async () => {
    await createDevicePush().clearAllNotifications();
    expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

test.each([
  ['ios', 1],
  ['android', 0],
] as const)(
  'clearing on %s unregisters from server pushes %i times',
  async (platform, expectedCallCount) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await createDevicePush().clearAllNotifications();
    expect(library.unregisterForNotificationsAsync).toHaveBeenCalledTimes(expectedCallCount);
  },
);
