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
import { useLiveQueryOptions } from '../app/useLiveQueryOptions';
import { useCurrentUser } from '../auth/useCurrentUser';

export type FlaggedReport = Schema<'FlaggedReport'>;
export type ModerationAction = 'hide' | 'restore' | 'suspend-author';

function useFlaggedReportsQueryKey(): QueryKey {
  return [...PERSONAL_QUERY_KEY, useCurrentUser()?.id, 'flaggedReports'];
}

/** Lists the reports that await review, then those that a moderator has hidden. */
export function useFlaggedReportsQuery(): UseQueryResult<FlaggedReport[]> {
  const { api } = useServices();
  return useQuery({
    ...useLiveQueryOptions(),
    queryKey: useFlaggedReportsQueryKey(),
    queryFn: async () => (await getResponseData(api.GET('/moderation/reports'))).reports,
    meta: { isPersisted: true },
  });
}

/** Stays pending until the list shows the result. `onDone` runs even if the report's card is gone. */
export function useModerationMutation(
  reportId: string,
  onDone: (action: ModerationAction) => void,
): UseMutationResult<void, Error, ModerationAction> {
  const { api, queryCache } = useServices();
  const queryKey = useFlaggedReportsQueryKey();
  return useMutation({
    async mutationFn(action) {
      const params = { path: { reportId } };
      await getResponseData(api.POST(`/moderation/reports/{reportId}/${action}`, { params }));
      await queryCache.client.invalidateQueries({ queryKey });
    },
    onSuccess: (_result, action) => onDone(action),
    // A refusal can mean that the report or its author no longer exists.
    onError: () => void queryCache.client.invalidateQueries({ queryKey }),
  });
}
