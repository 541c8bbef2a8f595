import { labelColor, listPaints, toScreen } from '#core/map';
import { fonts } from '../../../../theme';
import { findSightIcon, ICON_UNITS } from '../../../map/sightIcons';
import { drawDot, drawText } from './ink';

/** Round corners are slow to draw, and show only on lines wider than this. */
const FINE_LINE = 4;
const SOLID_ICE_Y = 0.985;

const shapesByPaths = new WeakMap();

function buildShape({ paths }, layer) {
  if (!shapesByPaths.has(paths)) shapesByPaths.set(paths, {});
  const shapes = shapesByPaths.get(paths);
  return (shapes[layer] ??= new Path2D(paths[layer]));
}

function paintTile(ctx, tile, { layer, fill, stroke, width, dash }) {
  ctx.save();
  ctx.transform(tile.scale, 0, 0, tile.scale, tile.left, tile.top);
  if (fill) {
    ctx.fillStyle = fill;
    ctx.fill(buildShape(tile, layer));
  } else {
    Object.assign(ctx, {
      strokeStyle: stroke,
      lineWidth: width / tile.scale,
      lineJoin: width > FINE_LINE ? 'round' : 'bevel',
    });
    ctx.setLineDash(dash?.map((length) => length / tile.scale) ?? []);
    ctx.stroke(buildShape(tile, layer));
  }
  ctx.restore();
}

export function drawBasemap(ctx, { view, tiles, style }) {
  Object.assign(ctx, { fillStyle: style.colors.water, lineCap: 'butt' });
  ctx.fillRect(0, 0, view.width, view.height);
  for (const paint of listPaints(style, view.zoom)) {
    for (const tile of tiles) if (tile.paths[paint.layer]) paintTile(ctx, tile, paint);
  }
  // Antarctica runs on below the edge of the world, which a trip around it brings into view.
  const iceFrom = toScreen(view, { x: 0, y: SOLID_ICE_Y }).y;
  ctx.fillStyle = style.colors.glacier ?? style.colors.land;
  if (iceFrom < view.height) ctx.fillRect(0, iceFrom, view.width, view.height - iceFrom);
}

function drawSightIcon(ctx, { sightKind, size }, { x, y }, color) {
  ctx.save();
  ctx.transform(size / ICON_UNITS, 0, 0, size / ICON_UNITS, x, y);
  ctx.fillStyle = color;
  ctx.fill(new Path2D(findSightIcon(sightKind)));
  ctx.restore();
}

/** Labels that were placed for one view keep to their points in the world when seen in another. */
export function drawLabels(ctx, { view: placedIn, labels }, { view, style }) {
  for (const { text, kind, sightKind, size, isBold, point, dot, x, y } of labels) {
    const [then, now] = [toScreen(placedIn, point), toScreen(view, point)];
    const color = labelColor(style, kind);
    if (dot && sightKind) drawSightIcon(ctx, { sightKind, size }, now, color);
    else if (dot) drawDot(ctx, now, 2, color);
    const place = { x: now.x + x - then.x, y: now.y + y - then.y, color, halo: style.colors.halo };
    drawText(ctx, { text, size, font: isBold ? fonts.semibold : fonts.regular }, place);
  }
}
