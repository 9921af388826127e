import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type ApiClient, ignoreNotFound, type Schemas } from '@/api';
import { getLanguage } from '@/i18n';
import { useServices, type WebAuthnJson } from '@/services';
import { useApi, useSession } from '@/session';

export type Passkey = Schemas['Passkey'];

const PASSKEYS_QUERY_KEY = ['passkeys'];

async function fetchOptions(api: ApiClient, ceremony: 'register' | 'login'): Promise<WebAuthnJson> {
  const response = await api.post<Schemas['PasskeyOptions']>(`/auth/passkey/${ceremony}/options`);
  return response.data.publicKey;
}

export function useIsPasskeySupported(): boolean {
  const { passkeys } = useServices();
  const { data } = useQuery({
    queryKey: ['isPasskeySupported'],
    queryFn: () => passkeys.isSupported(),
    staleTime: Infinity,
  });
  return data ?? false;
}

export function usePasskeys(): UseQueryResult<Passkey[]> {
  const api = useApi();
  return useQuery({
    queryKey: PASSKEYS_QUERY_KEY,
    queryFn: async () => (await api.get<Passkey[]>('/me/passkeys')).data,
  });
}

/** Resolves to null when the user cancels. */
export function useAddPasskey(onAdded: () => void): UseMutationResult<Passkey | null, Error, void> {
  const api = useApi();
  const { passkeys } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      const credential = await passkeys.createCredential(await fetchOptions(api, 'register'));
      if (!credential) return null;
      const body: Schemas['PasskeyRegistrationRequest'] = { credential, name: passkeys.deviceName };
      return (await api.post<Passkey>('/auth/passkey/register', body)).data;
    },
    onSuccess: (passkey) => passkey && onAdded(),
    // Also after an error: the server may have stored the passkey although its response was lost.
    onSettled: () => queryClient.invalidateQueries({ queryKey: PASSKEYS_QUERY_KEY }),
  });
}

export function useRemovePasskey(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(id) {
      await api.delete(`/me/passkeys/${id}`).catch(ignoreNotFound);
      queryClient.setQueryData<Passkey[]>(PASSKEYS_QUERY_KEY, (passkeys) =>
        passkeys?.filter((passkey) => passkey.id !== id),
      );
    },
  });
}

export function usePasskeySignIn(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const session = useSession();
  const { passkeys } = useServices();
  return useMutation({
    async mutationFn() {
      const credential = await passkeys.getCredential(await fetchOptions(api, 'login'));
      if (!credential) return;
      const body: Schemas['PasskeyLoginRequest'] = { credential, language: getLanguage() };
      const response = await api.post<Schemas['Session']>('/auth/passkey/login', body);
      await session.signIn(response.data, 'passkey');
    },
  });
}
