import fc from 'fast-check';
import { likeliestLandmark } from '#core/landmarks';
import { LANDMARKS } from '../../../server/src/services/landmarks/knownSights.js';

const named = (name) => LANDMARKS.find((landmark) => landmark.name === name) ?? null;
const matchesOf = (logOddsByName) =>
  Object.entries(logOddsByName).map(([name, logOdds]) => ({ landmark: named(name), logOdds }));
const answerTo = (logOddsByName) => likeliestLandmark(matchesOf(logOddsByName)).landmark?.name;

it('answers where one landmark holds four fifths of the odds, and not below', () => {
  expect(answerTo({ 'Eiffel Tower': 10, 'a tower': 10 - Math.log(4.1) })).toBe('Eiffel Tower');
  expect(answerTo({ 'Eiffel Tower': 10, 'a tower': 10 - Math.log(3.9) })).toBeUndefined();
});

it('gives no answer between two look-alikes', () => {
  expect(likeliestLandmark(matchesOf({ 'Eiffel Tower': 9, 'Tokyo Tower': 9 }))).toEqual({
    landmark: null,
    confidence: expect.closeTo(0.5),
  });
});

it('gives no answer where even the best match is poor', () => {
  expect(answerTo({ 'Eiffel Tower': -7, food: -20 })).toBeUndefined();
});

it('answers with the part where that is sure, else with the whole', () => {
  expect(answerTo({ 'Half Dome': 5, 'Yosemite Valley': 1 })).toBe('Half Dome');
  expect(answerTo({ 'Half Dome': 5, 'Yosemite Valley': 4.5 })).toBe('Yosemite Valley');
});

it('keeps confidence a share, which a further rival never raises', () => {
  const logOdds = fc.double({ min: -30, max: 30, noNaN: true });
  const sights = fc.uniqueArray(fc.record({ landmark: fc.constantFrom(...LANDMARKS), logOdds }), {
    selector: ({ landmark }) => landmark.countryCode,
  });
  fc.assert(
    fc.property(sights, logOdds, (matches, rival) => {
      const alone = likeliestLandmark(matches);
      const contested = likeliestLandmark([...matches, { landmark: null, logOdds: rival }]);
      expect(alone.confidence).toBeLessThanOrEqual(1);
      expect(alone.landmark !== null).toBe(alone.confidence >= 0.8);
      expect(contested.confidence).toBeLessThanOrEqual(alone.confidence + 1e-12);
    }),
    { seed: 1 },
  );
});
