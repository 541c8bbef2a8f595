import { fitView, project, toScreen } from '#core/map';
import { MAP_STYLES, mapStyleById } from '../../src/drawing/map/styles';
import { frameMap } from '../../src/drawing/posters/parts/framing';
import { groundFinder } from '../../src/drawing/posters/parts/ground';
import { atlas } from '../../src/services/mapPacks';

function luminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const levels = colors.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

describe('the styles', () => {
  test('are ten, each with its own land, and all with the same layers', () => {
    expect(MAP_STYLES.map(({ id }) => mapStyleById(id).id)).toEqual([
      1, 2, 3, 4, 5, 6, 7, 8, 9, 10,
    ]);
    expect(new Set(MAP_STYLES.map(({ colors }) => colors.land)).size).toBe(10);
    expect(new Set(MAP_STYLES.map(({ colors }) => Object.keys(colors).join())).size).toBe(1);
  });

  test.each(MAP_STYLES)('$name can be read', ({ colors }) => {
    for (const text of ['label', 'minorLabel', 'waterLabel', 'route']) {
      expect([text, contrast(colors[text], colors.halo) >= 4.5]).toEqual([text, true]);
    }
    expect(contrast(colors.pin, colors.pinText)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(colors.route, colors.land)).toBeGreaterThanOrEqual(3);
  });
});

describe('the bundled tiles', () => {
  async function isLand(position) {
    const view = fitView([project(position)], { width: 1, height: 1, minKm: 0.02 });
    await atlas.load(view);
    const [{ paths, left, top, scale }] = atlas.tilesIn(view);
    const pixel = toScreen(view, view);
    const [x, y] = [(pixel.x - left) / scale, (pixel.y - top) / scale];
    let crossings = 0;
    for (const data of (paths.land ?? '').split('M').slice(1)) {
      const ring = data.split('L').map((point) => point.split(' ').map(Number));
      ring.forEach(([fromX, fromY], at) => {
        const [toX, toY] = ring[(at + 1) % ring.length];
        if (fromY > y !== toY > y && x < fromX + ((toX - fromX) * (y - fromY)) / (toY - fromY))
          crossings++;
      });
    }
    return crossings % 2 === 1;
  }

  async function tilesAt(position, minKm) {
    const view = fitView([project(position)], { width: 390, height: 390, minKm });
    await atlas.load(view);
    return atlas.tilesIn(view);
  }
  const labelsAt = async (...place) => (await tilesAt(...place)).flatMap(({ labels }) => labels);

  test('name places in English', async () => {
    const names = (await labelsAt({ lat: 53.27, lon: -9.05 }, 40)).map(({ text }) => text);
    expect(names).toContain('Galway');
    expect(names).not.toContain('Gaillimh');
  });

  test('name a world-famous sight sooner than its neighbours, each with its kind', async () => {
    const sights = (await labelsAt({ lat: 41.89, lon: 12.49 }, 4)).filter((it) => it.sightKind);
    const colosseum = sights.find(({ text }) => text === 'Colosseum');
    expect(colosseum.sightKind).toBe('ruins');
    expect(sights.filter(({ minZoom }) => minZoom > colosseum.minZoom).length).toBeGreaterThan(10);
  });

  test('shade the Alps far more than the Netherlands, and only from afar', async () => {
    const measureShade = async (...place) =>
      (await tilesAt(...place)).map(({ paths }) => paths.deepShade ?? '').join('').length;
    const alps = { lat: 46.5, lon: 9 };
    const plain = await measureShade({ lat: 52.7, lon: 5.5 }, 200);
    expect(await measureShade(alps, 200)).toBeGreaterThan(10 * plain + 1000);
    expect(await measureShade(alps, 40)).toBe(0);
  });

  test.each([300, 1000, 4000])(
    'make Antarctica all ice, also below a world of %i px',
    async (side) => {
      const points = [0, 1].map((x) => ({ x, y: 1 }));
      const frame = frameMap({ points }, [0, 0, side, side / 2], { margins: 0, minKm: 1 });
      await atlas.load(frame.view);
      const groundAt = groundFinder(frame, atlas.tilesIn(frame.view), 0);
      const shelves = [
        { lat: -81, lon: -175 },
        { lat: -78, lon: -62 },
      ].map(project);
      const below = Array.from({ length: 50 }, (_, at) => ({ x: (at + 0.5) / 50, y: 1.2 }));
      for (const point of [...shelves, ...below])
        expect([point, groundAt(...frame.at(point))]).toEqual([point, 'glacier']);
    },
  );

  test.each([
    ['Venice', 45.438, 12.335, true],
    ['its lagoon', 45.4, 12.3, false],
    ['Wall Street', 40.706, -74.009, true],
    ['the Hudson', 40.8, -73.98, false],
    ['Oia', 36.463, 25.382, true],
    ['Marina Bay, won from the sea', 1.282, 103.864, true],
    ['Lake Geneva', 46.45, 6.55, false],
    ['the Caspian', 42, 50.5, false],
    ['Taveuni, west of 180°', -16.88, 179.97, true],
    ['Taveuni, east of 180°', -16.8, -179.93, true],
    ['the Sahara', 23, 12, true],
    ['Antarctica', -80, 30, true],
    ['the Pacific', -30, -120, false],
  ])('know the ground at %s', async (_, lat, lon, expected) => {
    expect(await isLand({ lat, lon })).toBe(expected);
  });
});
