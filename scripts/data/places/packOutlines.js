import { findBand, UNITS_PER_DEGREE } from '../../../core/src/places/outlines.js';
import { listStarts } from './packColumns.js';

/** The columns that `openOutlines` reads, from each region's closed rings of `[lon, lat]`. */
export function outlineColumns(ringsByRegion, bandCount) {
  const xs = [];
  const ys = [];
  const regions = [];
  const bands = Array.from({ length: bandCount }, () => []);

  function listEdge(edge) {
    if (xs[edge] === xs[edge + 1] && ys[edge] === ys[edge + 1]) return;
    const last = findBand(Math.max(ys[edge], ys[edge + 1]), bandCount);
    const first = findBand(Math.min(ys[edge], ys[edge + 1]), bandCount);
    for (let band = first; band <= last; band++) bands[band].push(edge);
  }

  ringsByRegion.forEach((rings, region) => {
    for (const ring of rings) {
      ring.forEach(([lon, lat], at) => {
        xs.push(Math.round(lon * UNITS_PER_DEGREE));
        ys.push(Math.round(lat * UNITS_PER_DEGREE));
        regions.push(region);
        if (at > 0) listEdge(xs.length - 2);
      });
    }
  });
  return {
    xs: Int32Array.from(xs),
    ys: Int32Array.from(ys),
    regions: (ringsByRegion.length > 2 ** 16 ? Uint32Array : Uint16Array).from(regions),
    bandStarts: listStarts(bands),
    bandEdges: Uint32Array.from(bands.flat()),
  };
}
