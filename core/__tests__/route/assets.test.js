import { createAssetLookup } from '#core/route';
import { FLORENCE, makeTrip, photo, ROME } from '../support/trips.js';

const makeItalianTrip = () =>
  makeTrip(photo('a', '1 10:00', ROME), photo('b', '2 10:00', FLORENCE), photo('7', null));
const lookUp = ({ trip }, deviceId = 'phone') =>
  ['a', 'b', '7', 'constructor'].map(createAssetLookup(trip, deviceId));

function remove(subject, ...names) {
  const items = Object.values(subject.trip.items).filter((i) => names.includes(i.localAssetId));
  return subject.edit({ type: 'removeItems', itemIds: items.map(({ id }) => id) });
}

test('a trip knows the assets that it has and had, until Undo or adding brings them back', () => {
  const subject = makeItalianTrip();
  const editId = remove(subject, 'b', '7');
  expect(lookUp(subject)).toEqual(['present', 'removed', 'removed', null]);
  subject.edit({ type: 'undo', editId });
  expect([lookUp(subject)[1], subject.trip.removedAssets]).toEqual(['present', {}]);

  remove(subject, 'b');
  subject.add([photo('b', '2 10:00', FLORENCE)]);
  expect(lookUp(subject)[1]).toBe('present');
});

test("another Android phone's asset of the same number is a different one", () => {
  const subject = makeItalianTrip();
  expect(lookUp(subject, 'tablet')).toEqual(['present', 'present', null, null]);
  remove(subject, 'b', '7');
  expect(lookUp(subject, 'tablet')).toEqual(['present', 'removed', null, null]);
});

test('a photo that is picked again is not doubled when its time has been found meanwhile', () => {
  const subject = makeTrip(photo('a', null), photo('7', '1 10:00', ROME));
  subject.add([photo('a', '1 10:05'), photo('7', '2 10:00', FLORENCE)]);
  const assetIds = Object.values(subject.trip.items).map((item) => item.localAssetId);
  expect(assetIds.sort()).toEqual(['7', '7', 'a']);
});

test('nothing but a hash is left of a removed photo once Undo has closed', () => {
  const subject = makeItalianTrip();
  remove(subject, 'b');
  subject.edit({ type: 'closeUndo' });
  expect(JSON.stringify(subject.trip.removedAssets)).toMatch(/^\{"[0-9a-f]{16}":true\}$/);
  expect(JSON.stringify(subject.trip)).not.toContain(String(FLORENCE.lat));
});
