import QuickLRU from 'quick-lru';
import { routeOf } from '#core/route';
import { outsiderRouteOf } from '#core/sharing';
import { notAvailable } from '../errors.js';
import { countUploaded } from './mediaRows.js';
import { changesSince } from './recentChanges.js';
import { requireAccess } from './tripAccess.js';

async function rowOf(db, tripId, column) {
  const row = await db('trips').where({ id: tripId }).first('version', 'updated_at', column);
  if (!row) throw notAvailable();
  return row;
}

async function memberAnswer(db, tripId, known) {
  const uploadedCount = await countUploaded(db, tripId);
  const headOf = ({ version, updated_at: updatedAt }) => ({
    ...{ access: 'member', version, updatedAt, uploadedCount },
  });
  const recent = known && (await rowOf(db, tripId, 'recent_changes'));
  const changes = recent && changesSince(known, recent);
  if (changes) return JSON.stringify({ ...headOf(recent), changes });

  // The document is JSON already, and goes out without being parsed.
  const row = await rowOf(db, tripId, 'document');
  return `${JSON.stringify(headOf(row)).slice(0, -1)},"trip":${row.document}}`;
}

// Working out a route costs far more than sending it, and one link can bring many visitors.
const outsiderAnswers = new QuickLRU({ maxSize: 20 });

async function outsiderAnswer(db, { id, version }) {
  const known = outsiderAnswers.get(id);
  if (known?.version === version) return known.text;
  const row = await rowOf(db, id, 'document');
  const route = outsiderRouteOf(routeOf(JSON.parse(row.document)));
  const text = JSON.stringify({ access: 'outsider', route });
  outsiderAnswers.set(id, { version: row.version, text });
  return text;
}

/** As JSON text: for a member the trip or its changes since `known`, for others the route. */
export async function readTrip(db, tripId, user, known) {
  const { access, row } = await requireAccess(db, tripId, user);
  return access === 'member' ? memberAnswer(db, tripId, known) : outsiderAnswer(db, row);
}

/** The summaries of the trips that a user owns or has joined, latest first. */
export async function listTripsOf(db, userId) {
  const rows = await db('trip_members')
    .join('trips', 'trips.id', 'trip_members.trip_id')
    .where({ user_id: userId, invite_state: 'accepted' })
    .orderBy('updated_at', 'desc')
    .select('summary', 'version', 'updated_at');
  return rows.map(({ summary, version, updated_at: updatedAt }) => ({
    ...JSON.parse(summary),
    version,
    updatedAt,
  }));
}
