import { applyEdit, lastUndoable, MAX_TRIP_ITEMS, undoableItemIds } from '#core/route';
import {
  BUDDY,
  FLORENCE,
  makeTrip,
  NAPLES,
  northOf,
  OWNER,
  photo,
  ROME,
  uuid,
} from '../support/trips.js';

let trip;
beforeEach(() => {
  trip = makeTrip(
    photo('a', '1 10:00', ROME),
    photo('b', '1 11:00', ROME),
    photo('c', '1 12:00'),
    photo('d', '2 10:00', FLORENCE),
    photo('e', '3 10:00', NAPLES),
    photo('x', '2 20:00', null, { camera: 'Leica' }),
    photo('y', null),
  );
});

const remove = (...names) => trip.edit({ type: 'removeItems', itemIds: trip.ids(...names) });
const rename = (order, name) => trip.edit({ type: 'renameStop', stop: trip.ref(order), name });
const setMode = (order, mode, by) =>
  trip.edit({ type: 'setMode', from: trip.ref(order), to: trip.ref(order + 1), mode }, by);
const undo = (by = OWNER) =>
  trip.edit({ type: 'undo', editId: lastUndoable(trip.trip, by).editId }, by);

test('an outing that was removed comes back between its two visits, after a mode was undone', () => {
  trip.add([photo('v', '1 10:30', northOf(ROME, 17))]);
  const first = trip.route;
  expect(first.stopCount).toBe(5);
  remove('v');
  setMode(0, 'train');
  undo();
  undo();
  expect(trip.route).toEqual(first);
});

describe('a batch', () => {
  const part = (number, fields) => ({ id: uuid(number), ...fields });
  const bus = () => part(50, { type: 'setMode', from: trip.ref(1), to: trip.ref(2), mode: 'bus' });

  test('applies its edits in order, and is undone at once', () => {
    const before = trip.trip;
    const shift = part(51, { type: 'shiftClock', addedBy: OWNER, camera: 'Leica', minutes: -540 });
    const name = part(52, { type: 'renameStop', stop: trip.ids('x'), name: 'Lunch' });
    trip.edit({ type: 'batch', edits: [shift, name, bus()] });
    expect([trip.stops('name')[1], trip.modes()[1]]).toEqual(['Lunch', 'bus']);
    undo();
    expect(trip.trip).toEqual(before);
  });

  test('is refused whole where its sender may not make one of its edits', () => {
    const edits = [bus(), part(51, { type: 'setTitle', title: 'Mine' })];
    expect(() => trip.edit({ type: 'batch', edits }, BUDDY)).toThrow('Only the owner');
  });

  test('holds no edit that cannot be undone', () => {
    const edits = [part(51, { type: 'closeUndo' })];
    expect(() => trip.edit({ type: 'batch', edits })).toThrow('Invalid');
  });
});

describe("with a buddy's later mode", () => {
  test.each([
    ['name', () => rename(1, 'Home')],
    ['merge', () => trip.edit({ type: 'mergeStops', stops: [trip.ref(0), trip.ref(1)] })],
    ['split', () => trip.edit({ type: 'splitStop', itemId: trip.item('b').id })],
    ['removal', () => remove('d')],
  ])("the owner's %s goes and the mode stays", (_, decide) => {
    const before = [trip.layout(), trip.stops('name')];
    decide();
    const stopIds = trip.stops('id');
    setMode(stopIds.length - 2, 'bus', BUDDY);
    undo();
    expect([trip.layout(), trip.stops('name')]).toEqual(before);
    expect(trip.modes()[1]).toBe('bus');
  });

  test('a mode from a stop that was split off goes back to the whole stop', () => {
    trip.edit({ type: 'splitStop', itemId: trip.item('b').id });
    setMode(1, 'train', BUDDY);
    undo();
    expect([trip.layout(), trip.modes()]).toEqual(['abc d e | xy', ['train', 'plane']]);
  });

  test.each([
    ['mode', () => setMode(0, 'train')],
    ['name', () => rename(0, 'Home')],
  ])("the buddy's Undo does not bring back a %s that the owner has undone", (_, decide) => {
    const first = trip.route;
    decide();
    setMode(0, 'bus', BUDDY);
    undo();
    undo(BUDDY);
    expect(trip.route).toEqual(first);
  });
});

test('a removed photo can come back until the log is closed', () => {
  const [id] = trip.ids('d');
  remove('d');
  expect(undoableItemIds(trip.trip)).toEqual([id]);
  const { editId } = lastUndoable(trip.trip, OWNER);
  trip.edit({ type: 'closeUndo' });
  expect(undoableItemIds(trip.trip)).toEqual([]);
  expect(() => trip.edit({ type: 'undo', editId })).toThrow('can no longer be undone');
});

test("leaves another member's later change, and cannot take back theirs", () => {
  const mine = setMode(0, 'train');
  const theirs = setMode(0, 'bus', BUDDY);
  trip.edit({ type: 'undo', editId: mine });
  expect(trip.modes()[0]).toBe('bus');
  expect(() => trip.edit({ type: 'undo', editId: theirs })).toThrow('can no longer be undone');
});

test.each([
  ['name', () => rename(0, 'Home')],
  ['split', () => trip.edit({ type: 'splitStop', itemId: trip.item('b').id })],
  ['order', () => trip.edit({ type: 'orderPhotos', stop: trip.ref(0), itemIds: trip.ids('b') })],
])("of a buddy's mode leaves the owner's later %s at that stop", (_, decide) => {
  const editId = setMode(0, 'train', BUDDY);
  decide();
  const decided = [trip.layout(), trip.stops('name')];
  trip.edit({ type: 'undo', editId }, BUDDY);
  expect([trip.layout(), trip.stops('name')]).toEqual(decided);
  expect(trip.modes()[0]).not.toBe('train');
});

test('does not double a photo that its member has added again', () => {
  trip.add([photo('m', '2 11:00', FLORENCE)], BUDDY);
  const editId = remove('m', 'e');
  trip.add([photo('m', '2 11:00', FLORENCE)], BUDDY);
  trip.edit({ type: 'undo', editId });
  expect(trip.layout()).toBe('abc dm e | xy');
});

test('does not take a trip over its limit', () => {
  const editId = remove('e');
  const items = Array.from({ length: MAX_TRIP_ITEMS - 6 }, (_, at) => ({
    ...trip.trip.items[trip.item('y').id],
    ...{ id: `${at}`, localAssetId: `${at}` },
  }));
  const full = applyEdit(trip.trip, { type: 'addItems', items }, BUDDY);
  expect(() => applyEdit(full, { type: 'undo', editId }, OWNER)).toThrow('would make 20,001');
});
