import type { ReactElement } from 'react';

import { DisclaimerScreen, OnboardingScreen } from '@/features/onboarding';
import { PasskeySignInButton } from '@/features/passkeys';
import { SignInCodeScreen, SignInScreen } from '@/features/signIn';

import { RootStack } from '../rootStack';

function SignInRoute(): ReactElement {
  return <SignInScreen passkeySlot={<PasskeySignInButton />} />;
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
