import fc from 'fast-check';
import { buildRoute, labelRoute, nameNewStop, withPlaces } from '#core/route';
import { buildOutsiderRoute } from '#core/sharing';
import { onDevice, onServer, SIGHTS } from '../../../test-support/gazetteers.js';
import { makeTrip, northOf, photo } from '../support/trips.js';

const sight = (name) => {
  const { lat, lon } = SIGHTS.find((each) => each.name === name);
  return { lat, lon };
};
const times = (count, position) => Array(count).fill(position);
const IN_BERLIN = { lat: 52.4775, lon: 13.4385 };
const IN_SIENA = { lat: 43.3152, lon: 11.333 };
const IN_VENICE = { lat: 45.4408, lon: 12.3155 };
const HEATHROW = { lat: 51.47, lon: -0.4543 };

/** A trip with one day for each list of positions. */
function tour(...days) {
  const photos = days.flatMap((positions, day) =>
    positions.map((at, nth) => photo(`${day}-${nth}`, `${day + 1} 10:${10 + nth}`, at)),
  );
  return makeTrip(...photos).trip;
}
const routeOf = (...days) => buildRoute(withPlaces(tour(...days), onServer.describe));
const names = ({ stops }) => stops.map(({ name }) => name);

describe('a stop', () => {
  test.each([
    ['Angkor Wat', 'Siem Reap'],
    ['Taj Mahal', 'Agra'],
    ['Central Park', 'New York'],
    ['Stonehenge', null],
  ])('at %s has its name, even as the only one', (name, city) => {
    expect(routeOf([sight(name)]).stops).toMatchObject([{ name, city, sights: [] }]);
  });

  test('that wanders over a town takes its name, and lists the sights in order', () => {
    const walk = [...times(3, sight('Louvre')), ...times(3, sight('Notre-Dame de Paris'))];
    const sights = ['Louvre', 'Notre-Dame de Paris'];
    expect(routeOf(walk).stops).toMatchObject([{ name: 'Paris', sights }]);
  });

  test('is named by where most photos lie, although its middle is elsewhere', () => {
    const tower = sight('Eiffel Tower');
    const [stop] = routeOf([...times(4, tower), ...times(2, northOf(tower, -1.9))]).stops;
    expect(onServer.describe(stop).sight).not.toBe('Eiffel Tower');
    expect(stop.name).toBe('Eiffel Tower');
  });

  test('is told from another in the same park by a direction', () => {
    const middle = sight('Serengeti National Park');
    expect(names(routeOf([northOf(middle, 25)], [northOf(middle, -25)]))).toEqual([
      'Serengeti National Park, north',
      'Serengeti National Park, south',
    ]);
  });

  test('goes by its city from afar, and by its sight from close by', () => {
    const [louvre, tower] = [[sight('Louvre')], [sight('Eiffel Tower')]];
    expect(names(labelRoute(routeOf(louvre, tower)))).toEqual(['Louvre', 'Eiffel Tower']);
    const far = routeOf(louvre, [sight('Neuschwanstein Castle')]);
    expect(names(labelRoute(far))).toEqual(['Paris', 'Neuschwanstein Castle']);
  });

  test('gets the name that was foretold for it', () => {
    const start = [sight('Louvre')];
    const pins = fc.integer({ min: 3, max: 80 }).map((km) => northOf(start[0], km));
    const holds = (pin) =>
      nameNewStop(onServer.describe(pin), routeOf(start).stops) === names(routeOf(start, [pin]))[1];
    fc.assert(fc.property(pins, holds), { seed: 1, numRuns: 8 });
  });

  test('can be renamed to the sights and the town around it, offline', () => {
    const choices = onDevice.suggestNames(sight('Colosseum')).map(({ name }) => name);
    expect(choices[0]).toBe('Colosseum');
    expect(choices).toEqual(expect.arrayContaining(['Arch of Constantine', 'Rome']));
  });

  test('beside a small sight shows non-members only its town, if it may be a home', () => {
    const lane = [sight("Mozart's Birthplace")];
    const route = routeOf(lane, [sight('Albertina')], [sight('Colosseum')]);
    expect(names(route)[0]).toBe("Mozart's Birthplace");
    expect(names(buildOutsiderRoute(route))).toEqual(['Salzburg', 'Albertina', 'Colosseum']);
  });
});

test.each([
  ['Tuscany', ['Florence Cathedral', 'Piazza del Campo', "Piazza dell'Anfiteatro"]],
  ['Florence, Rome and Venice', ['Florence Cathedral', 'Colosseum', "Doge's Palace"]],
  ['Italy', ['Florence Cathedral', 'Colosseum', "Doge's Palace", 'Milan Cathedral']],
  ['Neuschwanstein Castle', ['Neuschwanstein Castle']],
  ['Ireland and Israel', ["Ha'penny Bridge", 'English Market', 'Dizengoff Square']],
])('a trip is titled %s', (title, sights) => {
  expect(routeOf(...sights.map((name) => [sight(name)])).title).toBe(title);
});

test('a tour of a vast country is titled by its highlights', () => {
  const days = [times(4, sight('Monument Valley')), times(4, sight('Mather Point'))];
  const { title } = routeOf([sight('Bellagio')], [sight('Goblin Valley')], ...days);
  expect(title).toBe('Monument Valley and Grand Canyon');
});

test('a title leaves out home and an airport on the way', () => {
  expect(routeOf([IN_BERLIN], [HEATHROW], [IN_SIENA], [IN_BERLIN]).title).toBe('Siena');
  expect(routeOf([IN_BERLIN], times(12, IN_SIENA)).title).toBe('Siena');
  expect(routeOf(times(6, IN_BERLIN), times(6, IN_SIENA)).title).toBe('Berlin and Siena');
});

test('a title has the city where the trip ends, however few photos were taken there', () => {
  const count = fc.integer({ min: 4, max: 16 });
  fc.assert(
    fc.property(count, count, (inRome, inFlorence) => {
      const days = [times(inRome, sight('Colosseum')), times(inFlorence, sight('Ponte Vecchio'))];
      expect(routeOf(...days, [IN_VENICE]).title).toBe('Rome, Florence and Venice');
    }),
    { seed: 2, numRuns: 12 },
  );
});

test('a title leaves out side trips of few photos', () => {
  const paris = times(8, sight('Louvre'));
  const outings = [[sight('Palace of Versailles')], [sight('Chartres Cathedral')]];
  expect(routeOf(paris, ...outings, paris).title).toBe('Paris');
});
