import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { type ReactElement, useEffect } from 'react';

import { useCurrentUser } from '../hooks/auth/useCurrentUser';
import type { AuthStackParams, RootStackParams } from '../lib/routeParams';
import { SignInScreen } from '../screens/SignInScreen';

const Stack = createNativeStackNavigator<AuthStackParams>();

/** Every way of signing in. It closes itself, back to the screen below, once one has succeeded. */
export function AuthNavigator({
  navigation,
}: NativeStackScreenProps<RootStackParams, 'SignIn'>): ReactElement {
  const isComplete = Boolean(useCurrentUser()?.displayName);

  useEffect(() => {
    if (isComplete) navigation.goBack();
  }, [isComplete, navigation]);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Credentials" component={SignInScreen} />
    </Stack.Navigator>
  );
}
