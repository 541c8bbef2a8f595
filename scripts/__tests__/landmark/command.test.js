import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import {
  plainPicture,
  TINY_SIGHTS,
  writeTinyModel,
} from '../../../test-support/server/tinyModel.js';
import { landmarkCommand } from '../../landmark/command.js';

let folder;
const at = (name) => path.join(folder, name);

beforeAll(async () => {
  folder = await fs.mkdtemp(path.join(os.tmpdir(), 'landmark-command-'));
  await writeTinyModel(at('model'));
  await plainPicture(TINY_SIGHTS.colosseum).toFile(at('eiffel.jpg'));
  await plainPicture(TINY_SIGHTS.food).toFile(at('colosseum.png'));
  await fs.writeFile(at('broken.jpg'), 'no picture');
});
afterAll(() => fs.rm(folder, { recursive: true }));

async function run(names, model = 'model') {
  const printed = {};
  const output = { log: (text) => (printed.out = text), error: (text) => (printed.err = text) };
  const code = await landmarkCommand(names.map(at), { folder: at(model), url: null }, output);
  return { code, ...printed };
}

it('prints a row for each file, by its pixels and whatever its name', async () => {
  const { code, out } = await run(['eiffel.jpg', 'broken.jpg', 'colosseum.png']);
  expect(code).toBe(0);
  expect(JSON.parse(out)).toEqual([
    { file: at('eiffel.jpg'), name: 'Colosseum', confidence: expect.closeTo(1, 1) },
    { file: at('broken.jpg'), name: null, confidence: 0, error: expect.stringMatching(/be read/) },
    { file: at('colosseum.png'), name: null, confidence: 0 },
  ]);
});

it("runs as a program, and leaves no telemetry of the runtime in the user's home", async () => {
  await fs.mkdir(at('home'));
  const env = { PATH: process.env.PATH, HOME: at('home'), LANDMARK_MODEL_DIR: at('model') };
  const args = ['scripts/landmark.js', at('eiffel.jpg')];
  const { stdout } = await promisify(execFile)(process.execPath, args, { env });
  expect(JSON.parse(stdout)).toMatchObject([{ name: 'Colosseum' }]);
  expect(await fs.readdir(at('home'))).toEqual([]);
});

it.each([
  ['no file', [], 'model', /at least one file/],
  ['a missing file', ['gone.jpg'], 'model', /gone.jpg: There is no such file/],
  ['no model', ['eiffel.jpg'], 'nowhere', /recognition is unavailable.*has no config.json/],
])('fails with %s, naming the cause', async (_, names, model, message) => {
  expect(await run(names, model)).toEqual({ code: 1, err: expect.stringMatching(message) });
});
