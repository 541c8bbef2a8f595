import mapKeys from 'lodash/mapKeys.js';
import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { admit, assetKey } from '../route/edits/admission.js';
import { tidy } from '../route/edits/tidying.js';
import { cameraKey, TABLES } from '../route/trip.js';

// Leaves room for a number within the limit on a camera's name.
const NAME_KEPT = 90;

/**
 * A camera has one shift in a trip. Where its clock was out by another amount on the `other` trip,
 * it gets a second name there: "Leica (2)".
 */
function tellClocksApart(trip, other) {
  const [ours, theirs] = [trip, other].map(({ items }) => Object.values(items));
  const inUse = new Set(ours.map(cameraKey));
  const taken = new Set([...inUse, ...theirs.map(cameraKey)]);
  const names = new Map();
  const clockShifts = pickBy(trip.clockShifts, (_, key) => inUse.has(key));
  for (const { addedBy, camera } of uniqBy(theirs, cameraKey)) {
    const key = cameraKey({ addedBy, camera });
    const clock = { addedBy, camera };
    if (inUse.has(key) && trip.clockShifts[key] !== other.clockShifts[key]) {
      for (let count = 2; taken.has(cameraKey(clock)); count += 1) {
        clock.camera = `${camera?.slice(0, NAME_KEPT) ?? 'Unknown camera'} (${count})`;
      }
      taken.add(cameraKey(clock));
      names.set(key, clock.camera);
    }
    if (other.clockShifts[key]) clockShifts[cameraKey(clock)] = other.clockShifts[key];
  }
  const rename = (item) =>
    names.has(cameraKey(item)) ? { ...item, camera: names.get(cameraKey(item)) } : item;
  return { items: theirs.map(rename), clockShifts };
}

/** A photo that is in both trips stays once, so what was decided of it passes to the id it keeps. */
function passToTwins(trip, other) {
  const twins = new Map(Object.values(trip.items).map((item) => [assetKey(item), item.id]));
  const toTwin = (id) => (other.items[id] && twins.get(assetKey(other.items[id]))) ?? id;
  const { coverItemId } = other.details;
  return {
    ...mapValues(TABLES, ({ byItem }, table) =>
      byItem ? mapKeys(other[table], (_, id) => toTwin(id)) : other[table],
    ),
    keptStops: mapValues(other.keptStops, (kept) =>
      kept.photoOrder ? { ...kept, photoOrder: kept.photoOrder.map(toTwin) } : kept,
    ),
    details: { ...other.details, ...(coverItemId && { coverItemId: toTwin(coverItemId) }) },
  };
}

/**
 * A trip with all the photos and decisions of another. Where both decided one thing, such as the
 * title, its own decision wins. It is private, since the two may have had different viewers and a
 * photo in one's tray may now find a stop. It is live if either was, and else a draft.
 * @param {Trip} trip
 * @param {Trip} other
 */
export function joinTrips(trip, other) {
  const theirs = passToTwins(trip, other);
  const { items, clockShifts } = tellClocksApart(trip, other);
  const joined = {
    ...trip,
    ...mapValues(TABLES, (_, table) => ({ ...theirs[table], ...trip[table] })),
    items: admit(trip, items).items,
    clockShifts,
    status: [trip.status, other.status].includes('live') ? 'live' : 'draft',
    visibility: 'private',
    undoLog: [],
  };
  joined.movedItems = pickBy(joined.movedItems, (_, id) => !joined.items[id]);
  return tidy(trip, joined);
}
