import countBy from 'lodash/countBy';
import { placesVisited } from '#core/finder';
import { formatNumber } from '../../utils/format';

const TITLES = { dates: 'All photos from these dates', rest: 'Photos in no trip' };

const STRAYS = {
  undated: 'without a date',
  placeless: 'without a place',
  lone: 'alone in a far place',
  home: 'near home',
  screenshot: 'from the screen',
};

/** A candidate's `title`, and the `names` of the places that the title does not give. */
export function nameCandidate(candidate, gazetteer) {
  const visited = placesVisited(candidate, gazetteer);
  const title = TITLES[candidate.kind] ?? visited.title ?? 'A trip';
  return { title, names: visited.names.filter((name) => !title.includes(name)) };
}

/** "3 without a date, 120 near home". */
export function countStrays({ offered }) {
  const counts = countBy(offered, 'reason');
  return Object.keys(STRAYS)
    .filter((reason) => counts[reason])
    .map((reason) => `${formatNumber(counts[reason])} ${STRAYS[reason]}`)
    .join(', ');
}
