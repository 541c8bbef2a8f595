import minBy from 'lodash/minBy';
import range from 'lodash/range';
import { MAP_CREDIT } from '#core/map';
import { easeOut, ramp } from '#core/video';
import { TRANSPORT_MODES } from '../../../../data/transportModes';
import { colors, fonts } from '../../../../theme';
import { formatKm, formatNumber } from '../../../../utils/format';
import { boxAround, drawCard, drawIcon, drawText, findMiddle, fitText } from './ink';

const PADDING = 14;
const LETTERS_PER_LINE = 22;
const NAME_CARD = { below: 42, height: 50 };

const bold = (size, maxWidth) => ({ font: fonts.bold, size, maxWidth });
const plain = (size, maxWidth) => ({ font: fonts.semibold, size, maxWidth });

/** Breaks a long title at the space nearest its middle, or at the middle if it has no space. */
function breakLines(title) {
  const letters = Array.from(title);
  if (letters.length <= LETTERS_PER_LINE) return [title];
  const middle = Math.round(letters.length / 2);
  const spaces = range(letters.length).filter((at) => letters[at] === ' ');
  const cut = minBy(spaces, (at) => Math.abs(at - middle)) ?? middle;
  return [letters.slice(0, cut), letters.slice(cut)].map((line) => line.join('').trim());
}

/** The trip's title and dates, in the sky above the horizon. */
export function drawOpening(ctx, { title, dates }, { width }, horizon) {
  const lines = breakLines(title);
  const fitAll = (size) => lines.map((line) => fitText(ctx, line, bold(size, width - 56)));
  const { size } = minBy(fitAll(lines.length > 1 ? 30 : 36), 'size');
  const place = { x: width / 2, y: horizon - 70, color: colors.onPrimary };
  fitAll(size)
    .reverse()
    .forEach((line, at) =>
      drawText(ctx, line, { ...place, y: place.y - 14 - size * (0.55 + 1.2 * at) }),
    );
  drawText(ctx, fitText(ctx, dates, plain(14, width - 56)), place);
}

/** All that a stop's name card may cover. */
export const findNameBox = ({ focus, nameWidth }) =>
  boxAround({ x: focus.x, y: focus.y + NAME_CARD.below }, nameWidth * 0.7, NAME_CARD.height);

export function drawStopName(ctx, { name, detail }, pin, { nameWidth }) {
  const room = nameWidth - 2 * PADDING;
  const [first, second] = [
    fitText(ctx, name, bold(21, room)),
    fitText(ctx, detail, plain(11, room)),
  ];
  const [x, y] = [pin.x, pin.y + NAME_CARD.below];
  const width = Math.max(first.width, second.width) + 2 * PADDING;
  drawCard(ctx, boxAround({ x, y }, width, NAME_CARD.height), 12);
  drawText(ctx, first, { x, y: y - 7, color: colors.title });
  drawText(ctx, second, { x, y: y + 14, color: colors.primary });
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

/** The closing card. Its figures count up over its first second. */
export function drawFigures(ctx, { title, dates, figures }, box, elapsedSec) {
  const { x, y } = findMiddle(box);
  const room = box.right - box.left - 2 * PADDING;
  const counted = easeOut(ramp(elapsedSec, 0, 1));
  drawCard(ctx, box, 18);
  drawText(ctx, fitText(ctx, title, bold(21, room)), { x, y: y - 37, color: colors.title });
  drawText(ctx, fitText(ctx, dates, plain(11, room)), { x, y: y - 16, color: colors.secondary });
  figures.forEach(({ amount, unit }, at) => {
    const column = room / figures.length;
    const place = { x: box.left + PADDING + column * (at + 0.5), y: y + 17, color: colors.primary };
    drawText(ctx, fitText(ctx, formatNumber(amount * counted), bold(24, column - 4)), place);
    drawText(ctx, { text: unit, ...plain(11) }, { ...place, y: y + 40, color: colors.secondary });
  });
}

export function drawCredit(ctx, { width, height }, style) {
  const place = { x: width - 6, y: height - 8, color: style.colors.minorLabel, align: 'right' };
  drawText(ctx, { text: MAP_CREDIT, font: fonts.regular, size: 6 }, place);
}
