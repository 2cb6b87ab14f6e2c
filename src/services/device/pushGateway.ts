import type { Alert } from '../../domain/alerts';
import type { RealtimeClient } from '../realtime/RealtimeClient';

/** Delivers a user's alerts as they happen. An alert can arrive more than once. */
export interface PushGateway {
  /** Starts delivery for the session of `token`. */
  register(token: string): void;
  unregister(): void;
  /** Returns the function that removes `handler`. */
  onMessage(handler: (alert: Alert) => void): () => void;
}

export type CreatePushGateway = (realtime: RealtimeClient) => PushGateway;
