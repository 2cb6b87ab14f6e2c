import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import type { User } from '../../store/sessionSlice';
import { useCurrentUser } from './useCurrentUser';

type UserAction = (user: User) => void;

/**
 * Returns a function that runs `action` now, or after sign-in, back on the calling screen. A user
 * without a display name is asked for one first.
 *
 * A deferred action closes over the render of a guest, so it must take the user from its argument.
 * The calling component must stay mounted during sign-in.
 */
export function useRequireSignIn(): (action: UserAction) => void {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isFocused = useIsFocused();
  const deferredAction = useRef<UserAction>(null);

  useEffect(() => {
    if (!isFocused) return;
    const action = deferredAction.current;
    deferredAction.current = null;
    if (user) action?.(user);
  }, [isFocused, user]);

  return useCallback(
    (action) => {
      if (user?.displayName) return action(user);
      deferredAction.current = action;
      navigation.navigate('SignIn');
    },
    [navigation, user],
  );
}
