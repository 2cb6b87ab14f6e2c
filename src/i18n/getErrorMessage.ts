import type { TFunction } from 'i18next';

import { getErrorCode } from '../lib/apiError';
import { errors } from './en/errors';

function hasMessage(code: string): code is keyof typeof errors {
  return code in errors;
}

/** Translates the error's code. The server's `detail` is for developers and is never shown. */
export function getErrorMessage(error: unknown, t: TFunction): string {
  const code = getErrorCode(error);
  return t(`errors.${hasMessage(code) ? code : 'unknown'}`);
}
