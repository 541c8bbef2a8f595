import { MATCH } from './nameKeys.js';

// What each kind of match is worth: [if the text is the whole key, if it is only its start].
const WORTH = { [MATCH.name]: [40, 1], [MATCH.tail]: [1, 0.1], [MATCH.alias]: [2, 0.02] };

/** `weight` is how well known the place is: roughly its population, and more if it is famous. */
export const scoreMatch = (weight, match, isWhole) => weight * WORTH[match][isWhole ? 0 : 1];

/** Keeps only the best few matches, without repeats. One letter can match 20,000 keys. */
export function createShortlist(limit) {
  const entries = [];
  return {
    entries,
    wouldTake: (score) => entries.length < limit || score > entries[limit - 1].score,
    add(id, score) {
      const known = entries.find((entry) => entry.id === id);
      if (known) known.score = Math.max(known.score, score);
      else entries.push({ id, score });
      entries.sort((a, b) => b.score - a.score).splice(limit);
    },
  };
}
