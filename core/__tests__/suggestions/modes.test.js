import { durationWords } from '../../src/suggestions/modes/words.js';
import { northOf } from '../support/trips.js';
import { at, makeOfflineTrip, phoneShots } from './support.js';

const [NAPLES, CAPRI] = [at(40.838, 14.256), at(40.556, 14.24)];
const [PARIS, LYON] = [at(48.844, 2.374), at(45.76, 4.86)];
const ALP = at(46.55, 7.98);
const up = (km, altitudeM) => ({ ...northOf(ALP, -km), altitudeM });
const onFoot = (km) => northOf(PARIS, km);

// prettier-ignore
test.each([
  ['a ferry', ['boat'], [['1 09:00', NAPLES], ['1 11:00', CAPRI]]],
  ['a ferry with a long way round by land', ['boat'], [['1 09:00', at(60.16, 24.956)], ['1 11:40', at(59.444, 24.76)]]],
  ['a ferry from a harbour beside an airport', ['boat'], [['1 09:00', at(37.446, 25.328)], ['1 10:30', at(37.107, 25.373)]]],
  ['a photo on deck', ['boat', 'boat'], [['1 07:00', at(37.975, 23.73)], ['1 10:00', at(37.2, 24.75)], ['1 16:00', at(36.417, 25.432)]]],
  ['the nights of a cruise', ['boat', 'boat', 'boat'], [['1 16:00', at(41.375, 2.18)], ['2 09:00', at(39.56, 2.63)], ['2 14:00', at(39.561, 2.63)], ['3 12:00', at(39.21, 9.11)], ['4 09:00', at(38.127, 13.366)]]],
  ['a climb', ['walking'], [['1 09:00', up(0, 1300)], ['1 10:15', up(3, 1800)]]],
  ['a stroll', ['walking', 'walking'], [['1 10:00', onFoot(0)], ['1 10:45', onFoot(2.6)], ['1 11:30', onFoot(5.3)]]],
  ['a bicycle ride', Array(4).fill('bike'), [0, 1, 2, 3, 4].map((hour) => [`1 1${hour}:00`, northOf(PARIS, 16 * hour)])],
  ['a fast train', ['train'], [['1 09:00', PARIS], ['1 11:20', LYON]]],
  ['a long drive', ['car'], [['1 09:00', at(-29.01, 134.75)], ['1 17:00', at(-25.345, 131.036)]]],
  ['a short flight', ['plane'], [['1 09:00', at(38.774, -9.134)], ['1 10:30', at(41.242, -8.678)]]],
])('knows %s', (_, modes, rows) => {
  expect(makeOfflineTrip(...phoneShots(rows)).likelyModes()).toEqual(modes);
});

// prettier-ignore
test.each([
  ['a drive along a gulf', [['1 09:00', at(43.695, 7.27)], ['1 13:00', at(44.41, 8.925)]]],
  ['a drive up a mountain', [['1 09:00', up(0, 1300)], ['1 09:20', up(6, 1900)]]],
  ['two museums, hours apart', [['1 09:00', onFoot(0)], ['1 13:00', onFoot(5)]]],
  ['a flight with its waits', [['1 08:00', at(52.52, 13.4)], ['1 15:00', at(48.21, 16.37)]]],
  ['a flight between islands that have no ferry', [['1 08:00', at(21.28, -157.83)], ['1 13:00', at(20.78, -156.46)]]],
  ['a photo from a plane that is still climbing', [['1 08:00', at(41.39, 2.17)], ['1 12:00', at(40.9, 2.9, { altitudeM: 5000 })]]],
  ['a day without photos between two cities', [['1 09:00', PARIS], ['3 11:00', LYON]]],
])('says nothing about %s', (_, rows) => {
  expect(makeOfflineTrip(...phoneShots(rows)).suggest()).toEqual([]);
});

test('like legs are one suggestion, which changes no mode until it is accepted', () => {
  const trip = makeOfflineTrip(
    ...phoneShots([
      ['1 09:00', NAPLES],
      ['1 11:00', CAPRI],
      ['1 18:00', NAPLES],
    ]),
  );
  const listModes = () => trip.route().legs.map(({ mode }) => mode);
  expect(trip.suggest()).toMatchObject([
    { kind: 'mode', mode: 'boat', legs: [{ evidence: '31 km, across water' }, {}] },
  ]);
  expect(listModes()).toEqual(['car', 'car']);
  const { subject } = trip;
  subject.edit({ type: 'setMode', from: subject.ref(1), to: subject.ref(2), mode: 'plane' });
  trip.accept(trip.suggest());
  expect(listModes()).toEqual(['boat', 'plane']);
});

test('evidence gives a long time in days', () => {
  expect([0.5, 26.4, 403].map(durationWords)).toEqual(['30 minutes', '26½ hours', '17 days']);
});
