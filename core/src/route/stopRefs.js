const SAMPLE_SIZE = 5;

/**
 * How an edit names a stop: by a few of its items. A stop's id and its place in the list change as
 * photos come and go on other devices; most of its items stay.
 */
export function refOf({ shots }) {
  const size = Math.min(SAMPLE_SIZE, shots.length);
  const pick = (_, at) => shots[Math.floor((at * shots.length) / size)].item.id;
  return Array.from({ length: size }, pick);
}

/** The stop of the layout that holds most of the items in `ref`, if any does. */
export function findStop({ stops }, ref) {
  const named = new Set(ref);
  let found;
  let mostVotes = 0;
  for (const stop of stops) {
    const votes = stop.shots.filter((shot) => named.has(shot.item.id)).length;
    if (votes > mostVotes) [found, mostVotes] = [stop, votes];
  }
  return found;
}
