import type { TFunction } from 'i18next';

import { formatDuration } from '../../domain/dateLabels';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { ApiError } from '../../lib/apiError';

/** Translates an error, with the wait when the server has throttled the request. */
export function getAuthErrorMessage(error: unknown, t: TFunction): string {
  const retryAfterSeconds = error instanceof ApiError && error.response.retryAfterSeconds;
  if (!retryAfterSeconds || error.code !== 'too_many_requests') return getErrorMessage(error, t);
  return t('auth.throttled', { duration: formatDuration(Math.ceil(retryAfterSeconds / 60)) });
}
