/** The rules of the account forms. Each message is a key of the `errors` translations. */
import * as v from 'valibot';

import type { ErrorCode } from '../lib/apiError';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MIN_DISPLAY_NAME_LENGTH = 2;
const MAX_DISPLAY_NAME_LENGTH = 30;

export interface AccountFormValues {
  email: string;
  password: string;
  code: string;
  displayName: string;
}

export type AccountFieldName = keyof AccountFormValues;

/** The server measures text in code points, and `String.length` counts UTF-16 units. */
function countCodePoints(text: string): number {
  return [...text].length;
}

// The server decides what a valid address is; this pattern only catches obvious typos.
const email = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'email_invalid'),
);

const password = v.pipe(
  v.string(),
  v.check((text) => countCodePoints(text) <= MAX_PASSWORD_LENGTH, 'password_too_long'),
);

const newPassword = v.pipe(
  password,
  v.check((text) => countCodePoints(text) >= MIN_PASSWORD_LENGTH, 'password_too_short'),
);

const code = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/\s/g, '')),
  v.regex(/^\d{6}$/, 'code_incomplete'),
);

const displayName = v.pipe(
  v.string(),
  v.transform((text) => text.normalize('NFC').trim().replace(/\s+/g, ' ')),
  v.check((text) => countCodePoints(text) >= MIN_DISPLAY_NAME_LENGTH, 'display_name_too_short'),
  v.check((text) => countCodePoints(text) <= MAX_DISPLAY_NAME_LENGTH, 'display_name_too_long'),
);

export const signInSchema = v.object({
  email,
  password: v.pipe(password, v.nonEmpty('password_missing')),
});
export const codeRequestSchema = v.object({ email });
export const signUpSchema = v.object({ code, displayName, password: newPassword });
export const passwordResetSchema = v.object({ code, password: newPassword });
export const displayNameSchema = v.object({ displayName });

/** The field at which a server refusal is shown. Any other refusal concerns the whole form. */
export const FIELD_NAMES_BY_ERROR_CODE: Partial<Record<ErrorCode, AccountFieldName>> = {
  email_invalid: 'email',
  invalid_credentials: 'password',
  password_too_short: 'password',
  password_too_long: 'password',
  code_invalid: 'code',
  code_expired: 'code',
  code_attempts_exceeded: 'code',
  display_name_too_short: 'displayName',
  display_name_too_long: 'displayName',
  display_name_invalid: 'displayName',
};
