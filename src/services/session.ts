import type { Schema } from '../lib/apiTypes';

/** Every personal query's key starts with this prefix, followed by the user's id. */
export const PERSONAL_QUERY_KEY = ['me'] as const;

export interface Session {
  /** Returns the signed-in user's token, or null for a guest. */
  getToken(): Promise<string | null>;
  start(response: Schema<'SessionResponse'>): Promise<void>;
  /** Removes the token and all personal data from the device, at sign-out and account deletion. */
  end(): Promise<void>;
  /** Handles the server's refusal of `token`. Queued edits stay, and the app asks for sign-in. */
  expire(token: string | null): Promise<void>;
}
