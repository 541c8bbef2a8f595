import { readFile } from 'node:fs/promises';
import path from 'node:path';
import chunk from 'lodash/chunk.js';

/**
 * GSHHG's rivers at full resolution, as GeoJSON features. Matplotlib's Basemap keeps them as pairs
 * of 32-bit floats, with a text file whose columns 6 and 7 give each line's offset and size.
 */
export async function readRivers(folder) {
  const { buffer } = new Uint8Array(await readFile(path.join(folder, 'rivers_f.dat')));
  const index = await readFile(path.join(folder, 'riversmeta_f.dat'), 'utf8');
  return index
    .trim()
    .split('\n')
    .map((row) => {
      const [offset, size] = row.trim().split(/\s+/).slice(5, 7).map(Number);
      const numbers = new Float32Array(buffer.slice(offset, offset + size));
      return { type: 'Feature', geometry: { type: 'LineString', coordinates: chunk(numbers, 2) } };
    });
}
