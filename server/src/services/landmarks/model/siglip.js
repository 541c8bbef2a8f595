import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { Tokenizer } from '@huggingface/tokenizers';
import { provideFiles } from './download.js';
import { indexWeights } from './safetensors.js';
import { imageTower, textTower } from './towers.js';

const WEIGHTS_FILE = 'model.safetensors';
const SETTINGS_FILES = ['config.json', 'tokenizer.json', 'tokenizer_config.json'];

function loadRuntime() {
  // Otherwise the runtime keeps a device id and reports its use to Microsoft.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  return import('onnxruntime-node').catch((cause) => {
    throw new Error('The optional package onnxruntime-node is not installed.', { cause });
  });
}

async function openTower(runtime, weights, tower) {
  const session = await runtime.InferenceSession.create(tower.bytes, {
    // One core stays free for requests.
    intraOpNumThreads: Math.max(1, availableParallelism() - 1),
    extra: {
      session: {
        model_external_initializers_file_folder_path: weights.folder,
        intra_op: { allow_spinning: '0' },
      },
    },
  });
  return {
    run: async (input) => (await session.run({ input: new runtime.Tensor(input) })).output.data,
    close: () => session.release(),
  };
}

/** Loads a SigLIP model, which turns pictures and texts into comparable unit vectors. */
export async function loadSiglip({ folder, url }) {
  const runtime = await loadRuntime();
  await provideFiles([...SETTINGS_FILES, WEIGHTS_FILE], { folder, url });
  const [config, vocabulary, tokenizing] = await Promise.all(
    SETTINGS_FILES.map(async (name) => JSON.parse(await readFile(path.join(folder, name)))),
  );
  if (config.model_type !== 'siglip') throw new Error(`${folder} holds no SigLIP model.`);
  const weights = await indexWeights(path.join(folder, WEIGHTS_FILE));
  const images = imageTower(weights, config);
  const scale = Math.exp((await weights.read('logit_scale')).readFloatLE());
  const bias = (await weights.read('logit_bias')).readFloatLE();

  return {
    fingerprint: hash('sha256', await weights.read('text_model.head.weight')),
    side: images.side,
    embedPixels: (await openTower(runtime, weights, images)).run,

    async embedTexts(texts) {
      const tokenizer = new Tokenizer(vocabulary, tokenizing);
      const padding = tokenizer.token_to_id(tokenizing.pad_token);
      const tower = textTower(weights, config);
      const { run, close } = await openTower(runtime, weights, tower);
      const vectors = [];
      for (const text of texts) {
        const { ids } = tokenizer.encode(text);
        vectors.push(
          await run(Int32Array.from({ length: tower.length }, (_, at) => ids[at] ?? padding)),
        );
      }
      await close();
      return vectors;
    },

    /** The log-odds that a text describes a picture. */
    match: (picture, text) =>
      bias + scale * picture.reduce((sum, value, at) => sum + value * text[at], 0),
  };
}
