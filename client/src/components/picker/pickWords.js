import { MAX_TRIP_ITEMS } from '#core/route';
import { formatCount, formatNumber } from '../../utils/format';

/** "12 photos", "1 video", "12 photos and 1 video". */
export function countAssets(assets) {
  const videos = assets.filter((asset) => asset.kind === 'video').length;
  const photos = assets.length - videos;
  return [photos && formatCount(photos, 'photo'), videos && formatCount(videos, 'video')]
    .filter(Boolean)
    .join(' and ');
}

/** Why that many cannot go into one trip, or null if they can. */
export const overLimit = (count) =>
  count > MAX_TRIP_ITEMS
    ? `A trip holds up to ${formatNumber(MAX_TRIP_ITEMS)} photos and videos, and these are ${formatNumber(count)}. Pick fewer.`
    : null;

export function checkCount(count) {
  if (overLimit(count)) throw new Error(overLimit(count));
}
