import type { PushGateway } from '../services/device/pushGateway';
import type { RealtimeClient } from '../services/realtime/RealtimeClient';

/** Delivers alerts over the app's own /ws, and therefore only while the app is open. */
export function createSocketPushGateway(realtime: RealtimeClient): PushGateway {
  return {
    register: (token) => realtime.setToken(token),
    unregister: () => realtime.setToken(null),
    onMessage: (handler) =>
      realtime.addListener((event) => {
        if (event.type === 'alert') handler(event.alert);
      }),
  };
}
