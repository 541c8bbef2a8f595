// Brings a trip that an earlier release stored up to date. The device and the server both do so.
import { createTables, TABLES, TRIP_FORMAT } from './trip.js';

/** A trip that a later release stored, which this one would damage by changing it. */
export class NewerFormat extends Error {
  constructor(format) {
    super(`The trip has format ${format}, and this version reads up to ${TRIP_FORMAT}.`);
    this.name = 'NewerFormat';
  }
}

/** Each step takes a trip of its format to the next. A new table needs none: it starts empty. */
const STEPS = {
  1: (trip) => trip,
};

/**
 * The trip in today's format: the very same object if it has that already.
 * @param {object} stored A trip of any format. A later one than today's throws `NewerFormat`.
 */
export function upgradeTrip(stored) {
  if (stored.format > TRIP_FORMAT) throw new NewerFormat(stored.format);
  let trip = stored;
  while (trip.format < TRIP_FORMAT) trip = { ...STEPS[trip.format](trip), format: trip.format + 1 };
  return Object.keys(TABLES).every((table) => trip[table]) ? trip : { ...createTables(), ...trip };
}
