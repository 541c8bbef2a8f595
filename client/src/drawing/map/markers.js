import { clusterPins, legsWithRoom } from '#core/map';
import { TRANSPORT_MODES } from '../../data/transportModes';
import { formatCount, formatKm } from '../../utils/format';

const sharedBy = ([first, ...rest], field) =>
  rest.every((stop) => stop[field] === first[field]) && first[field];

function makePin(cluster, { legs }, selectedStopId) {
  const { stops } = cluster;
  const selected = stops.find(({ id }) => id === selectedStopId);
  const [first] = stops;
  const shown = selected ?? first;
  const isOvernight = stops.slice(1).every(({ order }, at) => {
    return order === stops[at].order + 1 && legs[order - 1].isOvernight;
  });
  const others = stops.length - 1;
  const company = isOvernight ? ', overnight' : `, and ${formatCount(others, 'more stop')}`;
  return {
    ...cluster,
    order: first.order,
    number: shown.order + 1,
    others,
    isOvernight: others > 0 && isOvernight,
    isSelected: Boolean(selected),
    name: shown.name,
    caption: ['name', 'city'].map((field) => sharedBy(stops, field)).find(Boolean),
    label: `Stop ${shown.order + 1}, ${shown.name}${others > 0 ? company : ''}`,
  };
}

function makeLegIcon(leg, stopsById) {
  const { icon, label } = TRANSPORT_MODES[leg.mode];
  const [from, to] = [leg.fromStopId, leg.toStopId].map((id) => stopsById.get(id).name);
  return {
    ...leg.middle,
    leg,
    icon,
    label: `${label} from ${from} to ${to}, ${formatKm(leg.distanceKm)}`,
  };
}

/** What stands on the map at a zoom, for either map to draw: `{ pins, legIcons }`. */
export function markersAt(zoom, trace, selectedStopId) {
  const clusters = clusterPins({ zoom }, trace.stops);
  const stopsById = new Map(trace.stops.map((stop) => [stop.id, stop]));
  return {
    pins: clusters.map((cluster) => makePin(cluster, trace, selectedStopId)),
    legIcons: legsWithRoom({ zoom }, trace.legs, clusters).map((leg) =>
      makeLegIcon(leg, stopsById),
    ),
  };
}

/** How much wider than a line its pale edge is. */
export const CASING_PX = 3;

/** Lines thin out with distance, or a trip of many legs would be one blot. */
export function styleLine(mode, zoom) {
  const { width, dash } = TRANSPORT_MODES[mode].line;
  return { width: zoom < 5 ? Math.max(3, width * 0.6) : width, dash };
}
