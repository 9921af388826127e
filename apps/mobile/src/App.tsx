import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastProvider } from '@/components';
import { RecoveryScreen } from '@/navigation/RecoveryScreen';
import { RootNavigator } from '@/navigation/RootNavigator';
import { SessionScope } from '@/navigation/SessionScope';
import { type AppServices, connectDeviceState, ServicesContext } from '@/services';
import { Session, SessionContext } from '@/session';
import { fontAssets } from '@/theme';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: AppServices }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [session, setSession] = useState<Session | null>(null);
  const isReady = session !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    connectDeviceState(services.connectivity);
    void Session.restore(services).then(setSession);
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider preload={false}>
          <StatusBar style="dark" />
          <ServicesContext value={services}>
            <SessionContext value={session}>
              <ToastProvider>
                <SessionScope>
                  <ErrorBoundary FallbackComponent={RecoveryScreen}>
                    <RootNavigator />
                  </ErrorBoundary>
                </SessionScope>
              </ToastProvider>
            </SessionContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
