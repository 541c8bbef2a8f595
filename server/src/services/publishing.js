import { buildRoute } from '#core/route';
import { publishObstacle } from '#core/sharing';
import { HttpError } from '../errors.js';
import { toMagnet } from './fridges.js';
import { awardAtPublish } from './magnets.js';
import { countAwaited } from './mediaRows.js';
import { changeTrip, changeTripAhead } from './tripChanges.js';

/** A device knows only its own uploads, so the server checks the owner's. Buddies' can wait. */
async function uploadObstacle(trx, { id, ownerId }) {
  const count = await countAwaited(trx, id, ownerId);
  if (count === 0) return null;
  return `${count} of your photos ${count === 1 ? 'is' : 'are'} not uploaded yet. Open this trip on the device that added them, pick them again here, or remove them.`;
}

/** Resolves to the owner's new `magnets`, and `photoCount` to explain why there may be none. */
export async function publishTrip(context, tripId) {
  let answer;
  await changeTrip(context, tripId, async (trip, trx) => {
    const obstacle = publishObstacle(buildRoute(trip)) ?? (await uploadObstacle(trx, trip));
    if (obstacle) throw new HttpError(409, 'cannot_publish', obstacle);

    const published = { ...trip, status: 'published' };
    const { photoCount, added } = await awardAtPublish(trx, published);
    const magnets = added.filter((row) => row.user_id === trip.ownerId).map(toMagnet);
    answer = { photoCount, magnets };
    return published;
  });
  return answer;
}

/** A Live Trip becomes a draft, which gives it its end date. Any other trip stays as it is. */
export const finishTrip = (context, tripId) =>
  changeTripAhead(context, tripId, (trip) =>
    trip.status === 'live' ? { ...trip, status: 'draft' } : trip,
  );

export const setVisibility = (context, tripId, visibility) =>
  changeTripAhead(context, tripId, (trip) => ({ ...trip, visibility }));
