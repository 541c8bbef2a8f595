import { loadTypefaces } from '../services/device/typefaces';
import { factsOf } from './facts';
import { loadPhotos } from './photos';
import { TYPEFACES } from './typefaces';

/** `pixels` is a photo's longer side, where it is the only one. */
export const QUALITIES = {
  thumbnail: { pixels: 240, coarseness: 2.5, canWait: true },
  preview: { pixels: 900, coarseness: 1 },
  print: { pixels: 2048, coarseness: 1 },
};

async function draw(part, trip) {
  if (!part) return [];
  if (typeof part === 'function') return draw(await part(trip), trip);
  if (Array.isArray(part)) return (await Promise.all(part.map((it) => draw(it, trip)))).flat();
  return [part.children ? { ...part, children: await draw(part.children, trip) } : part];
}

const everyOf = (drawings) => drawings.flatMap((it) => [it, ...everyOf(it.children ?? [])]);

export const keepTypefaces = () => loadTypefaces(Object.values(TYPEFACES));

/** Loads all that a design needs and lays it out, so that it then renders at once and whole. */
export async function preparePoster({ parts, photoCount = 0 }, route, { pixels, coarseness }) {
  const side = Math.round(photoCount > 4 ? 0.75 * pixels : pixels);
  const [photos] = await Promise.all([loadPhotos(route, photoCount, side), keepTypefaces()]);
  const drawings = await draw(parts, { ...factsOf(route), photos, coarseness });
  return {
    drawings,
    pictureCount: everyOf(drawings).filter(({ type }) => type === 'picture').length,
  };
}
