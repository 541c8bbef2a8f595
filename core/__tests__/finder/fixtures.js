import { createEntry } from '#core/finder';
import { DAY_MS, dateOfDay } from '#core/time';

export const MUNICH = { lat: 48.137, lon: 11.575 };
export const AUGSBURG = { lat: 48.37, lon: 10.89 };
export const HAMBURG = { lat: 53.55, lon: 9.99 };
export const ROME = { lat: 41.9, lon: 12.48 };
export const FLORENCE = { lat: 43.77, lon: 11.26 };

const FIRST_DAY = Date.UTC(2022, 0, 3) / DAY_MS;
export const date = (day) => dateOfDay(FIRST_DAY + day);

let lastId = 0;

/** An entry on a day that is counted from Monday 3 January 2022. */
export function entry(day, { time = '12:00:00', savedAt = null, zone, ...reading } = {}) {
  lastId += 1;
  return createEntry(
    { localAssetId: `a${lastId}`, localTime: `${date(day)}T${time}`, ...reading },
    { savedAt, zoneAt: () => zone ?? 'Europe/Berlin' },
  );
}

/** Two photos at a spot on every `step`th day from `first` to `last`. */
export function stay(spot, first, last = first, step = 1) {
  const entries = [];
  for (let day = first; day <= last; day += step) {
    entries.push(entry(day, spot), entry(day, { ...spot, time: '15:00:00' }));
  }
  return entries;
}

export const spansOf = (candidates) =>
  candidates
    .filter(({ kind }) => kind !== 'rest')
    .map(({ startDate, endDate }) => [startDate, endDate])
    .map((dates) => dates.map((each) => Date.parse(each) / DAY_MS - FIRST_DAY))
    .reverse();
