import type { OpenSocket, Socket, SocketListeners } from '../device/socket';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
/** Spreads the reconnects of the clients that one server restart dropped together. */
const MAX_JITTER_RATIO = 0.25;
const MAX_IDLE_TIMEOUT_MS = 25_000;
/** Spreads the pings of the clients whose last message came from the same live poll. */
const IDLE_JITTER_MS = 10_000;
const RESPONSE_TIMEOUT_MS = 10_000;

function getReconnectDelayMs(failureCount: number): number {
  const jitterFactor = 1 + Math.random() * MAX_JITTER_RATIO;
  return Math.min(
    MIN_RECONNECT_DELAY_MS * 2 ** failureCount * jitterFactor,
    MAX_RECONNECT_DELAY_MS,
  );
}

interface ReconnectingSocketOptions extends SocketListeners {
  url: string;
  openSocket: OpenSocket;
  /** Sent after a period of silence. Any message counts as its response. */
  pingMessage: string;
}

/**
 * Returns a socket that reconnects until it is closed. `send` drops data while it is not open.
 *
 * A train enters tunnels, where a connection dies without a close event, so silence is probed.
 */
export function openReconnectingSocket(options: ReconnectingSocketOptions): Socket {
  let socket: Socket;
  let isOpen = false;
  let failureCount = 0;
  // One deadline applies at a time: the handshake, the next ping, its response or the reconnect.
  let timer: ReturnType<typeof setTimeout>;

  function setDeadline(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function send(data: string): void {
    if (isOpen) socket.send(data);
  }

  function close(): void {
    clearTimeout(timer);
    isOpen = false;
    socket.close();
  }

  function sendPing(): void {
    setDeadline(scheduleReconnect, RESPONSE_TIMEOUT_MS);
    send(options.pingMessage);
  }

  function schedulePing(): void {
    setDeadline(sendPing, MAX_IDLE_TIMEOUT_MS - Math.random() * IDLE_JITTER_MS);
  }

  function scheduleReconnect(): void {
    close();
    setDeadline(connect, getReconnectDelayMs(failureCount));
    failureCount += 1;
    options.onClose();
  }

  function connect(): void {
    setDeadline(scheduleReconnect, RESPONSE_TIMEOUT_MS);
    socket = options.openSocket(options.url, {
      onOpen() {
        isOpen = true;
        schedulePing();
        options.onOpen();
      },
      onMessage(data) {
        // Not on open: a server that accepts and then drops every socket still gets the backoff.
        failureCount = 0;
        schedulePing();
        options.onMessage(data);
      },
      onClose: scheduleReconnect,
    });
  }

  connect();
  return { send, close };
}
