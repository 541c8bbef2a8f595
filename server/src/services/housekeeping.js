import { DAY_MS, HOUR_MS } from '#core/time';
import { emptyLog } from '../database.js';
import { orLog } from '../log.js';
import { holdSpareRoom } from './disk.js';
import { removeDiscardedFolders, removePartials } from './mediaFiles.js';
import { changeTrip } from './tripChanges.js';
import { forEachTrip, refreshTrips } from './tripRefresh.js';
import { inTripThread } from './tripThreads.js';

const selectAbandoned = ({ db }, now) => db('trips').where('undoable_since', '<', now - DAY_MS);

async function closeIfAbandoned(context, id, now) {
  const close = async (trip) =>
    (await selectAbandoned(context, now).where({ id }).first('id'))
      ? { ...trip, undoLog: [] }
      : trip;
  await changeTrip(context, id, close, { isQuiet: true });
}

/** An editor that was killed never closes its undo log, which would keep removed photos for ever. */
const closeAbandonedUndo = inTripThread(import.meta.url, closeIfAbandoned);

export async function tidyUp(context, now = Date.now(), signal = undefined) {
  await removeDiscardedFolders(context);
  const close = (tripId) => closeAbandonedUndo(context, tripId, now);
  await forEachTrip(selectAbandoned(context, now), close, signal);
  await emptyLog(context.db);
  await holdSpareRoom(context.config);
  if (await context.db('trips').first('id'))
    await refreshTrips(context, context.db('trips'), signal);
}

/** Tidies up at the start and every hour. Several servers may do so at once. */
export function keepHouse(context) {
  const closing = new AbortController();
  const logFailure = orLog(context.log, 'tidying failed');
  const sweep = removePartials(context, Date.now(), closing.signal).catch(logFailure);
  let round;
  function begin() {
    round = tidyUp(context, Date.now(), closing.signal).catch(logFailure);
  }
  begin();
  const timer = setInterval(begin, HOUR_MS).unref();
  context.onClose(() => {
    clearInterval(timer);
    closing.abort();
    return Promise.all([sweep, round]);
  });
}
