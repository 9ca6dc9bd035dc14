import sortBy from 'lodash/sortBy';

import type { ScheduledReminder } from '../src/domain/deadlines/reminders';
import { Emitter, type Unsubscribe } from '../src/services/emitter';
import type {
  ChannelNames,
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

export const storedFakePermission: StoredValue<NotificationPermission> = {
  key: 'fakePushPermission',
  defaultValue: 'undetermined',
};
const storedToken: StoredValue<string | null> = { key: 'fakePushToken', defaultValue: null };
const storedReminders: StoredValue<ScheduledReminder[]> = {
  key: 'fakePushReminders',
  defaultValue: [],
};

/** Keeps the permission, the token and the reminders in `storage`, so they survive a restart. */
export class FakePush implements Push {
  /** The user's answer to the next permission prompt. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  promptCount = 0;
  systemSettingsOpenCount = 0;
  channelNames: ChannelNames | null = null;

  private readonly tokenChanges = new Emitter();
  private readonly receivedNotifications = new Emitter<NotificationData>();
  private readonly openedNotifications = new Emitter<NotificationData>();
  private readonly scheduleChanges = new Emitter<ScheduledReminder[]>();
  private unhandledTap: NotificationData | null = null;

  readonly onTokenChange = this.tokenChanges.subscribe;
  readonly onReceive = this.receivedNotifications.subscribe;
  readonly onScheduleChange = this.scheduleChanges.subscribe;

  constructor(private readonly storage: SecureStorage) {}

  configureChannels(names: ChannelNames): Promise<void> {
    this.channelNames = names;
    return Promise.resolve();
  }

  getPermission(): Promise<NotificationPermission> {
    return readStoredValue(this.storage, storedFakePermission);
  }

  async requestPermission(): Promise<NotificationPermission> {
    if ((await this.getPermission()) === 'undetermined') {
      this.promptCount += 1;
      await this.setPermission(this.promptAnswer);
    }
    return this.getPermission();
  }

  openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1;
    return Promise.resolve();
  }

  async getToken(): Promise<PushToken> {
    const value = (await readStoredValue(this.storage, storedToken)) ?? (await this.createToken());
    return { value, platform: 'android', apnsEnvironment: null };
  }

  onOpen(listener: (data: NotificationData) => void): Unsubscribe {
    const handleTap = (data: NotificationData): void => {
      this.unhandledTap = null;
      listener(data);
    };
    if (this.unhandledTap) handleTap(this.unhandledTap);
    return this.openedNotifications.subscribe(handleTap);
  }

  async getScheduledReminderIds(): Promise<string[]> {
    return (await this.getScheduledReminders()).map(({ id }) => id);
  }

  async scheduleReminder(reminder: ScheduledReminder): Promise<void> {
    const otherReminders = (await this.getScheduledReminders()).filter(
      ({ id }) => id !== reminder.id,
    );
    await this.saveReminders([...otherReminders, reminder]);
  }

  async cancelReminder(reminderId: string): Promise<void> {
    const reminders = await this.getScheduledReminders();
    await this.saveReminders(reminders.filter(({ id }) => id !== reminderId));
  }

  clearAllNotifications(): Promise<void> {
    return this.saveReminders([]);
  }

  /** Returns the reminders that the device holds, earliest first. */
  getScheduledReminders(): Promise<ScheduledReminder[]> {
    return readStoredValue(this.storage, storedReminders);
  }

  /** Acts as a change in system settings, which the app reads on its return to the foreground. */
  setPermission(permission: NotificationPermission): Promise<void> {
    return writeStoredValue(this.storage, storedFakePermission, permission);
  }

  async rotateToken(): Promise<void> {
    await this.createToken();
    this.tokenChanges.emit();
  }

  deliverNotification(data: NotificationData): void {
    this.receivedNotifications.emit(data);
  }

  /** While the app is not mounted, the tap waits for its next launch, as in a cold start. */
  tapNotification(data: NotificationData): void {
    this.unhandledTap = data;
    this.openedNotifications.emit(data);
  }

  private async createToken(): Promise<string> {
    const token = `fake-push-${Math.random().toString(36).slice(2)}`;
    await writeStoredValue(this.storage, storedToken, token);
    return token;
  }

  private async saveReminders(reminders: ScheduledReminder[]): Promise<void> {
    const sortedReminders = sortBy(reminders, 'triggerAt');
    await writeStoredValue(this.storage, storedReminders, sortedReminders);
    this.scheduleChanges.emit(sortedReminders);
  }
}
