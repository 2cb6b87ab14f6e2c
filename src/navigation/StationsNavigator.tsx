import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { StationsStackParams } from '../lib/routeParams';
import { StationBoardScreen } from '../screens/StationBoardScreen';
import { StationSearchScreen } from '../screens/StationSearchScreen';

const Stack = createNativeStackNavigator<StationsStackParams>();

export function StationsNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="StationSearch" component={StationSearchScreen} />
      <Stack.Screen name="StationBoard" component={StationBoardScreen} />
    </Stack.Navigator>
  );
}
