import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { countUpTo } from '../route/sorted.js';
import { cameraKey } from '../route/trip.js';

// "IMG_0412.JPG", "DSC01234.ARW", "P1040001.JPG". A name made of a date has more digits.
const NUMBERED = /^(\D*)(\d{3,7})\.\w+$/;

/**
 * The `{ series, number }` of a file that a camera numbered, else null. A series is one counter.
 * @param {Item} item
 */
export function readFileNumber(item) {
  const [, prefix, digits] = NUMBERED.exec(item.fileName ?? '') ?? [];
  if (!digits) return null;
  return { series: `${item.addedBy}/${item.folder}/${prefix}`, number: Number(digits) };
}

/**
 * A function that gives the files numbered just before and after an item, each as `{ item, number }`
 * or undefined.
 * @param {Item[]} items The files to look among.
 */
export function indexFileNumbers(items) {
  const numbered = items.flatMap((item) => {
    const file = readFileNumber(item);
    return file ? { series: file.series, number: file.number, item } : [];
  });
  const files = sortBy(numbered, 'number');
  const withCamera = ({ series }, item) => `${series}/${cameraKey(item)}`;
  const bySeries = groupBy(files, 'series');
  const byCamera = groupBy(files, (file) => withCamera(file, file.item));
  return (item) => {
    const file = readFileNumber(item);
    // A file that lost its metadata has lost its camera's name too.
    const series = file && (item.camera ? byCamera[withCamera(file, item)] : bySeries[file.series]);
    if (!series) return [];
    const next = countUpTo(series, 'number', file.number);
    return [series[next - 1], series[next]];
  };
}

/** As `indexFileNumbers`, among the items that are at a stop. */
export const indexPlacedFiles = (trip, route) =>
  indexFileNumbers(route.stops.flatMap((stop) => stop.itemIds).map((id) => trip.items[id]));
