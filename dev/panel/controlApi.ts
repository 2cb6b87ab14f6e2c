import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { STAND_IN_URL } from '../addresses';

/** Calls a control route of the server's stand-in process. */
export async function callControlRoute<Result>(
  method: string,
  path: string,
  body?: object,
): Promise<Result> {
  const response = await fetch(STAND_IN_URL + path, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${path} returned status=${response.status}`);
  return response.json();
}

interface FeedSettings {
  feedOutage: boolean;
  trafficStatus: 'normal' | 'disrupted' | 'severe';
}

const QUERY_KEY = ['control'];

export function useFeedSettings(): [
  FeedSettings | undefined,
  (changes: Partial<FeedSettings>) => void,
] {
  const queryClient = useQueryClient();
  const { data } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => callControlRoute<FeedSettings>('GET', '/control'),
  });
  const { mutate } = useMutation({
    mutationFn: (changes: Partial<FeedSettings>) => callControlRoute('PATCH', '/control', changes),
    onSettled: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
  return [data, mutate];
}
