import { existsSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { download } from './download.js';
import { indexWeights } from './safetensors.js';

const readJsonWith = (key) => async (file) => {
  const content = JSON.parse(await readFile(file));
  if (!content?.[key]) throw new SyntaxError(`It has no "${key}".`);
  return content;
};

/**
 * Reads one of a model's files, after downloading it if need be. `read` throws a SyntaxError for
 * one that is not what its name says, such as the sign-in page of a proxy.
 */
async function provideFile(name, read, { folder, url }, options) {
  const file = path.join(folder, name);
  const wasThere = existsSync(file);
  if (!wasThere && !url) throw new Error(`The model's folder ${folder} has no ${name}.`);
  if (!wasThere) await download(`${url}/${name}`, file, options);
  try {
    return await read(file);
  } catch (cause) {
    if (!(cause instanceof SyntaxError)) throw cause;
    if (!url) throw new Error(`${file} is damaged: ${cause.message}`, { cause });
    await rm(file);
    if (wasThere) return provideFile(name, read, { folder, url }, options);
    throw new Error(`${url}/${name} answered with something else: ${cause.message}`, { cause });
  }
}

/** Reads the SigLIP model of `source`. `onProgress` follows the download of its weights. */
export async function readModelFiles(source, onProgress) {
  const config = await provideFile('config.json', readJsonWith('model_type'), source);
  if (config.model_type !== 'siglip') throw new Error(`${source.folder} holds no SigLIP model.`);
  return {
    config,
    vocabulary: await provideFile('tokenizer.json', readJsonWith('model'), source),
    tokenizing: await provideFile('tokenizer_config.json', readJsonWith('pad_token'), source),
    weights: await provideFile('model.safetensors', indexWeights, source, { onProgress }),
  };
}
