import { hash } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { Tokenizer } from '@huggingface/tokenizers';
import { readModelFiles } from './modelFiles.js';
import { imageTower, textTower } from './towers.js';

// Pinned at 1.17.0, since every later version fetches CUDA from outside npm as it installs.
const loadRuntime = () =>
  import('onnxruntime-node').then(
    (runtime) => runtime.default,
    (cause) => {
      throw new Error('The optional package onnxruntime-node is not installed.', { cause });
    },
  );

async function openTower(runtime, folder, tower) {
  // The runtime looks for a graph's weights in the working folder.
  const workingFolder = process.cwd();
  process.chdir(folder);
  const session = await runtime.InferenceSession.create(tower.bytes, {
    // One core stays free for requests.
    intraOpNumThreads: Math.max(1, availableParallelism() - 1),
    // The optimizer cannot read stored weights of a graph that has no file.
    graphOptimizationLevel: 'disabled',
  }).finally(() => process.chdir(workingFolder));
  return {
    run: async (input) => (await session.run({ input: new runtime.Tensor(input) })).output.data,
    close: () => session.release(),
  };
}

/** Loads a SigLIP model, which turns pictures and texts into comparable unit vectors. */
export async function loadSiglip(source, onProgress) {
  const runtime = await loadRuntime();
  const { config, vocabulary, tokenizing, weights } = await readModelFiles(source, onProgress);
  const images = imageTower(weights, config);
  const scale = Math.exp((await weights.read('logit_scale')).readFloatLE());
  const bias = (await weights.read('logit_bias')).readFloatLE();

  return {
    fingerprint: hash('sha256', await weights.read('text_model.head.weight')),
    side: images.side,
    embedPixels: (await openTower(runtime, source.folder, images)).run,

    async embedTexts(texts) {
      const tokenizer = new Tokenizer(vocabulary, tokenizing);
      const padding = tokenizer.token_to_id(tokenizing.pad_token);
      const tower = textTower(weights, config);
      const { run, close } = await openTower(runtime, source.folder, tower);
      const vectors = [];
      for (const text of texts) {
        // The models learnt from lower-case text, and SigLIP 2's tokenizer leaves that to its caller.
        const { ids } = tokenizer.encode(text.toLowerCase());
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
