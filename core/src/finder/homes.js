import countBy from 'lodash/countBy.js';
import maxBy from 'lodash/maxBy.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';
import { countUpTo } from '../route/sorted.js';
import { findAreas, isWithin } from './areas.js';

// A place can be home if it has photos in five weeks of a half year, spread over two months.
const HOME = { weeks: 5, withinDays: 183, overDays: 56 };
const BRIEF_HOME = { weeks: 4, overDays: 35, photosPerDay: 5 };
// Moving home takes this many weeks of photos as evidence. A holiday, there and back, needs ten.
const MOVE_COST_WEEKS = 5;
const MOVING_DAYS = 2;
// Six day visits in four months are a commute, however far it goes.
const COMMUTE = { visits: 6, withinDays: 120, marginDays: 30 };

const weekOf = (day) => Math.floor(day / 7);

function couldBeHome({ days }) {
  const weekly = uniqBy(days, weekOf);
  let last = 0;
  return weekly.some((day, first) => {
    while (weekly[last + 1] - day <= HOME.withinDays) last += 1;
    return last - first + 1 >= HOME.weeks && weekly[last] - day >= HOME.overDays;
  });
}

/**
 * The home, as a list of one or none, in photos of too few weeks to show a lasting one. It has more
 * weeks than everywhere else together, and fewer photos a day than a long holiday would.
 */
function findBriefHome(areas) {
  const countWeeks = (days) => uniqBy(days, weekOf).length;
  const main = maxBy(areas, ({ days }) => countWeeks(days));
  const others = areas.filter((area) => area !== main);
  if (others.length === 0) return [];
  const daysAway = uniq(others.flatMap(({ days }) => days));
  const span = main.days.at(-1) - main.days[0] + 1;
  const holidayPace = Math.max(
    BRIEF_HOME.photosPerDay,
    sumBy(others, 'photoCount') / daysAway.length / 2,
  );
  const isHome =
    span >= BRIEF_HOME.overDays &&
    countWeeks(main.days) >= Math.max(BRIEF_HOME.weeks, countWeeks(daysAway) + 1) &&
    main.photoCount / span < holidayPace;
  return isHome ? [main] : [];
}

/** Each week in an area weighs 1, so that a holiday's daily photos do not outweigh home's few. */
function visitsTo(area) {
  const daysInWeek = countBy(area.days, weekOf);
  return area.days.map((day) => ({ area, day, weight: 1 / daysInWeek[weekOf(day)] }));
}

/** Where home was when: the fewest moves that explain the most weeks (Viterbi's algorithm). */
function findEras(areas) {
  const bestEndingIn = new Map(areas.map((area) => [area, { score: 0, area, from: -Infinity }]));
  let best = null;
  for (const { area, day, weight } of areas.flatMap(visitsTo).sort((a, b) => a.day - b.day)) {
    const stay = bestEndingIn.get(area);
    const isMove = best && best.score - MOVE_COST_WEEKS > stay.score;
    const era = isMove
      ? { score: best.score - MOVE_COST_WEEKS, area, from: day, before: best }
      : stay;
    const grown = { ...era, score: era.score + weight };
    bestEndingIn.set(area, grown);
    if (!best || grown.score > best.score) best = grown;
  }
  const eras = [];
  for (let era = best; era; era = era.before) eras.unshift(era);
  return eras;
}

/** The days on which an area was the far end of a commute. */
function commuteDays(area, homeOn) {
  const days = area.days.filter((day) => homeOn(day) !== area);
  const dayVisits = days.filter((day, at) => days[at - 1] !== day - 1 && days[at + 1] !== day + 1);
  const spells = dayVisits
    .map((from, at) => ({ from, to: dayVisits[at + COMMUTE.visits - 1] }))
    .filter(({ from, to }) => to - from <= COMMUTE.withinDays);
  return days.filter((day) => {
    const spell = spells[countUpTo(spells, 'from', day + COMMUTE.marginDays) - 1];
    return spell && day <= spell.to + COMMUTE.marginDays;
  });
}

/**
 * Learns where the user lived and worked over time. Returns a test of whether a moment is there.
 */
export function* learnHomes(timeline) {
  const visited = yield* findAreas(timeline);
  const lasting = visited.filter(couldBeHome);
  const areas = lasting.length > 0 ? lasting : findBriefHome(visited);
  yield;
  const eras = findEras(areas);
  yield;
  const homeOn = (day) => eras[countUpTo(eras, 'from', day) - 1].area;
  const everyday = new Map();
  const areasOn = (day) => {
    if (!everyday.has(day)) {
      everyday.set(day, [...new Set([homeOn(day - MOVING_DAYS), homeOn(day + MOVING_DAYS)])]);
    }
    return everyday.get(day);
  };
  for (const area of areas) for (const day of commuteDays(area, homeOn)) areasOn(day).push(area);
  return ({ day, position }) =>
    eras.length > 0 && areasOn(day).some((area) => isWithin(area, position));
}
