import { clusterPins, kmPerPixel, legsWithRoom, placePhotos } from '#core/map';
import { labelStop } from '#core/route';
import { TRANSPORT_MODES } from '../../data/transportModes';
import { formatCount, formatKm } from '../../utils/format';

// A pin shows a picture where the next pin is at least this far away.
const PICTURE_ROOM_PX = 56;
const PHONE_WIDTH_PX = 390;

const findShared = ([first, ...rest]) => rest.every((name) => name === first) && first;

/** The finest name that all of a pin's stops have at this zoom, if there is one. */
function findCaption({ y, stops }, zoom) {
  const viewKm = kmPerPixel({ y, zoom }) * PHONE_WIDTH_PX;
  const namers = [(stop) => labelStop(stop, viewKm), (stop) => stop.area, (stop) => stop.city];
  return namers.map((name) => findShared(stops.map(name))).find(Boolean);
}

/** What `<TripPhoto>` needs to show an item. */
const makePicture = (route, itemId) => ({ tripId: route.id, item: route.items[itemId] });

function makePin(cluster, { route, trace: { legs }, selectedStopId }, { zoom, hasRoom }) {
  const { stops } = cluster;
  const selected = stops.find(({ id }) => id === selectedStopId);
  const [first] = stops;
  const shown = selected ?? first;
  const isOvernight = stops.slice(1).every(({ order }, at) => {
    return order === stops[at].order + 1 && legs[order - 1].isOvernight;
  });
  const [bestId] = shown.bestIds;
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
    picture: hasRoom && bestId ? makePicture(route, bestId) : null,
    caption: findCaption(cluster, zoom),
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
export function markersAt(zoom, shown) {
  const { trace } = shown;
  const clusters = clusterPins({ zoom }, trace.stops);
  const crowds = clusterPins({ zoom }, clusters, PICTURE_ROOM_PX).map(({ stops }) => stops);
  const crowded = new Set(crowds.filter((crowd) => crowd.length > 1).flat());
  const stopsById = new Map(trace.stops.map((stop) => [stop.id, stop]));
  return {
    pins: clusters.map((cluster) =>
      makePin(cluster, shown, { zoom, hasRoom: !crowded.has(cluster) }),
    ),
    legIcons: legsWithRoom({ zoom }, trace.legs, clusters).map((leg) =>
      makeLegIcon(leg, stopsById),
    ),
  };
}

/** The pictures along the trails in a view, clear of the markers from `markersAt`. */
export const photosIn = (view, { route, trace }, { pins, legIcons }) =>
  placePhotos(view, trace.stops, [...pins, ...legIcons]).map(({ id, x, y, stop }) => ({
    id,
    x,
    y,
    picture: makePicture(route, id),
    label: `Photo ${stop.shotIds.indexOf(id) + 1} of ${stop.shotIds.length} at ${stop.name}`,
  }));

/** A trail is drawn as a walk. */
export const TRAIL_LINE = TRANSPORT_MODES.walking.line;

/** How much wider than a line its pale edge is. */
export const CASING_PX = 3;

/** Lines thin out with distance, or a trip of many legs would be one blot. */
export function styleLine(mode, zoom) {
  const { width, dash } = TRANSPORT_MODES[mode].line;
  return { width: zoom < 5 ? Math.max(3, width * 0.6) : width, dash };
}
