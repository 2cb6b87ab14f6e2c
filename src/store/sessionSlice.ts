import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { LANGUAGES } from '../i18n';
import type { Schema } from '../lib/apiTypes';
import { persistSlice } from './persistSlice';

export type User = Schema<'UserProfile'>;

const userSchema = v.object({
  id: v.string(),
  displayName: v.nullable(v.string()),
  email: v.nullable(v.string()),
  authProvider: v.picklist(['email', 'google', 'apple']),
  role: v.picklist(['user', 'moderator']),
  suspendedUntil: v.nullable(v.string()),
  language: v.picklist(LANGUAGES),
  delayAlertsOn: v.boolean(),
  cancellationAlertsOn: v.boolean(),
  noticeAlertsOn: v.boolean(),
}) satisfies v.GenericSchema<User>;

/** The token is not part of this state: it is kept only in secure storage. */
const sessionSchema = v.object({
  user: v.nullable(userSchema),
  /** True from a 401 until the app has opened the sign-in screen. */
  isExpired: v.boolean(),
});

const initialState: v.InferOutput<typeof sessionSchema> = { user: null, isExpired: false };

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
