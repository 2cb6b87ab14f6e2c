import { useAppSelector } from '../../store';
import type { User } from '../../store/sessionSlice';

/** Returns the signed-in user, or null for a guest. It is known offline too. */
export function useCurrentUser(): User | null {
  return useAppSelector((state) => state.session.user);
}
