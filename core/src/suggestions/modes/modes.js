import groupBy from 'lodash/groupBy.js';
import { SAME_PLACE_KM } from '../../route/rules.js';
import { findSailings } from './atSea.js';
import { findLongJourneys } from './longWay.js';
import { findWalksAndRides } from './ownPower.js';

const isOpen = ({ isChosen, isInFlight, km }) => !isChosen && !isInFlight && km > SAME_PLACE_KM;

/** For each leg, the `{ mode, evidence }` that the photos point to, or null. */
export function* judgeModes(passages, terrain) {
  const verdicts = passages.map(() => null);
  const findings = [
    ...(yield* findSailings(passages, terrain)),
    ...(yield* findLongJourneys(passages, terrain)),
    ...findWalksAndRides(passages),
  ];
  for (const [passage, mode, evidence] of findings) {
    if (isOpen(passage)) verdicts[passage.order] ??= { mode, evidence };
  }
  return verdicts;
}

/** One suggestion for each mode that some of `passages` should have, and do not. */
export function suggestModes(passages, verdicts) {
  const wrong = passages.filter(
    ({ leg, order }) => verdicts[order] && verdicts[order].mode !== leg.mode,
  );
  return Object.entries(groupBy(wrong, ({ order }) => verdicts[order].mode)).map(
    ([mode, like]) => ({
      id: `mode/${mode}`,
      kind: 'mode',
      mode,
      legs: like.map(({ from, to, order }) => ({ from, to, evidence: verdicts[order].evidence })),
      evidence: verdicts[like[0].order].evidence,
      itemIds: like.flatMap(({ left, reached, from, to }) => [
        left?.item.id ?? from.ref[0],
        reached?.item.id ?? to.ref[0],
      ]),
      subjectIds: like.flatMap(({ to }) => to.ref),
    }),
  );
}
