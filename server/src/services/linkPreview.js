// What chat apps and social sites show of a trip's link. They ask without an account.
import escape from 'lodash/escape.js';
import { readSummary } from './outsiders.js';
import { accessColumns } from './tripAccess.js';
import { refreshTrips } from './tripRefresh.js';

const formatCount = (count, one, many) =>
  `${count.toLocaleString('en-US')} ${count === 1 ? one : many}`;

const listFigures = ({ distanceKm, stopCount, countryCount, dayCount }) => [
  formatCount(distanceKm, 'km', 'km'),
  formatCount(stopCount, 'stop', 'stops'),
  formatCount(countryCount, 'country', 'countries'),
  formatCount(dayCount, 'day', 'days'),
];

/** The cover if it has been uploaded, and else any other picture that a visitor may see. */
const findPicture = (db, { id, cover }) =>
  db('media')
    .where({ trip_id: id, state: 'uploaded', audience: 'outsiders' })
    .orderByRaw('item_id = ? desc, item_id', [cover?.id ?? ''])
    .first('item_id');

/** A trip's Open Graph tags as HTML, or null unless anyone may see the trip. */
export async function writePreviewTags(context, tripId, origin) {
  const { db } = context;
  const selectPublic = () => db('trips').where({ 'trips.id': tripId, visibility: 'public' });
  await refreshTrips(context, selectPublic());
  const row = await selectPublic()
    .join('users', 'users.id', 'trips.owner_id')
    .first('outsider_summary', 'display_name', accessColumns(db, null));
  const trip = row && readSummary(row);
  if (!trip) return null;

  const picture = await findPicture(db, trip);
  const properties = {
    type: 'website',
    site_name: 'Trip Route',
    title: trip.title,
    description: [row.display_name, ...listFigures(trip)].filter(Boolean).join(' · '),
    url: `${origin}/trips/${tripId}`,
    ...(picture && { image: `${origin}/api/trips/${tripId}/media/${picture.item_id}` }),
  };
  return Object.entries(properties)
    .map(([name, content]) => `<meta property="og:${name}" content="${escape(content)}" />`)
    .join('');
}
