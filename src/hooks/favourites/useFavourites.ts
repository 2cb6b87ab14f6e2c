import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  applyFavouriteEdit,
  type Favourite,
  type FavouriteRoute,
  type FavouriteTrain,
} from '../../domain/favourites';
import { getFavouritesQueryOptions } from '../../services/api/favourites';
import { useServices } from '../../services/context';
import { useAppSelector } from '../../store';
import { selectFavouriteEdits } from '../../store/favouriteEditsSlice';
import { useCurrentUser } from '../auth/useCurrentUser';

interface Favourites {
  favourites: Favourite[];
  routes: FavouriteRoute[];
  trains: FavouriteTrain[];
  /** The server's list, which lacks the queued edits. It stays disabled for a guest. */
  query: UseQueryResult<Favourite[]>;
}

/** Returns the signed-in user's favourites with the queued edits applied; none for a guest. */
export function useFavourites(): Favourites {
  const { api } = useServices();
  const userId = useCurrentUser()?.id;
  const query = useQuery(getFavouritesQueryOptions(api, userId));
  const edits = useAppSelector((state) => selectFavouriteEdits(state, userId));

  const lists = useMemo(() => {
    const favourites = edits.reduce(applyFavouriteEdit, query.data ?? []);
    return {
      favourites,
      routes: favourites.filter((favourite) => favourite.kind === 'route'),
      trains: favourites.filter((favourite) => favourite.kind === 'train'),
    };
  }, [edits, query.data]);

  return { ...lists, query };
}
