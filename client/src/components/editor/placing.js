import sortBy from 'lodash/sortBy';
import { nearestStopInTime, SAME_VISIT_MS, stopsNear } from '#core/route';
import { formatCount } from '../../utils/format';
import { isFarFromTrip } from '../../utils/routeWords';
import { toBatch } from './useUndoableEdits';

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

/** Puts items at a stop. If they wait in the tray with a time days from its own, it asks first. */
export function placeAtStop(editor, itemIds, stop) {
  const { route } = editor;
  const instant = firstInstant(route, itemIds);
  const isDaysApart =
    stop.isDated &&
    instant !== null &&
    Math.max(stop.arriveAt - instant, instant - stop.departAt) > SAME_VISIT_MS;
  if (isDaysApart && !route.items[itemIds[0]].stopId) {
    editor.replace('whichVisit', { itemIds, stopId: stop.id });
  } else editor.place({ type: 'moveItems', itemIds, stop: stop.ref });
}

/** The items in groups with more than a day between them. Those without a time go with the last. */
function cutIntoVisits(route, itemIds) {
  const items = sortBy(itemIds.map((id) => route.items[id]).filter(Boolean), 'takenAt');
  const visits = [[]];
  items.forEach(({ id, takenAt }, at) => {
    if (at > 0 && takenAt - items[at - 1].takenAt > SAME_VISIT_MS) visits.push([]);
    visits.at(-1).push(id);
  });
  return visits;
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
  if (needsOrder) {
    editor.replace('pinOrder', { itemIds, edit });
  } else {
    const visits = cutIntoVisits(route, itemIds).map((ids) => ({ ...edit, itemIds: ids }));
    editor.place(toBatch(visits), itemIds);
  }
}
