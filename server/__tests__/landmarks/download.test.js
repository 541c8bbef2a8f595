import { randomBytes } from 'node:crypto';
import { readdirSync, statSync } from 'node:fs';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as nextLook } from 'node:timers/promises';
import { jest } from '@jest/globals';
import { download } from '../../src/services/landmarks/model/download.js';
import { readModelFiles } from '../../src/services/landmarks/model/modelFiles.js';
import { startHub } from '../../../test-support/server/hub.js';
import { TINY_MODEL_FILES } from '../../../test-support/server/tinyModel.js';

const BYTES = randomBytes(10_000);
const PIECE = 1000;
const PAGE = '<!doctype html><title>Sign in to the network</title>';

let folder;
let hub;
beforeEach(async () => {
  folder = await fs.mkdtemp(path.join(os.tmpdir(), 'landmark-download-'));
  hub = await startHub({ ...TINY_MODEL_FILES, weights: BYTES });
});
afterEach(() => {
  jest.restoreAllMocks();
  hub.close();
  return fs.rm(folder, { recursive: true });
});

const fetchWeights = (options) =>
  download(`${hub.origin}/weights`, path.join(folder, 'weights'), options);
const readWeights = () => fs.readFile(path.join(folder, 'weights'));
const sendAll = (response, bytes) => response.end(bytes);

/** Sends one piece, and breaks off once that is on the disk. */
async function breakOff(response, bytes) {
  const end = BYTES.length - bytes.length + PIECE;
  const isSaved = (name) => statSync(path.join(folder, name)).size >= end;
  response.write(bytes.subarray(0, PIECE));
  while (!readdirSync(folder).some(isSaved)) await nextLook(5);
  response.destroy();
}

async function failOnce() {
  hub.answer = breakOff;
  await expect(fetchWeights()).rejects.toThrow(/Could not download .*weights: \w/);
  expect(await fs.readdir(folder)).not.toContain('weights');
  hub.answer = sendAll;
}

it('goes on from where a download broke off, at once and on a later day', async () => {
  await failOnce();
  await fetchWeights();
  const ranges = hub.gets.map(({ range }) => range);
  expect(ranges).toEqual([undefined, 'bytes=1000-', 'bytes=2000-', 'bytes=3000-']);
  expect(await readWeights()).toEqual(BYTES);
  expect(await fs.readdir(folder)).toEqual(['weights']);
});

it("leaves the disk's reserve free, and counts only what is still missing", async () => {
  // The reserve of this disk is 100,000 bytes.
  const setFree = (bavail) =>
    jest.spyOn(fs, 'statfs').mockResolvedValue({ bsize: 1, blocks: 1_000_000, bavail });
  await failOnce();
  setFree(106_000);
  await expect(fetchWeights()).rejects.toThrow('the disk is too full');
  expect(hub.gets).toHaveLength(3);

  setFree(108_000);
  await fetchWeights();
  expect(await readWeights()).toEqual(BYTES);
});

it.each([
  ['the file has changed', {}],
  ['the hub names no version', { hasVersions: false }],
])('starts again where %s', async (_, traits) => {
  Object.assign(hub, traits);
  await failOnce();
  hub.files.weights = randomBytes(BYTES.length);
  await fetchWeights();
  expect(await readWeights()).toEqual(hub.files.weights);
  expect(await fs.readdir(folder)).toEqual(['weights']);
});

it('takes the whole file from a hub that serves no ranges', async () => {
  await failOnce();
  hub.hasRanges = false;
  await fetchWeights();
  expect(await readWeights()).toEqual(BYTES);
});

it.each([
  ['before its answer', () => {}],
  ['midway', (response, bytes) => response.write(bytes.subarray(0, PIECE))],
])('gives up on a hub that hangs %s', async (_, answer) => {
  hub.answer = answer;
  await expect(fetchWeights({ patienceMs: 100 })).rejects.toThrow(/the hub stopped answering/);
});

it('says that a file is not on the hub', async () => {
  delete hub.files.weights;
  await expect(fetchWeights()).rejects.toThrow(/weights: status 404/);
});

describe.each(Object.keys(TINY_MODEL_FILES))('%s', (name) => {
  const readModel = () => readModelFiles({ folder, url: hub.origin });
  const whole = Buffer.from(TINY_MODEL_FILES[name]);

  it.each([
    ['a web page', PAGE],
    ['an error in JSON', '{ "error": "Too many requests" }'],
    ['a few bytes', 'no'],
    ['its first part', whole.subarray(0, -4)],
  ])('is not kept when the hub answers with %s', async (_, content) => {
    hub.files[name] = content;
    await expect(readModel()).rejects.toThrow(`${name} answered with something else`);
    hub.files[name] = whole;
    await readModel();
    expect(await fs.readFile(path.join(folder, name))).toEqual(whole);
  });

  it('is downloaded again when a web page was saved in its place', async () => {
    await fs.writeFile(path.join(folder, name), PAGE);
    await readModel();
    expect(await fs.readFile(path.join(folder, name))).toEqual(whole);
  });
});
