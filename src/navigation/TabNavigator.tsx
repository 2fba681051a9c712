import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { SignedInEffects } from '~/components/session/SignedInEffects';
import { useIsReviewer } from '~/hooks/review/useIsReviewer';
import { useReviewQueueCounts } from '~/hooks/review/useReviewQueueCounts';
import { MemberCardScreen } from '~/screens/card/MemberCardScreen';
import { NearbyScreen } from '~/screens/centres/NearbyScreen';
import { ClaimListScreen } from '~/screens/claims/ClaimListScreen';
import { HomeScreen } from '~/screens/home/HomeScreen';
import { ReviewQueueScreen } from '~/screens/review/ReviewQueueScreen';

import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const isReviewer = useIsReviewer();
  const { data: queueCounts } = useReviewQueueCounts();
  const waitingCount = queueCounts && queueCounts.verify + queueCounts.approve;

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
        {isReviewer && (
          <Tab.Screen
            name="ReviewQueue"
            component={ReviewQueueScreen}
            options={{ tabBarBadge: waitingCount }}
          />
        )}
      </Tab.Navigator>
      <SignedInEffects />
    </>
  );
}
