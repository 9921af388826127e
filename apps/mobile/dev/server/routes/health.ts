import { NO_CONTENT, type Routes } from '../routing';

export const healthRoutes: Routes = {
  'GET /health/live': () => NO_CONTENT,
  'GET /health/ready': () => NO_CONTENT,
};
