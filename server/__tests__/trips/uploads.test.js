import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { writePictures } from '../../src/services/mediaFiles.js';
import { serveForTests } from '../../../test-support/server/server.js';
import {
  addBuddy,
  mediaPath,
  newTrip,
  plainImage,
  putPicture,
  upload,
} from '../../../test-support/server/trips.js';

const server = serveForTests();
let ana, id, itemIds, first, others, jpeg;
beforeEach(async () => {
  ana = await server.newUser();
  const trip = await newTrip(ana);
  [id, itemIds] = [trip.id, trip.items.map((item) => item.id).sort()];
  [first, ...others] = itemIds;
  jpeg = await plainImage().jpeg().toBuffer();
});

const post = (step, ids, user = ana) => user.post(mediaPath(id, step)).send({ itemIds: ids });
const fileOf = (size) => path.join(server.dataDir, 'media', id, first, `${size}.jpg`);
async function wanted(query = '', user = ana) {
  const { body } = await user.get(`/api/uploads/wanted${query}`).expect(200);
  return body.wanted[id]?.sort();
}

test('slots are opened and closed for many pictures at once', async () => {
  const asked = [...itemIds, randomUUID()];
  expect((await post('slots', asked)).body.wantedIds.sort()).toEqual(itemIds);
  await putPicture(ana, id, first, jpeg).expect(204);
  expect((await post('slots', asked)).body.wantedIds.sort()).toEqual(others);
  await post('uploaded', asked).expect(200, { uploadedIds: [first] });
  await post('uploaded', asked).expect(200, { uploadedIds: [first] });
  await ana.get(mediaPath(id, first)).expect(200);
  expect(await wanted()).toEqual(others);
});

test('nobody else opens, closes or learns of a member’s slots', async () => {
  const ben = await server.newUser();
  await post('slots', itemIds, ben).expect(404);
  await addBuddy(server, id, ben);
  await post('slots', itemIds, ben).expect(403);
  await post('uploaded', itemIds, ben).expect(403);
  expect(await wanted(`?check=${id}`, ben)).toBeUndefined();
  await post('slots', Array(101).fill(first)).expect(400);
});

test('files that a restore has left behind are not handed to whoever names their item', async () => {
  await writePictures(server.context, id, first, { full: jpeg, thumb: jpeg });
  await post('slots', [first]).expect(200, { wantedIds: [first] });
  await post('uploaded', [first]).expect(200, { uploadedIds: [] });
});

describe('a picture whose file is missing', () => {
  beforeEach(async () => {
    await upload(ana, id, first);
    await fs.rename(fileOf('thumb'), fileOf('elsewhere'));
  });

  test('is stored when it is sent again', async () => {
    await ana.post(`${mediaPath(id, first)}/slot`).expect(200, { isUploaded: false });
    await upload(ana, id, first);
    await ana.get(`${mediaPath(id, first)}?size=thumb`).expect(200);
  });

  test('is wanted once its trip is checked', async () => {
    expect(await wanted()).toEqual(others);
    expect(await wanted(`?check=${id}`)).toEqual(itemIds);
  });

  test('is wanted once somebody has asked for it, until the file is back', async () => {
    await ana.get(`${mediaPath(id, first)}?size=thumb`).expect(404);
    expect(await wanted()).toEqual(itemIds);
    await fs.rename(fileOf('elsewhere'), fileOf('thumb'));
    await ana.get(`${mediaPath(id, first)}?size=thumb`).expect(200);
    expect(await wanted()).toEqual(others);
  });
});
