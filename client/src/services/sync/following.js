// When a trip is split or joined, each member's device takes its unsent work to where the photos went.
import groupBy from 'lodash/groupBy';
import { Refusal } from '#core/route';

/** `open(tripId)` gives a trip's `{ replica, loaded, syncNow }`. */
export function createFollower(picks, open) {
  /** Moves the records of the photos that were split off a trip. */
  async function followSplit({ id: tripId, movedItems }) {
    const moved = picks.listItemIds(tripId).filter((id) => movedItems[id]);
    for (const [toTripId, ids] of Object.entries(groupBy(moved, (id) => movedItems[id]))) {
      await picks.move(tripId, toTripId, ids);
      open(toTripId).syncNow();
    }
  }

  /** Gives the joined trip another's records and waiting `edits`, or throws and leaves them. */
  async function followJoin(tripId, joinedTo, edits) {
    const { replica, loaded, syncNow } = open(joinedTo);
    await loaded;
    await syncNow();
    const { failure, trip } = replica.status();
    if (failure) throw failure;
    if (!trip) return;

    const added = new Set(edits.flatMap((edit) => edit.items ?? []).map((item) => item.id));
    const isWanted = (id) => trip.items[id] || trip.movedItems[id] || added.has(id);
    await picks.move(tripId, joinedTo, picks.listItemIds(tripId).filter(isWanted));
    for (const edit of edits) {
      try {
        await replica.edit([edit]);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
    }
    await followSplit(trip);
    syncNow();
  }

  return { followSplit, followJoin };
}
