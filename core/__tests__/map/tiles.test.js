import { jest } from '@jest/globals';
import fc from 'fast-check';
import sumBy from 'lodash/sumBy.js';
import {
  createAtlas,
  decodeTile,
  encodePack,
  LINE_LAYERS,
  openPack,
  findPack,
  packsAround,
  listPaints,
  listSources,
  tilesCovering,
} from '#core/map';

const RUNS = { seed: 3, numRuns: 100 };
const square = (from, to) => [
  [from, from],
  [to, from],
  [to, to],
  [from, to],
];
const pointsIn = (data) => [...data.matchAll(/(-?\d+) (-?\d+)/g)].map(([, x, y]) => [+x, +y]);

// One island in the middle of the world, known roughly on level 0 and with a town on level 2.
const TOWN = { kind: 'town', text: 'Tórshavn', minZoom: 3.5, x: 0.25, y: 0.25 };
const PACKS = {
  '0-0-0': encodePack([['0-0-0', { shapes: { land: [square(500, 700)] }, labels: [] }]]),
  '2-0-0': encodePack([['2-2-2', { shapes: { land: [square(-16, 700)] }, labels: [TOWN] }]]),
};
const VIEW = { x: 0.625, y: 0.625, zoom: 3, width: 400, height: 400 };

describe('packs', () => {
  test('give back the shapes and labels that went in', () => {
    const whole = fc.integer({ min: -64, max: 4160 });
    fc.assert(
      fc.property(
        fc.array(fc.array(fc.tuple(whole, whole))),
        fc.constantFrom(...LINE_LAYERS),
        (lines, layer) => {
          const pack = encodePack([['8-1-2', { shapes: { [layer]: lines }, labels: [TOWN] }]]);
          const { shapes, labels } = decodeTile(openPack(pack).get('8-1-2'));
          expect(shapes[layer]).toEqual(lines);
          expect(labels).toEqual([TOWN]);
        },
      ),
      RUNS,
    );
  });

  test('of another format are refused', () => {
    expect(() => openPack(Uint8Array.of(9, 0))).toThrow('format 9');
  });
});

describe('addressing', () => {
  const view = fc.record({
    x: fc.integer({ min: -1000, max: 2000 }).map((n) => n / 1000),
    y: fc.integer({ min: 300, max: 700 }).map((n) => n / 1000),
    zoom: fc.integer({ min: 30, max: 150 }).map((n) => n / 10),
    width: fc.constant(390),
    height: fc.constant(844),
  });

  test('the tiles of a view cover it exactly once, in any copy of the world', () => {
    const inside = (from, size, most) => Math.min(most, from + size) - Math.max(0, from);
    fc.assert(
      fc.property(view, (seen) => {
        const tiles = tilesCovering(seen);
        const area = sumBy(
          tiles,
          ({ left, top, size }) => inside(left, size, 390) * inside(top, size, 844),
        );
        expect(area).toBeCloseTo(390 * 844, 0);
        expect(tiles.every(({ x, z }) => x >= 0 && x < 2 ** z)).toBe(true);
      }),
      RUNS,
    );
  });

  test('the packs around a point serve every close view of it', () => {
    fc.assert(
      fc.property(
        view.filter(({ zoom }) => zoom > 9),
        (seen) => {
          const needed = tilesCovering(seen).flatMap(listSources).map(findPack);
          expect(packsAround([seen])).toEqual(expect.arrayContaining(needed));
        },
      ),
      RUNS,
    );
  });
});

describe('the atlas', () => {
  test('reads only the pack in view, and that once', async () => {
    const readPack = jest.fn(async (name) => PACKS[name]);
    const atlas = createAtlas(readPack);
    expect(atlas.tilesIn(VIEW)).toEqual([]);
    expect(await Promise.all([atlas.load(VIEW), atlas.load(VIEW)])).toEqual([true, true]);
    expect(readPack.mock.calls).toEqual([['2-0-0']]);
    const [tile] = atlas.tilesIn(VIEW);
    expect(tile.labels).toEqual([{ ...TOWN, x: 0.5625, y: 0.5625 }]);
    expect(atlas.tilesIn({ ...VIEW, x: 0.626 })[0].paths).toBe(tile.paths);
  });

  test('lets land overlap the tile’s edge, and draws no coast along that cut', async () => {
    const atlas = createAtlas(async (name) => PACKS[name]);
    await atlas.load(VIEW);
    const [{ paths }] = atlas.tilesIn(VIEW);
    expect(pointsIn(paths.land)).toContainEqual([-16, -16]);
    expect(paths.coast).toBe('M2800 -16L2800 2800L-16 2800');
  });

  test('falls back to coarser data, and takes the finer once it can be read', async () => {
    let isOnline = false;
    const atlas = createAtlas(async (name) => {
      if (name !== '0-0-0' && !isOnline) throw new Error('Offline');
      return PACKS[name];
    });
    expect(await atlas.load(VIEW)).toBe(false);
    expect(atlas.tilesIn(VIEW)).toMatchObject([
      { labels: [], paths: { land: expect.any(String) } },
    ]);
    isOnline = true;
    expect(await atlas.load(VIEW)).toBe(true);
    expect(atlas.tilesIn(VIEW)[0].labels).toHaveLength(1);
  });

  test('draws open sea where there is no pack, from any distance', async () => {
    const atlas = createAtlas(async () => null);
    const close = { ...VIEW, zoom: 13 };
    await Promise.all([atlas.load(VIEW), atlas.load(close)]);
    expect(atlas.tilesIn(VIEW)[0].paths).toEqual({});
    expect(atlas.tilesIn(close)[0].paths).toEqual({});
  });
});

describe('paints', () => {
  const style = { colors: { land: '#ffffff', desert: '#ff0000', coast: '#000000', road: null } };

  test('leave out what a style gives no colour, and put the coast under the land', () => {
    expect(listPaints(style, 3).map(({ id }) => id)).toEqual(['coast', 'land', 'desert']);
  });

  test('shade slopes in two tones of the relief’s colour, which fade before they blur', () => {
    const shaded = { colors: { land: '#ffffff', relief: '#9b9b9b' } };
    const tonesAt = (zoom) => listPaints(shaded, zoom).map(({ fill }) => fill);
    expect(tonesAt(5).slice(1)).toEqual(['rgb(210, 210, 210)', 'rgb(155, 155, 155)']);
    expect(tonesAt(8.49).slice(1)).toEqual(['rgb(255, 255, 255)', 'rgb(255, 255, 255)']);
    expect(tonesAt(8.5)).toEqual(['#ffffff']);
  });

  test('melt rough outlines into the land from close by', () => {
    const desertAt = (zoom) => listPaints(style, zoom).at(-1).fill;
    expect([desertAt(3), desertAt(8.495)]).toEqual(['rgb(255, 0, 0)', 'rgb(255, 255, 255)']);
    expect(listPaints(style, 9).map(({ id }) => id)).toEqual(['coast', 'land']);
  });
});
