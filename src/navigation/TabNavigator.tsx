import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { SignedInEffects } from '~/components/session/SignedInEffects';
import { MemberCardScreen } from '~/screens/card/MemberCardScreen';
import { NearbyScreen } from '~/screens/centres/NearbyScreen';
import { ClaimListScreen } from '~/screens/claims/ClaimListScreen';
import { HomeScreen } from '~/screens/home/HomeScreen';

import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="ClaimList" component={ClaimListScreen} />
        <Tab.Screen name="MemberCard" component={MemberCardScreen} />
        <Tab.Screen name="Nearby" component={NearbyScreen} />
      </Tab.Navigator>
      <SignedInEffects />
    </>
  );
}
