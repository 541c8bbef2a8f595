// UNDO_CASES=100000 runs the first of these at length.
import fc from 'fast-check';
import { buildRoute, lastUndoable } from '#core/route';
import { afterAnyEdits, play, readings, RUNS, step } from '../support/anyEdits.js';
import { BUDDY, makeTrip, OWNER } from '../support/trips.js';

const decision = step.filter(({ type }) => !['add', 'undo'].includes(type));
const stored = (trip) => JSON.parse(JSON.stringify(trip));

test('after any edits by one member, each Undo gives the very trip and route that stood before', () => {
  const moves = fc.array(fc.oneof({ weight: 3, arbitrary: decision }, fc.constant('undo')), {
    minLength: 1,
    maxLength: 8,
    size: 'max',
  });
  const property = fc.property(readings, fc.array(step, { maxLength: 3 }), moves, (...drawn) => {
    const [first, earlier, played] = drawn;
    const subject = makeTrip(...first);
    for (const each of earlier) play(subject, each);
    const stood = [];
    function undo() {
      // Read back as from a disk, so that nothing remembered can stand in for the trip's own rows.
      subject.trip = stored(subject.trip);
      subject.edit({ type: 'undo', editId: lastUndoable(subject.trip, OWNER).editId });
      expect([subject.trip, buildRoute(subject.trip)]).toEqual(stood.pop());
    }
    for (const move of played) {
      const before = [subject.trip, buildRoute(subject.trip)];
      if (move === 'undo' && stood.length > 0) undo();
      else if (move !== 'undo' && subject.route.stopCount > 0 && play(subject, move)) {
        stood.push(before);
      }
    }
    while (stood.length > 0) undo();
  });
  fc.assert(property, { ...RUNS, numRuns: Number(process.env.UNDO_CASES ?? RUNS.numRuns) });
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
