import { HOUR_MS } from '../time/index.js';

// Allows for rounding errors, so that a distance exactly on a limit counts as inside it.
export const TOLERANCE_KM = 1e-5;

export const STOP_RADIUS_KM = 2;
export const STOP_GAP_MS = 6 * HOUR_MS;
export const NEAREST_STOP_MS = 3 * HOUR_MS;
/** Photos taken further than this from a stay are of another visit to its place. */
export const SAME_VISIT_MS = 24 * HOUR_MS;
/** A photo this far from every stop is taken for one whose camera's clock was reset. */
export const RESET_CLOCK_MS = 183 * 24 * HOUR_MS;
export const LANDMARK_CONFIDENCE = 0.8;
export const TOP_SPEED_KMH = 1200;
export const FLIGHT_ALTITUDE_M = 9000;
export const WALK_BELOW_KM = 2;
export const FLY_ABOVE_KM = 400;
export const SAME_PLACE_KM = 0.5;

/** As many as a strip or a video shows of one stop. */
export const MAX_BEST_PHOTOS = 5;
export const MAX_TRIP_ITEMS = 20_000;
export const MAX_BATCH_EDITS = 500;
export const MAX_NAME_LENGTH = 80;
export const MAX_FILE_NAME_LENGTH = 255;
/** A name of only zero-width characters would look blank. */
export const SHOWS_SOMETHING = /[\p{L}\p{N}\p{P}\p{S}]/u;
/** A clock can be out by any amount, so this only spans the years in which a time is believed. */
export const MAX_SHIFT_MINUTES = 210 * 366 * 24 * 60;

export const MODES = ['plane', 'train', 'car', 'bus', 'boat', 'bike', 'walking'];

/** The landmass of a position that has no coast within reach. */
export const OPEN_SEA = 'sea';
/** Land that belongs to two landmasses, as Egypt does, has both names with this between them. */
export const LANDMASS_JOINER = '+';
