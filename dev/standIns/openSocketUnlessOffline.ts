import { openWebSocket } from '../../src/adapters/openWebSocket';
import type { Socket, SocketListeners } from '../../src/services/device/socket';
import { getDeviceSettings, subscribeToDeviceSettings } from '../deviceSettings';

/** The production socket, cut by the panel's offline switch. */
export function openSocketUnlessOffline(url: string, listeners: SocketListeners): Socket {
  if (getDeviceSettings().isOffline) {
    const timer = setTimeout(listeners.onClose);
    return { send: () => undefined, close: () => clearTimeout(timer) };
  }

  const socket = openWebSocket(url, listeners);
  const unsubscribe = subscribeToDeviceSettings(() => {
    if (!getDeviceSettings().isOffline) return;
    close();
    listeners.onClose();
  });

  function close(): void {
    unsubscribe();
    socket.close();
  }

  return { send: socket.send, close };
}
