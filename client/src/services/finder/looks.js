import { measureLook } from '#core/finder';
import { orLog } from '../../utils/errors';
import { pictureGrey } from '../device/pictures';
import { readEach } from '../device/readEach';

// Large enough to show shake, and small enough to decode quickly.
const SIDE = 512;
const MEASURED_AT_ONCE = 3;

/**
 * Adds the looks of entries to `looks`, a Map by id. It goes on lacking those that cannot be
 * decoded, and after an abort those that were still to come.
 */
export async function measureLooks(entries, looks, { onProgress, signal }) {
  async function measure({ id }) {
    if (!looks.has(id)) looks.set(id, measureLook(await pictureGrey(id, SIDE)));
  }
  const options = { concurrency: MEASURED_AT_ONCE, onProgress, signal };
  await readEach(entries, measure, options).catch(orLog('Comparing photos'));
}
