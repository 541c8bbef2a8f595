import { fork } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';
import { readConfig } from '../../src/config.js';
import { PROMPT_TEXTS } from '../../src/services/landmarks/prompts.js';
import { readShippedVectors } from '../../src/services/landmarks/promptVectors.js';
import {
  createRecognizer,
  RecognitionUnavailable,
} from '../../src/services/landmarks/recognizer.js';
import { startHub } from '../../../test-support/server/hub.js';
import {
  plainPicture,
  TINY_MODEL_FILES,
  TINY_SIGHTS,
  writeTinyModel,
} from '../../../test-support/server/tinyModel.js';

const jpegOf = (color) => plainPicture(color).jpeg().toBuffer();

let folder;
let recognizer;
beforeEach(async () => {
  folder = await fs.mkdtemp(path.join(os.tmpdir(), 'landmark-model-'));
});
afterEach(() => {
  recognizer?.close();
  return fs.rm(folder, { recursive: true, force: true });
});

const nameIn = async (picture) => (await recognizer.recognize(picture)).landmark?.name ?? null;

describe('with a model in a folder', () => {
  beforeEach(async () => {
    await writeTinyModel(folder);
    recognizer = createRecognizer({ folder, url: null });
  });

  it('answers each of several pictures by its pixels', async () => {
    const colors = [...Object.values(TINY_SIGHTS), '#808080'];
    const names = await Promise.all(colors.map(async (color) => nameIn(await jpegOf(color))));
    expect(names).toEqual(['Eiffel Tower', null, 'Colosseum', null]);
  });

  it.each([
    ['gives no answer where a sight elsewhere', 'warwick', null],
    ['still answers where a sight next door', 'elysees', 'Eiffel Tower'],
  ])('%s fits as well as the landmark', async (_, word, name) => {
    const tokenizer = JSON.parse(TINY_MODEL_FILES['tokenizer.json']);
    tokenizer.model.vocab[word] = tokenizer.model.vocab.eiffel;
    await writeTinyModel(folder, { 'tokenizer.json': JSON.stringify(tokenizer) });
    expect(await nameIn(await jpegOf(TINY_SIGHTS.eiffel))).toBe(name);
  });

  it('reads other formats, transparency, grey and CMYK', async () => {
    const red = () => plainPicture(TINY_SIGHTS.eiffel);
    expect(await nameIn(await red().ensureAlpha().png().toBuffer())).toBe('Eiffel Tower');
    expect(await nameIn(await red().toColourspace('cmyk').jpeg().toBuffer())).toBe('Eiffel Tower');
    expect(await nameIn(await red().toColourspace('b-w').png().toBuffer())).toBeNull();
  });

  it('blames a broken picture and not the model, and goes on', async () => {
    const error = await recognizer.recognize(Buffer.from('no picture')).catch((it) => it);
    expect(error.message).toMatch(/cannot be read as a JPEG/);
    expect(error).not.toBeInstanceOf(RecognitionUnavailable);
    expect(await nameIn(await jpegOf(TINY_SIGHTS.colosseum))).toBe('Colosseum');
  });

  it('is unavailable for the picture under way when its process ends, then starts anew', async () => {
    const picture = await jpegOf(TINY_SIGHTS.eiffel);
    const cutOff = recognizer.recognize(picture);
    await new Promise(setImmediate);
    recognizer.close();
    await expect(cutOff).rejects.toThrow(RecognitionUnavailable);
    expect(await nameIn(picture)).toBe('Eiffel Tower');
  });

  it.each([
    ['config.json', '{ "model_type": "bert" }', /holds no SigLIP model/],
    ['model.safetensors', 'a pointer to the real file', /is not a safetensors file/],
    ['tokenizer.json', '<html>', /tokenizer.json is damaged/],
  ])('names the fault in %s', async (name, content, message) => {
    await fs.writeFile(path.join(folder, name), content);
    await expect(recognizer.recognize(await jpegOf('#808080'))).rejects.toThrow(message);
  });
});

it('is unavailable while the folder is empty, and works once the model is there', async () => {
  recognizer = createRecognizer(readConfig({ LANDMARK_MODEL_DIR: folder }).landmarkModel);
  const picture = await jpegOf(TINY_SIGHTS.eiffel);
  await expect(recognizer.recognize(picture)).rejects.toThrow(/has no config.json/);
  await writeTinyModel(folder);
  expect(await nameIn(picture)).toBe('Eiffel Tower');
});

it('downloads a model by name, each file once', async () => {
  const hub = await startHub(TINY_MODEL_FILES);
  const settings = { DATA_DIR: folder, LANDMARK_MODEL: 'acme/tiny', HF_ENDPOINT: `${hub.origin}/` };
  const { landmarkModel } = readConfig(settings);
  recognizer = createRecognizer(landmarkModel);
  const picture = await jpegOf(TINY_SIGHTS.eiffel);

  expect(await nameIn(picture).finally(hub.close)).toBe('Eiffel Tower');
  recognizer.close();
  expect(await nameIn(picture)).toBe('Eiffel Tower');
  const names = Object.keys(TINY_MODEL_FILES).sort();
  const paths = names.map((name) => `/acme/tiny/resolve/main/${name}`);
  expect(hub.gets.map(({ url }) => url).sort()).toEqual(paths);
  expect((await fs.readdir(landmarkModel.folder)).sort()).toEqual(names);
});

it('ends its process without a word when the server has gone before the answer', async () => {
  await writeTinyModel(folder);
  const modelProcess = new URL('../../src/services/landmarks/modelProcess.js', import.meta.url);
  // The server goes just as the answer is ready, before the process has heard of it.
  const goesAtAnswer = `const send = process.send;
    process.send = (...args) => (process.disconnect(), send.apply(process, args));`;
  const child = fork(modelProcess, {
    execArgv: ['--import', `data:text/javascript,${encodeURIComponent(goesAtAnswer)}`],
    serialization: 'advanced',
    silent: true,
  });
  child.send({ source: { folder }, picture: await jpegOf(TINY_SIGHTS.eiffel) });
  expect(await Promise.all([readText(child.stderr), once(child, 'exit')])).toEqual(['', [0, null]]);
});

it('has a runtime that downloads nothing as it installs', async () => {
  const lock = JSON.parse(await fs.readFile('package-lock.json'));
  expect(lock.packages['node_modules/onnxruntime-node']).not.toHaveProperty('hasInstallScript');
});

it('ships a vector for every prompt (else run scripts/data/landmarkPrompts.js)', async () => {
  const { vectors } = await readShippedVectors();
  expect(Object.keys(vectors)).toEqual(PROMPT_TEXTS);
});
