import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AlertObserver } from '../features/alerts/AlertObserver';
import { SessionObserver } from '../features/auth/SessionObserver';
import type { RootStackParams } from '../lib/routeParams';
import { FlaggedReportsScreen } from '../screens/FlaggedReportsScreen';
import { NoticesScreen } from '../screens/NoticesScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { RideConfirmScreen } from '../screens/RideConfirmScreen';
import { StationPickerScreen } from '../screens/StationPickerScreen';
import { TrainDetailScreen } from '../screens/TrainDetailScreen';
import { useTheme } from '../theme';
import { AuthNavigator } from './AuthNavigator';
import { linking } from './linking';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { background, surface, border, text, primaryText } = colors;
  return (
    <NavigationContainer
      linking={linking}
      theme={{
        ...baseTheme,
        colors: {
          ...baseTheme.colors,
          background,
          card: surface,
          border,
          text,
          primary: primaryText,
        },
      }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="TrainDetail" component={TrainDetailScreen} />
        <Stack.Screen
          name="RideConfirm"
          component={RideConfirmScreen}
          getId={({ params }) => params.tripId}
        />
        <Stack.Screen name="StationPicker" component={StationPickerScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="FlaggedReports" component={FlaggedReportsScreen} />
        <Stack.Screen name="SignIn" component={AuthNavigator} />
        <Stack.Screen
          name="Notices"
          component={NoticesScreen}
          getId={({ params }) => params?.noticeId}
        />
      </Stack.Navigator>
      <SessionObserver />
      <AlertObserver />
    </NavigationContainer>
  );
}
