// Reading all prompts takes the model minutes, so the default model's vectors ship with the server.
import { readFile, writeFile } from 'node:fs/promises';
import mapValues from 'lodash/mapValues.js';

const FILE = new URL('../../../data/landmark-prompts.json', import.meta.url);
const FORMAT = 1;
const INT16_MAX = 2 ** 15 - 1;

function pack(vector) {
  const steps = Int16Array.from(vector, (value) => Math.round(value * INT16_MAX));
  return Buffer.from(steps.buffer).toString('base64');
}

function unpack(text) {
  const steps = new Int16Array(Uint8Array.from(Buffer.from(text, 'base64')).buffer);
  return Float32Array.from(steps, (step) => step / INT16_MAX);
}

export const readShippedVectors = async () => JSON.parse(await readFile(FILE));

/** The vectors by text: the shipped one where this model made it, else a new one. */
export async function loadVectors(model, texts) {
  const { format, fingerprint, vectors } = await readShippedVectors();
  const shipped = format === FORMAT && fingerprint === model.fingerprint ? vectors : {};
  const missing = texts.filter((text) => !shipped[text]);
  const made = missing.length > 0 ? await model.embedTexts(missing) : [];
  return Object.fromEntries(
    texts.map((text) => [text, shipped[text] ? unpack(shipped[text]) : made.shift()]),
  );
}

export async function shipVectors(model, texts) {
  const vectors = mapValues(await loadVectors(model, texts), pack);
  const shipped = { format: FORMAT, fingerprint: model.fingerprint, vectors };
  await writeFile(FILE, `${JSON.stringify(shipped, null, 1)}\n`);
}
