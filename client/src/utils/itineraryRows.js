import { SAME_PLACE_KM } from '#core/route';

/**
 * For each stop, the stops of its visit: its neighbours in the same city on the same day. A leg
 * whose transport the user chose ends a visit, since merging would lose it.
 */
function listVisits({ stops, legs }) {
  let visit;
  return stops.map((stop, order) => {
    const previous = stops[order - 1];
    const goesOn =
      stop.cityId &&
      stop.cityId === previous?.cityId &&
      stop.dayIndex === previous.dayIndex &&
      !(legs[order - 1].isModeChosen && legs[order - 1].mode !== 'walking');
    if (!goesOn) visit = [];
    visit.push(stop);
    return visit;
  });
}

export const sameVisit = (route, stop) => listVisits(route)[stop.order];

/**
 * The itinerary as a flat list: days, cities with several stops in a row, stops and legs. A night,
 * or days in one place, close the day before; any other leg opens the day on which it arrives. A stop that lasts past
 * midnight shows again, as a `stay`, under its later days.
 */
export function itineraryRows(route) {
  const { stops, legs } = route;
  const visits = listVisits(route);
  return stops.flatMap((stop, order) => {
    const { dayIndex, lastDayIndex } = stop;
    const leg = legs[order - 1];
    const visit = visits[order];
    const next = stops[order + 1];
    // A merged stop can outlast those after it, and then they show its later days.
    const staysOn = lastDayIndex > dayIndex && !(next?.dayIndex < lastDayIndex);
    const laterDays = [
      lastDayIndex > dayIndex + 1 && { type: 'day', days: [dayIndex + 1, lastDayIndex - 1] },
      lastDayIndex > dayIndex + 1 && { type: 'stay' },
      { type: 'day', days: [lastDayIndex, lastDayIndex] },
      { type: 'stay' },
    ];
    const previous = stops[order - 1];
    const isNewDay = ![previous?.dayIndex, previous?.lastDayIndex].includes(dayIndex);
    const gap = [previous?.lastDayIndex, dayIndex];
    const isPause =
      leg?.isOvernight ||
      (leg?.distanceKm <= SAME_PLACE_KM && !leg.isModeChosen && gap[1] - gap[0] > 1);
    return [
      isPause && { type: 'night', days: gap },
      isNewDay && { type: 'day', days: [dayIndex, dayIndex] },
      leg && !isPause && { type: 'leg', leg },
      visit[0] === stop && visit.length > 1 && { type: 'city', stopCount: visit.length },
      { type: 'stop' },
      ...(staysOn ? laterDays : []),
    ]
      .map((row, place) => row && { ...row, stop, key: `${place}/${stop.id}` })
      .filter(Boolean);
  });
}
