import { nearestStopInTime, stopsNear } from '#core/route';
import { formatCount } from '../../utils/format';
import { isFarFromTrip } from '../../utils/routeWords';

export const photosWord = (itemIds) =>
  itemIds.length === 1 ? 'this photo' : `these ${formatCount(itemIds.length, 'photo')}`;

/** One time to represent several items: the first that any of them has. */
export const firstInstant = (route, itemIds) =>
  itemIds.map((id) => route.items[id]?.takenAt ?? null).find((instant) => instant !== null) ?? null;

/** The stop at which a photo from the tray now is, and how many left the tray for it. */
export function describeOutcome({ itemId, trayItemIds }, route) {
  const stop = route.stops.find(({ id }) => id === route.items[itemId]?.stopId);
  if (!stop || !trayItemIds.includes(itemId)) return null;
  return { stop, count: trayItemIds.filter((id) => route.items[id]?.stopId === stop.id).length };
}

/** The stop around which a pin for some items is likely to go: the nearest in time. */
export function likelyStop(route, itemIds) {
  const instant = firstInstant(route, itemIds);
  return instant === null ? undefined : nearestStopInTime(route.stops, instant);
}

/** Pins items at a place. A new stop without a likely time to order it by asks the user first. */
export function pinAt(editor, itemIds, { lat, lon, timeZone, name }) {
  const { route } = editor;
  const edit = { type: 'pinItems', itemIds, pin: { lat, lon, timeZone }, name };
  const instant = firstInstant(route, itemIds);
  const needsOrder =
    (instant === null || isFarFromTrip(route, instant)) &&
    route.stops.length > 0 &&
    stopsNear(route.stops, edit.pin, null).length === 0;
  if (needsOrder) editor.replace('pinOrder', { itemIds, edit });
  else editor.place(edit);
}
