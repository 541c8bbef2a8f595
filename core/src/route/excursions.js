// While members are apart, time order would zigzag between them. So the route follows one party's
// excursion to its end, and then the next one's.
import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';
import { distanceKm } from '../geo/index.js';
import { byInstant, nearestBy } from './sorted.js';
import { findSplits } from './splits.js';

const MOST_PARTIES_TO_COMPARE = 4;
const CLEARLY_SHORTER = 0.9;

const km = (a, b) => (a && b ? distanceKm(a.position, b.position) : 0);

/** A member joins the nearest party of those with nobody whom the member was apart from. */
function formParties(moments, apart) {
  const members = [...new Set(moments.map(({ item }) => item.addedBy))];
  const areApart = (a, b) => apart.has(`${a}/${b}`);
  const parties = [];
  for (const member of sortBy(members, (a) => !members.some((b) => areApart(a, b)))) {
    const own = moments.filter(({ item }) => item.addedBy === member);
    const open = parties.filter((party) => !party.members.some((other) => areApart(member, other)));
    const party = minBy(open, (each) =>
      km(own[0], nearestBy(each.moments, 'takenAt', own[0].takenAt)),
    );
    if (party) {
      party.members.push(member);
      party.moments = [...party.moments, ...own].sort(byInstant);
    } else parties.push({ members: [member], moments: own });
  }
  return sortBy(parties, (party) => party.moments[0].takenAt);
}

const listOrders = (parties) =>
  parties.length < 2
    ? [parties]
    : parties.flatMap((first) =>
        listOrders(parties.filter((party) => party !== first)).map((rest) => [first, ...rest]),
      );

/** Whoever set out first goes first, unless another order is clearly shorter. */
function orderParties(parties, before, after) {
  if (parties.length > MOST_PARTIES_TO_COMPARE) return parties;
  const measureLinks = (order) => {
    const ends = [before, ...order.map(({ moments }) => moments[moments.length - 1])];
    const starts = [...order.map(({ moments }) => moments[0]), after];
    return ends.reduce((sum, end, at) => sum + km(end, starts[at]), 0);
  };
  const shortest = minBy(listOrders(parties), measureLinks);
  return measureLinks(shortest) < CLEARLY_SHORTER * measureLinks(parties) ? shortest : parties;
}

/**
 * Puts located moments from time order into travel order, and gives those that it moves an `orderAt`
 * that sorts them so. Returns when the members were apart, as `{ from, to, parties }`.
 */
export function orderExcursions(located) {
  return findSplits(located).map(({ start, end, apart }) => {
    const [from, to] = [located[start].takenAt, located[end - 1].takenAt];
    const parties = formParties(located.slice(start, end), apart);
    orderParties(parties, located[start - 1], located[end])
      .flatMap((party) => party.moments)
      .forEach((moment, at) => {
        moment.orderAt = from + Math.floor(((to - from) * at) / (end - start));
        located[start + at] = moment;
      });
    return { from, to, parties };
  });
}
