import { gatherFacts } from './facts';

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

const flattenDrawings = (drawings) =>
  drawings.flatMap((it) => [it, ...flattenDrawings(it.children ?? [])]);

/** Lays a design out for a route, with its `photos`, an `atlas` of map tiles and a `coarseness`. */
export async function layOutPoster({ parts }, route, material) {
  const drawings = await draw(parts, { ...gatherFacts(route), ...material });
  return {
    drawings,
    pictureCount: flattenDrawings(drawings).filter(({ type }) => type === 'picture').length,
  };
}
