import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import sumBy from 'lodash/sumBy.js';
import { distanceKm } from '../geo/index.js';
import { LANDMARK_CONFIDENCE } from '../route/rules.js';

// The log-odds of "something that no prompt describes". A poor best match loses to it.
const UNDESCRIBED_LOG_ODDS = -5;
const LEAST_SHARE = 1e-4;

const liesWithin = (part, whole) =>
  part === whole || (part.radiusKm < whole.radiusKm && distanceKm(part, whole) <= whole.radiusKm);

/**
 * The likeliest landmark in a picture, as `{ landmark, confidence }`; `landmark` is null if none is
 * sure enough. Confidence is a share of all prompts, even of landmarks out of reach, so that ruling
 * one out never promotes its look-alike. A photo of Half Dome counts for Yosemite Valley too, and
 * the smallest landmark that is sure enough wins.
 * @param {{ landmark: ?object, logOdds: number }[]} matches One for each prompt. `landmark` is null
 *   for prompts that describe other things.
 */
export function likeliestLandmark(matches) {
  const top = Math.max(UNDESCRIBED_LOG_ODDS, ...matches.map(({ logOdds }) => logOdds));
  const weightOf = ({ logOdds }) => Math.exp(logOdds - top);
  const total = sumBy(matches, weightOf) + weightOf({ logOdds: UNDESCRIBED_LOG_ODDS });
  const seen = matches.filter((match) => match.landmark && weightOf(match) / total >= LEAST_SHARE);

  const guesses = seen.map(({ landmark }) => {
    const parts = seen.filter((part) => liesWithin(part.landmark, landmark));
    return { landmark, confidence: sumBy(parts, weightOf) / total };
  });
  const sure = guesses.filter(({ confidence }) => confidence >= LANDMARK_CONFIDENCE);
  if (sure.length > 0) return minBy(sure, ({ landmark }) => landmark.radiusKm);
  return { landmark: null, confidence: maxBy(guesses, 'confidence')?.confidence ?? 0 };
}
