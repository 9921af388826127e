import type { Schemas } from '@/api';

import { createPlanState, PLAN_OFFERS } from '../fixtures/plans';
import { createResponse, HttpError, type Routes, type ServerRequest } from '../routing';

export const planRoutes: Routes = {
  'GET /plans': () => createResponse(Object.values(PLAN_OFFERS)),

  'POST /subscriptions/verify': ({
    account: { profile },
    body,
  }: ServerRequest<Schemas['ReceiptRequest']>) => {
    const [, , productId = ''] = body.receipt.split('_');
    const offer = Object.values(PLAN_OFFERS).find((item) => item.productId === productId);
    if (!offer) throw new HttpError(400, 'invalid_receipt');
    if (profile.planState.plan !== offer.plan) profile.planState = createPlanState(offer.plan);
    profile.subscription = {
      store: body.store,
      productId,
      status: 'active',
      expiresAt: profile.planState.planExpiresAt ?? '',
      willRenew: true,
    };
    return createResponse(profile);
  },
};
