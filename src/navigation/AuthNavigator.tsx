import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useState } from 'react';

import { useCurrentUser } from '../hooks/auth/useCurrentUser';
import type { AuthStackParams, RootStackParams } from '../lib/routeParams';
import { CodeEntryScreen } from '../screens/CodeEntryScreen';
import { CodeRequestScreen } from '../screens/CodeRequestScreen';
import { DisplayNameScreen } from '../screens/DisplayNameScreen';
import { SignInScreen } from '../screens/SignInScreen';

const Stack = createNativeStackNavigator<AuthStackParams>();

/** Every way of signing in. It closes itself, back to the screen below, once one has succeeded. */
export function AuthNavigator({
  navigation,
}: NativeStackScreenProps<RootStackParams, 'SignIn'>): ReactElement {
  const user = useCurrentUser();
  const isComplete = Boolean(user?.displayName);
  // The name step stays after the name is saved, so the closing transition shows no other screen.
  const [isNameStepVisible, setIsNameStepVisible] = useState(false);
  if (!isComplete && isNameStepVisible !== (user !== null)) setIsNameStepVisible(user !== null);

  useEffect(() => {
    if (isComplete) navigation.goBack();
  }, [isComplete, navigation]);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isNameStepVisible ? (
        <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
      ) : (
        <>
          <Stack.Screen name="Credentials" component={SignInScreen} />
          <Stack.Screen name="CodeRequest" component={CodeRequestScreen} />
          <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
