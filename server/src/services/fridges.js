import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { drawMagnetArt } from './landShapes.js';
import { readSummary, SUMMARY_COLUMNS } from './outsiders.js';
import { accessColumns } from './tripAccess.js';

export const toMagnet = (row) => ({
  id: row.id,
  type: row.type,
  placeKey: row.place_key,
  name: row.name,
  country: row.country,
  earnedAt: row.earned_at,
  ...drawMagnetArt({ type: row.type, countryCode: row.country_code, lat: row.lat, lon: row.lon }),
});

/** Each row with its `trip`, which is null unless the viewer may see it. */
async function withTrips(db, query, viewer) {
  const rows = await query.select(...SUMMARY_COLUMNS, accessColumns(db, viewer));
  const toLink = (summary) => summary && { id: summary.id, title: summary.title };
  return rows.map((row) => ({ ...row, trip: toLink(readSummary(row)) }));
}

const selectMagnets = (db, userId) => db('magnets').where('magnets.user_id', userId);

function listOwn(db, user) {
  const query = selectMagnets(db, user.id).leftJoin('trips', 'trips.id', 'magnets.trip_id');
  return withTrips(db, query.select('magnets.*'), user);
}

/** To others a magnet is that of the first trip that they may see, and tells nothing of a hidden one. */
async function listShown(db, userId, viewer) {
  const earnedAt = `case when links.trip_id = magnets.trip_id
    then magnets.earned_at else links.earned_at end as earned_at`;
  const query = selectMagnets(db, userId)
    .join(
      { links: 'magnet_trips' },
      { 'links.user_id': 'magnets.user_id', 'links.place_key': 'magnets.place_key' },
    )
    .join('trips', 'trips.id', 'links.trip_id')
    .select('magnets.id', 'magnets.place_key', 'type', 'name', 'country', 'country_code')
    .select('links.lat', 'links.lon', db.raw(earnedAt));
  const seen = (await withTrips(db, query, viewer)).filter((row) => row.trip);
  return uniqBy(orderBy(seen, 'earned_at'), 'id');
}

/** The rows of a user's magnets that a viewer may see, newest first, each with its `trip` or null. */
export async function visibleMagnets(db, userId, viewer) {
  const rows = await (userId === viewer?.id ? listOwn(db, viewer) : listShown(db, userId, viewer));
  return orderBy(rows, ['earned_at', 'type', 'name'], ['desc', 'asc', 'asc']);
}
