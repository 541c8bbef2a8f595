// A server that was restored from a backup is sent again, as ordinary edits, what it has lost. So
// a restore can do nothing that the user could not do by hand.
import { randomUUID } from 'expo-crypto';
import attempt from 'lodash/attempt';
import find from 'lodash/find';
import isError from 'lodash/isError';
import partition from 'lodash/partition';
import { applyEdit, buildRoute, editSchema } from '#core/route';
import { VISIBILITIES } from '#core/sharing';
import { retainedItemIds } from '#core/sync';
import { setVisibility } from '../api/sharing';
import { fetchStanding, fetchJoinedTrip } from '../api/trips';
import { editsAdding } from './outbox';

const makeEdit = (fields) => editSchema.parse({ ...fields, id: randomUUID() });

/** The trip after an edit, or as it was if the edit does not fit it. */
export function applyIfFitting(trip, edit, userId) {
  const edited = attempt(applyEdit, trip, edit, userId);
  return isError(edited) ? trip : edited;
}

/** The title, stop names and modes that the user set in `kept`, where `restored` lacks them. */
function editsNaming(kept, restored) {
  const [mine, theirs] = [buildRoute(kept), buildRoute(restored)];
  const findTwin = (stop) => theirs.items[stop.ref[0]]?.stopId;
  const { title } = kept.details;
  const edits = title && title !== restored.details.title ? [{ type: 'setTitle', title }] : [];
  mine.stops.forEach((stop, order) => {
    const { name } = kept.keptStops[stop.id] ?? {};
    if (!findTwin(stop)) return;
    if (name && name !== restored.keptStops[findTwin(stop)]?.name) {
      edits.push({ type: 'renameStop', stop: stop.ref, name });
    }
    const [leg, next] = [mine.legs[order], mine.stops[order + 1]];
    const twinLeg = leg && theirs.legs.find(({ fromStopId }) => fromStopId === findTwin(stop));
    if (twinLeg && kept.legModes[leg.id] && twinLeg.mode !== leg.mode && findTwin(next)) {
      edits.push({ type: 'setMode', from: stop.ref, to: next.ref, mode: leg.mode });
    }
  });
  return edits;
}

/**
 * The edits that take the server's trip, `stored`, to the device's, `kept`. The `lost` edits of this
 * device do so exactly. For what came from the user's other devices, or from a release that kept no
 * edits, new ones bring back the user's own photos and, for the owner, the names and modes.
 */
function planEdits({ tripId, kept, stored, lost, userId }) {
  const replay = (trip, edits) =>
    edits.reduce((next, edit) => applyIfFitting(next, edit, userId), trip);
  const [[created], later] = partition(lost, { type: 'createTrip' });
  const status = kept?.status === 'live' ? 'live' : 'draft';
  const creation = { id: created?.id ?? randomUUID(), type: 'createTrip', tripId, status };
  const start = stored ? [] : [creation];
  if (!kept) return [...start, ...later];

  const held = retainedItemIds(replay(stored, [...start, ...later]));
  const lacking = Object.values(kept.items).filter(
    (item) => item.addedBy === userId && !held.has(item.id) && !stored?.movedItems?.[item.id],
  );
  const edits = [...start, ...editsAdding(lacking).map(makeEdit), ...later];
  if (kept.ownerId !== userId) return edits;
  return [...edits, ...editsNaming(kept, replay(stored, edits)).map(makeEdit)];
}

/** A backup must not show a trip to people from whom its owner has since hidden it. */
async function keepHidden(kept, stored, userId) {
  const widths = [kept, stored].map((trip) => VISIBILITIES.indexOf(trip.visibility));
  if (kept.ownerId === userId && widths[0] < widths[1])
    await setVisibility(kept.id, kept.visibility);
}

/**
 * Asks a server that does not show the trip, or shows an older one, what is to become of the copy
 * that is `kept` here. `answered` are this device's edits that the server once took. Resolves to
 * `{ standing }`, and for 'behind' also to the server's `answer`, if it has the trip, and the `edits`
 * that it is to be sent. A trip that is 'awaited' can only be brought back by its owner.
 */
export async function planRestore({ tripId, userId, kept, answered, signal, syncOrThrow }) {
  const ownerId = kept?.ownerId ?? userId;
  const editIds = answered.map((edit) => edit.id);
  const ask = () => fetchStanding(tripId, { ownerId, editIds }, signal);
  const first = await ask();
  // A trip that was split off comes back by that split, with its pictures and its buddies.
  const originId = first.standing === 'unknown' && find(answered, 'splitFrom')?.splitFrom;
  if (originId) await syncOrThrow(originId);
  const { standing, missingEditIds, joinedTo } = originId ? await ask() : first;
  if (standing === 'gone') return { standing, joinedTo };
  const isOwn = kept ? ownerId === userId : answered.some(({ type }) => type === 'createTrip');
  if (standing === 'unknown' && !isOwn) return { standing: 'awaited' };

  const answer = standing === 'member' ? await fetchJoinedTrip(tripId, {}, { signal }) : null;
  const stored = answer?.trip ?? null;
  if (kept && stored) await keepHidden(kept, stored, userId);
  const missing = new Set(missingEditIds ?? editIds);
  const lost = answered.filter((edit) => missing.has(edit.id));
  return { standing: 'behind', answer, edits: planEdits({ tripId, kept, stored, lost, userId }) };
}
