import sharp from 'sharp';
import { serveForTests } from '../../../test-support/server/server.js';

const server = serveForTests();
const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });
const putAvatar = (user, bytes) =>
  user.put('/api/me/avatar').send({ jpeg: bytes.toString('base64') });

test('a handle is cleaned, and belongs to one user', async () => {
  const [ana, ben] = [await server.newUser(), await server.newUser()];
  const saved = await ana.put('/api/me').send({ handle: ' @Ana_S ', displayName: ' Ána 李 ' });
  expect(saved.body.user).toMatchObject({ handle: 'ana_s', displayName: 'Ána 李' });

  await ana.put('/api/me').send({ handle: 'ana_s', displayName: 'Ana' }).expect(200);
  const taken = await ben.put('/api/me').send({ handle: 'ANA_S', displayName: 'Ben' }).expect(409);
  expect(taken.body.error.message).toBe('@ana_s is taken. Try another handle.');
});

test.each([
  ['handle', 'ab'],
  ['handle', 'a'.repeat(21)],
  ['handle', 'ana sousa'],
  ['displayName', '  '],
  ['displayName', 'a\u0000b'],
  ['displayName', 'a'.repeat(51)],
])('the %s %j is refused', async (field, value) => {
  const user = await server.newUser();
  const profile = { handle: user.handle, displayName: 'Ana', [field]: value };
  const { body } = await user.put('/api/me').send(profile).expect(400);
  expect(body.error.message).toMatch(`${field}: `);
});

test('an avatar is stored square and without metadata, and replaces the one before', async () => {
  const user = await server.newUser();
  const photo = await blank(600, 400)
    .withExif({ IFD0: { Model: 'Wanderer' } })
    .jpeg()
    .toBuffer();
  const first = (await putAvatar(user, photo).expect(200)).body.user.avatarUrl;
  const { avatarUrl } = (await putAvatar(user, photo).expect(200)).body.user;

  const { body } = await server.visitor.get(avatarUrl).expect(200);
  const { width, height, exif } = await sharp(body).metadata();
  expect({ width, height, exif }).toEqual({ width: 256, height: 256, exif: undefined });
  await server.visitor.get(first).expect(404);
});

test('an avatar must be a whole picture', async () => {
  const user = await server.newUser();
  const cut = (await blank(600, 400).jpeg().toBuffer()).subarray(0, 100);
  for (const bytes of [Buffer.from('<svg width="9" height="9"/>'), cut]) {
    expect((await putAvatar(user, bytes).expect(400)).body.error.code).toBe('not_an_image');
  }
});

const patch = (user, changes) => user.patch('/api/me').send(changes);
const toBase64 = async (image) => (await image.toBuffer()).toString('base64');

test('a change leaves the rest of the profile as another device has set it', async () => {
  const user = await server.newUser();
  await patch(user, { handle: 'renamed' }).expect(200);
  await patch(user, {}).expect(200);
  const { body } = await patch(user, { displayName: 'Cy' }).expect(200);
  expect(body.user).toMatchObject({ handle: 'renamed', displayName: 'Cy' });
});

test('a save that is refused for its handle or its picture changes nothing', async () => {
  const [user, other] = [await server.newUser(), await server.newUser()];
  const avatar = await toBase64(blank(60, 40).jpeg());
  const { body } = await patch(user, { avatar }).expect(200);
  await patch(user, { handle: other.handle, displayName: 'New', avatar }).expect(409);
  await patch(user, { handle: other.handle, avatar: null }).expect(409);
  await patch(user, { displayName: 'New', avatar: 'AAAA' }).expect(400);
  await user.get('/api/me').expect(200, body);
  await server.visitor.get(body.user.avatarUrl).expect(200);
});

test('a transparent avatar turns white, and an avatar can be removed', async () => {
  const user = await server.newUser();
  const clear = sharp({ create: { width: 9, height: 9, channels: 4, background: '#0000' } });
  const { avatarUrl } = (await patch(user, { avatar: await toBase64(clear.png()) })).body.user;
  const { channels } = await sharp((await server.visitor.get(avatarUrl)).body).stats();
  expect(channels.map(({ min }) => min)).toEqual([255, 255, 255]);

  expect((await patch(user, { avatar: null })).body.user.avatarUrl).toBeNull();
  await server.visitor.get(avatarUrl).expect(404);
  expect(await server.db('avatars').where({ user_id: user.id })).toEqual([]);
});
