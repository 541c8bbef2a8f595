// The trip's figures and places, set in several ways. A long trip shows its main places.
import { TRANSPORT_MODES } from '../../../data/transportModes';
import { formatDate } from '../../../utils/format';
import {
  boxAround,
  circle,
  findMiddle,
  inset,
  line,
  noise,
  oval,
  rect,
  splitIntoCells,
  star,
} from '../outlines';
import { fitText } from '../lettering';
import { mainPlaces } from '../places';
import { fill, SPACED, stroke, tilted, words } from './basics';

const formatDay = ({ date }, pattern = 'd MMM') => (date ? formatDate(date, pattern) : '');

/** The share of its cell that a number may fill, so that two never read as one. */
const NUMBER_WIDTH = 0.82;

/** The four figures, all as large as the longest can be. */
export const figures =
  (box, { columns = 4, size = 26, labelColor, labelSize, ...style }) =>
  (trip) =>
    splitIntoCells(box, columns, 4 / columns, 8).map(([x, y, w, h], at) => {
      const label = labelSize ?? Math.min(15, Math.max(9, size / 3.2));
      const top = y + (h - 1.2 * size - 1.5 * label) / 2;
      const room = [
        x + w * (style.align ?? 0.5) * (1 - NUMBER_WIDTH),
        top,
        NUMBER_WIDTH * w,
        1.2 * size,
      ];
      const setting = { size, font: 'heavy', ...style };
      const sizes = trip.figures.map(({ value }) => fitText(value, room, setting).size);
      return [
        words(trip.figures[at].value, room, { ...setting, size: Math.min(...sizes) }),
        words(trip.figures[at].unit, [x, top + 1.2 * size, w, 1.5 * label], {
          ...SPACED,
          size: label,
          align: style.align,
          color: labelColor ?? style.color,
        }),
      ];
    });

const CELLS = {
  number: (_, at) => String(at + 1).padStart(2, '0'),
  date: (place) => formatDay(place),
  name: ({ name }) => name,
  mode: ({ mode }) => TRANSPORT_MODES[mode]?.label ?? 'Start',
};

/** A row for each place. `fields` maps names in `CELLS` to a `width` (a share) and a text style. */
export const table =
  (box, { rows, columns = 1, fields, ...style }) =>
  (trip) => {
    const cells = splitIntoCells(box, columns, 1, 24).flatMap((column) =>
      splitIntoCells(column, 1, rows),
    );
    return mainPlaces(trip.places, cells.length).map((place, at) => {
      const [x, y, w, h] = cells[at];
      let left = x;
      return Object.entries(fields).map(([field, { width, ...own }]) => {
        left += width * w;
        const cell = [left - width * w, y, width * w - 6, h];
        return words(CELLS[field](place, at), cell, {
          align: 0,
          minSize: 0.7 * style.size,
          ...style,
          ...own,
        });
      });
    });
  };

/** The places as stations of a metro line, with a colour for each way of travelling. */
export const metroLine =
  ([x, y, w, h], { colors, ink, light, muted }) =>
  (trip) => {
    const places = mainPlaces(trip.places, 11);
    const step = Math.min(130, h / places.length);
    const top = y + (h - step * (places.length - 1)) / 2;
    const size = Math.min(34, step * 0.44);
    const stations = places.map((place, at) => ({ ...place, y: top + at * step }));
    const track = (from, to, at) =>
      stroke(line([x + 16, from], [x + 16, to]), colors[at % colors.length], 13);
    const modes = [...new Set(places.slice(1).map(({ mode }) => mode))];
    return [
      stroke(line([x + 16, y], [x + 16, y + h]), muted, 4, { dash: [0.1, 11], opacity: 0.5 }),
      stations
        .slice(1)
        .map((station) => track(station.y - step, station.y, modes.indexOf(station.mode))),
      stations.map((station) => [
        { ...stroke(circle(x + 16, station.y, 10), ink, 4.5), fill: light },
        words(station.name, [x + 46, station.y - 0.85 * size, w - 46, 1.2 * size], {
          font: 'heavy',
          size,
          minSize: 13,
          color: ink,
          align: 0,
        }),
        words(
          [formatDay(station), CELLS.mode(station)].filter(Boolean).join(' · '),
          [x + 47, station.y + 0.35 * size, w - 46, 16],
          { size: 11, color: muted, align: 0 },
        ),
      ]),
    ];
  };

const STAMP_OUTLINES = [
  (box) => rect(box, 8),
  (box) => oval(inset(box, -6)),
  (box) => rect(box, box[3] / 2),
];

/** A rubber stamp for each place. The fewer they are, the larger. */
export const rubberStamps = (box, inks) => (trip) => {
  const places = mainPlaces(trip.places, 9);
  const columns = Math.round(Math.sqrt(places.length));
  const cells = splitIntoCells(box, columns, Math.ceil(places.length / columns));
  return places.map((place, at) => {
    const [x, y] = findMiddle(cells[at]);
    const w = Math.min(300, 0.9 * cells[at][2], 1.42 * cells[at][3]);
    const stamp = boxAround(x, y + 0.16 * (noise(at) - 0.5) * cells[at][3], w, 0.6 * w);
    const [, middle] = findMiddle(stamp);
    const color = inks[at % inks.length];
    const outline = STAMP_OUTLINES[at % STAMP_OUTLINES.length];
    const row = (text, down, width, size, style) =>
      words(text, boxAround(x, middle + down * w, width * w, 1.2 * size * w), {
        size: size * w,
        minSize: 0.035 * w,
        color,
        isUpperCase: true,
        ...style,
      });
    return tilted(
      (at % 2 ? 1 : -1) * (4 + 9 * noise(at + 0.5)),
      stamp,
      stroke(outline(stamp), color, w / 60),
      stroke(outline(inset(stamp, w / 32)), color, w / 200),
      row(place.country ?? 'Arrival', -0.165, 0.52, 0.065, { font: 'strong', spacing: 0.12 }),
      row(place.name, -0.015, 0.74, 0.16, { font: 'narrow' }),
      row(formatDay(place, 'dd MMM yyyy'), 0.135, 0.6, 0.07, { font: 'mono' }),
      fill(star(x, middle + 0.215 * w, 0.025 * w, 0.011 * w, 5), color),
    );
  });
};
