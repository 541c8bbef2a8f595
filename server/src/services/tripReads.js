import QuickLRU from 'quick-lru';
import { TRIP_FORMAT } from '#core/route';
import { notAvailable } from '../errors.js';
import { countUploaded } from './mediaRows.js';
import { viewFromOutside } from './outsiders.js';
import { requireAccess } from './tripAccess.js';
import { findEdition } from './tripColumns.js';
import { refreshTrip, refreshTrips } from './tripRefresh.js';
import { findRecentChanges, openTrip } from './tripStore.js';

async function requireOpen(db, tripId) {
  const open = await openTrip(db, tripId);
  if (!open) throw notAvailable();
  return open;
}

/** What every answer to a member begins with. */
export const describeVersion = async (db, row) => ({
  access: 'member',
  format: TRIP_FORMAT,
  version: row.version,
  updatedAt: row.updated_at,
  uploadedCount: await countUploaded(db, row.id),
});

async function answerMember(db, latest, known) {
  const changes = await findRecentChanges(db, latest, known);
  if (changes) return JSON.stringify({ ...(await describeVersion(db, latest)), changes });
  const { row, trip } = await requireOpen(db, latest.id);
  return JSON.stringify({ ...(await describeVersion(db, row)), trip });
}

// Working out a route costs far more than sending it, and one link can bring many visitors.
const outsiderRoutes = new QuickLRU({ maxSize: 20 });

async function findOutsiderRoute(db, { id, version }) {
  if (outsiderRoutes.get(id)?.version !== version) {
    const { row, trip } = await requireOpen(db, id);
    outsiderRoutes.set(id, {
      version: row.version,
      text: JSON.stringify(viewFromOutside(trip).route),
    });
  }
  return outsiderRoutes.get(id);
}

/** An open page asks every few seconds, and is sent no route while it has the latest. */
async function answerOutsider(db, row, known) {
  const uploadedCount = await countUploaded(db, row.id, 'outsider');
  const { version, text } = known === row.version ? row : await findOutsiderRoute(db, row);
  const head = JSON.stringify({ access: 'outsider', version, uploadedCount });
  return text ? `${head.slice(0, -1)},"route":${text}}` : head;
}

/** As JSON text: for a member the trip or its changes since `known`, for others the route. */
export async function readTrip(context, tripId, user, known) {
  const { db } = context;
  let { access, row } = await requireAccess(db, tripId, user);
  if (row.edition !== (await findEdition())) {
    await refreshTrip(context, tripId);
    ({ access, row } = await requireAccess(db, tripId, user));
  }
  return (access === 'member' ? answerMember : answerOutsider)(db, row, known);
}

/** The summaries of the trips that a user owns or has joined, latest first. */
export async function listTrips(context, userId) {
  const joined = () =>
    context
      .db('trip_members')
      .join('trips', 'trips.id', 'trip_members.trip_id')
      .where({ user_id: userId, invite_state: 'accepted' });
  await refreshTrips(context, joined());
  const rows = await joined()
    .orderBy('updated_at', 'desc')
    .select('summary', 'version', 'updated_at');
  return rows.map(({ summary, version, updated_at: updatedAt }) => ({
    ...JSON.parse(summary),
    version,
    updatedAt,
  }));
}
