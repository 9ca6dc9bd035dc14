import { Emitter } from '../src/services/emitter';
import type {
  NotificationData,
  NotificationPermission,
  Push,
  PushToken,
} from '../src/services/push/push';
import type { SecureStorage } from '../src/services/storage/storage';
import {
  readStoredValue,
  writeStoredValue,
  type StoredValue,
} from '../src/services/storage/storedValue';

const storedPermission: StoredValue<NotificationPermission> = {
  key: 'fakePushPermission',
  defaultValue: 'undetermined',
};

export class FakePush implements Push {
  readonly tokenChanges = new Emitter();
  readonly receivedNotifications = new Emitter<NotificationData>();
  readonly openedNotifications = new Emitter<NotificationData>();
  readonly onTokenChange = this.tokenChanges.subscribe;
  readonly onReceive = this.receivedNotifications.subscribe;
  readonly onOpen = this.openedNotifications.subscribe;

  constructor(private readonly storage: SecureStorage) {}

  getPermission(): Promise<NotificationPermission> {
    return readStoredValue(this.storage, storedPermission);
  }

  async requestPermission(): Promise<NotificationPermission> {
    await writeStoredValue(this.storage, storedPermission, 'granted');
    return 'granted';
  }

  getToken(): Promise<PushToken> {
    return Promise.resolve({
      value: 'fake-push-token',
      platform: 'android',
      apnsEnvironment: null,
    });
  }
}
