import { interpolateRgb } from 'd3-interpolate';
import clamp from 'lodash/clamp.js';

// `width` runs from its first value at zoom 3 to its second at zoom 12. The coast's strokes lie
// under the land, so only their seaward half shows.
const PAINTS = [
  { id: 'shallows', layer: 'coast', width: [5, 14] },
  { id: 'coast', layer: 'coast', width: [1.2, 2] },
  { id: 'land', layer: 'land' },
  { id: 'desert', layer: 'desert', isRough: true },
  { id: 'highland', layer: 'highland', isRough: true },
  { id: 'glacier', layer: 'glacier' },
  { id: 'urban', layer: 'urban' },
  { id: 'grid', layer: 'grid', width: [1, 1] },
  { id: 'river', layer: 'river', width: [0.5, 2.6] },
  { id: 'region', layer: 'region', width: [0.6, 1.1], dash: [3, 4] },
  { id: 'rail', layer: 'rail', width: [0.4, 1] },
  { id: 'road', layer: 'road', width: [0.3, 2.2] },
  { id: 'highway', layer: 'highway', width: [0.3, 3.2] },
  { id: 'border', layer: 'border', width: [0.7, 1.8] },
];

// Deserts and highlands have rough outlines, so they fade into the land as the map zooms in.
const ROUGH_FADES = { from: 4.5, to: 8.5 };

/**
 * What to draw at a zoom, in order.
 * @param {object} style A map style. A paint that it gives no colour is left out.
 * @param {number} zoom
 */
export function listPaints(style, zoom) {
  const closeness = clamp((zoom - 3) / 9, 0, 1);
  const thinning = clamp(zoom / 3, 0.4, 1);
  const fade = clamp((zoom - ROUGH_FADES.from) / (ROUGH_FADES.to - ROUGH_FADES.from), 0, 1);
  const { colors } = style;
  return PAINTS.filter(({ id }) => colors[id]).map(({ id, layer, width, dash = null, isRough }) => {
    const color =
      isRough && colors.land ? interpolateRgb(colors[id], colors.land)(fade) : colors[id];
    if (!width) return { id, layer, fill: color };
    const [far, near] = width;
    return { id, layer, stroke: color, width: (far + (near - far) * closeness) * thinning, dash };
  });
}
