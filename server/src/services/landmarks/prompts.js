import { feature } from '@rapideditor/country-coder';
import deburr from 'lodash/deburr.js';
import uniq from 'lodash/uniq.js';
import { LANDMARKS } from './knownSights.js';
import { KINDS_OF_STRUCTURE, ORDINARY_THINGS } from './otherThings.js';

// "A clock tower" and "a street in London" are true of Big Ben too, so they count against Big Ben
// only where they fit better.
const ALSO_TRUE_PRIOR = -1.5;

function makePrompt(subject, { landmark = null, prior = 0 } = {}) {
  return { text: deburr(`a photo of ${subject}.`), landmark, prior };
}

const whereabouts = ({ city, countryCode }) => city ?? feature(countryCode).properties.nameEn;

// Without these, any photo that looks like Paris would go to one of the landmarks of Paris.
const surroundings = (landmark) =>
  `${landmark.city ? 'a street' : 'a landscape'} in ${whereabouts(landmark)}`;

// One beach looks much like another, so a beach in the table names stops and places no photo.
const answerOf = (landmark) => (landmark.name.endsWith(' Beach') ? null : landmark);

/** All that a picture is compared with. `prior` is added to the log-odds of the match. */
export const PROMPTS = [
  ...LANDMARKS.map((landmark) =>
    makePrompt(`${landmark.name}, ${whereabouts(landmark)}`, { landmark: answerOf(landmark) }),
  ),
  ...ORDINARY_THINGS.map((thing) => makePrompt(thing)),
  ...uniq([...LANDMARKS.map(surroundings), ...KINDS_OF_STRUCTURE]).map((subject) =>
    makePrompt(subject, { prior: ALSO_TRUE_PRIOR }),
  ),
];
