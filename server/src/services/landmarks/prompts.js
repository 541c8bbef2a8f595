import { feature } from '@rapideditor/country-coder';
import deburr from 'lodash/deburr.js';
import uniq from 'lodash/uniq.js';
import { LANDMARKS } from './knownSights.js';
import { KINDS_OF_STRUCTURE, ORDINARY_THINGS } from './otherThings.js';

// "A clock tower" is true of Big Ben too, so it counts against Big Ben only where it fits better.
const STRUCTURE_PRIOR = -1.5;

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
  ...uniq([...ORDINARY_THINGS, ...LANDMARKS.map(surroundings)]).map((thing) => makePrompt(thing)),
  ...KINDS_OF_STRUCTURE.map((kind) => makePrompt(kind, { prior: STRUCTURE_PRIOR })),
];
