import { authRoutes } from './auth.js';
import { avatarRoutes } from './avatars.js';
import { followRoutes } from './follows.js';
import { landmarkRoutes } from './landmarks.js';
import { meRoutes } from './me.js';
import { musicRoutes } from './music.js';
import { mediaRoutes } from './media.js';
import { pathRoutes } from './paths.js';
import { peopleRoutes } from './people.js';
import { placeRoutes } from './places.js';
import { providerRoutes } from './provider.js';
import { reshapingRoutes } from './reshaping.js';
import { restoringRoutes } from './restoring.js';
import { sharingRoutes } from './sharing.js';
import { tripRoutes } from './trips.js';

/** Each takes the context and returns a router, which is mounted under /api. */
export const API_ROUTES = [
  authRoutes,
  providerRoutes,
  meRoutes,
  musicRoutes,
  avatarRoutes,
  restoringRoutes,
  tripRoutes,
  pathRoutes,
  reshapingRoutes,
  mediaRoutes,
  sharingRoutes,
  peopleRoutes,
  followRoutes,
  placeRoutes,
  landmarkRoutes,
];
