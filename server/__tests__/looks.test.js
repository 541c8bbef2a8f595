import sharp from 'sharp';
import { buildRoute } from '#core/route';
import { drawScenery } from '../../test-support/flows/scenery.js';
import { serveForTests } from '../../test-support/server/server.js';
import {
  itemAt,
  itemsAt,
  newTrip,
  plainImage,
  ROME,
  upload,
} from '../../test-support/server/trips.js';
import { measurePicture } from '../src/services/looks/measure.js';
import { measureNext } from '../src/services/looks/queue.js';
import { loadTrip } from '../src/services/tripStore.js';

const server = serveForTests();
const scenery = (seed) => sharp(Buffer.from(drawScenery(seed, 800, 600)));

test('an uploaded chat copy is stacked under its original, and leaves the tray', async () => {
  const user = await server.newUser();
  const items = [...itemsAt(ROME, 2), itemAt(), itemAt()];
  const { id } = await newTrip(user, { items });
  const pictures = [scenery('a'), scenery('b'), scenery('b').resize(500), scenery('c')];
  for (const [at, picture] of pictures.entries()) {
    await upload(user, id, items[at].id, await picture.jpeg({ quality: 60 }).toBuffer());
  }
  while (await measureNext(server.context));

  const route = buildRoute(await loadTrip(server.db, id));
  expect(route.items[items[1].id].stackIds).toEqual([items[1].id, items[2].id]);
  expect(route.trayItemIds).toEqual([items[3].id]);
});

test('a dark or blurred picture rates lower, and a blank one has no fingerprint', async () => {
  const measure = async (image) => measurePicture(await image.jpeg().toBuffer());
  const { quality } = await measure(scenery('a'));
  expect((await measure(scenery('a').blur(8))).quality).toBeLessThan(quality);
  expect((await measure(scenery('a').modulate({ brightness: 0.2 }))).quality).toBeLessThan(quality);
  expect(await measure(plainImage())).toEqual({ fingerprint: null, quality: 0 });
});
