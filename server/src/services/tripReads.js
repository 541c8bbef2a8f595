import QuickLRU from 'quick-lru';
import { TRIP_FORMAT } from '#core/route';
import { countUploaded } from './mediaRows.js';
import { viewFromOutside } from './outsiders.js';
import { requireAccess } from './tripAccess.js';
import { findEdition } from './tripColumns.js';
import { refreshTrip, refreshTrips } from './tripRefresh.js';
import { findRecentChanges, openTrip } from './tripStore.js';
import { inTripThread } from './tripThreads.js';

/** Bytes pass between threads many times sooner than objects do. */
export const encodeJson = (value) => new TextEncoder().encode(JSON.stringify(value));

/** What every answer to a member begins with. */
export const describeVersion = async (db, row) => ({
  access: 'member',
  format: TRIP_FORMAT,
  version: row.version,
  updatedAt: row.updated_at,
  uploadedCount: await countUploaded(db, row.id),
});

async function encodeWhole({ db }, tripId) {
  const { row, trip } = await openTrip(db, tripId);
  return encodeJson({ ...(await describeVersion(db, row)), trip });
}

const readWhole = inTripThread(import.meta.url, encodeWhole);

async function answerMember(context, row, known) {
  const changes = await findRecentChanges(context.db, row, known);
  if (!changes) return readWhole(context, row.id);
  return encodeJson({ ...(await describeVersion(context.db, row)), changes });
}

async function encodeOutsiderRoute({ db }, tripId) {
  const { row, trip } = await openTrip(db, tripId);
  return { version: row.version, route: encodeJson(viewFromOutside(trip).route) };
}

const readOutsiderRoute = inTripThread(import.meta.url, encodeOutsiderRoute);

// Working out a route costs far more than sending it, and one link can bring many visitors.
const outsiderRoutes = new QuickLRU({ maxSize: 20 });

async function findOutsiderRoute(context, { id, version }) {
  if (outsiderRoutes.get(id)?.version !== version) {
    outsiderRoutes.set(id, await readOutsiderRoute(context, id));
  }
  return outsiderRoutes.get(id);
}

/** An open page asks every few seconds, and is sent no route while it has the latest. */
async function answerOutsider(context, row, known) {
  const uploadedCount = await countUploaded(context.db, row.id, 'outsider');
  const { version, route } = known === row.version ? row : await findOutsiderRoute(context, row);
  const head = encodeJson({ access: 'outsider', version, uploadedCount });
  if (!route) return head;
  return Buffer.concat([head.subarray(0, -1), Buffer.from(',"route":'), route, Buffer.from('}')]);
}

/** As the bytes of JSON: for a member the trip or its changes since `known`, for others the route. */
export async function readTrip(context, tripId, user, known) {
  const { db } = context;
  let { access, row } = await requireAccess(db, tripId, user);
  if (row.edition !== (await findEdition())) {
    await refreshTrip(context, tripId);
    ({ access, row } = await requireAccess(db, tripId, user));
  }
  return (access === 'member' ? answerMember : answerOutsider)(context, row, known);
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
