// Recognizes a library's asset in a trip by its id alone, since the picker has read nothing else.
import murmur from 'imurmurhash';

/** Android numbers assets per phone, so such an id alone names no photo. */
export const isNumberedPerPhone = (localAssetId) => /^\d+$/.test(localAssetId);

const qualifyId = ({ localAssetId, deviceId }) =>
  isNumberedPerPhone(localAssetId) ? `${deviceId}/${localAssetId}` : localAssetId;

/**
 * All that a trip keeps of a removed photo: 64 bits, by which a device that has the photo knows it.
 * @param {{ localAssetId: string, deviceId: string }} asset
 */
export const hashAsset = (asset) =>
  [1, 2]
    .map((seed) => murmur(qualifyId(asset), seed).result().toString(16).padStart(8, '0'))
    .join('');

/**
 * A function that says of an asset's id whether it is 'present' in a trip or was 'removed' from it,
 * and otherwise gives null.
 * @param {object} trip
 * @param {string} deviceId The device whose library the ids are from.
 */
export function createAssetLookup(trip, deviceId) {
  const present = new Set(Object.values(trip.items).map(qualifyId));
  return (localAssetId) => {
    const asset = { localAssetId, deviceId };
    if (present.has(qualifyId(asset))) return 'present';
    return trip.removedAssets[hashAsset(asset)] ? 'removed' : null;
  };
}
