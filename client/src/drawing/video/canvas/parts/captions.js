import { MAP_CREDIT } from '#core/map';
import { TRANSPORT_MODES } from '../../../../data/transportModes';
import { colors, fonts } from '../../../../theme';
import { formatKm, formatNumber } from '../../../../utils/format';
import { boxAround, drawCard, drawIcon, drawText, findMiddle, fitText } from './ink';

const PADDING = 14;
const NAME_CARD = { below: 42, height: 50 };

const bold = (size, maxWidth, maxHeight) => ({ font: fonts.bold, size, maxWidth, maxHeight });
const plain = (size, maxWidth) => ({ font: fonts.semibold, size, maxWidth });

/** The trip's title and dates, in the sky above the horizon. */
export function drawOpening(ctx, { title, dates }, { width }, horizon) {
  const heading = fitText(ctx, title, bold(36, width - 56, 76));
  const place = { x: width / 2, y: horizon - 70, color: colors.onPrimary };
  drawText(ctx, heading, { ...place, y: place.y - 12 - heading.height / 2 });
  drawText(ctx, fitText(ctx, dates, plain(14, width - 56)), place);
}

/** All that a stop's name card may cover. */
export const findNameBox = ({ focus, nameWidth }) =>
  boxAround({ x: focus.x, y: focus.y + NAME_CARD.below }, nameWidth * 0.7, NAME_CARD.height);

/** A stop's name over its day and region. With an empty name, the card has only those. */
export function drawStopName(ctx, { name, detail }, pin, { nameWidth }) {
  const room = nameWidth - 2 * PADDING;
  const first = fitText(ctx, name, bold(21, room, 30));
  const second = fitText(ctx, detail, plain(11, room));
  const width = Math.max(first.width, second.width) + 2 * PADDING;
  const height = first.height + second.height + 12;
  const [x, y] = [pin.x, pin.y + NAME_CARD.below + (height - NAME_CARD.height) / 2];
  drawCard(ctx, boxAround({ x, y }, width, height), 12);
  drawText(ctx, first, { x, y: y - second.height / 2, color: colors.title });
  drawText(ctx, second, { x, y: y + first.height / 2, color: colors.primary });
}

export const findChipBox = ({ width, topLine: y }) => boxAround({ x: width / 2, y }, 190, 44);

export function drawLegChip(ctx, { mode, distanceKm }, { width, topLine: y }) {
  const { icon, label } = TRANSPORT_MODES[mode];
  const words = fitText(ctx, `${label} · ${formatKm(distanceKm)}`, bold(14, width));
  const box = boxAround({ x: width / 2, y }, words.width + 24 + 2 * PADDING, 32);
  drawCard(ctx, box, 16);
  drawIcon(ctx, icon, 17, { x: box.left + PADDING + 8, y, color: colors.primary });
  drawText(ctx, words, { x: box.left + PADDING + 24, y, color: colors.title, align: 'left' });
}

/** The closing card. Its figures show the share `counted` of their amounts. */
export function drawFigures(ctx, { title, dates, figures }, box, counted) {
  const { x, y } = findMiddle(box);
  const room = box.right - box.left - 2 * PADDING;
  drawCard(ctx, box, 18);
  drawText(ctx, fitText(ctx, title, bold(21, room, 38)), { x, y: y - 36, color: colors.title });
  drawText(ctx, fitText(ctx, dates, plain(11, room)), { x, y: y - 11, color: colors.secondary });
  figures.forEach(({ amount, unit }, at) => {
    const column = room / figures.length;
    const place = { x: box.left + PADDING + column * (at + 0.5), y: y + 20, color: colors.primary };
    drawText(ctx, fitText(ctx, formatNumber(amount * counted), bold(24, column - 4)), place);
    drawText(ctx, { text: unit, ...plain(11) }, { ...place, y: y + 42, color: colors.secondary });
  });
}

export function drawCredit(ctx, { width, height }, style) {
  const place = { x: width - 6, y: height - 8, color: style.colors.minorLabel, align: 'right' };
  drawText(ctx, { text: MAP_CREDIT, font: fonts.regular, size: 6 }, place);
}
