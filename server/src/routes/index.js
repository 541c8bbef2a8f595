import { authRoutes } from './auth.js';
import { meRoutes } from './me.js';

/** Each takes the context and returns a router, which is mounted under /api. */
export const API_ROUTES = [
  // One to a line.
  authRoutes,
  meRoutes,
];
