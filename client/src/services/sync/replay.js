import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import { applyEdit } from '#core/route';

const SLICE_MS = 25;
const breathe = () => new Promise((resolve) => setTimeout(resolve));

/**
 * Lays the queued edits over the server's trip, in slices, and hands the result to `show` before any
 * further edit can be queued. One that no longer fits is passed over: the server will say why.
 */
export async function replay(serverTrip, outbox, userId, show) {
  let trip = serverTrip;
  let sliceStart = Date.now();
  for (let index = 0; outbox.editAt(index); index += 1) {
    const edited = attempt(applyEdit, trip, outbox.editAt(index), userId);
    if (!isError(edited)) trip = edited;
    if (Date.now() - sliceStart > SLICE_MS) {
      await breathe();
      sliceStart = Date.now();
    }
  }
  show(trip);
}
