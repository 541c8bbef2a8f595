import deburr from 'lodash/deburr.js';

// Where names are transliterated, or where signs for visitors drop the marks: Hyderābād, Hội An.
const UNMARKED = new Set(
  `AE AF AM BD BH BT BY CN CY EG ER ET GE GR IL IN IQ IR JO JP KH KP KR KW LA LB LY MM NP OM PK PS
  QA RU SA SD SY TH TW UA VN YE`.split(/\s+/),
);

// The kind of municipality, which nobody says: Nara-shi, Gyeongsan-si, Hualien City.
const AFFIXES = {
  JP: /-(shi|machi|mura|cho|ku)$| (Town|City)$/,
  KR: /-(si|gun|gu)$/,
  TW: / City$/,
  VN: /^Thi Tran /,
  GU: / Village$/,
  KI: / Village$/,
  MP: / Village$/,
};

const LATIN = /^[\p{Script=Latin}\P{L}]+$/u;
const FAMOUS_NAME_COUNT = 18;
const OBSCURE_NAME_COUNT = 3;
const MANY_PEOPLE = { forAliases: 100_000, forOtherScripts: 500_000, forCode: 3e6 };

const withoutMarks = (name) => deburr(name.normalize('NFD').replace(/\p{M}|[‘ʻ]/gu, ''));

/** A GeoNames name as a traveller would write it. */
export function everydayName(name, countryCode) {
  const first = name.replace(/ \(.*\)$| \/ .*/, '');
  const plain = UNMARKED.has(countryCode) ? withoutMarks(first).replaceAll('’', "'") : first;
  return countryCode in AFFIXES ? plain.replace(AFFIXES[countryCode], '') : plain;
}

/** Places that the world talks about have names in many languages. */
export const isFamous = (place) => place.isKnown || place.otherNames.length >= FAMOUS_NAME_COUNT;

/** A name that hardly anyone elsewhere uses, as is typical of a city's outer quarters. */
export const isObscure = (place) => place.otherNames.length <= OBSCURE_NAME_COUNT;

/** Whether the world knows a place far better than another. */
export const outshines = (place, other) =>
  place.otherNames.length > 2 * Math.max(other.otherNames.length, OBSCURE_NAME_COUNT);

/** The other names that should find a place. Lower-case ones are machine transliterations. */
export function listAliases(place) {
  const { name, sourceName = name, otherNames, population, feature } = place;
  const isWorldCity = population >= MANY_PEOPLE.forOtherScripts || feature === 'PPLC';
  const isUseful = (other) => (LATIN.test(other) ? /^\P{Ll}/u.test(other) : isWorldCity);
  const hasAliases = isFamous(place) || population >= MANY_PEOPLE.forAliases;
  const aliases = [sourceName, ...(hasAliases ? otherNames : [])];
  // Three capitals are an airport's code, which only for a very large city is a name too: NYC.
  const isCode = (other) => /^[A-Z]{3}$/.test(other) && population < MANY_PEOPLE.forCode;
  return aliases.filter((alias) => isUseful(alias) && !isCode(alias));
}

/** How well known a place is: about its people, and more if the world talks of it. */
export function weighPlace({ population, otherNames, kind, isKnown }) {
  const people = Math.max(population, isKnown || kind === 'airport' ? 100_000 : 1000);
  const fame = 1 + (Math.min(otherNames.length, 100) / 20) ** 2;
  return Math.round(people * fame * (kind === 'district' ? 0.3 : 1));
}
