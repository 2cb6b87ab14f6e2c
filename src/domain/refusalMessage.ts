import type { TFunction } from 'i18next';

import { getErrorMessage } from '../i18n/getErrorMessage';
import { ApiError } from '../lib/apiError';
import { formatDate } from './dateLabels';
import { formatTime, getDate } from './time';

/** Returns the text of a refused ride or report. A suspension names its end. */
export function getRefusalMessage(error: unknown, t: TFunction): string {
  const suspendedUntil = error instanceof ApiError && error.response.body?.suspendedUntil;
  if (!suspendedUntil) return getErrorMessage(error, t);
  return t('rides.suspendedUntil', {
    date: formatDate(getDate(suspendedUntil), 'short'),
    time: formatTime(suspendedUntil),
  });
}
