import { applyEdit, createItem, editSchema, buildRoute, withPlaces } from '#core/route';

export const uuid = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
export const OWNER = uuid(1);
export const BUDDY = uuid(2);
const NOW = Date.parse('2027-01-01T00:00:00Z');

const town = (city, countryCode, country, timeZone, lat, lon, landmass = 'Eurasia') => ({
  at: { lat, lon },
  timeZone,
  place: { name: `Old ${city}`, city, cityId: city, country, countryCode, landmass },
});

const TOWNS = [
  town('Rome', 'IT', 'Italy', 'Europe/Rome', 41.9, 12.48),
  town('Florence', 'IT', 'Italy', 'Europe/Rome', 43.77, 11.26),
  town('Naples', 'IT', 'Italy', 'Europe/Rome', 40.85, 14.27),
  town('Capri', 'IT', 'Italy', 'Europe/Rome', 40.55, 14.24, 'Capri'),
  town('Lisbon', 'PT', 'Portugal', 'Europe/Lisbon', 38.71, -9.14),
  town('Beijing', 'CN', 'China', 'Asia/Shanghai', 39.9, 116.4),
  town('Auckland', 'NZ', 'New Zealand', 'Pacific/Auckland', -36.85, 174.76, 'North Island'),
  town('Avarua', 'CK', 'Cook Islands', 'Pacific/Rarotonga', -21.21, -159.78, 'Rarotonga'),
];
export const [ROME, FLORENCE, NAPLES, CAPRI, LISBON, BEIJING, AUCKLAND, AVARUA] = TOWNS.map(
  ({ at }) => at,
);

function nearestTown({ lat, lon }) {
  const gap = ({ at }) => Math.hypot(at.lat - lat, at.lon - lon);
  return TOWNS.reduce((best, each) => (gap(each) < gap(best) ? each : best));
}
const zoneAt = (position) => nearestTown(position).timeZone;
export const describePlace = (position) => nearestTown(position).place;

export const northOf = ({ lat, lon }, km) => ({ lat: lat + (km / 6371) * (180 / Math.PI), lon });
export const pinAt = (position) => ({ ...position, timeZone: zoneAt(position) });

/** A reading. `when` is "day time" in May 2026, such as "1 10:00", or null. */
export function photo(name, when, position, more) {
  const localTime = when && `2026-05-${when.replace(/^\d /, '0$&')}`;
  return { localAssetId: name, localTime, ...position, ...more };
}

const routes = new WeakMap();

/** A trip to edit step by step, as a member would, which speaks of items by their names. */
export function makeTrip(...readings) {
  let count = 100;
  const nextId = () => uuid((count += 1));
  const subject = {
    trip: applyEdit(null, { type: 'createTrip', tripId: uuid(3), status: 'draft' }, OWNER),
    get route() {
      if (!routes.has(subject.trip)) {
        routes.set(subject.trip, buildRoute(withPlaces(subject.trip, describePlace)));
      }
      return routes.get(subject.trip);
    },
    edit(fields, by = OWNER) {
      const edit = editSchema.parse({ id: nextId(), undoable: true, ...fields });
      subject.trip = applyEdit(subject.trip, edit, by);
      return edit.id;
    },
    add(more, by) {
      const context = () => ({ id: nextId(), deviceId: 'phone', now: NOW, zoneAt });
      subject.edit(
        { type: 'addItems', items: more.map((each) => createItem(each, context())) },
        by,
      );
    },
    item: (name) => Object.values(subject.route.items).find((each) => each.localAssetId === name),
    ids: (...names) => names.map((name) => subject.item(name).id),
    ref: (order) => subject.route.stops[order].ref,
    stops: (field) => subject.route.stops.map((stop) => stop[field]),
    modes: () => subject.route.legs.map((leg) => leg.mode),
    /** The stops' photos and then the tray's, such as "ab c | d". */
    layout() {
      const { stops, items, trayItemIds } = subject.route;
      const names = (ids) => ids.map((id) => items[id].localAssetId).join('');
      const tray = trayItemIds.length ? ['|', names(trayItemIds)] : [];
      return [...stops.map((stop) => names(stop.itemIds)), ...tray].join(' ');
    },
  };
  if (readings.length) subject.add(readings);
  return subject;
}
