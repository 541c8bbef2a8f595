import sharp from 'sharp';
import { likeliestLandmark } from '#core/landmarks';
import { loadSiglip } from './model/siglip.js';
import { PROMPT_TEXTS, PROMPTS } from './prompts.js';
import { loadVectors } from './promptVectors.js';

// Among so many prompts, the model's own odds are too modest: it is right more often than they say.
const SHARPNESS = 1.5;

/** The whole picture, squeezed into a square, as the model saw its pictures in training. */
async function toPixels(picture, side) {
  const bytes = await sharp(picture, { failOn: 'error' })
    .autoOrient()
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .resize(side, side, { fit: 'fill', kernel: 'cubic' })
    .raw()
    .toBuffer();
  return Float32Array.from(bytes);
}

function meanDirection(vectors) {
  const total = vectors.reduce((sum, vector) => sum.map((value, at) => value + vector[at]));
  const length = Math.hypot(...total) || 1;
  return total.map((value) => value / length);
}

/** Loads a model. The returned function gives a picture file's `{ landmark, confidence }`. */
export async function loadClassifier(source, onProgress) {
  const model = await loadSiglip(source, onProgress);
  const byText = await loadVectors(model, PROMPT_TEXTS);
  const vectors = PROMPTS.map(({ texts }) => meanDirection(texts.map((text) => byText[text])));
  return async (picture) => {
    const seen = await model.embedPixels(await toPixels(picture, model.side));
    return likeliestLandmark(
      PROMPTS.map(({ landmark, prior }, at) => ({
        landmark,
        logOdds: SHARPNESS * (prior + model.match(seen, vectors[at])),
      })),
    );
  };
}
