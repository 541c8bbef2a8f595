import { DATA_MARGIN } from '#core/map';
import { measureArea, grown, splitPieces, thinned, within, without } from './polygons.js';

// In units of the finest tiles: about 600 m, which is how far GSHHG's shore can be off.
const DRIFT = 20;
const LEAST_INLET = (2 * DRIFT) ** 2;

/**
 * OpenStreetMap's shore is exact, but runs straight across the mouths of lagoons and harbours
 * such as Venice's and Sydney's. Those are taken from GSHHG. Where only GSHHG has water and that
 * lies open to the sea, it is land won since GSHHG was surveyed, and stays land.
 */
export function exactLand({ extent }, sea, olderLand) {
  const [near, far] = [-extent * DATA_MARGIN, extent * (1 + DATA_MARGIN)];
  const tile = [
    [
      [near, near],
      [far, near],
      [far, far],
      [near, far],
    ],
  ];
  const olderSea = without(tile, olderLand);
  const land = without(tile, sea);
  const roughSea = thinned(sea, DRIFT / 4);
  const inlets = splitPieces(without(within(olderSea, land), grown(roughSea, DRIFT)))
    .filter((piece) => measureArea(piece) >= LEAST_INLET)
    .map((piece) => thinned(piece, DRIFT / 4))
    .filter((piece) => {
      const around = grown(piece, 2 * DRIFT);
      return measureArea(within(around, olderLand)) >= 4 * measureArea(within(around, roughSea));
    })
    .flatMap((piece) => grown(piece, 2 * DRIFT));
  return without(land, within(inlets, olderSea));
}
