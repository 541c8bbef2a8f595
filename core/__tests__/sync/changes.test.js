import { withPlaces } from '#core/route';
import { changesBetween, retainedItemIds, withChanges } from '#core/sync';
import { afterAnyEdits, play, step } from '../support/anyEdits.js';
import { describePlace, photo, ROME, makeTrip } from '../support/trips.js';

const sent = (value) => JSON.parse(JSON.stringify(value));

test('the changes of any edit turn another copy of the trip into the same trip', () => {
  afterAnyEdits((subject, last) => {
    const before = withPlaces(subject.trip, describePlace);
    subject.trip = before;
    play(subject, last);
    const after = { ...withPlaces(subject.trip, describePlace), visibility: 'public' };
    expect(withChanges(sent(before), sent(changesBetween(before, after)))).toEqual(sent(after));
  }, step);
});

test('changes hold only what changed, and are null where nothing did', () => {
  const subject = makeTrip(photo('a', '1 10:00', ROME));
  const first = subject.edit({ type: 'setTitle', title: 'Rome' });
  const before = subject.trip;
  const [a] = subject.ids('a');
  const second = subject.edit({ type: 'setFavorite', itemId: a, isFavorite: false });
  expect(changesBetween(before, subject.trip)).toEqual({
    rows: { favorites: [[a, false]] },
    undoLog: [first, expect.objectContaining({ editId: second })],
  });
  expect(changesBetween(before, { ...before, items: { ...before.items } })).toBeNull();
});

test('a removed item is held until Undo closes', () => {
  const subject = makeTrip(photo('a', '1 10:00', ROME), photo('b', '1 11:00', ROME));
  const [a, b] = subject.ids('a', 'b');
  subject.edit({ type: 'removeItems', itemIds: [a] });
  expect(retainedItemIds(subject.trip)).toEqual(new Set([a, b]));
  subject.edit({ type: 'closeUndo' });
  expect(retainedItemIds(subject.trip)).toEqual(new Set([b]));
});
