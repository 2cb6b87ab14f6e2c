import type { Schema } from '../../lib/apiTypes';
import type { OpenSocket, Socket } from '../device/socket';
import { openReconnectingSocket } from './reconnectingSocket';

export type ServerMessage = Schema<'ServerMessage'>;
type ClientMessage = Schema<'ClientMessage'>;

/** `disconnected` is the client's own event: nothing arrives until the next confirmation. */
export type RealtimeEvent = ServerMessage | { type: 'disconnected' };

function parseMessage(data: string): ServerMessage | null {
  try {
    return JSON.parse(data);
  } catch {
    return null;
  }
}

/** The client of /ws. It is connected while it is enabled and has a subscription or a token. */
export class RealtimeClient {
  private socket: Socket | null = null;
  private isEnabled = false;
  private token: string | null = null;
  private hasAuthenticated = false;
  private readonly subscriberCounts = new Map<string, number>();
  private readonly confirmedTripIds = new Set<string>();
  private readonly listeners = new Set<(event: RealtimeEvent) => void>();

  constructor(
    private readonly apiUrl: string,
    private readonly openSocket: OpenSocket,
  ) {}

  /** Returns the function that removes `listener`. */
  readonly addListener = (listener: (event: RealtimeEvent) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    this.updateConnection();
  }

  /** The protocol has no sign-out message, so another token gets another socket. */
  setToken(token: string | null): void {
    if (token === this.token) return;
    this.token = token;
    this.disconnect();
    this.updateConnection();
  }

  /** Requests the events of `tripId`, until the returned function is called. */
  subscribeTrain(tripId: string): () => void {
    const previousCount = this.subscriberCounts.get(tripId) ?? 0;
    this.subscriberCounts.set(tripId, previousCount + 1);
    if (previousCount === 0) this.send({ type: 'subscribe', tripId });
    this.updateConnection();
    return () => this.unsubscribeTrain(tripId);
  }

  /** Returns true while the server delivers the events of `tripId`. */
  isSubscribed(tripId: string): boolean {
    return this.confirmedTripIds.has(tripId);
  }

  /** Returns true while the server delivers the user's own events. */
  isAuthenticated(): boolean {
    return this.hasAuthenticated;
  }

  private unsubscribeTrain(tripId: string): void {
    const remainingCount = (this.subscriberCounts.get(tripId) ?? 0) - 1;
    if (remainingCount > 0) {
      this.subscriberCounts.set(tripId, remainingCount);
      return;
    }
    this.subscriberCounts.delete(tripId);
    this.confirmedTripIds.delete(tripId);
    this.send({ type: 'unsubscribe', tripId });
    this.updateConnection();
  }

  private updateConnection(): void {
    const isNeeded = this.token !== null || this.subscriberCounts.size > 0;
    if (!this.isEnabled || !isNeeded) return this.disconnect();
    this.socket ??= openReconnectingSocket({
      url: `${this.apiUrl.replace(/^http/, 'ws')}/ws`,
      openSocket: this.openSocket,
      pingMessage: JSON.stringify({ type: 'ping' } satisfies ClientMessage),
      onOpen: () => this.sendRegistrations(),
      onMessage: (data) => this.handleMessage(data),
      onClose: () => this.handleDisconnect(),
    });
  }

  private disconnect(): void {
    if (!this.socket) return;
    this.socket.close();
    this.socket = null;
    this.handleDisconnect();
  }

  private send(message: ClientMessage): void {
    this.socket?.send(JSON.stringify(message));
  }

  private sendRegistrations(): void {
    if (this.token !== null) this.send({ type: 'authenticate', token: this.token });
    for (const tripId of this.subscriberCounts.keys()) this.send({ type: 'subscribe', tripId });
  }

  /** A refused subscription or token stays unconfirmed, so its data keeps being polled. */
  private handleMessage(data: string): void {
    const message = parseMessage(data);
    if (!message) return;
    if (message.type === 'authenticated') this.hasAuthenticated = true;
    if (message.type === 'subscribed' && this.subscriberCounts.has(message.tripId)) {
      this.confirmedTripIds.add(message.tripId);
    }
    this.emit(message);
  }

  private handleDisconnect(): void {
    this.hasAuthenticated = false;
    this.confirmedTripIds.clear();
    this.emit({ type: 'disconnected' });
  }

  private emit(event: RealtimeEvent): void {
    this.listeners.forEach((listener) => listener(event));
  }
}
