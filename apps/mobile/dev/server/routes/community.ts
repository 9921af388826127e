import type { Routes } from '../routing';

export const communityRoutes: Routes = {};
