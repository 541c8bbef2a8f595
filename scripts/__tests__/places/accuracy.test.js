import { onDevice, onServer } from '../../../test-support/gazetteers.js';
import { scoreLegs, scoreSpots } from '../../bench/places/score.js';

test.each([
  ['spots on the server', scoreSpots, onServer, 0.95],
  ['spots on the device', scoreSpots, onDevice, 0.92],
  ['legs', scoreLegs, onServer, 0.95],
])('the sheet of %s reaches its mark', (_name, score, gazetteer, mark) => {
  expect(score(gazetteer).share).toBeGreaterThanOrEqual(mark);
});
