import { useServices } from '../../services/context';

/** Returns the function that signs out. The device never waits for the server, so it works offline. */
export function useSignOut(): () => Promise<void> {
  const { api, session } = useServices();
  return async () => {
    const headers = { Authorization: `Bearer ${await session.getToken()}` };
    // After a failure the server keeps a session whose only token no longer exists.
    api.POST('/auth/logout', { headers }).catch(() => undefined);
    await session.end();
  };
}
