import maxBy from 'lodash/maxBy.js';
import partition from 'lodash/partition.js';
import { lookAlike } from './looks.js';

const REPEAT_WITHIN_MS = 2000;
// No system reports a burst, but nobody frames three pictures in a row at one a second.
const BURST = { frames: 3, msPerFrame: 1000 };

/** Chains of moments whose photos one camera took at most 2 s apart. */
function findChains(moments) {
  const openChains = new Map();
  const chains = [];
  for (const moment of moments) {
    const { entry, takenAt } = moment;
    if (entry.flaw || entry.kind !== 'photo') continue;
    const open = openChains.get(entry.camera);
    const chain = open && takenAt - open.at(-1).takenAt <= REPEAT_WITHIN_MS ? open : [];
    if (chain.push(moment) === 2) chains.push(chain);
    openChains.set(entry.camera, chain);
  }
  return chains.map((chain) => ({
    frames: chain.map(({ entry }) => entry),
    isBurst:
      chain.length >= BURST.frames &&
      chain.at(-1).takenAt - chain[0].takenAt <= (chain.length - 1) * BURST.msPerFrame,
  }));
}

/** Breaks a chain between any two frames that are not known to look alike. */
function splitByLook(frames, looks) {
  const groups = [];
  frames.forEach((frame, at) => {
    const [previous, own] = [frames[at - 1], frame].map((each) => looks.get(each?.id));
    if (previous && own && lookAlike(previous, own)) groups.at(-1).push(frame);
    else groups.push([frame]);
  });
  return groups;
}

function listContenders(frames) {
  const favorites = frames.filter((entry) => entry.isFavorite);
  return favorites.length > 0 ? favorites : frames;
}

/**
 * The entries whose looks `preselect` needs.
 * @param {object} candidate From `findCandidates`.
 */
export const findRivals = ({ moments }) =>
  findChains(moments)
    .map(({ frames, isBurst }) => (isBurst ? listContenders(frames) : frames))
    .filter((rivals) => rivals.length > 1)
    .flat();

/**
 * A candidate's `chosen` entries, favorites first, and those `leftOut` as `{ entry, reason }`. The
 * reason is 'screenshot', 'undated', 'burst', 'duplicate' or one with which the entry was offered.
 * @param {object} candidate From `findCandidates`.
 * @param {Map<string, object>} [looks] From `measureLook`, by entry id.
 */
export function preselect({ moments, offered }, looks = new Map()) {
  const reasons = new Map();
  for (const chain of findChains(moments)) {
    for (const frames of chain.isBurst ? [chain.frames] : splitByLook(chain.frames, looks)) {
      const best = maxBy(listContenders(frames), ({ id }) => looks.get(id)?.sharpness ?? -1);
      const reason = frames.length >= BURST.frames ? 'burst' : 'duplicate';
      for (const entry of frames) if (entry !== best) reasons.set(entry, reason);
    }
  }
  const [leftOut, kept] = partition(
    moments.map(({ entry }) => ({ entry, reason: entry.flaw ?? reasons.get(entry) })),
    'reason',
  );
  const chosen = kept.map(({ entry }) => entry);
  return { chosen: partition(chosen, 'isFavorite').flat(), leftOut: offered.concat(leftOut) };
}
