import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Schemas } from '@/api';
import { useLanguage } from '@/i18n';
import { useApi, useSession } from '@/session';

export function useRequestCode(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const language = useLanguage();
  return useMutation({
    mutationFn: (email: string) =>
      api.post('/auth/code/request', { email, language } satisfies Schemas['CodeRequest']),
  });
}

export function useVerifyCode(email: string): UseMutationResult<void, Error, string> {
  const api = useApi();
  const session = useSession();
  const language = useLanguage();
  return useMutation({
    async mutationFn(code: string) {
      const body: Schemas['CodeVerificationRequest'] = { email, code, language };
      const response = await api.post<Schemas['Session']>('/auth/code/verify', body);
      await session.signIn(response.data, 'code');
    },
  });
}
