import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOptionalCountryCode } from '../hooks/useSession';
import { HomeScreen } from '../screens/home/HomeScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';

import { deferScreen } from './deferScreen';
import { type RouteAccess, RouteGuard } from './RouteGuard';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

const CommunityScreen = deferScreen('CommunityScreen');
const JourneyScreen = deferScreen('JourneyScreen');
const InboxScreen = deferScreen('InboxScreen');
const ProfileScreen = deferScreen('ProfileScreen');

const TAB_ACCESS: Partial<Record<keyof TabParamList, RouteAccess>> = {
  Community: { memberOffer: 'community' },
  Inbox: { memberOffer: 'inbox' },
};

/** The root screen: Welcome until a country is chosen, then the tabs. */
export function MainTabs(): ReactNode {
  const { t } = useTranslation();
  if (useOptionalCountryCode() === null) return <WelcomeScreen />;
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ route, children }) => (
        <RouteGuard {...TAB_ACCESS[route.name]} tabTitle={t(`tabs.${route.name}`)}>
          {children}
        </RouteGuard>
      )}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Community" component={CommunityScreen} />
      <Tabs.Screen name="Journey" component={JourneyScreen} />
      <Tabs.Screen name="Inbox" component={InboxScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
