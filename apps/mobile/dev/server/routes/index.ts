import type { Routes } from '../routing';
import { accountRoutes } from './account';
import { advisorRoutes } from './advisor';
import { authRoutes } from './auth';
import { catalogRoutes } from './catalog';
import { communityRoutes } from './community';
import { healthRoutes } from './health';
import { mediaRoutes } from './media';
import { passkeyRoutes } from './passkeys';
import { planRoutes } from './plans';
import { scanRoutes } from './scans';

export const ROUTES: Routes = {
  ...accountRoutes,
  ...advisorRoutes,
  ...authRoutes,
  ...catalogRoutes,
  ...communityRoutes,
  ...healthRoutes,
  ...mediaRoutes,
  ...passkeyRoutes,
  ...planRoutes,
  ...scanRoutes,
};
