import type { Routes } from '../routing';

export const advisorRoutes: Routes = {};
