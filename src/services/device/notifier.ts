/**
 * `denied` can still be requested, and includes a permission that was never asked for. `blocked`
 * changes only in the system settings.
 */
export type NotificationPermission = 'granted' | 'denied' | 'blocked';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Returned to the tap listener. */
  data: Record<string, string>;
}

/** Local notifications. */
export interface Notifier {
  /** Reads the permission without a prompt. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  /** Removes the app's delivered notifications from the tray. */
  dismissAll(): Promise<void>;
  /** Reports each tap once, including the one that started the app. Returns the unsubscriber. */
  subscribeToTaps(listener: (data: unknown) => void): () => void;
}
