import { feature } from '@rapideditor/country-coder';
import compact from 'lodash/compact.js';
import deburr from 'lodash/deburr.js';
import uniq from 'lodash/uniq.js';
import { LANDMARKS, OTHER_SIGHTS } from './knownSights.js';
import { EVERYDAY_THINGS, KINDS_OF_PLACE } from './otherThings.js';

// "A clock tower" and "a street in London" are true of Big Ben too, so they count against Big Ben
// only where they fit better.
const ALSO_TRUE_PRIOR = -1.5;
// Among thousands of names, one fits any picture a little by chance.
const SIGHT_PRIOR = -1;

function makePrompt(texts, { landmark = null, prior = 0 } = {}) {
  return { texts: texts.map(deburr), landmark, prior };
}

const caption = (subject) => `a photo of ${subject}.`;

const nameCountry = (code) => feature(code).properties.nameEn;

const fullName = ({ name, city, countryCode }) =>
  uniq(compact([name, city?.name, nameCountry(countryCode)])).join(', ');

const whereabouts = ({ city, countryCode }) => city ?? nameCountry(countryCode);

// Without these, any photo that looks like Paris would go to one of the landmarks of Paris.
const surroundings = (landmark) =>
  `${landmark.city ? 'a street' : 'a landscape'} in ${whereabouts(landmark)}`;

// One beach looks much like another, so a beach in the table names stops and places no photo.
const answerOf = (landmark) => (landmark.name.endsWith(' Beach') ? null : landmark);

/**
 * All that a picture is compared with. A prompt's `texts` say one thing in different ways, and its
 * `prior` is added to the log-odds of the match.
 */
export const PROMPTS = [
  ...LANDMARKS.map((landmark) =>
    makePrompt([caption(`${landmark.name}, ${whereabouts(landmark)}`), landmark.name], {
      landmark: answerOf(landmark),
      prior: SIGHT_PRIOR,
    }),
  ),
  ...OTHER_SIGHTS.map((sight) => makePrompt([fullName(sight)], { prior: SIGHT_PRIOR })),
  ...EVERYDAY_THINGS.map((thing) => makePrompt([caption(thing)])),
  ...uniq([...LANDMARKS.map(surroundings), ...KINDS_OF_PLACE]).map((subject) =>
    makePrompt([caption(subject)], { prior: ALSO_TRUE_PRIOR }),
  ),
];

export const PROMPT_TEXTS = uniq(PROMPTS.flatMap(({ texts }) => texts));
