import sortedLastIndex from 'lodash/sortedLastIndex.js';
import { mixPoints } from './motion.js';

/** Measures a traced route, so that a place on it is one number: its distance from the start. */
export function buildTrail({ stops, legs }) {
  const points = [stops[0]];
  const distances = [0];
  const stopDistances = [0];
  const legEnds = [0];
  for (const leg of legs) {
    for (const point of leg.points.slice(1)) {
      const last = points.length - 1;
      distances.push(
        distances[last] + Math.hypot(point.x - points[last].x, point.y - points[last].y),
      );
      points.push(point);
    }
    stopDistances.push(distances[points.length - 1]);
    legEnds.push(points.length - 1);
  }

  /** The point `distance` along the route, no further than leg `lastOrder`, and its leg so far. */
  function headAt(distance, lastOrder) {
    const order = Math.min(sortedLastIndex(stopDistances, distance) - 1, lastOrder);
    const next = Math.min(sortedLastIndex(distances, distance), legEnds[order + 1]);
    const [from, to] = [points[next - 1], points[next]];
    const share = (distance - distances[next - 1]) / (distances[next] - distances[next - 1]) || 0;
    const point = mixPoints(from, to, Math.min(1, share));
    return {
      order,
      point,
      heading: Math.atan2(to.y - from.y, to.x - from.x),
      line: [...points.slice(legEnds[order], next), point],
    };
  }

  return { stopDistances, headAt };
}
