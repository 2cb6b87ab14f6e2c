import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'react-redux';

import { useServices } from '../../services/context';
import { type RootState, useAppSelector } from '../../store';
import { selectFavouriteEdits } from '../../store/favouriteEditsSlice';
import { createFavouriteSync, type RefusalListener } from '../../store/favouriteSync';
import { useIsOnline } from '../app/useIsOnline';
import { useFavourites } from './useFavourites';

export const SYNC_RETRY_INTERVAL_MS = 15_000;

/** Sends the queued favourite edits whenever the API is reachable. Mount it once. */
export function useFavouriteSync(onRefused: RefusalListener): void {
  const services = useServices();
  const store = useStore<RootState>();
  const [sync] = useState(() => createFavouriteSync(store, services));
  const edits = useAppSelector((state) => selectFavouriteEdits(state, state.session.user?.id));
  // An accepted edit moves from the queue into the server's list, so that list has to exist.
  const isListLoaded = useFavourites().query.data !== undefined;
  const canSend = useIsOnline() && isListLoaded;
  const flush = useEffectEvent(() => void sync.flush(onRefused));

  useEffect(() => {
    if (!canSend || edits.length === 0) return;
    flush();
    const timer = setInterval(() => flush(), SYNC_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [canSend, edits]);
}
