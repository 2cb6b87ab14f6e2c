import type { TFunction } from 'i18next';

import type { ViewState } from '../../domain/viewState';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { isClientError } from '../../lib/apiError';
import type { CardNoteProps } from './CardNote';

/** Returns the note that stands in for a card's data, or null unless its request has failed. */
export function getFailureNote(state: ViewState<unknown>, t: TFunction): CardNoteProps | null {
  if (state.kind === 'offline') {
    return { icon: 'cloud-offline-outline', message: t('now.needsConnection') };
  }
  if (state.kind !== 'error') return null;
  const message = isClientError(state.error)
    ? getErrorMessage(state.error, t)
    : t('now.loadFailed');
  return { icon: 'alert-circle-outline', message };
}
