import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLayoutDirection } from '../components/ui/DirectionView';
import { createNavigationTheme } from '../theme/libraryThemes';
import { useIsDark, usePalette } from '../theme/themedStyles';

import { linking } from './linking';
import { MainTabs } from './MainTabs';
import { MessageBanner } from './MessageBanner';
import { navigationRef } from './navigationRef';
import { RouteGuard } from './RouteGuard';
import { ROUTE_NAMES, ROUTES } from './routes';
import { SignInGateProvider } from './SignInGateProvider';
import type { RootParamList } from './types';

const Stack = createNativeStackNavigator<RootParamList>();

export function RootNavigator(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const isDark = useIsDark();
  const theme = useMemo(() => createNavigationTheme(palette, isDark), [palette, isDark]);
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      direction={useLayoutDirection()}
      // One title keeps the names of sensitive guides out of a shared browser's tab list.
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <SignInGateProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Main" component={MainTabs} />
          {ROUTE_NAMES.map((name) => (
            <Stack.Screen
              key={name}
              name={name}
              component={ROUTES[name].component as ComponentType}
              layout={({ children }) => <RouteGuard {...ROUTES[name].access}>{children}</RouteGuard>}
            />
          ))}
        </Stack.Navigator>
        <MessageBanner />
      </SignInGateProvider>
    </NavigationContainer>
  );
}
