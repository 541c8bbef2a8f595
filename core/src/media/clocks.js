import { HOUR_MS, MINUTE_MS } from '../time/index.js';

const ZONE_STEP_MS = 15 * MINUTE_MS;
const WIDEST_ZONE_MS = 14 * HOUR_MS;

/** How far a wall clock is from an instant, in the time zone that brings them closest. */
export function driftBetween(wallClock, instant) {
  const apart = Math.abs(wallClock - instant);
  const zone = Math.min(Math.round(apart / ZONE_STEP_MS) * ZONE_STEP_MS, WIDEST_ZONE_MS);
  return Math.abs(apart - zone);
}
