export type NotificationAccess = 'granted' | 'undetermined' | 'denied';

export interface NotificationChannel {
  id: string;
  /** Shown in Android's notification settings. */
  name: string;
  /** Uses the alarm stream, shows in full on the lock screen, and is time-sensitive on iOS. */
  isAlarm: boolean;
}

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  data?: Record<string, string>;
  /**
   * Buttons that act without unlocking the phone or opening the app. iOS may not deliver such a
   * tap to an app that is not running; `opensAppOnIos` makes sure of it.
   */
  actions?: readonly { id: string; label: string; opensAppOnIos?: boolean }[];
  /** Absent means now. Android 12 and later can show it minutes late. */
  showAtMs?: number;
}

/** A tap on a local or a pushed notification. */
export interface NotificationResponse {
  /** Null for a tap on the notification itself. */
  actionId: string | null;
  data: Record<string, unknown>;
}

/** Returns true when the response was meant for it. */
export type NotificationResponseHandler = (response: NotificationResponse) => boolean;

export interface LocalNotifier {
  getAccess(): Promise<NotificationAccess>;
  /** Shows the system prompt if the system still allows one. */
  requestAccess(): Promise<NotificationAccess>;
  /** For a channel that pushes name; `showNotification` creates its own. */
  createChannel(channel: NotificationChannel): Promise<void>;
  /** Does nothing without the permission. */
  showNotification(notification: LocalNotification): Promise<void>;
  /** Removes a shown or a scheduled notification. */
  cancelNotification(id: string): Promise<void>;
  /**
   * `handler` first receives the last response that no handler has accepted, such as the one that
   * launched the app. Returns a function that removes it.
   */
  addResponseHandler(handler: NotificationResponseHandler): () => void;
}
