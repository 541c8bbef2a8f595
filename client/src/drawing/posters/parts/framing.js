import mapValues from 'lodash/mapValues';
import { CLOSEST_VIEW_KM, fitView, isWalk, toScreen } from '#core/map';

// Zoomed in further than this, the map has too little detail, unless a walk gives it some.
const LEAST_KM = 10;
const AROUND_LONE_STOP_KM = 110;

function findLeastKm({ stops }) {
  if (stops.some(isWalk)) return CLOSEST_VIEW_KM;
  return stops.length === 1 ? AROUND_LONE_STOP_KM : LEAST_KM;
}

/**
 * The view that shows a trace in a box, inside `margins` (a number, or top, right, bottom, left),
 * and `at`, which takes a point of the world to the sheet. A `coarseness` of 2 draws half the detail.
 */
export function frameMap(trace, box, { margins = 60, minKm, coarseness = 1 }) {
  const [x, y, width, height] = box;
  const [top, right = top, bottom = top, left = right] = [margins].flat();
  const view = fitView(trace.points, {
    width: width / coarseness,
    height: height / coarseness,
    padding: mapValues({ top, right, bottom, left }, (side) => side / coarseness),
    minKm: minKm ?? findLeastKm(trace),
  });
  return {
    box,
    view,
    coarseness,
    inner: [x + left, y + top, width - left - right, height - top - bottom],
    at(point) {
      const pixel = toScreen(view, point);
      return [x + pixel.x * coarseness, y + pixel.y * coarseness];
    },
  };
}

export const overlap = ([ax, ay, aw, ah], [bx, by, bw, bh]) =>
  ax < bx + bw && bx < ax + aw && ay < by + bh && by < ay + ah;

export const holds = ([ax, ay, aw, ah], [bx, by, bw, bh]) =>
  ax <= bx && ay <= by && bx + bw <= ax + aw && by + bh <= ay + ah;
