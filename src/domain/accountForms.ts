/** The rules of the account forms. Each message is a key of the `errors` translations. */
import * as d from 'decoders';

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
const email = d.string
  .transform((text) => text.trim().toLowerCase())
  .refine((text) => /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(text), 'email_invalid');

const password = d.string.refine(
  (text) => countCodePoints(text) <= MAX_PASSWORD_LENGTH,
  'password_too_long',
);

const newPassword = password.refine(
  (text) => countCodePoints(text) >= MIN_PASSWORD_LENGTH,
  'password_too_short',
);

const code = d.string
  .transform((text) => text.replace(/\s/g, ''))
  .refine((text) => /^\d{6}$/.test(text), 'code_incomplete');

const displayName = d.string
  .transform((text) => text.normalize('NFC').trim().replace(/\s+/g, ' '))
  .refine((text) => countCodePoints(text) >= MIN_DISPLAY_NAME_LENGTH, 'display_name_too_short')
  .refine((text) => countCodePoints(text) <= MAX_DISPLAY_NAME_LENGTH, 'display_name_too_long');

export const signInSchema = {
  email,
  password: password.refine((text) => text !== '', 'password_missing'),
};
export const codeRequestSchema = { email };
export const signUpSchema = { code, displayName, password: newPassword };
export const passwordResetSchema = { code, password: newPassword };
export const displayNameSchema = { displayName };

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
