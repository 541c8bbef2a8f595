import sum from 'lodash/sum';
import { inset, rect, splitIntoCells } from '../outlines';
import { card, group, tilted, words } from './basics';
import { map, styled } from './map';

// How many photos stand in each row of a collage, by how many there are.
const ROWS = [
  [1],
  [1],
  [1, 1],
  [1, 2],
  [1, 3],
  [2, 3],
  [2, 1, 3],
  [2, 3, 2],
  [3, 2, 3],
  [3, 2, 4],
  [3, 4, 3],
  [3, 2, 3, 3],
  [3, 2, 4, 3],
];
const STAND_INS = ['Terrain', 'Sunset', 'Pastel', 'Parchment'];

const stopFor = ({ photos, trace: { stops } }, index) =>
  photos[index]?.stop ?? stops[index % stops.length];

/** The poster's photo number `index`. Where the trip has too few, a stop's map stands in. */
export const photo =
  (index, box, outline = rect(box)) =>
  (trip) => {
    const uri = trip.photos[index]?.uri;
    if (uri) return group({ clip: outline }, { type: 'picture', uri, box });
    const style = styled(STAND_INS[index % STAND_INS.length]);
    const minKm = 60 * 2 ** Math.floor(index / trip.trace.stops.length);
    return map(box, style, {
      outline,
      stop: stopFor(trip, index),
      minKm,
      margins: 0,
      names: false,
    });
  };

/** The name of the stop at which photo number `index` was taken. */
const caption = (index, box, style) => (trip) =>
  words(stopFor(trip, index).name, box, { minSize: 0.6 * style.size, ...style });

export function instant(index, box, degrees) {
  const [x, y, w, h] = inset(box, 9);
  const style = { font: 'script', size: 21, color: '#33302c' };
  return tilted(
    degrees,
    box,
    card(box, '#fffdf8', 2),
    photo(index, [x, y, w, h - 28]),
    caption(index, [x, y + h - 25, w, 30], style),
  );
}

/** All of the poster's photos in rows. A row of fewer photos is taller. */
export const collage =
  ([x, y, w, h], gap) =>
  ({ photos }) => {
    const rows = ROWS[photos.length];
    const shares = rows.map((count) => 1 / Math.sqrt(count));
    const topOf = (row) => y + ((h + gap) * sum(shares.slice(0, row))) / sum(shares);
    return rows
      .flatMap((count, row) =>
        splitIntoCells([x, topOf(row), w, topOf(row + 1) - topOf(row) - gap], count, 1, gap),
      )
      .map((box, index) => photo(index, box));
  };
