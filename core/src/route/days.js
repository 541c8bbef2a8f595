import max from 'lodash/max.js';
import min from 'lodash/min.js';
import { dateOfDay, localDay } from '../time/index.js';

/**
 * The trip's dates, and each stop's date and days. Over the date line a later stop can have an
 * earlier day. A stop without a time shares the day of the one before it.
 */
export function buildCalendar(stops) {
  const dated = stops.filter((stop) => stop.isDated);
  if (dated.length === 0) {
    const days = stops.map(() => ({ date: null, dayIndex: 1, lastDayIndex: 1 }));
    return { startDate: null, endDate: null, dayCount: Math.min(1, stops.length), days };
  }
  const arrivals = new Map(dated.map((stop) => [stop, localDay(stop.arriveAt, stop.timeZone)]));
  const departures = new Map(dated.map((stop) => [stop, localDay(stop.departAt, stop.timeZone)]));
  const first = min([...arrivals.values()]);
  const last = max([...departures.values()]);

  let day = arrivals.get(dated[0]);
  const days = stops.map((stop) => {
    const arrival = arrivals.get(stop) ?? day;
    day = departures.get(stop) ?? day;
    return {
      date: dateOfDay(arrival),
      dayIndex: arrival - first + 1,
      lastDayIndex: day - first + 1,
    };
  });
  return {
    startDate: dateOfDay(first),
    endDate: dateOfDay(last),
    dayCount: last - first + 1,
    days,
  };
}
