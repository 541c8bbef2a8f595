import compact from 'lodash/compact';
import pick from 'lodash/pick';
import { timelineOf } from '#core/video';
import { mapStyleById } from '../map/styles';
import { figuresOf } from '../utils/figures';
import { formatDateRange } from '../utils/format';

function detailOf({ name, dayIndex, city, country }) {
  const region = [city, country].find((place) => place && place !== name);
  return compact([dayIndex && `Day ${dayIndex}`, region]).join(' · ');
}

/** All that the renderer needs to know of a trip, small enough to send to a WebView. */
export function filmOf(route, { aspect, mapStyle, pace, photosPerStop }, track, missingIds) {
  return {
    aspect,
    style: mapStyleById(mapStyle),
    timeline: timelineOf(route, { pace, photosPerStop, track, missingIds }),
    title: route.title,
    dates: route.startDate ? formatDateRange(route.startDate, route.endDate) : '',
    figures: figuresOf(route),
    stops: route.stops.map((stop) => ({
      ...pick(stop, 'order', 'name', 'lat', 'lon'),
      detail: detailOf(stop),
    })),
    legs: route.legs.map((leg) => pick(leg, 'mode', 'distanceKm', 'isOvernight')),
  };
}
