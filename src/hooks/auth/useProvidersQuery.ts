import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getResponseData } from '../../services/api/client';
import { useServices } from '../../services/context';
import type { OAuthProvider } from '../../services/device/oauthBrowser';

/** Lists the providers that the server has credentials for. */
export function useProvidersQuery(): UseQueryResult<OAuthProvider[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['providers'],
    queryFn: async () => (await getResponseData(api.GET('/auth/providers'))).providers,
    meta: { isPersisted: true },
  });
}
