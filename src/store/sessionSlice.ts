import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as d from 'decoders';

import { LANGUAGES } from '../i18n';
import type { Schema } from '../lib/apiTypes';
import { persistSlice } from './persistSlice';

export type User = Schema<'UserProfile'>;

const userSchema = d.object({
  id: d.string,
  displayName: d.nullable(d.string),
  email: d.nullable(d.string),
  authProvider: d.oneOf(['email', 'google', 'apple']),
  role: d.oneOf(['user', 'moderator']),
  suspendedUntil: d.nullable(d.string),
  language: d.oneOf(LANGUAGES),
  delayAlertsOn: d.boolean,
  cancellationAlertsOn: d.boolean,
  noticeAlertsOn: d.boolean,
}) satisfies d.Decoder<User>;

/** The token is not part of this state: it is kept only in secure storage. */
const sessionSchema = d.object({
  user: d.nullable(userSchema),
  /** True from a 401 until the app has opened the sign-in screen. */
  isExpired: d.boolean,
});

const initialState: d.DecoderType<typeof sessionSchema> = { user: null, isExpired: false };

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startSession: (_state, { payload: user }: PayloadAction<User>) => ({ user, isExpired: false }),
    updateUser(state, { payload: user }: PayloadAction<User>) {
      if (state.user?.id === user.id) state.user = user;
    },
    /** Sign-out or account deletion. A slice with personal data clears it on this action. */
    endSession: (_state, _action: PayloadAction<{ userId: string }>) => initialState,
    /** A 401. Other slices keep the account's data for its next sign-in. */
    expireSession: () => ({ user: null, isExpired: true }),
    acknowledgeExpiry(state) {
      state.isExpired = false;
    },
  },
});

export const { startSession, updateUser, endSession, expireSession, acknowledgeExpiry } =
  sessionSlice.actions;
export const sessionReducer = persistSlice(sessionSlice, sessionSchema);
