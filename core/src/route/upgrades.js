// Brings a trip that an earlier release stored up to date. The device and the server both do so.
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import { instantAt, MINUTE_MS } from '../time/index.js';
import { ownInstant } from './instants.js';
import { cameraKey, createTables, TABLES, TRIP_FORMAT } from './trip.js';

/** A trip that a later release stored, which this one would damage by changing it. */
export class NewerFormat extends Error {
  constructor(format) {
    super(`The trip has format ${format}, and this version reads up to ${TRIP_FORMAT}.`);
    this.name = 'NewerFormat';
  }
}

/** Format 1 listed the keeping of stops among a step's changes. See `edits/steps.js`. */
function separateKeeping(step, at, log) {
  const kept = { stops: [], itemIds: [] };
  // In these two, the holds are the very decision that Undo takes back.
  const isDecidedByHolds = ['mergeStops', 'splitStop'].includes(step.type);
  function separate(table, row) {
    const [key, before, after] = row;
    if (before !== null) return [row];
    if (table === 'keptStops' && key !== step.editId) {
      const place = pick(after, 'lat', 'lon', 'timeZone', 'orderAt');
      kept.stops.push([key, null, place]);
      return [[key, place, after]];
    }
    if (table !== 'holds' || isDecidedByHolds || after.placement === 'manual') return [row];
    kept.itemIds.push(key);
    return [];
  }
  const changes = step.changes.map(([table, rows]) => [
    table,
    rows.flatMap((row) => separate(table, row)),
  ]);
  const mayBeBuiltOn = log.slice(at).some(({ by }) => by !== step.by);
  return { ...step, changes, kept: mayBeBuiltOn ? { stops: [], itemIds: [] } : kept };
}

/**
 * In format 1 a located photo was always in the zone of its position, so users shifted a camera that
 * was left on home time. Its GPS time now does that, and the shift must not do it again.
 */
function discountShifts({ items, clockShifts }) {
  const located = Object.values(items).filter(
    (item) =>
      item.lat !== null &&
      item.utc !== null &&
      item.wallClock !== null &&
      item.offsetMinutes === null,
  );
  const cameras = groupBy(located, cameraKey);
  return pickBy(
    mapValues(clockShifts, (minutes, key) => {
      const gained = (cameras[key] ?? []).map(
        (item) =>
          ownInstant({ ...item, item, position: item }) -
          instantAt(item.wallClock, item.timeZone, item.utc),
      );
      return minutes - (gained.find(Boolean) ?? 0) / MINUTE_MS;
    }),
  );
}

/** Each step takes a trip of its format to the next. A new table needs none: it starts empty. */
const STEPS = {
  1: (trip) => ({
    ...trip,
    undoLog: trip.undoLog.map(separateKeeping),
    clockShifts: discountShifts(trip),
  }),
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
