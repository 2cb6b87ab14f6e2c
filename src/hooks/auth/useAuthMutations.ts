import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Schema } from '../../lib/apiTypes';
import { getResponseData } from '../../services/api/client';
import { useServices } from '../../services/context';

type AuthMutation<Body> = UseMutationResult<void, Error, Body>;

export function useSignInMutation(): AuthMutation<Schema<'LoginRequest'>> {
  const { api, session } = useServices();
  return useMutation({
    mutationFn: async (body) =>
      session.start(await getResponseData(api.POST('/auth/login', { body }))),
  });
}
