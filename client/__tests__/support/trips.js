import { randomUUID } from 'node:crypto';
import { createItem } from '#core/route';
import { useSession } from '../../src/stores/session';
import { addConfirmedItems, startTrip } from '../../src/stores/trips';

/** Signs a new user in without a server. Call it inside `act` if anything is rendered. */
export function actAsNewUser(fields) {
  const user = { id: randomUUID(), handle: 'ana', displayName: 'Ana', ...fields };
  useSession.setState({ user, token: randomUUID(), isRestored: true });
  return user;
}

/** An item from a reading such as `{ lat, lon, localTime }`. */
export function itemOf(reading, deviceId = 'this-device') {
  const device = { id: randomUUID(), deviceId, now: Date.now(), zoneAt: () => 'Europe/Rome' };
  return createItem({ localAssetId: `asset-${device.id}`, ...reading }, device);
}

/** A trip of the signed-in user, made as the app makes it. Resolves to its id. */
export async function tripWith(items, options) {
  const tripId = startTrip(options);
  await addConfirmedItems(tripId, items);
  return tripId;
}
