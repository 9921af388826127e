import { randomUUID } from 'expo-crypto';

import type { Schemas } from '@/api';

import { createResponse, HttpError, NO_CONTENT, type Routes, type ServerRequest } from '../routing';

const CHALLENGE = 'aW4tbWVtb3J5LWNoYWxsZW5nZQ';

/** A credential's id serves as the passkey's id, and no signature is checked. */
export const passkeyRoutes: Routes = {
  'POST /auth/passkey/register/options': ({ account: { profile } }) =>
    createResponse<Schemas['PasskeyOptions']>({
      publicKey: {
        challenge: CHALLENGE,
        rp: { name: 'Mizizi' },
        user: { id: randomUUID(), name: profile.email, displayName: profile.email },
        pubKeyCredParams: [{ type: 'public-key', alg: -7 }],
        authenticatorSelection: { residentKey: 'required' },
      },
    }),

  'POST /auth/passkey/register': ({
    account,
    body,
  }: ServerRequest<Schemas['PasskeyRegistrationRequest']>) => {
    const passkey = {
      id: String(body.credential.id),
      name: body.name ?? '',
      createdAt: new Date().toISOString(),
      lastUsedAt: null,
    };
    account.passkeys.unshift(passkey);
    return createResponse(passkey, 201);
  },

  'POST /auth/passkey/login/options': () =>
    createResponse<Schemas['PasskeyOptions']>({ publicKey: { challenge: CHALLENGE } }),

  'POST /auth/passkey/login': ({ state, body }: ServerRequest<Schemas['PasskeyLoginRequest']>) => {
    const owner = [...state.accountsByEmail.values()].find(({ passkeys }) =>
      passkeys.some(({ id }) => id === body.credential.id),
    );
    if (!owner) throw new HttpError(400, 'invalid_passkey');
    return createResponse(state.createSession(owner.profile.email));
  },

  'GET /me/passkeys': ({ account }) => createResponse(account.passkeys),

  'DELETE /me/passkeys/{id}': ({ account, pathParams }) => {
    account.passkeys = account.passkeys.filter(({ id }) => id !== pathParams.id);
    return NO_CONTENT;
  },
};
