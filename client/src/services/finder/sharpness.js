import { scoreSharpness } from '#core/finder';
import { orLog } from '../../utils/errors';
import { pictureGrey } from '../device/pictures';
import { readEach } from '../device/readEach';

// Large enough to show shake, and small enough to decode quickly.
const SIDE = 512;
const MEASURED_AT_ONCE = 3;

/**
 * The sharpness of entries, as a Map by id. It lacks those that cannot be decoded, and after an
 * abort those that were still to come.
 */
export async function measureSharpness(entries, { onProgress, signal }) {
  const sharpness = new Map();
  const measure = async ({ id }) => sharpness.set(id, scoreSharpness(await pictureGrey(id, SIDE)));
  const options = { concurrency: MEASURED_AT_ONCE, onProgress, signal };
  await readEach(entries, measure, options).catch(orLog('Measuring sharpness'));
  return sharpness;
}
