// How a trip lies in the database.
import { upgradeTrip } from '#core/route';

/** A trip as it stands, in today's format, or null if there is none. It must not be altered. */
export async function loadTrip(db, tripId) {
  const row = await db('trips').where({ id: tripId }).first('document');
  return row ? upgradeTrip(JSON.parse(row.document)) : null;
}
