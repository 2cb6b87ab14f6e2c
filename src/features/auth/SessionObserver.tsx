import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../../store';
import { acknowledgeExpiry } from '../../store/sessionSlice';

/** Opens sign-in over the current screen after a 401. It must follow the root navigator. */
export function SessionObserver(): null {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isExpired = useAppSelector((state) => state.session.isExpired);

  useEffect(() => {
    if (!isExpired) return;
    dispatch(acknowledgeExpiry());
    navigation.navigate('SignIn', { screen: 'Credentials', params: { isSessionExpired: true } });
  }, [isExpired, dispatch, navigation]);

  return null;
}
