import clamp from 'lodash/clamp.js';
import max from 'lodash/max.js';
import maxBy from 'lodash/maxBy.js';
import { distanceKm, RADIANS } from '../geo/index.js';
import {
  alignView,
  CLOSEST_VIEW_KM,
  fitView,
  flightBetween,
  isWalk,
  toScreen,
  traceRoute,
  unproject,
  worldPixels,
  zoomForKm,
  zoomForWorldPixels,
} from '../map/index.js';
import { easeInOut, mix, mixPoints, ramp } from './motion.js';
import { buildTrail } from './trail.js';

/** How many km the view spans at a stop: a few times its shortest hop, within these limits. */
const SPAN_KM = { least: 12, most: 240, alone: 60, perHop: 3 };
/** The view of a walk spans this many times the way from its pin to its furthest photo. */
const WALK_SPAN = 2.4;
const EDGE_POINTS = 48;
/** The Earth's radius in points as the dive begins, and how far it is tipped away and rolled. */
const ORBIT = { radius: 430, tilt: 58 * RADIANS, roll: -14 * RADIANS };
/** The globe gives way to the flat map between these radii. */
const FLATTENING = [1250, 1900];
const PULL_BACK_SHARE = 0.45;

const isTravel = (scene) => scene?.kind === 'travel';

function measureWalkKm(stop) {
  const reachKm = max(stop.trail.map((photo) => distanceKm(stop, unproject(photo))));
  return Math.max(CLOSEST_VIEW_KM, WALK_SPAN * reachKm);
}

/** For each scene, the stop at which the camera last came to rest, and its view. */
function planRests(scenes, stops, frame) {
  const travels = scenes.filter(isTravel);
  const restAt = (order, hops) => {
    const stop = stops[order];
    const hopsKm = hops.filter(Boolean).map(({ from, to }) => distanceKm(stops[from], stops[to]));
    const wishKm = hopsKm.length > 0 ? Math.min(...hopsKm) * SPAN_KM.perHop : SPAN_KM.alone;
    const km = isWalk(stop) ? measureWalkKm(stop) : clamp(wishKm, SPAN_KM.least, SPAN_KM.most);
    const zoom = zoomForKm(km, Math.min(frame.width, frame.height), stop.y);
    const view = { x: stop.x, y: stop.y, zoom, width: frame.width, height: frame.height };
    return { stop, view: alignView(view, stop, frame.focus) };
  };
  let travelled = 0;
  let rest = restAt(0, [travels[0]]);
  return scenes.map((scene) => {
    if (isTravel(scene)) rest = restAt(scene.to, [scene, travels[(travelled += 1)]]);
    return rest;
  });
}

/** The whole route, in whichever of the frame's free boxes shows it largest. */
function frameOverview({ points, stops }, { width, height, overviews }, hasTravel) {
  const widestKm = hasTravel ? SPAN_KM.least : SPAN_KM.most;
  const minKm = stops.some(isWalk) ? CLOSEST_VIEW_KM : widestKm;
  const views = overviews.map((box) => {
    const padding = { ...box, right: width - box.right, bottom: height - box.bottom };
    return fitView(points, { width, height, padding, minKm });
  });
  return maxBy(views, 'zoom');
}

/**
 * The video's camera. `poseAt` takes a result of `momentAt`, and gives the `view`, how many legs
 * are `done`, and the `head` of the line while it is being drawn or the `globe` during the dive.
 * @param {Route} route
 * @param {object} timeline From `buildTimeline`.
 * @param {object} frame From `layOutFrame`.
 */
export function createCamera(route, { scenes }, frame) {
  const trace = traceRoute(route);
  const trail = buildTrail(trace);
  const rests = planRests(scenes, trace.stops, frame);
  const overview = frameOverview(trace, frame, scenes.some(isTravel));
  const centre = { x: frame.width / 2, y: frame.height / 2 };
  const inFrame = ({ x, y }) => ({
    x: clamp(x, EDGE_POINTS, frame.width - EDGE_POINTS),
    y: clamp(y, EDGE_POINTS, frame.height - EDGE_POINTS),
  });

  function dive({ progress }) {
    const { stop, view } = rests[0];
    const equator = 2 * Math.PI * Math.max(0.1, Math.cos(stop.lat * RADIANS));
    const fallen = easeInOut(progress ** 2.7);
    const zoom = mix(zoomForWorldPixels(ORBIT.radius * equator), view.zoom, fallen);
    const radius = worldPixels(zoom) / equator;
    const tipped = 1 - easeInOut(ramp(progress, -0.3, 0.72) ** 2.4);
    const below = { x: centre.x, y: frame.height * 0.4 + 84 };
    const pixel = mixPoints(mixPoints(centre, below, tipped), frame.focus, fallen);
    const opacity = 1 - ramp(radius, ...FLATTENING);
    const tilt = ORBIT.tilt * tipped;
    const horizon = pixel.y - radius * (1 - Math.sin(tilt));
    const globe = { radius, pixel, opacity, tilt, horizon, roll: ORBIT.roll * tipped };
    return { view: alignView({ ...view, zoom }, stop, pixel), done: 0, globe };
  }

  /** The zoom follows the distance along the line, so that a round trip zooms out too. */
  function travel({ index, scene, progress }) {
    const [from, to] = [rests[index - 1], rests[index]];
    const [start, end] = [scene.from, scene.to].map((order) => trail.stopDistances[order]);
    const flight = flightBetween({ ...from.view, x: start, y: 0 }, { ...to.view, x: end, y: 0 });
    const { x: distance, zoom } = flight.at(easeInOut(progress));
    const head = trail.headAt(clamp(distance, start, end), scene.to - 1);
    const over = mixPoints(from.stop, to.stop, ramp(distance, start, end));
    const pixel = mixPoints(frame.focus, centre, Math.sin(Math.PI * progress) ** 2);
    const view = alignView({ ...to.view, zoom }, over, pixel);
    const kept = alignView(view, head.point, inFrame(toScreen(view, head.point)));
    return { view: kept, done: head.order, head };
  }

  const stop = ({ index, scene }) => ({ view: rests[index].view, done: scene.order });

  function finale({ index, progress }) {
    const share = easeInOut(ramp(progress, 0, PULL_BACK_SHARE));
    const view = flightBetween(rests[index].view, overview).at(share);
    return { view, done: trace.legs.length, isOverview: share === 1 };
  }

  const poses = { dive, travel, stop, finale };
  return {
    trace,
    rests,
    overview,
    pauses: scenes.filter(({ turn }) => turn === 0).map(({ order }) => trace.stops[order]),
    poseAt: (moment) => poses[moment.scene.kind](moment),
  };
}
