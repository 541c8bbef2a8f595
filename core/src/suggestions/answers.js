// Turns the user's answer to a suggestion into edits.
import groupBy from 'lodash/groupBy.js';

// In the order in which they apply: a clock moves photos, and a merge changes the legs.
const ACCEPTING = {
  clock: (clocks) =>
    clocks.map(({ addedBy, camera, minutes }) => ({
      type: 'shiftClock',
      addedBy,
      camera,
      minutes,
    })),
  merge: (merges) => ({
    type: 'mergeRuns',
    runs: merges.map(({ stops }) => stops.map(({ ref }) => ref)),
  }),
  mode: (modes) => ({
    type: 'setModes',
    legs: modes.flatMap(({ mode, legs }) =>
      legs.map(({ from, to }) => ({ from: from.ref, to: to.ref, mode })),
    ),
  }),
  tray: (placings) => ({
    type: 'placeFromTray',
    placings: placings.map(({ itemIds, stop }) => ({ itemIds, stop: stop.ref })),
  }),
};

/**
 * The edits, still without ids, that carry suggestions out. A split is none: it makes a second trip.
 * @param {import('./suggest.js').Suggestion[]} suggestions
 */
export function acceptingEdits(suggestions) {
  const byKind = groupBy(suggestions, 'kind');
  return Object.entries(ACCEPTING).flatMap(([kind, accept]) =>
    byKind[kind] ? accept(byKind[kind]) : [],
  );
}

/**
 * The edit, still without an id, that turns a suggestion down.
 * @param {import('./suggest.js').Suggestion} suggestion
 */
export const decliningEdit = ({ kind, subjectIds }) => ({
  type: 'declineSuggestion',
  kind,
  itemIds: subjectIds,
});
