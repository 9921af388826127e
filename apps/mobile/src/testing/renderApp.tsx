import { CommonActions } from '@react-navigation/native';
import { focusManager, notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/App';
import type { Language } from '@/i18n';
import { navigationRef } from '@/navigation/rootStack';
import type { RootStackParamList } from '@/navigation/types';
import type { AppServices } from '@/services';
import { Session } from '@/session';

import { TestDevice } from './TestDevice';

interface RenderOptions {
  language?: Language;
  /** False starts from a fresh install, at Onboarding. */
  isSignedIn?: boolean;
  /** Runs before the sign-in and the first launch. */
  prepare?: (device: TestDevice) => unknown;
  services?: Partial<AppServices>;
}

const restoreSpy = jest.spyOn(Session, 'restore');

/** The whole app with its real navigation and storage code, on a fake phone and server. */
export class TestApp extends TestDevice {
  session!: Session;

  constructor(private readonly serviceOverrides: Partial<AppServices> = {}) {
    super();
  }

  /** The name of the visible screen. */
  get routeName(): string | undefined {
    return navigationRef.getCurrentRoute()?.name;
  }

  get routeParams(): object | undefined {
    return navigationRef.getCurrentRoute()?.params;
  }

  async launch(): Promise<void> {
    await render(<App services={{ ...this.services, ...this.serviceOverrides }} />);
    await waitFor(() => expect(navigationRef.isReady()).toBe(true));
    this.session = await restoreSpy.mock.results.at(-1)?.value;
    await this.waitUntilIdle();
  }

  async kill(): Promise<void> {
    await screen.unmount();
    this.session.state.connection.close();
  }

  async restart(): Promise<void> {
    await this.kill();
    await this.launch();
  }

  navigate<Name extends keyof RootStackParamList>(name: Name, params?: RootStackParamList[Name]) {
    return this.runAction(() =>
      navigationRef.dispatch(CommonActions.navigate(name, params, { pop: true })),
    );
  }

  /** Android's back button. */
  goBack(): Promise<void> {
    return this.runAction(() => navigationRef.canGoBack() && navigationRef.goBack());
  }

  override setOnline(isOnline: boolean): Promise<void> {
    return this.runAction(() => super.setOnline(isOnline));
  }

  setForeground(isForeground: boolean): Promise<void> {
    return this.runAction(() => focusManager.setFocused(isForeground));
  }

  /** Runs a change from outside React, such as a call on `session`, and lets the app react. */
  async runAction(action: () => unknown): Promise<void> {
    await act(async () => void (await action()));
    await this.waitUntilIdle();
  }

  /** Lets pending promises and renders finish. The fakes need no real time. */
  async waitUntilIdle(): Promise<void> {
    for (let round = 0; round < IDLE_ROUND_COUNT; round++) {
      await act(() => new Promise<void>((resolve) => nextTask(resolve)));
    }
  }
}

const IDLE_ROUND_COUNT = 4;
const { setImmediate: nextTask } = jest.requireActual<typeof import('node:timers')>('node:timers');

// Notifications arrive inside `act`, and the cache's timers do not keep Jest alive.
notifyManager.setScheduler(queueMicrotask);
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

afterEach(() => focusManager.setFocused(undefined));

export async function renderApp(options: RenderOptions = {}): Promise<TestApp> {
  const { language = 'en', isSignedIn = true, prepare, services } = options;
  const app = new TestApp(services);
  await prepare?.(app);
  if (isSignedIn) {
    app.account.profile.language = language;
    (await app.signIn()).setLanguage(language);
  }
  await app.launch();
  return app;
}
