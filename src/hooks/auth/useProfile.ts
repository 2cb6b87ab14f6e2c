import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Schema } from '../../lib/apiTypes';
import { getResponseData } from '../../services/api/client';
import { useServices } from '../../services/context';
import { PERSONAL_QUERY_KEY } from '../../services/session';
import { useAppDispatch } from '../../store';
import { updateUser, type User } from '../../store/sessionSlice';
import { useCurrentUser } from './useCurrentUser';

function getProfileQueryKey(userId: string | undefined): QueryKey {
  return [...PERSONAL_QUERY_KEY, userId, 'profile'];
}

/** Fetches the account, whose role and suspension change on the server. */
export function useProfileQuery(): UseQueryResult<User> {
  const { api } = useServices();
  const userId = useCurrentUser()?.id;
  return useQuery({
    queryKey: getProfileQueryKey(userId),
    queryFn: () => getResponseData(api.GET('/me')),
    enabled: userId !== undefined,
  });
}

export function useUpdateProfileMutation(): UseMutationResult<
  User,
  Error,
  Schema<'ProfileUpdate'>
> {
  const { api, queryCache } = useServices();
  const dispatch = useAppDispatch();
  return useMutation({
    // Each response carries the whole account, so updates run one at a time.
    scope: { id: 'profile' },
    mutationFn: (body) => getResponseData(api.PATCH('/me', { body })),
    async onSuccess(user) {
      const queryKey = getProfileQueryKey(user.id);
      await queryCache.client.cancelQueries({ queryKey });
      queryCache.client.setQueryData(queryKey, user);
      dispatch(updateUser(user));
    },
  });
}

/** `onDeleted` runs even though the end of the session unmounts the caller. */
export function useDeleteAccountMutation(
  onDeleted: () => void,
): UseMutationResult<void, Error, void> {
  const { api, queryCache, session } = useServices();
  return useMutation({
    async mutationFn() {
      await getResponseData(api.DELETE('/me'));
      await session.end();
      // Cached reports still carry the deleted account's name.
      void queryCache.client.invalidateQueries();
    },
    onSuccess: onDeleted,
  });
}
