export interface SocketListeners {
  onOpen(): void;
  onMessage(data: string): void;
  /** Also runs when the connection could not be opened. */
  onClose(): void;
}

export interface Socket {
  send(data: string): void;
  /** No listener runs after this call. */
  close(): void;
}

export type OpenSocket = (url: string, listeners: SocketListeners) => Socket;
