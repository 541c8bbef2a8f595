import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import pino from 'pino';
import { serveForTests } from '../../../test-support/server/server.js';

const BUNDLE = `index-${'0a'.repeat(16)}.js`;
// In a dotted folder, as under ~/.npm, where a file server might refuse to look.
const webDir = fs.mkdtempSync(path.join(os.tmpdir(), '.trip-route-web-'));
fs.writeFileSync(path.join(webDir, 'index.html'), '<title>app</title>');
fs.writeFileSync(path.join(webDir, BUNDLE), 'run();'.repeat(1000));
afterAll(() => fs.rmSync(webDir, { recursive: true }));

const logged = [];
const log = pino({ level: 'info' }, { write: (line) => logged.push(line) });
const server = serveForTests({ config: { webDir }, log });

test('the health check answers', async () => {
  expect((await server.visitor.get('/health').expect(200)).body).toEqual({ status: 'ok' });
});

test("a screen's address gets the app, which is checked for a newer one each time", async () => {
  for (const address of ['/', '/trips/1234/edit']) {
    const { text, headers } = await server.visitor.get(address).expect(200);
    expect([text, headers['cache-control']]).toEqual(['<title>app</title>', 'no-cache']);
  }
});

test('a file with a hash in its name is compressed and kept for good', async () => {
  const { headers } = await server.visitor.get(`/${BUNDLE}`).expect(200);
  expect(headers['cache-control']).toContain('immutable');
  expect(headers['content-encoding']).toBe('gzip');
});

test.each(['/api/nothing', '/assets/missing.bin'])('%s is not available', async (address) => {
  const { body } = await server.visitor.get(address).expect(404);
  expect(body).toEqual({ error: { code: 'not_available', message: 'This is not available.' } });
});

test('the security headers forbid foreign scripts, and leave plain http working', async () => {
  const policy = (await server.visitor.get('/')).headers['content-security-policy'];
  expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(policy).not.toContain('upgrade-insecure-requests');
});

test.each([
  ['{"email":', 400, 'invalid_request'],
  [JSON.stringify({ email: 'a'.repeat(20_000) }), 413, 'too_large'],
])('an unreadable body is refused in the one error shape (%#)', async (text, status, code) => {
  const answer = await server.visitor.post('/api/auth/sign-in').type('json').send(text);
  expect([answer.status, answer.body.error.code]).toEqual([status, code]);
});

test('a fault is logged without tokens, queries or values, and tells the caller nothing', async () => {
  const user = await server.newUser();
  const rename = (from, to) => server.db.raw('alter table users rename ?? to ??', [from, to]);
  await rename('display_name', 'gone');
  const profile = { handle: 'ana', displayName: 'Secret Name' };
  const answer = await user.put('/api/me?q=kitchen').send(profile).expect(500);
  await rename('gone', 'display_name');
  await user.get('/api/me');

  expect(answer.body.error.message).toBe('Something went wrong on the server. Try again.');
  const text = logged.join('');
  expect(text).toMatch(/display_name.*"path":"\/api\/me"/s);
  expect(text).not.toMatch(new RegExp(`${user.token}|kitchen|Secret Name`));
});
