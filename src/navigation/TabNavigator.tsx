import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { AwardsScreen } from '../screens/awards/AwardsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TabBar } from './TabBar';
import type { TabRoutes } from './types';

const Tab = createBottomTabNavigator<TabRoutes>();

export const TabNavigator = (): ReactNode => (
  <Tab.Navigator
    tabBar={(props) => <TabBar {...props} />}
    screenOptions={{ headerShown: false, freezeOnBlur: true }}
  >
    <Tab.Screen name="Home" component={HomeScreen} />
    <Tab.Screen name="Insights" component={InsightsScreen} />
    <Tab.Screen name="Awards" component={AwardsScreen} />
    <Tab.Screen name="Settings" component={SettingsScreen} />
  </Tab.Navigator>
);
