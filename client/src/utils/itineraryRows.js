import countBy from 'lodash/countBy';

const visitOf = (stop) => `${stop.dayIndex}/${stop.cityId}`;

/** All the stops that share a stop's city and day, itself included. */
export const sameVisit = (stops, stop) =>
  stop.cityId ? stops.filter((each) => visitOf(each) === visitOf(stop)) : [stop];

/**
 * The itinerary as a flat list: days, cities that have several stops in a day, stops and legs. A
 * night closes the day before it; any other leg opens the day on which it arrives.
 */
export function itineraryRows({ stops, legs }) {
  const visitSizes = countBy(stops, visitOf);
  return stops.flatMap((stop, order) => {
    const previous = stops[order - 1];
    const leg = legs[order - 1];
    const stopCount = visitSizes[visitOf(stop)];
    const opensVisit = !previous || visitOf(previous) !== visitOf(stop);
    return [
      leg?.isOvernight && { type: 'night' },
      previous?.dayIndex !== stop.dayIndex && { type: 'day' },
      leg && !leg.isOvernight && { type: 'leg', leg },
      opensVisit && stop.cityId && stopCount > 1 && { type: 'city', stopCount },
      { type: 'stop' },
    ]
      .filter(Boolean)
      .map((row) => ({ ...row, stop, key: `${row.type}/${stop.id}` }));
  });
}
