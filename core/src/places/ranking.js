import { MATCH } from './townNames.js';

// What a match is worth, as [when the text is the whole key, when it is only its start].
const WORTH = { [MATCH.name]: [40, 1], [MATCH.tail]: [1, 0.1], [MATCH.alias]: [2, 0.02] };

/** `weight` says how well known the place is: about its people, and more if the world talks of it. */
export const scoreMatch = (weight, match, isWhole) => weight * WORTH[match][isWhole ? 0 : 1];

/** Keeps the best few of very many, each once. One letter can match 20,000 keys. */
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
