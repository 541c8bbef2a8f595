export const EARTH_RADIUS_KM = 6371;
export const RADIANS = Math.PI / 180;

/**
 * Whether coordinates are a real position. Cameras write 0,0 when they have no GPS fix.
 * @param {{ lat, lon }} coordinates
 */
export function isPosition({ lat, lon }) {
  if (!Number.isFinite(lat) || !Number.isFinite(lon)) return false;
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
}

/**
 * The great-circle distance between two positions, by the haversine formula.
 * @param {{ lat: number, lon: number }} a
 * @param {{ lat: number, lon: number }} b
 */
export function distanceKm(a, b) {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lon - a.lon) * RADIANS) / 2);
  const haversine = north ** 2 + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** A running mean of positions, taken in 3D so that it works across the 180th meridian. */
export function createCentroid() {
  let x = 0;
  let y = 0;
  let z = 0;
  return {
    add({ lat, lon }) {
      const ring = Math.cos(lat * RADIANS);
      x += ring * Math.cos(lon * RADIANS);
      y += ring * Math.sin(lon * RADIANS);
      z += Math.sin(lat * RADIANS);
    },
    position: () => ({
      lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS,
      lon: Math.atan2(y, x) / RADIANS,
    }),
  };
}

/**
 * The spherical centroid, rounded to a centimetre so that all JavaScript engines agree.
 * @param {{ lat: number, lon: number }[]} positions
 */
export function findCentroid(positions) {
  const centroid = createCentroid();
  for (const position of positions) centroid.add(position);
  const { lat, lon } = centroid.position();
  return { lat: Math.round(lat * 1e7) / 1e7, lon: Math.round(lon * 1e7) / 1e7 };
}
