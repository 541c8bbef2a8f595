import { startOfDay } from 'date-fns/startOfDay';
import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';

/** The start of an asset's day, or null where it has no time. */
export const getAssetDay = ({ createdAt }) =>
  createdAt === null ? null : startOfDay(createdAt).getTime();

/** A grid's rows, with where each lies: for every day a heading, then its assets in lines. */
export function dayRows(assets, { columns, headingHeight, lineHeight }) {
  const rows = [];
  let offset = 0;
  const add = (row, length) => {
    rows.push({ ...row, length, offset });
    offset += length;
  };
  for (const [key, ofDay] of Object.entries(
    groupBy(assets, (asset) => `day ${getAssetDay(asset)}`),
  )) {
    add({ key, isHeading: true, assets: ofDay }, headingHeight);
    chunk(ofDay, columns).forEach((line, index) =>
      add({ key: `${key} ${index}`, assets: line }, lineHeight),
    );
  }
  return rows;
}
