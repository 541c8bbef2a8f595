// The backend's music catalog, kept on the device. A track is listed once its sound is here too.
import isEqual from 'lodash/isEqual';
import uniqBy from 'lodash/uniqBy';
import BUNDLED_TRACK from '../../../assets/music/track.json';
import { orLog } from '../../utils/errors';
import { fetchSound, fetchTracks } from '../api/catalogs';
import { readAsset } from '../device/assets';
import { readBytes, readText, writeBytes, writeText } from '../device/files';

const FORMAT = 1;
const CATALOG_KEY = 'music/catalog.json';
const soundKey = ({ id }) => `music/${encodeURIComponent(id)}.m4a`;
const withBundled = (tracks) => uniqBy([BUNDLED_TRACK, ...tracks], 'id');

export { BUNDLED_TRACK };

export const readTrack = (track) =>
  track.id === BUNDLED_TRACK.id
    ? readAsset(require('../../../assets/music/track.bin'))
    : readBytes(soundKey(track));

/** The tracks that play offline. The catalog is only a cache, so an unreadable one is empty. */
export async function keptTracks() {
  const kept = await readText(CATALOG_KEY)
    .then(JSON.parse)
    .catch(orLog('Reading the music catalog', null));
  return withBundled(kept?.format === FORMAT ? kept.tracks : []);
}

const download = async (track) => writeBytes(soundKey(track), await fetchSound(track));

/** Fetches the tracks that are new or changed, and resolves to all. */
export async function refreshTracks() {
  const [{ tracks }, kept] = await Promise.all([fetchTracks(), keptTracks()]);
  const listed = withBundled(tracks);
  await Promise.all(listed.filter((it) => !kept.some((old) => isEqual(old, it))).map(download));
  await writeText(CATALOG_KEY, JSON.stringify({ format: FORMAT, tracks }));
  return listed;
}
