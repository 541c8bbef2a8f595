import fc from 'fast-check';
import { joinTrips, splitTrip } from '#core/reshaping';
import { buildRoute, MAX_TRIP_ITEMS } from '#core/route';
import { afterAnyEdits } from '../support/anyEdits.js';
import { BEIJING, FLORENCE, makeTrip, NAPLES, OWNER, photo, ROME, uuid } from '../support/trips.js';

const NEW_ID = uuid(4);
const showing = (trip) => Object.assign(makeTrip(), { trip });
const split = (trip, order) => {
  const { kept, added } = splitTrip(trip.trip, trip.ref(order), NEW_ID);
  return [kept, added].map(showing);
};

/** A trip whose ids differ from those of any that `makeTrip` makes. */
function makeOther(prepare, ...readings) {
  const other = makeTrip(...readings);
  prepare(other);
  return JSON.parse(
    JSON.stringify(other.trip).replace(/000000000(\d{3})"/g, (all, number) =>
      number > 100 ? `000000009${number}"` : all,
    ),
  );
}

const listDecisions = (trip) => {
  const { stops, items } = buildRoute(trip);
  return stops.map(({ id, itemIds }) => [
    trip.keptStops[id]?.name,
    // A time without a zone is read by its neighbours, so the order by time can change.
    [...itemIds].sort().map((itemId) => [itemId, items[itemId].isFavorite]),
    itemIds.filter((itemId) => trip.keptStops[id]?.photoOrder?.includes(itemId)),
  ]);
};

/** The chosen modes by the first photos of their two stops. */
function listModes(trip) {
  const { stops, legs } = buildRoute(trip);
  const name = (at) => [...stops[at].itemIds].sort()[0];
  return legs.map((leg, at) => [`${name(at)}>${name(at + 1)}`, leg.isModeChosen && leg.mode]);
}

function expectPart(part, whole, from, to) {
  expect(listDecisions(part).sort()).toEqual(listDecisions(whole).slice(from, to).sort());
  const modes = new Map(listModes(whole));
  const sameLegs = listModes(part).filter(([leg]) => modes.get(leg));
  expect(sameLegs).toEqual(sameLegs.map(([leg]) => [leg, modes.get(leg)]));
}

test('a split keeps every photo, stop and decision, and shows nothing from the tray', () =>
  afterAnyEdits(({ trip, route }, die) => {
    if (route.stops.length < 2) return;
    const at = 1 + (die % (route.stops.length - 1));
    const { kept, added } = splitTrip(trip, route.stops[at].ref, NEW_ID);
    const ids = [kept, added].flatMap(({ items }) => Object.keys(items));
    expect(ids.sort()).toEqual(Object.keys(trip.items).sort());
    expectPart(kept, trip, 0, at);
    if (route.trayItemIds.some((id) => buildRoute(added).items[id]?.stopId)) return;
    expectPart(added, trip, at);
  }, fc.nat()));

test('a split and a join give the same stops again', () =>
  afterAnyEdits(({ trip, route }, die) => {
    if (route.stops.length < 2) return;
    const at = 1 + (die % (route.stops.length - 1));
    const { kept, added } = splitTrip(trip, route.stops[at].ref, NEW_ID);
    const joined = joinTrips(kept, added);
    expect(listDecisions(joined)).toEqual(listDecisions(trip));
    expect(joined.movedItems).toEqual({});
  }, fc.nat()));

describe('splitting', () => {
  const italy = () =>
    makeTrip(
      ...[photo('a', '1 10:00', ROME), photo('b', '2 10:00', FLORENCE)],
      ...[photo('c', '8 10:00', NAPLES), photo('d', '9 10:00', ROME)],
      ...[photo('x', '3 10:00'), photo('y', '7 10:00'), photo('z', null)],
    );

  test('shares out the tray by time, and a mode across the cut', () => {
    const trip = italy();
    trip.edit({ type: 'setMode', from: trip.ref(0), to: trip.ref(3), mode: 'train' });
    trip.edit({ type: 'setTitle', title: 'Italy twice' });
    trip.edit({ type: 'setCover', itemId: trip.item('d').id });
    const parts = split(trip, 2);
    expect(parts.map((part) => [part.layout(), part.modes(), part.trip.details])).toEqual([
      ['a b | xz', ['train'], { title: 'Italy twice' }],
      ['c d | y', ['train'], { coverItemId: trip.item('d').id }],
    ]);
  });

  test('lets a Live Trip go on with the later part, and makes the other private', () => {
    const trip = italy();
    trip.trip = { ...trip.trip, status: 'live', visibility: 'public' };
    const parts = split(trip, 2);
    expect(parts.map((part) => [part.layout(), part.trip.status, part.trip.visibility])).toEqual([
      ['c d | y', 'live', 'public'],
      ['a b | xz', 'draft', 'private'],
    ]);
  });

  test('makes no stop of a bad GPS fix beside the cut', () => {
    const offset = { utcOffset: '+02:00' };
    const trip = makeTrip(
      ...[photo('a', '1 10:00', ROME, offset), photo('b', '1 10:01', BEIJING, offset)],
      photo('c', '1 12:00', NAPLES, offset),
    );
    expect(split(trip, 1).map((part) => part.layout())).toEqual(['ab', 'c']);
  });

  test('is refused at the first stop', () => {
    expect(() => split(italy(), 0)).toThrow('already starts the trip');
  });
});

describe('joining', () => {
  const shift = (minutes) => (trip) =>
    trip.edit({ type: 'shiftClock', addedBy: OWNER, camera: 'Leica', minutes });
  const leica = (name, when) => photo(name, when, null, { camera: 'Leica' });

  test.each([
    [-360, 480],
    [-360, 0],
    [0, 480],
  ])('keeps both shifts of one camera: %p and %p', (ours, theirs) => {
    const at = (minutes) => `${String(10 - minutes / 60).padStart(2, '0')}:00`;
    const trip = makeTrip(photo('a', '1 10:00', ROME), leica('x', `1 ${at(ours)}`));
    shift(ours)(trip);
    const other = makeOther(
      shift(theirs),
      photo('b', '5 10:00', NAPLES),
      leica('y', `5 ${at(theirs)}`),
    );
    const joined = showing(joinTrips(trip.trip, other));
    expect([joined.layout(), joined.item('y').camera]).toEqual(['ax by', 'Leica (2)']);
  });

  test('has a photo of both trips once, with what was decided of it in either', () => {
    const both = photo('b', '2 10:00', FLORENCE);
    const trip = makeTrip(photo('a', '1 10:00', ROME), both);
    const name = (other) => other.edit({ type: 'renameStop', stop: other.ref(0), name: 'Home' });
    const joined = showing(
      joinTrips(trip.trip, makeOther(name, both, photo('c', '3 10:00', NAPLES))),
    );
    expect([joined.layout(), joined.stops('name')[1]]).toEqual(['a b c', 'Home']);
  });

  test('is refused past the size of a trip', () => {
    const { trip } = makeTrip(photo('a', null));
    const [item] = Object.values(trip.items);
    const many = Array.from({ length: MAX_TRIP_ITEMS }, (_, at) => [
      `id${at}`,
      { ...item, id: `id${at}`, localAssetId: `asset${at}` },
    ]);
    expect(() => joinTrips(trip, { ...trip, items: Object.fromEntries(many) })).toThrow('20,001');
  });
});
