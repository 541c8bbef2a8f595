// The ids of the user's own trips that were deleted, and nothing else of them. A server that is
// restored from a backup has such a trip again, and is then told once more to delete it.
import union from 'lodash/union';
import pLimit from 'p-limit';
import { readRecord, recordKey, writeRecord } from './records';

const inTurn = pLimit(1);
const makeKey = (userId) => recordKey('deletions', userId, 'trips.json');

export const listDeletions = async (userId) => (await readRecord(makeKey(userId)))?.tripIds ?? [];

export const noteDeletion = (userId, tripId) =>
  inTurn(async () => {
    const tripIds = union(await listDeletions(userId), [tripId]);
    await writeRecord(makeKey(userId), { tripIds });
  });
