import { around } from 'geokdbush';
import KDBush from 'kdbush';

/**
 * Returns `search(position, withinKm, most)`, which gives the points in reach, nearest first.
 * @param {{ lat: number, lon: number }[]} points
 */
export function indexNearby(points) {
  const index = new KDBush(points.length);
  for (const { lat, lon } of points) index.add(lon, lat);
  index.finish();
  return ({ lat, lon }, withinKm, most = Infinity) =>
    points.length === 0 ? [] : around(index, lon, lat, most, withinKm).map((at) => points[at]);
}
