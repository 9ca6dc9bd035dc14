import type { ScheduledReminder } from '../../domain/deadlines/reminders';
import type { Unsubscribe } from '../emitter';

/** With `undetermined` the system can show its prompt; with `denied` only its settings can help. */
export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface PushToken {
  value: string;
  platform: 'ios' | 'android';
  apnsEnvironment: 'production' | 'sandbox' | null;
}

/** The custom data of a server push, or `{ deadlineId }` for a reminder. */
export type NotificationData = Record<string, unknown>;

/** The names that Android's settings show, by channel id. The server sends to `alerts`. */
export type ChannelNames = Record<'alerts' | 'reminders', string>;

export interface Push {
  /** Creates or renames Android's channels. Its permission prompt needs an existing channel. */
  configureChannels(names: ChannelNames): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** Rejects when the platform's push service fails or does not answer in time. */
  getToken(): Promise<PushToken>;
  onTokenChange(listener: () => void): Unsubscribe;
  /** Reports a notification that arrives while the app is in the foreground. */
  onReceive(listener: (data: NotificationData) => void): Unsubscribe;
  /** Reports each tap on a notification once, including the tap that launched the app. */
  onOpen(listener: (data: NotificationData) => void): Unsubscribe;
  getScheduledReminderIds(): Promise<string[]>;
  /** Replaces a scheduled reminder that has the same id. */
  scheduleReminder(reminder: ScheduledReminder): Promise<void>;
  cancelReminder(reminderId: string): Promise<void>;
  /**
   * Cancels every scheduled reminder and removes every displayed notification. On iOS it also stops
   * server pushes until the next `getToken`.
   */
  clearAllNotifications(): Promise<void>;
}
