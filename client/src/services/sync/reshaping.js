// A split or a join is no edit, but a server that has lost one must be asked for it again, in its
// place among the edits. So an edit that changes nothing follows it, and carries a note of it:
// `split` or `join`, or in the trip that was split off, `splitFrom`.
import { joinTrips, splitTrip } from '../api/trips';

const NO_LONGER_FITS = [403, 404, 409];

/** The other trip of the split or join that an edit notes, if it notes one. */
export const findReshapedId = (edit) => edit.split?.newTripId ?? edit.join?.otherTripId;

/** Asks for the split or join that an edit notes. A server that has made it changes nothing. */
export async function repeatReshaping(tripId, { split, join }) {
  try {
    await (join ? joinTrips(tripId, join) : splitTrip(tripId, split));
  } catch (error) {
    if (!NO_LONGER_FITS.includes(error.status)) throw error;
  }
}
