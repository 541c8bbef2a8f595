import { listCameras } from '../route/queries.js';
import { buildRoute } from '../route/route.js';
import { finish } from '../slices/index.js';
import { suggestClocks } from './clocks/cameras.js';
import { suggestMerges } from './merges.js';
import { judgeModes, suggestModes } from './modes/modes.js';
import { listPassages, listVisits } from './passages.js';
import { suggestSplit } from './splits.js';
import { suggestPlacings } from './tray.js';

/**
 * A correction that the photos point to. By its `kind` it also has: `addedBy`, `camera` and
 * `minutes`; `mode` and `legs`; `place` and `stops`; or the `stop` to place photos at or to split at.
 * @typedef {object} Suggestion
 * @property {string} id
 * @property {'clock' | 'merge' | 'mode' | 'tray' | 'split'} kind
 * @property {string} evidence A few words for the user.
 * @property {string[]} itemIds The photos that it concerns.
 * @property {string[]} subjectIds The items that remember a "No" to it.
 */

/** Asks whether the user has turned a kind of suggestion down for an item, or for a stop. */
function readRefusals(trip, route) {
  const stopKeys = new Set(
    Object.entries(trip.declined).flatMap(([itemId, kinds]) =>
      kinds.map((kind) => `${kind}/${route.items[itemId]?.stopId}`),
    ),
  );
  return {
    forItem: (kind, itemId) => Boolean(trip.declined[itemId]?.includes(kind)),
    forStop: (kind, stop) => stopKeys.has(`${kind}/${stop.id}`),
  };
}

const legExams = new WeakMap();

/** The trip's `visits`, its `passages` and the `verdicts` on their modes. */
function* examineLegs(trip, terrain) {
  if (legExams.get(trip)?.terrain !== terrain) {
    const visits = yield* listVisits(trip);
    const passages = yield* listPassages(trip, visits, terrain);
    const verdicts = yield* judgeModes(passages, terrain);
    legExams.set(trip, { terrain, visits, passages, verdicts });
  }
  return legExams.get(trip);
}

/**
 * The corrections that a trip's photos point to, in the order in which to accept them. None touches
 * what a member has decided or turned down.
 * @param {import('../route/types.js').Trip} trip
 * @param {object} terrain From `openTerrain`.
 * @param {string} [userId] A buddy gets only those that a buddy may accept.
 * @returns {Generator<undefined, Suggestion[]>}
 */
export function* suggestInSlices(trip, terrain, userId = trip.ownerId) {
  const route = buildRoute(trip);
  const refused = readRefusals(trip, route);
  const isOwner = userId === trip.ownerId;
  const isMine = ({ addedBy }) => isOwner || addedBy === userId;

  const unsettled = listCameras(trip).filter(
    ({ shiftMinutes, itemIds }) =>
      shiftMinutes === 0 && !itemIds.some((id) => refused.forItem('clock', id)),
  );
  yield;
  const clocks = yield* suggestClocks(trip, unsettled);
  // Located photos with wrong times make stops and legs that never were.
  if (clocks.some(({ movesStops }) => movesStops)) return clocks.filter(isMine);

  const { visits, passages, verdicts } = yield* examineLegs(trip, terrain);
  const isOpen = (kind) => (stop) => !refused.forStop(kind, stop);
  const merges = isOwner ? suggestMerges(trip, passages, verdicts, isOpen('merge')) : [];
  yield;
  const doubtedIds = new Set(clocks.flatMap(({ itemIds }) => itemIds));
  const itemIds = route.trayItemIds.filter(
    (id) => isMine(trip.items[id]) && !doubtedIds.has(id) && !refused.forItem('tray', id),
  );
  return [
    ...clocks.filter(isMine),
    ...merges,
    ...suggestModes(
      passages.filter(({ to }) => isOpen('mode')(to)),
      verdicts,
    ),
    ...suggestPlacings(trip, route, visits, { itemIds, merges, doubtedIds }),
    ...(isOwner ? suggestSplit(visits, isOpen('split')) : []),
  ];
}

/** As `suggestInSlices`, in one go. */
export const suggest = (trip, terrain, userId) => finish(suggestInSlices(trip, terrain, userId));

/**
 * For each leg, the mode that the evidence points to, or else the one that it has.
 * @param {import('../route/types.js').Trip} trip
 * @param {object} terrain From `openTerrain`.
 */
export function findLikelyModes(trip, terrain) {
  const { passages, verdicts } = finish(examineLegs(trip, terrain));
  return verdicts.map((verdict, at) => verdict?.mode ?? passages[at].leg.mode);
}
