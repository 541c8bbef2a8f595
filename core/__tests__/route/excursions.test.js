import fc from 'fast-check';
import { BUDDY, makeTrip, northOf, photo, ROME, uuid } from '../support/trips.js';

/** Each member's photos, as "name day hh:mm km", at that many km north of Rome or with no position. */
function travel(...members) {
  const trip = makeTrip();
  members.forEach((photos, at) => {
    const readings = photos.map((text) => {
      const [name, day, clock, km] = text.split(' ');
      return photo(name, `${day} ${clock}`, km && northOf(ROME, Number(km)));
    });
    trip.add(readings, [undefined, BUDDY, uuid(9)][at]);
  });
  return trip;
}

test('members who split up for a day make one excursion each', () => {
  const trip = travel(
    ['a 1 08:00 0', 'b 1 10:00 20', 'c 1 12:00 20', 'd 1 14:00 25', 'e 1 16:00 25', 'f 1 20:00 0'],
    ['A 1 08:10 0', 'B 1 11:00 -30', 'C 1 13:00 -30', 'D 1 15:00 -35', 'F 1 20:10 0'],
  );
  expect(trip.layout()).toBe('aA bc de BC D fF');
  expect(Math.round(trip.route.distanceKm)).toBe(120);
});

test("a photo without a position joins its own member's excursion", () => {
  const trip = travel(
    ['a 1 10:00 20', 'x 1 11:30', 'b 1 12:00 20', 'c 1 14:00 20'],
    ['A 1 11:00 -30', 'X 1 12:30', 'B 1 13:00 -30'],
  );
  expect(trip.layout()).toBe('axbc AXB');
});

test('a split of several days is one excursion each', () => {
  const days = (names, clocks, km) =>
    [...names].map((name, at) => `${name} ${1 + (at >> 1)} ${clocks[at % 2]} ${km}`);
  const trip = travel(days('abcd', ['10:00', '12:00'], 90), days('ABCD', ['11:00', '13:00'], -90));
  expect(trip.layout()).toBe('ab cd AB CD');
});

test('two splits with a meeting between them stay two', () => {
  const trip = travel(
    ['a 1 09:00 20', 'b 1 11:00 20', 'c 1 13:00 0', 'd 1 15:00 20', 'e 1 17:00 20'],
    ['A 1 10:00 -20', 'B 1 12:00 -20', 'C 1 13:10 0', 'D 1 16:00 -20', 'E 1 18:00 -20'],
  );
  expect(trip.layout()).toBe('ab AB cC de DE');
});

test('two who stay together are one party, while a third is elsewhere', () => {
  const trip = travel(
    ['a 1 10:00 20', 'b 1 12:00 25', 'c 1 14:00 25'],
    ['A 1 10:40 20', 'B 1 12:40 25'],
    ['1 1 10:20 -40', '2 1 11:20 -40', '3 1 12:20 -40', '4 1 13:20 -40'],
  );
  expect(trip.layout()).toBe('aA bBc 1234');
});

test('an outing together, on which only one takes photos, stays in its place', () => {
  expect(travel(['a 1 09:00 0', 'b 1 14:00 0'], ['A 1 11:00 20']).layout()).toBe('a A b');
});

test('members who travel on together get the stops of one member', () => {
  const hop = fc.record({
    km: fc.nat(30),
    minutes: fc.integer({ min: 30, max: 400 }),
    member: fc.nat(1),
  });
  const property = fc.property(fc.array(hop, { minLength: 2, maxLength: 25 }), (hops) => {
    let [km, ms] = [0, Date.UTC(2026, 4, 1)];
    const photos = hops.map((each, at) => {
      const time = new Date((ms += each.minutes * 60_000)).toISOString();
      return `${at}. ${time.slice(8, 10)} ${time.slice(11, 16)} ${(km += each.km) / 5}`;
    });
    const members = [0, 1].map((member) => photos.filter((_, at) => hops[at].member === member));
    expect(travel(...members.filter((own) => own.length)).layout()).toBe(travel(photos).layout());
  });
  fc.assert(property, { seed: 1 });
});

test('a camera on home time is so for its photos without a fix too', () => {
  const leica = { camera: 'Leica' };
  const trip = makeTrip(
    photo('a', '1 04:00', ROME, { ...leica, utcTime: '2026-05-01T08:00:02Z' }),
    photo('b', '1 05:00', null, leica),
  );
  expect(trip.item('b').takenAt).toBe(Date.parse('2026-05-01T09:00:00Z'));
});
