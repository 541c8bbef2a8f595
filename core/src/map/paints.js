import { interpolateRgb } from 'd3-interpolate';
import clamp from 'lodash/clamp.js';

// Deserts and highlands have rough outlines, and the relief is 3.7 km to a pixel, so they fade
// into the land between these zooms.
const ROUGH_FADES = { from: 4.5, to: 8.5 };
const RELIEF_FADES = { from: 6.5, to: 8.5 };
// Round corners are slow to draw, and show only on lines wider than this.
const FINE_LINE = 4;

// `width` runs from its first value at zoom 3 to its second at zoom 12. The coast's strokes lie
// under the land, so only their seaward half shows.
const PAINTS = [
  { id: 'shallows', layer: 'coast', width: [5, 14] },
  { id: 'coast', layer: 'coast', width: [1.2, 2] },
  { id: 'land', layer: 'land' },
  { id: 'desert', layer: 'desert', fades: ROUGH_FADES },
  { id: 'highland', layer: 'highland', fades: ROUGH_FADES },
  { id: 'shade', layer: 'shade', tint: 'relief', strength: 0.45, fades: RELIEF_FADES },
  { id: 'deepShade', layer: 'deepShade', tint: 'relief', fades: RELIEF_FADES },
  { id: 'glacier', layer: 'glacier' },
  { id: 'urban', layer: 'urban' },
  { id: 'river', layer: 'river', width: [0.5, 2] },
  { id: 'region', layer: 'region', width: [0.6, 1.1], dash: [3, 4] },
  { id: 'rail', layer: 'rail', width: [0.4, 1] },
  { id: 'road', layer: 'road', width: [0.3, 2.2] },
  { id: 'highway', layer: 'highway', width: [0.3, 3.2] },
  { id: 'border', layer: 'border', width: [0.7, 1.8] },
];

function findColor({ id, tint = id, strength = 1, fades }, colors, zoom) {
  if (!fades || !colors.land) return colors[tint];
  const left = clamp((fades.to - zoom) / (fades.to - fades.from), 0, 1);
  return interpolateRgb(colors.land, colors[tint])(strength * left);
}

/**
 * What to draw at a zoom, in order.
 * @param {object} style A map style. A paint with no colour, or faded away, is left out.
 * @param {number} zoom
 */
export function listPaints(style, zoom) {
  const closeness = clamp((zoom - 3) / 9, 0, 1);
  const thinning = clamp(zoom / 3, 0.4, 1);
  const { colors } = style;
  const shows = ({ id, tint = id, fades }) => colors[tint] && !(zoom >= fades?.to);
  return PAINTS.filter(shows).map((paint) => {
    const { id, layer, width, dash = null } = paint;
    const color = findColor(paint, colors, zoom);
    if (!width) return { id, layer, fill: color };
    const [far, near] = width;
    const drawnWidth = (far + (near - far) * closeness) * thinning;
    const join = drawnWidth > FINE_LINE ? 'round' : 'bevel';
    return { id, layer, stroke: color, width: drawnWidth, dash, join };
  });
}
