import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';

/** Goes up, with a step in `upgrades.js`, in any release that changes a table or an edit. */
export const TRIP_FORMAT = 2;

/**
 * A trip's tables. Each holds facts from the files, the members' decisions, or answers that the
 * server looked up. A row `byItem` has an item's id as its key, and leaves the trip with that item.
 * No row is null or undefined.
 */
export const TABLES = {
  items: { kind: 'fact', byItem: true },
  // item id → the trip that it was split off into, so that devices go on uploading it there
  movedItems: { kind: 'fact' },

  // title, coverItemId
  details: { kind: 'decision' },
  // boolean
  favorites: { kind: 'decision', byItem: true },
  // { stopId, placement, pin }: the kept stop that the item stays in
  holds: { kind: 'decision', byItem: true },
  // stop id → { lat, lon, timeZone, orderAt, name, photoOrder, ignoresTime, editId }
  keptStops: { kind: 'decision' },
  // `${stop id}>${stop id}` → mode
  legModes: { kind: 'decision' },
  // camera key → minutes
  clockShifts: { kind: 'decision' },
  // the kinds of suggestion that were turned down, for the item or for its stop
  declined: { kind: 'decision', byItem: true },
  // hash of an asset → true: photos that were taken out, which the picker then leaves unticked
  removedAssets: { kind: 'decision' },
  // true: the item is a shot of its own, whatever it resembles
  unstacked: { kind: 'decision', byItem: true },

  // network and the two ends of a leg → encoded polyline, or '' where no path is believable
  paths: { kind: 'answer' },
  // { name, lat, lon, timeZone, confidence }
  landmarks: { kind: 'answer', byItem: true },
  // { fingerprint, quality } of the uploaded picture
  looks: { kind: 'answer', byItem: true },
  // rounded position of a stop → its `Place`
  places: { kind: 'answer' },
};

export const ITEM_TABLES = Object.keys(pickBy(TABLES, 'byItem'));

export const createTables = () => mapValues(TABLES, () => ({}));

/**
 * A trip as it is stored. Stops, legs and figures never are; `buildRoute` derives them.
 * @param {{ id: string, ownerId: string, status?: 'draft' | 'live' }} fields
 */
export function createTrip({ id, ownerId, status = 'draft' }) {
  const fields = { format: TRIP_FORMAT, id, ownerId, status, visibility: 'private' };
  return { ...fields, ...createTables(), undoLog: [] };
}

export const isFavorite = (trip, item) => trip.favorites[item.id] ?? item.isFavorite;

/** Two members may own the same model of camera, and their clocks differ. */
export const cameraKey = ({ addedBy, camera }) => `${addedBy}/${camera ?? ''}`;

export const legKey = (fromStopId, toStopId) => `${fromStopId}>${toStopId}`;
export const legEnds = (key) => key.split('>');

export const placeKey = ({ lat, lon }) => `${lat.toFixed(3)},${lon.toFixed(3)}`;
