import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { TimetableStackParams } from '../lib/routeParams';
import { TimetableFormScreen } from '../screens/TimetableFormScreen';
import { TimetableResultScreen } from '../screens/TimetableResultScreen';

const Stack = createNativeStackNavigator<TimetableStackParams>();

export function TimetableNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="TimetableForm" component={TimetableFormScreen} />
      <Stack.Screen name="TimetableResult" component={TimetableResultScreen} />
    </Stack.Navigator>
  );
}
