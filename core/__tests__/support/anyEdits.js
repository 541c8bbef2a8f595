// Trips after random edits, for property tests.
import fc from 'fast-check';
import { MODES, Refusal } from '#core/route';
import {
  AUCKLAND,
  AVARUA,
  BUDDY,
  FLORENCE,
  northOf,
  OWNER,
  pinAt,
  ROME,
  makeTrip,
} from './trips.js';

// UNDO_CASES=100000 runs a property at length.
export const RUNS = { seed: 101, numRuns: Number(process.env.UNDO_CASES ?? 150) };

const position = fc
  .tuple(fc.constantFrom(ROME, ROME, ROME, FLORENCE, AUCKLAND, AVARUA), fc.nat(6))
  .map(([town, km]) => northOf(town, km));
const localTime = fc
  .nat(3 * 48)
  .map((half) => new Date(Date.UTC(2026, 4, 1, 0, half * 30)).toISOString().slice(0, 19));
const reading = fc
  .record({
    localAssetId: fc.uuid(),
    localTime: fc.option(localTime),
    camera: fc.constantFrom('Phone', 'Leica'),
    name: fc.option(
      fc
        .tuple(fc.nat(5), fc.constantFrom('.jpg', '.dng', '-edited.jpg'))
        .map((parts) => parts.join('')),
    ),
    where: fc.option(position, { freq: 3 }),
  })
  .map(({ where, ...rest }) => ({ ...rest, ...where }));
export const readingsUpTo = (maxLength) =>
  fc.uniqueArray(reading, {
    selector: (each) => each.localAssetId,
    minLength: 1,
    maxLength,
    size: 'max',
  });
export const readings = readingsUpTo(25);

// Each makes an edit from the route as it stands, so that nearly all of them fit.
const MAKERS = {
  removeItems: ({ item }) => ({ itemIds: [item(0), item(1)] }),
  moveItems: ({ item, stop }) => ({ itemIds: [item(0)], stop: stop(1).ref }),
  pinItems: ({ item, stop, pin, pick }) => ({
    itemIds: [item(0), item(1)],
    pin,
    after: stop(2).ref,
    ignoresTime: pick([false, false, true], 1),
  }),
  renameStop: ({ stop }) => ({ stop: stop(0).ref, name: 'Mine' }),
  orderPhotos: ({ stop }) => ({ stop: stop(0).ref, itemIds: [...stop(0).itemIds].reverse() }),
  mergeStops: ({ stop }) => ({ stops: [stop(0).ref, stop(1).ref] }),
  splitStop: ({ item }) => ({ itemId: item(0) }),
  setMode: ({ stop, pick }) => ({ from: stop(0).ref, to: stop(0, 1).ref, mode: pick(MODES, 1) }),
  shiftClock: ({ pick }) => ({ addedBy: OWNER, camera: 'Leica', minutes: pick([-540, 0, 60], 0) }),
  mergeRuns: ({ stop }) => ({
    runs: [0, 2].map((next) => [stop(0, next).ref, stop(0, next + 1).ref]),
  }),
  setModes: ({ stop, pick }) => ({
    legs: [0, 1].map((die) => ({
      from: stop(die).ref,
      to: stop(die, 1).ref,
      mode: pick(MODES, 2),
    })),
  }),
  placeFromTray: ({ item, stop }) => ({
    placings: [{ itemIds: [item(0), item(1)], stop: stop(2).ref }],
  }),
  declineSuggestion: ({ item }) => ({ kind: 'tray', itemIds: [item(0)] }),
  unstackItems: ({ item }) => ({ itemIds: [item(0), item(1)] }),
  setFavorite: ({ item }) => ({ itemId: item(0), isFavorite: true }),
};

const CHOICES = {
  dice: fc.array(fc.nat(1000), { minLength: 3, maxLength: 3 }),
  pin: position.map(pinAt),
};

/** A step that Undo can take back, for a trip that has a stop. */
export const decision = fc.record({ type: fc.constantFrom(...Object.keys(MAKERS)), ...CHOICES });

export const step = fc.record({
  type: fc.constantFrom('add', 'undo', ...Object.keys(MAKERS)),
  ...CHOICES,
  more: fc.array(reading, { minLength: 1, maxLength: 4 }),
});
const steps = fc.array(step, { maxLength: 14, size: 'max' });

/** Plays one step. Returns the edit's id, or nothing if it was no edit that can be undone. */
export function play(trip, { type, dice, pin, more }, by = OWNER) {
  const { stops, items } = trip.route;
  const pick = (list, die, further = 0) => list[(dice[die] + further) % list.length];
  if (type === 'add' || stops.length === 0) return trip.add(more, pick([OWNER, BUDDY], 0));
  if (type === 'undo') {
    const earlier = pick(trip.trip.undoLog, 0);
    return earlier && void trip.edit({ type, editId: earlier.editId });
  }
  const item = (die) => pick(Object.keys(items), die);
  const stop = (die, further) => pick(stops, die, further);
  try {
    return trip.edit({ type, ...MAKERS[type]({ item, stop, pick, pin }) }, by);
  } catch (error) {
    if (error instanceof Refusal) return undefined;
    throw error;
  }
}

export function afterAnyEdits(check, ...more) {
  const property = fc.property(readings, steps, ...more, (first, played, ...rest) => {
    const trip = makeTrip(...first);
    for (const each of played) play(trip, each);
    check(trip, ...rest);
  });
  fc.assert(property, RUNS);
}
