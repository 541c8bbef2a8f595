import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Text } from 'react-native-svg';
import { applyEdit, buildRoute } from '#core/route';
import { Poster } from '../../src/drawing/posters/Poster';
import { loadPhotos, preparePoster } from '../../src/services/posters';
import { QUALITIES } from '../../src/drawing/posters/prepare';
import { DESIGNS } from '../../src/drawing/posters/templates';
import { tripPictureJpeg } from '../../src/services/tripPictures';
import { itemOf } from '../support/trips';

jest.mock('../../src/services/tripPictures');

function routeThrough(readings) {
  const items = readings.map((reading, day) =>
    itemOf({ utcTime: new Date(Date.UTC(2025, 0, 1 + day)).toISOString(), ...reading }),
  );
  const trip = applyEdit(null, { type: 'createTrip', tripId: 'trip', status: 'draft' }, 'ana');
  return buildRoute(applyEdit(trip, { type: 'addItems', items }, 'ana'));
}

const ROME = { lat: 41.9, lon: 12.5 };
const ROUTES = {
  'one stop': routeThrough([ROME]),
  'the date line': routeThrough([
    { lat: -36.85, lon: 174.76 },
    { lat: -21.21, lon: -159.78 },
  ]),
  '200 stops': routeThrough(
    Array.from({ length: 200 }, (_, at) => ({ lat: 45 + Math.sin(at), lon: at / 8 })),
  ),
};

beforeEach(() =>
  tripPictureJpeg.mockImplementation(async (_, { localAssetId }) => Buffer.from(localAssetId)),
);

async function show(design, route, title) {
  const poster = await preparePoster(design, route, QUALITIES.thumbnail);
  render(<Poster poster={poster} title={title} width={300} />);
  return poster;
}

test('there are 24 templates and three more designs', () => {
  expect(DESIGNS.filter(({ id }) => id.startsWith('template'))).toHaveLength(24);
  expect(new Set(DESIGNS.map(({ id }) => id)).size).toBe(27);
});

test.each(Object.keys(ROUTES))(
  'every design draws %s, with its title and no broken number',
  async (name) => {
    for (const design of DESIGNS) {
      const poster = await show(design, ROUTES[name], '2025');
      expect([design.name, JSON.stringify(poster).match(/NaN|Infinity|undefined/)]).toEqual([
        design.name,
        null,
      ]);
      expect(JSON.stringify(poster)).toContain('"type":"title"');
      screen.unmount();
    }
  },
);

test('Arabic is laid out whole on Android, and never spaced', async () => {
  await show(
    DESIGNS.find(({ id }) => id === 'bw-print'),
    ROUTES['one stop'],
    'رحلة',
  );
  const { props } = screen
    .UNSAFE_getAllByType(Text)
    .find((it) => it.props.children === '\u2068رحلة\u2069');
  expect(props.letterSpacing).toBe(0);
  expect(props.inlineSize > 0).toBe(Platform.OS === 'android');
});

describe('the photos of a poster', () => {
  const namesOf = ({ photos }) => photos.map(({ uri }) => atob(uri.split(',')[1]));
  const at = (lat, hour, localAssetId, more) => ({
    lat,
    lon: 12,
    utcTime: `2025-01-01T${hour}:00:00Z`,
    localAssetId,
    ...more,
  });
  const route = routeThrough([
    at(41, 10, 'a1'),
    at(41, 11, 'a2'),
    at(42, 13, 'b1'),
    at(42, 14, 'b2', { isFavorite: true }),
    at(43, 16, 'c1'),
  ]);

  test('are the cover, then one of each stop in travel order', async () => {
    expect(namesOf(await loadPhotos(route, { photoCount: 3 }, 100))).toEqual(['b2', 'a1', 'c1']);
  });

  test('leave out what is deleted or out of reach', async () => {
    tripPictureJpeg.mockResolvedValueOnce(null).mockRejectedValueOnce(new Error('Offline'));
    const loaded = await loadPhotos(route, { photoCount: 5 }, 100);
    expect(namesOf(loaded).sort()).toEqual(['a2', 'b1', 'c1']);
    expect(loaded.leftOutCount).toBe(2);
  });

  test('are counted as left out also where a spare takes the slot', async () => {
    tripPictureJpeg.mockResolvedValueOnce(null);
    const loaded = await loadPhotos(route, { photoCount: 3 }, 100);
    expect(namesOf(loaded)).toEqual([expect.stringMatching(/a2|b1/), 'a1', 'c1']);
    expect(loaded.leftOutCount).toBe(1);
  });

  test("keep the user's choice and order, but for those that left the trip", async () => {
    const findId = (name) => Object.values(route.items).find((it) => it.localAssetId === name).id;
    const photoIds = [findId('c1'), 'removed', findId('a2')];
    const loaded = await loadPhotos(route, { photoCount: 3, photoIds }, 100);
    expect(namesOf(loaded)).toEqual(['c1', 'a2', 'b2']);
    expect(loaded.leftOutCount).toBe(0);
  });

  test('give way to maps where there are none', async () => {
    tripPictureJpeg.mockResolvedValue(null);
    const poster = await show(
      DESIGNS.find(({ id }) => id === 'collage'),
      route,
      'Rome',
    );
    expect(poster.pictureCount).toBe(0);
    expect(JSON.stringify(poster).match(/"type":"terrain"/g)).toHaveLength(2);
  });
});
