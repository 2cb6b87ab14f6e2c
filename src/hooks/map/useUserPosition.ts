import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import type { Coordinates } from '../../lib/coordinates';
import { useServices } from '../../services/context';
import { canReadLocation } from '../../services/device/location';
import { useLiveQueryOptions } from '../app/useLiveQueryOptions';

const QUERY_KEY = ['userPosition'];

/** Follows the user's position while the screen is visible. It never prompts for permission. */
export function useUserPosition(): Coordinates | null {
  const { location } = useServices().adapters;
  const { data } = useQuery({
    ...useLiveQueryOptions(),
    queryKey: QUERY_KEY,
    queryFn: async () =>
      canReadLocation(await location.getPermission()) ? location.getCurrentPosition() : null,
    networkMode: 'always',
    // The permission can change in the system settings, so every return to the app reads it.
    staleTime: 0,
  });
  return data ?? null;
}

export type LocateResult = Coordinates | 'notPermitted' | 'unavailable';

/** Prompts for permission if needed, and reads the position. */
export function useLocateUser(): UseMutationResult<LocateResult, Error, void> {
  const { location } = useServices().adapters;
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (): Promise<LocateResult> => {
      if (!canReadLocation(await location.requestPermission())) return 'notPermitted';
      return (await location.getCurrentPosition()) ?? 'unavailable';
    },
    onSuccess: (result) =>
      queryClient.setQueryData(QUERY_KEY, typeof result === 'string' ? null : result),
  });
}
