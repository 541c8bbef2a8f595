import sharp from 'sharp';
import { likeliestLandmark } from '#core/landmarks';
import { loadSiglip } from './model/siglip.js';
import { PROMPTS } from './prompts.js';
import { loadVectors } from './promptVectors.js';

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

/** Loads a model. The returned function gives a picture file's `{ landmark, confidence }`. */
export async function loadClassifier(source) {
  const model = await loadSiglip(source);
  const vectors = await loadVectors(
    model,
    PROMPTS.map(({ text }) => text),
  );
  return async (picture) => {
    const seen = await model.embedPixels(await toPixels(picture, model.side));
    return likeliestLandmark(
      PROMPTS.map(({ landmark, prior }, at) => ({
        landmark,
        logOdds: prior + model.match(seen, vectors[at]),
      })),
    );
  };
}
