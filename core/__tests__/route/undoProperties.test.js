import fc from 'fast-check';
import { lastUndoable } from '#core/route';
import { afterAnyEdits, decision, play, readingsUpTo, RUNS, step } from '../support/anyEdits.js';
import { BUDDY, makeTrip, OWNER } from '../support/trips.js';

const movesUpTo = (maxLength) =>
  fc.array(fc.oneof({ weight: 3, arbitrary: decision }, fc.constant('undo')), {
    minLength: 1,
    maxLength,
    size: 'max',
  });

/** Plays edits with an Undo among them here and there, and then undoes the rest. */
function checkEveryUndo(subject, moves) {
  const stood = [];
  function undo() {
    // Read back as from a disk, so that nothing remembered can stand in for the trip's own rows.
    subject.trip = JSON.parse(JSON.stringify(subject.trip));
    subject.edit({ type: 'undo', editId: lastUndoable(subject.trip, OWNER).editId });
    expect([subject.trip, subject.route]).toEqual(stood.pop());
  }
  for (const move of moves) {
    const before = [subject.trip, subject.route];
    if (move === 'undo') {
      if (stood.length > 0) undo();
    } else if (subject.route.stopCount > 0 && play(subject, move)) stood.push(before);
  }
  while (stood.length > 0) undo();
}

test("each Undo of one member's few edits gives the very trip and route that stood before", () => {
  const property = fc.property(readingsUpTo(10), movesUpTo(4), (first, moves) => {
    const subject = makeTrip(...first);
    fc.pre(subject.route.stopCount > 0);
    checkEveryUndo(subject, moves);
  });
  fc.assert(property, RUNS);
});

test('so does each Undo of many edits, in a trip with any history', () => {
  afterAnyEdits(checkEveryUndo, movesUpTo(8));
});

test("a buddy's Undo of a mode takes back nothing that the owner has decided since", () => {
  afterAnyEdits(
    (trip, first, later) => {
      const editId = play(trip, { ...first, type: 'setMode' }, BUDDY);
      fc.pre(Boolean(editId) && Boolean(play(trip, { ...later, dice: first.dice })));
      const decided = [trip.layout(), trip.stops('name')];
      trip.edit({ type: 'undo', editId }, BUDDY);
      expect([trip.layout(), trip.stops('name')]).toEqual(decided);
    },
    step,
    decision.filter(({ type }) => type !== 'shiftClock'),
  );
});
