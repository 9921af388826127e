import type { Schemas } from '@/api';

import { createResponse, NO_CONTENT, type Routes, type ServerRequest } from '../routing';

export const accountRoutes: Routes = {
  'GET /me': ({ account }) => createResponse(account.profile),

  'PATCH /me': ({ account, body }: ServerRequest<Schemas['PatchedProfileUpdateRequest']>) =>
    createResponse(Object.assign(account.profile, body)),

  'DELETE /me': ({ state, account }) => {
    state.deleteAccount(account);
    return NO_CONTENT;
  },
};
