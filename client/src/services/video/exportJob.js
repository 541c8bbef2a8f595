import { toByteArray } from 'base64-js';
import pLimit from 'p-limit';
import { listPhotoIds } from '#core/video';
import { buildStoryboard } from '../../drawing/video/storyboard';
import { orLog } from '../../utils/errors';
import { createVideoFile, videoUri } from '../device/studioFiles';
import { digestVideo } from './digest';
import { CUT_OFF } from './projects';
import { asText, PHOTO_SIDES, photoOrNull, readPack, readSound } from './sources';

const CHECKS_AT_ONCE = 3;
/** The share of the progress bar that checking the photos takes. */
const CHECKING = 0.05;

/** A missing photo is replaced by the next one, which must then be checked as well. */
async function buildUsableStoryboard({ route, project, track, signal, onProgress }) {
  const limit = pLimit(CHECKS_AT_ONCE);
  const checked = new Set();
  const missingIds = new Set();
  for (;;) {
    const storyboard = buildStoryboard(route, project, track, missingIds);
    const unchecked = listPhotoIds(storyboard.timeline).filter((id) => !checked.has(id));
    if (unchecked.length === 0 || signal.aborted)
      return { storyboard, leftOutCount: missingIds.size };
    const total = checked.size + unchecked.length;
    const check = async (id) => {
      if (signal.aborted) return;
      if (!(await photoOrNull(route, id, PHOTO_SIDES.check))) missingIds.add(id);
      onProgress((CHECKING * checked.add(id).size) / total);
    };
    await Promise.all(unchecked.map((id) => limit(check, id)));
  }
}

/**
 * Exports a trip's video. `onStage(props)` must put a `VideoStage` with those props on screen,
 * which draws and encodes. Resolves to `{ outputUri, edition, leftOutCount }`, or null if aborted.
 */
export async function runExport(job) {
  const { userId, route, project, track, signal, onStage, onProgress } = job;
  const { storyboard, leftOutCount } = await buildUsableStoryboard(job);
  if (signal.aborted) return null;

  let file = null;
  let hasBegun = false;
  let isOver = false;
  const encoding = new Promise((resolve, reject) => {
    signal.addEventListener('abort', resolve);
    onStage({
      task: 'export',
      storyboardJson: JSON.stringify(storyboard),
      readPack,
      readSound: () => readSound(track),
      async readPhoto(id) {
        const bytes = await photoOrNull(route, id, PHOTO_SIDES.export);
        if (!bytes) throw new Error('A photo went missing during the export.');
        return asText(bytes);
      },
      // A WebView whose process dies reloads silently, and would start the export a second time.
      onReady() {
        if (hasBegun) reject(new Error(CUT_OFF));
        hasBegun = true;
      },
      async writeChunk(text, position) {
        if (isOver) return;
        file ??= createVideoFile(userId, route.id);
        await (await file).write(Uint8Array.fromBase64?.(text) ?? toByteArray(text), position);
      },
      onProgress: (share) => onProgress(CHECKING + (1 - CHECKING) * share),
      onDone: () => resolve(),
      onFailure: (message) => reject(new Error(message)),
    });
  }).finally(() => (isOver = true));

  const discard = () => file?.then((it) => it.discard()).catch(orLog('Discarding a video'));
  try {
    await encoding;
  } catch (error) {
    await discard();
    throw error;
  }
  if (signal.aborted) {
    await discard();
    return null;
  }
  await (await file).finish();
  const outputUri = await videoUri(userId, route.id);
  return { outputUri, edition: digestVideo(route, project), leftOutCount };
}
