import simplify from 'simplify-js';
import { kmPerPixel, nearestCopy, project, unproject, worldPixels } from '#core/map';

const ROUNDS = 3;

/** Chaikin's corner cutting, by no more than `most`, so that a long line keeps its course. */
function cutCorners(points, most) {
  const towards = (corner, { x, y }) => {
    const share = Math.min(0.25, most / Math.hypot(x - corner.x, y - corner.y));
    return { x: corner.x + (x - corner.x) * share, y: corner.y + (y - corner.y) * share };
  };
  const cut = points
    .slice(1, -1)
    .flatMap((corner, at) => [towards(corner, points[at]), towards(corner, points[at + 2])]);
  return [points[0], ...cut, points.at(-1)];
}

/**
 * A line without bends smaller than `detailKm`, and with its corners rounded over `cornerKm`. The
 * data is coarse, and a sharp corner would pass for a turning that the traveller took.
 */
export function smoothLine(positions, { detailKm, cornerKm }) {
  const points = positions.map(project);
  points.slice(1).forEach((point, at) => (point.x = nearestCopy(point.x, points[at].x)));
  const km = 1 / (kmPerPixel({ y: points[0].y, zoom: 0 }) * worldPixels(0));
  let line = simplify(points, detailKm * km, true);
  for (let round = 0; round < ROUNDS; round++)
    line = cutCorners(line, (cornerKm * km) / 2 ** round);
  return simplify(line, (detailKm * km) / 5, true).map(unproject);
}
