import maxBy from 'lodash/maxBy.js';
import partition from 'lodash/partition.js';

const REPEAT_WITHIN_MS = 2000;
const MIN_BURST_FRAMES = 3;

/** Chains of photos that one camera took at most 2 s apart, which is how bursts are recognized. */
function repeatsIn(moments) {
  const openChains = new Map();
  const chains = [];
  for (const { entry, takenAt } of moments) {
    if (entry.flaw || entry.kind !== 'photo') continue;
    const open = openChains.get(entry.camera);
    const frames = open && takenAt - open.takenAt <= REPEAT_WITHIN_MS ? open.frames : [];
    if (frames.push(entry) === 2) chains.push(frames);
    openChains.set(entry.camera, { frames, takenAt });
  }
  return chains;
}

function contendersIn(frames) {
  const favorites = frames.filter((entry) => entry.isFavorite);
  return favorites.length > 0 ? favorites : frames;
}

/**
 * The entries whose sharpness `preselect` needs, to choose among bursts and near-duplicates.
 * @param {object} candidate From `findCandidates`.
 */
export const findRivals = ({ moments }) =>
  repeatsIn(moments)
    .map(contendersIn)
    .filter((contenders) => contenders.length > 1)
    .flat();

/**
 * A candidate's `chosen` entries, favorites first, and those `leftOut` as `{ entry, reason }`. The
 * reason is 'screenshot', 'undated', 'burst' or 'duplicate'.
 * @param {object} candidate From `findCandidates`.
 * @param {Map<string, number>} [sharpness] Scores from `scoreSharpness`, by entry id.
 */
export function preselect({ moments }, sharpness = new Map()) {
  const reasons = new Map();
  for (const frames of repeatsIn(moments)) {
    const best = maxBy(contendersIn(frames), ({ id }) => sharpness.get(id) ?? -1);
    const reason = frames.length >= MIN_BURST_FRAMES ? 'burst' : 'duplicate';
    for (const entry of frames) if (entry !== best) reasons.set(entry, reason);
  }
  const [leftOut, kept] = partition(
    moments.map(({ entry }) => ({ entry, reason: entry.flaw ?? reasons.get(entry) })),
    'reason',
  );
  const chosen = kept.map(({ entry }) => entry);
  return { chosen: partition(chosen, 'isFavorite').flat(), leftOut };
}
