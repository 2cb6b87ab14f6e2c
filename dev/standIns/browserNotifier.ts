import type { LocalNotification, Notifier } from '../../src/services/device/notifier';
import { FONT_FAMILIES, LIGHT_COLORS } from '../../src/theme';
import { getDeviceSettings, updateDeviceSettings } from '../deviceSettings';

const BANNER_CLASS = 'notification-banner';
const BANNER_DURATION_MS = 8000;
const BANNER_STYLE = `position: fixed; z-index: 10000; left: 8px; right: 8px;
  top: calc(env(safe-area-inset-top) + 8px); padding: 12px 16px; border: 0; border-radius: 20px;
  font: 14px/20px ${FONT_FAMILIES.regular}; text-align: left; cursor: pointer;
  color: ${LIGHT_COLORS.text}; background: ${LIGHT_COLORS.surface}; box-shadow: 0 6px 24px #0005`;

const tapListeners = new Set<(data: unknown) => void>();

function showBanner({ title, body, data }: LocalNotification): void {
  const heading = document.createElement('div');
  heading.textContent = title;
  heading.style.fontFamily = FONT_FAMILIES.semibold;
  const banner = document.createElement('button');
  banner.className = BANNER_CLASS;
  banner.style.cssText = BANNER_STYLE;
  banner.append(heading, body);
  banner.onclick = () => {
    banner.remove();
    tapListeners.forEach((listener) => listener(data));
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

/** Draws a notification as a banner over the app. A prompt is accepted unless it is blocked. */
export const browserNotifier: Notifier = {
  getPermission: async () => getDeviceSettings().notificationPermission,
  async requestPermission() {
    if (getDeviceSettings().notificationPermission === 'denied') {
      updateDeviceSettings({ notificationPermission: 'granted' });
    }
    return getDeviceSettings().notificationPermission;
  },
  async openSettings() {
    if (window.confirm('System settings: allow notifications?')) {
      updateDeviceSettings({ notificationPermission: 'granted' });
    }
  },
  show: async (notification) => showBanner(notification),
  async dismissAll() {
    document.querySelectorAll(`.${BANNER_CLASS}`).forEach((banner) => banner.remove());
  },
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
