import difference from 'lodash/difference';
import { MAGNET_MIN_PHOTOS, publishObstacle } from '#core/sharing';
import { formatCount } from '../../utils/format';

/** Why Publish is disabled, or null. Failed photos in the tray are ignored, being unpublished. */
export function whyNotPublish(route, uploads, isOnline) {
  if (!isOnline) return 'You are offline. Publish when you are back online.';
  const { total, done, failedItemIds } = uploads;
  const failed = difference(failedItemIds, route.trayItemIds).length;
  if (failed > 0)
    return `${formatCount(failed, 'photo')} did not upload. Retry or remove to publish.`;
  if (done + failedItemIds.length < total) return `Waiting for uploads: ${done} of ${total} done.`;
  return publishObstacle(route);
}

export function whatPublishEarned({ magnets, photoCount }) {
  if (magnets.length > 0)
    return `You earned ${formatCount(magnets.length, 'magnet')} for your Fridge.`;
  if (photoCount >= MAGNET_MIN_PHOTOS) return 'No new magnets: each place earns only one.';
  return `No magnets yet: they take ${MAGNET_MIN_PHOTOS} uploaded photos, and this trip has ${photoCount}.`;
}

export function whatStaysInTray({ trayItemIds, items }) {
  const count = trayItemIds.filter((id) => !items[id].sameShotAs).length;
  return `“Needs placing” still has ${formatCount(count, 'photo')}. Only placed photos are on the trip page.`;
}

export function whatPublishDoes({ status }) {
  if (status === 'published') return 'Your changes show on the trip page as you make them.';
  return `With ${MAGNET_MIN_PHOTOS} photos or more, publishing earns a magnet for each city and country.`;
}
