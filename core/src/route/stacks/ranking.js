import sortBy from 'lodash/sortBy.js';
import { isRawFile } from '../../media/fileNames.js';
import { isFavorite } from '../trip.js';
import { clockTime, countPixels } from './byFacts.js';
import { groupRepeats } from './groups.js';
import { parseShotName } from './shotNames.js';

/** An edit may be cropped to this share of the pixels. Below it, it is only a small copy. */
const SMALLEST_EDIT = 0.25;

/** The edit first, else the largest and least changed file that is not RAW. */
export function inBestOrder(stack) {
  const mostPixels = stack.reduce((most, item) => Math.max(most, countPixels(item)), 0);
  const name = (item) => parseShotName(item.fileName ?? '');
  return sortBy(stack, [
    (item) => isRawFile(item.fileName ?? ''),
    (item) => !(name(item).isEdit && countPixels(item) >= SMALLEST_EDIT * mostPixels),
    (item) => -countPixels(item),
    (item) => clockTime(item) === null,
    (item) => item.lat === null,
    (item) => name(item).isMarked,
    'id',
  ]);
}

/**
 * A layout's stacks as they are shown: lists of item ids with the best file first, or a favorite if
 * there is one. A file that the user moved away from its stack is shown by itself.
 */
export const rankStacks = (stacks, trip) =>
  stacks
    .flatMap((moments) => groupRepeats(moments, ({ stopId }) => stopId ?? 'tray'))
    .map((moments) =>
      sortBy(moments, ({ item }) => !isFavorite(trip, item)).map(({ item }) => item.id),
    );
