import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useReducedMotion } from '@/components';
import { EmergencyScreen } from '@/features/emergency';
import { useIsSignedIn, useSessionState, useTokenRevocation } from '@/session';
import { colors } from '@/theme';

import { navigationRef, RootStack } from './rootStack';
import { accountScreens } from './routes/accountRoutes';
import { advisorScreens } from './routes/advisorRoutes';
import { communityScreens } from './routes/communityRoutes';
import { LibraryRoute, plantScreens } from './routes/libraryRoutes';
import { plansScreens } from './routes/plansRoutes';
import { onboardingScreens, signInScreens } from './routes/signInRoutes';
import { SignedInRoot } from './SignedInRoot';
import { TabNavigator } from './TabNavigator';

const THEME: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.brand,
    background: colors.page,
    card: colors.surface,
    text: colors.text,
  },
};

/** Only the current stage's screens exist, so Back never skips the disclaimer or the sign-in. */
export function RootNavigator(): ReactElement {
  const isSignedIn = useIsSignedIn();
  const hasAccount = useSessionState((state) => state.account !== null);
  const hasAcceptedDisclaimer = useSessionState((state) => state.hasAcceptedDisclaimer);
  const animation = useReducedMotion() ? 'none' : 'default';
  useTokenRevocation();

  return (
    <NavigationContainer ref={navigationRef} theme={THEME}>
      <RootStack.Navigator screenOptions={{ headerShown: false, animation }}>
        {isSignedIn ? (
          <>
            <RootStack.Screen name="Tabs" component={TabNavigator} />
            {advisorScreens}
            {communityScreens}
            {accountScreens}
            {plansScreens}
          </>
        ) : (
          <>
            {hasAcceptedDisclaimer ? signInScreens : onboardingScreens}
            {hasAccount && <RootStack.Screen name="SavedResults" component={LibraryRoute} />}
          </>
        )}
        {hasAccount && plantScreens}
        <RootStack.Screen name="Emergency" component={EmergencyScreen} />
      </RootStack.Navigator>
      {isSignedIn && <SignedInRoot />}
    </NavigationContainer>
  );
}
