import type { Socket, SocketListeners } from '../services/device/socket';

export function openWebSocket(url: string, listeners: SocketListeners): Socket {
  const socket = new WebSocket(url);
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = ({ data }) => listeners.onMessage(String(data));
  socket.onclose = () => listeners.onClose();
  // Every error is followed by a close event.
  socket.onerror = () => undefined;
  return {
    send: (data) => socket.send(data),
    close() {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    },
  };
}
