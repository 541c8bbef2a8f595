// An uploaded picture waits for its lookup while its `lookup_due_at` is set.
import difference from 'lodash/difference.js';
import {
  couldMoveToLandmark,
  isWithinReach,
  needsLandmark,
  withoutUnreachable,
} from '#core/landmarks';
import { withLandmark } from '#core/route';
import { MINUTE_MS } from '#core/time';
import { ifNotAvailable } from '../../errors.js';
import { readPicture } from '../mediaFiles.js';
import { loadGazetteer } from '../places.js';
import { changeTrip } from '../tripChanges.js';
import { loadTrip } from '../tripStore.js';
import { inTripThread } from '../tripThreads.js';
import { RecognitionUnavailable } from './recognizer.js';

export const RETRY_MS = 15 * MINUTE_MS;
const BATCH = 40;

const waiting = (db) =>
  db('media')
    .where({ state: 'uploaded' })
    .whereNotNull('lookup_due_at')
    .whereNot({ audience: 'nobody' });

async function count({ db }, tripId) {
  const itemIds = await waiting(db).where({ trip_id: tripId }).pluck('item_id');
  const trip = itemIds.length > 0 && (await loadTrip(db, tripId));
  const movable = itemIds.filter((itemId) => couldMoveToLandmark(trip, itemId));
  return { waiting: itemIds.length, movable: movable.length };
}

/** How many of a trip's pictures wait for their lookup, and how many of those it could move. */
export const countWaiting = inTripThread(import.meta.url, count);

export const makeAllDue = (db) => waiting(db).update({ lookup_due_at: 0 });

/** Claims some of one trip's due pictures. If the lookup never finishes, they are due again. */
async function claim(db) {
  const due = () => waiting(db).where('lookup_due_at', '<=', Date.now());
  const first = await due().orderBy('lookup_due_at').first('trip_id');
  if (!first) return null;
  const rows = await due()
    .where(first)
    .whereIn('item_id', due().where(first).limit(BATCH).select('item_id'))
    .update({ lookup_due_at: Date.now() + RETRY_MS }, ['item_id']);
  return { tripId: first.trip_id, itemIds: rows.map((row) => row.item_id) };
}

const finish = (db, tripId, itemIds) =>
  db('media')
    .where({ trip_id: tripId })
    .whereIn('item_id', itemIds)
    .update({ lookup_due_at: null });

async function answerFor(context, recognize, tripId, itemId) {
  try {
    const picture = await readPicture(context, tripId, itemId, 'full');
    const { landmark, confidence } = await recognize(picture);
    if (!landmark) return [];
    const { name, lat, lon, radiusKm } = landmark;
    const timeZone = (await loadGazetteer()).zoneAt(landmark);
    return [{ itemId, landmark: { name, lat, lon, radiusKm, timeZone, confidence } }];
  } catch (error) {
    if (error instanceof RecognitionUnavailable) throw error;
    context.log.warn({ reason: error.message }, 'a picture could not be looked up');
    return [];
  }
}

/** The surest answers go first, since each one limits where the next can have been. */
const withAnswers = (trip, answers) =>
  answers
    .toSorted((a, b) => b.landmark.confidence - a.landmark.confidence)
    .reduce(
      (next, { itemId, landmark }) =>
        needsLandmark(next, itemId) && isWithinReach(next, itemId, landmark)
          ? withLandmark(next, itemId, landmark)
          : next,
      withoutUnreachable(trip),
    );

async function store(context, tripId, itemIds, answers) {
  const trip = await loadTrip(context.db, tripId);
  const change = (latest) => withAnswers(latest, answers);
  if (change(trip) !== trip) await changeTrip(context, tripId, change, { isQuiet: true });
  return itemIds.filter((itemId) => needsLandmark(trip, itemId));
}

/** Resolves to those of the items that needed a landmark before these answers. */
const storeAnswers = inTripThread(import.meta.url, store);

async function lookUp(context, recognize, { tripId, itemIds }) {
  // The others need no model, though they may put an earlier answer out of reach.
  const unplaced = await storeAnswers(context, tripId, itemIds, []);
  await finish(context.db, tripId, difference(itemIds, unplaced));

  const answers = [];
  for (const itemId of unplaced) {
    answers.push(...(await answerFor(context, recognize, tripId, itemId)));
  }
  if (answers.length > 0) await storeAnswers(context, tripId, unplaced, answers);
  await finish(context.db, tripId, unplaced);
}

/** Looks up one batch of due pictures, and resolves to whether there was one. */
export async function lookUpNext(context, recognize) {
  const batch = await claim(context.db);
  if (batch) await lookUp(context, recognize, batch).catch(ifNotAvailable());
  return Boolean(batch);
}
