import { applyFavouriteEdit, type Favourite, findFavourite } from '../domain/favourites';
import { type ErrorCode, getErrorCode, isClientError } from '../lib/apiError';
import { deleteFavourite, getFavouritesQueryKey, putFavourite } from '../services/api/favourites';
import type { Services } from '../services/context';
import type { AppStore } from '.';
import { dequeueFavouriteEdit, type QueuedEdit, selectFavouriteEdits } from './favouriteEditsSlice';

/** These 4xx responses say nothing about the edit itself. `unknown` is a proxy's response. */
const TEMPORARY_ERROR_CODES: ErrorCode[] = ['unauthorized', 'too_many_requests', 'unknown'];

export type RefusalListener = (edit: QueuedEdit, error: unknown) => void;

interface FavouriteSync {
  /**
   * Sends the signed-in user's queued edits, one at a time and oldest first. It stops at a
   * temporary failure and keeps that edit. A refused edit is dropped and passed to `onRefused`.
   */
  flush(onRefused: RefusalListener): Promise<void>;
}

function isRefusal(error: unknown): boolean {
  return isClientError(error) && !TEMPORARY_ERROR_CODES.includes(getErrorCode(error));
}

export function createFavouriteSync(
  store: AppStore,
  { api, queryCache }: Pick<Services, 'api' | 'queryCache'>,
): FavouriteSync {
  const { client } = queryCache;
  let isFlushing = false;

  function getNextEdit(): QueuedEdit | undefined {
    const state = store.getState();
    return selectFavouriteEdits(state, state.session.user?.id)[0];
  }

  async function sendEdit(edit: QueuedEdit): Promise<void> {
    const queryKey = getFavouritesQueryKey(edit.userId);
    // Adding a favourite that the account already has must not reset its `alertsOn`.
    const edited = applyFavouriteEdit(client.getQueryData<Favourite[]>(queryKey) ?? [], edit);
    const favourite = findFavourite(edited, edit.favourite);
    await (favourite ? putFavourite(api, favourite) : deleteFavourite(api, edit.favourite));

    // A list request that started before the edit would overwrite its result.
    await client.cancelQueries({ queryKey });
    const confirmed = client.setQueryData<Favourite[]>(
      queryKey,
      (favourites) => favourites && applyFavouriteEdit(favourites, edit),
    );
    // The server has the edit, so a failed cache write must not send it again.
    if (confirmed) await queryCache.persistQuery(queryKey).catch(() => undefined);
  }

  async function sendEdits(onRefused: RefusalListener): Promise<void> {
    for (let edit = getNextEdit(); edit; edit = getNextEdit()) {
      try {
        await sendEdit(edit);
      } catch (error) {
        if (!isRefusal(error)) return;
        onRefused(edit, error);
      }
      store.dispatch(dequeueFavouriteEdit(edit.id));
      if (!getNextEdit()) {
        void client.invalidateQueries({ queryKey: getFavouritesQueryKey(edit.userId) });
      }
    }
  }

  return {
    async flush(onRefused) {
      if (isFlushing) return;
      isFlushing = true;
      try {
        await sendEdits(onRefused);
      } finally {
        isFlushing = false;
      }
    },
  };
}
