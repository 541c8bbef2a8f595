import { readFile } from 'node:fs/promises';
import { findLikelyModes, openTerrain, suggest } from '#core/suggestions';

const terrain = openTerrain(
  await readFile(new URL('../../core/data/terrain.bin', import.meta.url)),
);

const listIds = (stops) => stops.map(({ id }) => id);

const DETAILS = {
  clock: ({ camera, minutes }) => ({ camera, hours: Math.round((minutes / 60) * 100) / 100 }),
  merge: ({ stops }) => ({ stopIds: listIds(stops) }),
  mode: ({ mode, legs }) => ({
    mode,
    legs: legs.map(({ from, to, evidence }) => ({
      fromStopId: from.id,
      toStopId: to.id,
      evidence,
    })),
  }),
  tray: ({ stop, itemIds }, { items }) => ({
    stopId: stop.id,
    localAssetIds: itemIds.map((id) => items[id].localAssetId),
  }),
  split: ({ stop }) => ({ stopId: stop.id }),
};

/** A trip's `suggestions` as they are printed, its legs' `likelyModes`, and `likelyStopIds` by item. */
export function describeSuggestions(trip) {
  const found = suggest(trip, terrain);
  const placings = found.filter(({ kind }) => kind === 'tray');
  return {
    suggestions: found.map((each) => ({
      kind: each.kind,
      ...DETAILS[each.kind](each, trip),
      evidence: each.evidence,
    })),
    likelyModes: findLikelyModes(trip, terrain),
    likelyStopIds: new Map(
      placings.flatMap(({ stop, itemIds }) => itemIds.map((id) => [id, stop.id])),
    ),
  };
}
