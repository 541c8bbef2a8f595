import { labelColor, listPaints, toScreen } from '#core/map';
import { fonts } from '../../../../theme';
import { findSightIcon, ICON_UNITS } from '../../../map/sightIcons';
import { drawDot, drawText } from './ink';

const shapesByPaths = new WeakMap();

function buildShape({ paths }, layer) {
  if (!shapesByPaths.has(paths)) shapesByPaths.set(paths, {});
  const shapes = shapesByPaths.get(paths);
  return (shapes[layer] ??= new Path2D(paths[layer]));
}

function paintTile(ctx, tile, { layer, fill, stroke, width, dash, join }) {
  ctx.save();
  ctx.transform(tile.scale, 0, 0, tile.scale, tile.left, tile.top);
  if (fill) {
    ctx.fillStyle = fill;
    ctx.fill(buildShape(tile, layer));
  } else {
    Object.assign(ctx, {
      strokeStyle: stroke,
      lineWidth: width / tile.scale,
      lineJoin: join,
    });
    ctx.setLineDash(dash?.map((length) => length / tile.scale) ?? []);
    ctx.stroke(buildShape(tile, layer));
  }
  ctx.restore();
}

export async function drawBasemap(ctx, view, atlas, style) {
  await atlas.load(view);
  const tiles = atlas.tilesIn(view);
  ctx.save();
  // The canvas may be larger than the view. A clip is quick only if it ends on whole pixels.
  const { a: across, d: down } = ctx.getTransform();
  ctx.beginPath();
  ctx.rect(
    0,
    0,
    Math.ceil(view.width * across + 1) / across,
    Math.ceil(view.height * down + 1) / down,
  );
  ctx.clip();
  Object.assign(ctx, { fillStyle: style.colors.water, lineCap: 'butt' });
  ctx.fill();
  for (const paint of listPaints(style, view.zoom)) {
    for (const tile of tiles) if (tile.paths[paint.layer]) paintTile(ctx, tile, paint);
  }
  ctx.restore();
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
