const TRIP_FORMAT = 1;

/**
 * An empty trip.
 * @param {{ id: string, ownerId: string, status?: 'draft' | 'live' }} fields
 * @returns {Trip}
 */
export function createTrip({ id, ownerId, status = 'draft' }) {
  return {
    format: TRIP_FORMAT,
    id,
    ownerId,
    status,
    visibility: 'private',

    items: {},

    details: {}, // title, coverItemId
    favorites: {}, // item id → boolean
    holds: {}, // item id → { stopId, placement, pin }: the kept stop that the item stays in
    keptStops: {}, // stop id → { lat, lon, timeZone, orderAt, name, photoOrder, ignoresTime }
    legModes: {}, // `${stop id}>${stop id}` → mode
    clockShifts: {}, // camera key → minutes
    undoLog: [],

    landmarks: {}, // item id → { name, lat, lon, timeZone, confidence }
    places: {}, // rounded position → { name, city, cityId, country, countryCode, landmass }
  };
}

/** Two members may own the same model of camera, and their clocks differ. */
export const cameraKey = ({ addedBy, camera }) => `${addedBy}/${camera ?? ''}`;

export const legKey = (fromStopId, toStopId) => `${fromStopId}>${toStopId}`;
export const legEnds = (key) => key.split('>');

export const placeKey = ({ lat, lon }) => `${lat.toFixed(3)},${lon.toFixed(3)}`;
