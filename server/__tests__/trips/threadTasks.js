// Tasks that go wrong in a trip's thread, which imports this file by itself.
import { inTripThread } from '../../src/services/tripThreads.js';

const exitWhileWriting = ({ db }, tripId) =>
  db.transaction(async (trx) => {
    await trx('trip_pages').where({ trip_id: tripId }).delete();
    process.exit(1);
  });

export const dieWhileWriting = inTripThread(import.meta.url, exitWhileWriting);

function throwWhenTold(_context, _tripId, channelName) {
  new BroadcastChannel(channelName).onmessage = () => {
    throw new Error('Between tasks');
  };
}

export const dieWhenTold = inTripThread(import.meta.url, throwWhenTold);
