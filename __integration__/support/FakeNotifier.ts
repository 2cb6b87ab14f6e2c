import type {
  LocalNotification,
  NotificationPermission,
  Notifier,
} from '../../src/services/device/notifier';

export class FakeNotifier implements Notifier {
  permission: NotificationPermission = 'denied';
  /** The user's answer to the prompt. */
  promptResult: NotificationPermission = 'granted';
  promptCount = 0;
  notifications: LocalNotification[] = [];
  openSettings = jest.fn(async () => undefined);
  private tapListener: ((data: unknown) => void) | null = null;
  private launchData: unknown;

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'denied') {
      this.promptCount += 1;
      this.permission = this.promptResult;
    }
    return this.permission;
  }

  async show(notification: LocalNotification) {
    this.notifications.push(notification);
  }

  async dismissAll() {
    this.notifications = [];
  }

  subscribeToTaps(listener: (data: unknown) => void) {
    this.tapListener = listener;
    if (this.launchData) listener(this.launchData);
    this.launchData = undefined;
    return () => void (this.tapListener = null);
  }

  /** Taps a notification. While the app is not running, the next launch receives the tap. */
  tapNotification(data: unknown) {
    if (this.tapListener) this.tapListener(data);
    else this.launchData = data;
  }
}
