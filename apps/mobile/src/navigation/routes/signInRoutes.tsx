import type { ReactElement } from 'react';

import { DisclaimerScreen, OnboardingScreen } from '@/features/onboarding';
import { SignInCodeScreen, SignInScreen } from '@/features/signIn';

import { RootStack } from '../rootStack';
import { PasskeySignInSlot } from './accountRoutes';

function SignInRoute(): ReactElement {
  return <SignInScreen passkeySlot={<PasskeySignInSlot />} />;
}

export const onboardingScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Onboarding" component={OnboardingScreen} />
    <RootStack.Screen name="Disclaimer" component={DisclaimerScreen} />
  </RootStack.Group>
);

export const signInScreens = (
  <RootStack.Group>
    <RootStack.Screen name="SignIn" component={SignInRoute} />
    <RootStack.Screen name="SignInCode" component={SignInCodeScreen} />
  </RootStack.Group>
);
