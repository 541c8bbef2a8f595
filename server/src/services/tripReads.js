import QuickLRU from 'quick-lru';
import { notAvailable } from '../errors.js';
import { countUploaded } from './mediaRows.js';
import { viewFromOutside } from './outsiders.js';
import { changesSince } from './recentChanges.js';
import { requireAccess } from './tripAccess.js';

async function findTripRow(db, tripId, column) {
  const row = await db('trips').where({ id: tripId }).first('version', 'updated_at', column);
  if (!row) throw notAvailable();
  return row;
}

async function memberAnswer(db, tripId, known) {
  const uploadedCount = await countUploaded(db, tripId);
  const toHead = ({ version, updated_at: updatedAt }) => ({
    ...{ access: 'member', version, updatedAt, uploadedCount },
  });
  const recent = known && (await findTripRow(db, tripId, 'recent_changes'));
  const changes = recent && changesSince(known, recent);
  if (changes) return JSON.stringify({ ...toHead(recent), changes });

  // The document is JSON already, and goes out without being parsed.
  const row = await findTripRow(db, tripId, 'document');
  return `${JSON.stringify(toHead(row)).slice(0, -1)},"trip":${row.document}}`;
}

// Working out a route costs far more than sending it, and one link can bring many visitors.
const outsiderAnswers = new QuickLRU({ maxSize: 20 });

async function outsiderAnswer(db, { id, version }) {
  const known = outsiderAnswers.get(id);
  if (known?.version === version) return known.text;
  const row = await findTripRow(db, id, 'document');
  const { route } = viewFromOutside(JSON.parse(row.document));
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
export async function listTrips(db, userId) {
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
