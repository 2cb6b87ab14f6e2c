import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import type { Notice } from '../../domain/notices';
import { MINUTE_MS } from '../../domain/time';
import type { Schema } from '../../lib/apiTypes';
import { type ApiClient, getResponseData } from '../../services/api/client';
import { useServices } from '../../services/context';
import { useLiveQueryOptions } from '../app/useLiveQueryOptions';

/** The server reads the operator's page at this interval. */
const NOTICE_STALE_TIME_MS = 5 * MINUTE_MS;

type NoticesResponse = Schema<'NoticesResponse'>;

function getNoticesQueryOptions(api: ApiClient): UseQueryOptions<NoticesResponse> {
  return {
    queryKey: ['notices'],
    queryFn: () => getResponseData(api.GET('/notices')),
    meta: { isPersisted: true },
  };
}

export function useNoticesQuery(): UseQueryResult<NoticesResponse> {
  const { api } = useServices();
  return useQuery({ ...getNoticesQueryOptions(api), ...useLiveQueryOptions() });
}

/** Returns the loaded notices among `noticeIds`. It polls only while one of them is missing. */
export function useNoticesByIds(noticeIds: string[]): Notice[] {
  const { api } = useServices();
  const { enabled, refetchInterval } = useLiveQueryOptions();
  const findNotices = (response: NoticesResponse | undefined): Notice[] =>
    response?.notices.filter(({ id }) => noticeIds.includes(id)) ?? [];
  const { data } = useQuery({
    ...getNoticesQueryOptions(api),
    enabled,
    staleTime: NOTICE_STALE_TIME_MS,
    refetchInterval: ({ state }) =>
      findNotices(state.data).length < noticeIds.length && refetchInterval,
  });
  return findNotices(data);
}
