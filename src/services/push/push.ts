import type { Unsubscribe } from '../emitter';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface PushToken {
  value: string;
  platform: 'ios' | 'android';
  apnsEnvironment: 'production' | 'sandbox' | null;
}

/** The custom data of a reminder or a server push. */
export type NotificationData = Record<string, unknown>;

export interface Push {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  getToken(): Promise<PushToken>;
  onTokenChange(listener: () => void): Unsubscribe;
  /** Reports a notification that arrives while the app is in the foreground. */
  onReceive(listener: (data: NotificationData) => void): Unsubscribe;
  /** Reports each tap on a notification once, including the tap that launched the app. */
  onOpen(listener: (data: NotificationData) => void): Unsubscribe;
}
