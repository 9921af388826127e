import type { QueryClient } from '@tanstack/react-query';

import {
  type ApiClient,
  type ApiError,
  createApiClient,
  createQueryClient,
  isConnectionError,
  type Schemas,
} from '@/api';
import type { Language } from '@/i18n';
import type { AppServices } from '@/services';

/** The API client and response cache of one sign-in, or of the signed-out state. */
export interface Connection {
  token: string | null;
  api: ApiClient;
  queryClient: QueryClient;
  close(): void;
}

interface ConnectionCallbacks {
  /** Returns the app's language when the server's profile has another. */
  getUnsentLanguage(): Language | null;
  onLanguageSent(language: Language): void;
  onPlanState(planState: Schemas['PlanState']): void;
  onExpired(): void;
  onAccountDeleted(): void;
}

export function createAnonymousConnection(services: AppServices): Connection {
  const queryClient = createQueryClient();
  const api = createApiClient(services);
  return { token: null, api, queryClient, close: () => queryClient.clear() };
}

export function createConnection(
  services: AppServices,
  token: string,
  callbacks: ConnectionCallbacks,
): Connection {
  const abortController = new AbortController();
  const clientOptions = {
    token,
    signal: abortController.signal,
    onError(error: ApiError) {
      if (error.isAccountDeleted) callbacks.onAccountDeleted();
      else if (error.code === 'not_authenticated') callbacks.onExpired();
      if (error.planState) callbacks.onPlanState(error.planState);
    },
  };
  const languageApi = createApiClient(services, clientOptions);
  let languageRequest: Promise<void> | null = null;

  async function sendLanguage(): Promise<void> {
    try {
      let language: Language | null;
      while ((language = callbacks.getUnsentLanguage())) {
        await languageApi.patch('/me', { language });
        callbacks.onLanguageSent(language);
      }
    } catch (error) {
      // A refused update must not block the request that follows, which may be an emergency.
      if (isConnectionError(error)) throw error;
    }
  }

  const api = createApiClient(services, clientOptions);
  api.interceptors.request.use(async (config) => {
    languageRequest ??= sendLanguage().finally(() => (languageRequest = null));
    await languageRequest;
    return config;
  });

  const queryClient = createQueryClient();
  return {
    token,
    api,
    queryClient,
    close() {
      abortController.abort();
      queryClient.clear();
    },
  };
}
