import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Analytics } from '../screens/Analytics/Analytics';
import { BlockedPeople } from '../screens/BlockedPeople/BlockedPeople';
import { Driving } from '../screens/Driving/Driving';
import { EventDetail } from '../screens/EventDetail/EventDetail';
import { EventForm } from '../screens/EventForm/EventForm';
import { Hunts } from '../screens/Hunts/Hunts';
import { ImportToken } from '../screens/ImportToken/ImportToken';
import { Keywords } from '../screens/Keywords/Keywords';
import { MyListings } from '../screens/MyListings/MyListings';
import { NeedsPin } from '../screens/NeedsPin/NeedsPin';
import { SaleDetail } from '../screens/SaleDetail/SaleDetail';
import { SaleForm } from '../screens/SaleForm/SaleForm';
import { Settings } from '../screens/Settings/Settings';
import { SharedRoute } from '../screens/SharedRoute/SharedRoute';
import { SignIn } from '../screens/SignIn/SignIn';
import type { StackParams } from '../types/navigation.types';
import { Tabs } from './Tabs';

const { Navigator, Screen } = createNativeStackNavigator<StackParams>();

export const RootStack = (): ReactElement => (
  <Navigator screenOptions={{ headerShown: false }}>
    <Screen name="Tabs" component={Tabs} />
    <Screen name="Analytics" component={Analytics} />
    <Screen name="BlockedPeople" component={BlockedPeople} />
    <Screen name="Driving" component={Driving} />
    <Screen name="EventDetail" component={EventDetail} />
    <Screen name="EventForm" component={EventForm} />
    <Screen name="Hunts" component={Hunts} />
    <Screen name="ImportToken" component={ImportToken} />
    <Screen name="Keywords" component={Keywords} />
    <Screen name="MyListings" component={MyListings} />
    <Screen name="NeedsPin" component={NeedsPin} />
    <Screen name="SaleDetail" component={SaleDetail} />
    <Screen name="SaleForm" component={SaleForm} />
    <Screen name="Settings" component={Settings} />
    <Screen name="SharedRoute" component={SharedRoute} />
    <Screen name="SignIn" component={SignIn} />
  </Navigator>
);
