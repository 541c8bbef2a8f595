// Trips in the real world, for tests of suggestions.
import { buildRoute, withPlaces } from '#core/route';
import { acceptingEdits, decliningEdit, findLikelyModes, suggest } from '#core/suggestions';
import { onDevice, terrain } from '../../../test-support/gazetteers.js';
import { makeTrip, photo, uuid } from '../support/trips.js';

export const at = (lat, lon, more) => ({ lat, lon, ...more });

/** A phone's photos from `['1 10:00', position]` rows, named IMG_0010.JPG, IMG_0020.JPG and so on. */
export const phoneShots = (rows) =>
  rows.map(([when, position], order) => {
    const name = `IMG_${String(10 * (order + 1)).padStart(4, '0')}.JPG`;
    return photo(name, when, position, { name, camera: 'Apple iPhone 15' });
  });

export const bareFile = (name) => ({ localAssetId: name, name });

/** As `makeTrip`, with the places that a device knows offline. */
export function makeOfflineTrip(...readings) {
  const subject = makeTrip(...readings);
  const named = () => withPlaces(subject.trip, onDevice.describe);
  return {
    subject,
    route: () => buildRoute(named()),
    suggest: (userId) => suggest(named(), terrain, userId),
    likelyModes: () => findLikelyModes(named(), terrain),
    decline: (suggestion, by) => subject.edit(decliningEdit(suggestion), by),
    accept(suggestions, by) {
      const edits = acceptingEdits(suggestions).map((edit, part) => ({
        ...edit,
        id: uuid(9000 + part),
      }));
      return subject.edit({ type: 'batch', edits }, by);
    },
  };
}
