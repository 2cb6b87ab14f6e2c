import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/ui';
import type { TabParams } from '../lib/routeParams';
import { MapScreen } from '../screens/MapScreen';
import { NowScreen } from '../screens/NowScreen';
import { TrainsScreen } from '../screens/TrainsScreen';
import { TYPOGRAPHY, useTheme } from '../theme';
import { StationsNavigator } from './StationsNavigator';
import { TimetableNavigator } from './TimetableNavigator';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabParams>();

function getTabOptions(
  title: string,
  icon: IconName,
  activeIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? activeIcon : icon}
        size={24}
        color={focused ? 'primaryText' : 'secondaryText'}
      />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarActiveTintColor: colors.primaryText,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        // Five labels cannot grow within the width of a phone.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: TYPOGRAPHY.tab,
      }}
    >
      <Tab.Screen
        name="Now"
        component={NowScreen}
        options={getTabOptions(t('common.tabs.now'), 'pulse-outline', 'pulse')}
      />
      <Tab.Screen
        name="Timetable"
        component={TimetableNavigator}
        options={getTabOptions(t('common.tabs.timetable'), 'time-outline', 'time')}
      />
      <Tab.Screen
        name="Trains"
        component={TrainsScreen}
        options={getTabOptions(t('common.tabs.trains'), 'train-outline', 'train')}
      />
      <Tab.Screen
        name="Map"
        component={MapScreen}
        options={getTabOptions(t('common.tabs.map'), 'map-outline', 'map')}
      />
      <Tab.Screen
        name="Stations"
        component={StationsNavigator}
        options={getTabOptions(t('common.tabs.stations'), 'business-outline', 'business')}
      />
    </Tab.Navigator>
  );
}
