import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useProfileQuery } from '../../hooks/auth/useProfile';
import { useAppDispatch, useAppSelector } from '../../store';
import { acknowledgeExpiry, updateUser } from '../../store/sessionSlice';

/**
 * Keeps the stored user current, and opens sign-in over the current screen after a 401. It must
 * follow the root navigator, so that its effects run once navigation is ready.
 */
export function SessionObserver(): null {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isExpired = useAppSelector((state) => state.session.isExpired);
  const { data: profile } = useProfileQuery();

  useEffect(() => {
    if (profile) dispatch(updateUser(profile));
  }, [profile, dispatch]);

  useEffect(() => {
    if (!isExpired) return;
    dispatch(acknowledgeExpiry());
    navigation.navigate('SignIn', { screen: 'Credentials', params: { isSessionExpired: true } });
  }, [isExpired, dispatch, navigation]);

  return null;
}
