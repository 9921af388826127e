import { PLAN_OFFERS } from '../fixtures/plans';
import { createResponse, type Routes } from '../routing';

export const planRoutes: Routes = {
  'GET /plans': () => createResponse(Object.values(PLAN_OFFERS)),
};
