import compact from 'lodash/compact';
import pick from 'lodash/pick';
import { labelRoute } from '#core/route';
import { buildExportRoute } from '#core/sharing';
import { buildTimeline } from '#core/video';
import { listStudioFigures } from '../../utils/figures';
import { formatDateRange } from '../../utils/format';
import { mapStyleById } from '../map/styles';

function describeStop({ name, dayIndex, city, country }) {
  const region = [city, country].find((place) => place && place !== name);
  return compact([dayIndex && `Day ${dayIndex}`, region]).join(' · ');
}

/** All that the renderer needs to know of a trip, small enough to send to a WebView. */
export function buildStoryboard(
  route,
  { aspect, mapStyle, pace, photosPerStop },
  track,
  missingIds,
) {
  const shown = buildExportRoute(route);
  const labelled = labelRoute(shown).stops;
  return {
    aspect,
    style: mapStyleById(mapStyle),
    timeline: buildTimeline(shown, { pace, photosPerStop, track, missingIds }),
    title: route.title,
    dates: route.startDate ? formatDateRange(route.startDate, route.endDate) : '',
    figures: listStudioFigures(route),
    stops: shown.stops.map((stop, order) => ({
      ...pick(stop, 'order', 'name', 'lat', 'lon', 'trail'),
      label: labelled[order].name,
      detail: describeStop(stop),
    })),
    legs: shown.legs.map((leg) => pick(leg, 'mode', 'distanceKm', 'isOvernight', 'path')),
  };
}
