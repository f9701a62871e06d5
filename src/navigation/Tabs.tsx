import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Events } from '../screens/Events/Events';
import { Finder } from '../screens/Finder/Finder';
import { Route } from '../screens/Route/Route';
import { You } from '../screens/You/You';
import type { TabParams } from '../types/navigation.types';
import { TabBar } from './TabBar';

const { Navigator, Screen } = createBottomTabNavigator<TabParams>();

const renderTabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

export const Tabs = (): ReactElement => (
  <Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    <Screen name="Map" component={Finder} />
    <Screen name="Route" component={Route} />
    <Screen name="Events" component={Events} />
    <Screen name="You" component={You} />
  </Navigator>
);
