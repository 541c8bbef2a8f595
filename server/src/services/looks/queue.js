// Uploaded pictures are measured in the background, a batch at a time. Measuring twice does no harm,
// so several servers need no lock.
import debounce from 'lodash/debounce.js';
import { withLooks } from '#core/route';
import { ifNotAvailable } from '../../errors.js';
import { orLog } from '../../log.js';
import { readPicture } from '../mediaFiles.js';
import { changeTrip } from '../tripChanges.js';
import { inTripThread } from '../tripThreads.js';
import { measurePicture } from './measure.js';

const BATCH = 200;
// Uploads come first, so measuring waits for a pause in them.
const PAUSE_MS = 1500;
const LONGEST_WAIT_MS = 60_000;

const queues = new WeakMap();

const selectUnmeasured = (db) =>
  db('media')
    .where({ state: 'uploaded' })
    .whereRaw('is_measured = 0')
    .whereNot({ audience: 'nobody' });

async function store(context, tripId, itemIds, looks) {
  const add = (trip) => withLooks(trip, looks);
  const { trip } = await changeTrip(context, tripId, add, { isQuiet: true });
  return itemIds.filter((id) => trip.items[id]);
}

/** Resolves to those of the items that are in the trip still. */
const storeLooks = inTripThread(import.meta.url, store);

/** Measures some of one trip's pictures, and resolves to whether there were any. */
export async function measureNext(context) {
  const { db, log } = context;
  const { trip_id: tripId } = (await selectUnmeasured(db).first('trip_id')) ?? {};
  if (!tripId) return false;
  const itemIds = await selectUnmeasured(db)
    .where({ trip_id: tripId })
    .limit(BATCH)
    .pluck('item_id');

  const looks = [];
  for (const itemId of itemIds) {
    try {
      looks.push([
        itemId,
        await measurePicture(await readPicture(context, tripId, itemId, 'thumb')),
      ]);
    } catch (error) {
      log.warn({ reason: error.message }, 'a picture could not be measured');
    }
  }
  // A photo that was removed meanwhile stays unmeasured, in case Undo brings it back.
  const measuredIds = await storeLooks(context, tripId, itemIds, looks).catch(ifNotAvailable([]));
  await db('media')
    .where({ trip_id: tripId })
    .whereIn('item_id', measuredIds)
    .update({ is_measured: 1 });
  return true;
}

/** Works through the unmeasured pictures: soon after the start, and after uploads. */
export function startMeasuring(context) {
  let isClosed = false;
  let work = Promise.resolve();
  async function drain() {
    while (!isClosed && (await measureNext(context)));
  }
  const logFailure = orLog(context.log, 'measuring pictures failed');
  const wake = debounce(() => (work = work.then(drain).catch(logFailure)), PAUSE_MS, {
    maxWait: LONGEST_WAIT_MS,
  });
  context.onClose(() => {
    isClosed = true;
    wake.cancel();
    return work;
  });
  queues.set(context, wake);
  wake();
}

export const wakeMeasuring = (context) => void queues.get(context)();
