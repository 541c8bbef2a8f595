// A SigLIP model of a few kilobytes, with weights set so that a red picture shows the Eiffel Tower,
// a blue one the Colosseum and a green one food. It runs through the real loader and runtime.
import fs from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

export const TINY_SIGHTS = { eiffel: '#ff0000', food: '#00ff00', colosseum: '#0000ff' };

const WIDTH = 8;
const PATCH = 2;
const TOKENS = 16;
const WORDS = ['</s>', '<unk>', ...Object.keys(TINY_SIGHTS)];

const tensor = (shape, valueAt = () => 0) => ({
  shape,
  values: Float32Array.from({ length: shape.reduce((a, b) => a * b) }, (_, at) => valueAt(at)),
});
const matrix = (rows, valueAt) =>
  tensor([rows, WIDTH], (at) => valueAt(Math.floor(at / WIDTH), at % WIDTH));
const identity = (row, column) => Number(row === column);
const zero = () => 0;

/** A meaning is a pair of opposite entries, which a layer norm leaves pointing the same way. */
const meaning = (index, entry) => identity(entry, 2 * index) - identity(entry, 2 * index + 1);

const part = (name, weight) => ({ [`${name}.weight`]: weight, [`${name}.bias`]: tensor([WIDTH]) });
const linear = (name, valueAt) => part(name, matrix(WIDTH, valueAt));
const norm = (name) =>
  part(
    name,
    tensor([WIDTH], () => 1),
  );
const idleMlp = (name) => ({ ...linear(`${name}.fc1`, zero), ...linear(`${name}.fc2`, zero) });

/** One layer, whose attention adds the mean of all tokens to each. */
const encoder = (tower, layer = `${tower}.encoder.layers.0`) => ({
  [`${tower}.embeddings.position_embedding.weight`]: matrix(TOKENS, zero),
  ...norm(`${layer}.layer_norm1`),
  ...linear(`${layer}.self_attn.q_proj`, zero),
  ...linear(`${layer}.self_attn.k_proj`, zero),
  ...linear(`${layer}.self_attn.v_proj`, identity),
  ...linear(`${layer}.self_attn.out_proj`, identity),
  ...norm(`${layer}.layer_norm2`),
  ...idleMlp(`${layer}.mlp`),
});

const WEIGHTS = {
  logit_scale: tensor([1], () => Math.log(40)),
  logit_bias: tensor([1], () => -26),

  'text_model.embeddings.token_embedding.weight': matrix(WORDS.length, (word, entry) =>
    word < 2 ? 0 : meaning(word - 2, entry),
  ),
  ...encoder('text_model'),
  ...norm('text_model.final_layer_norm'),
  ...linear('text_model.head', identity),

  ...part(
    'vision_model.embeddings.patch_embedding',
    tensor([WIDTH, 3, PATCH, PATCH], (at) => {
      const plane = Math.floor(at / PATCH ** 2);
      const [entry, channel] = [Math.floor(plane / 3), plane % 3];
      // Less the mean of the channels, so that grey means nothing.
      return (
        3 * meaning(channel, entry) - meaning(0, entry) - meaning(1, entry) - meaning(2, entry)
      );
    }),
  ),
  ...encoder('vision_model'),
  ...norm('vision_model.post_layernorm'),
  'vision_model.head.probe': tensor([1, 1, WIDTH]),
  'vision_model.head.attention.in_proj_weight': matrix(3 * WIDTH, (row, column) =>
    identity(row - 2 * WIDTH, column),
  ),
  'vision_model.head.attention.in_proj_bias': tensor([3 * WIDTH]),
  ...linear('vision_model.head.attention.out_proj', identity),
  ...norm('vision_model.head.layernorm'),
  ...idleMlp('vision_model.head.mlp'),
};

/** The bytes of a safetensors file that holds `{ shape, values }` by name. */
export function packWeights(weights) {
  const header = {};
  let end = 0;
  for (const [name, { shape, values }] of Object.entries(weights)) {
    header[name] = { dtype: 'F32', shape, data_offsets: [end, (end += values.byteLength)] };
  }
  const json = JSON.stringify(header);
  const padded = Buffer.from(json.padEnd(8 * Math.ceil(json.length / 8)));
  const parts = [BigUint64Array.of(BigInt(padded.length)), padded];
  parts.push(...Object.values(weights).map(({ values }) => values));
  return Buffer.concat(parts.map((it) => Buffer.from(it.buffer, it.byteOffset, it.byteLength)));
}

const tower = { num_attention_heads: 2 };

export const TINY_MODEL_FILES = {
  'config.json': JSON.stringify({ model_type: 'siglip', text_config: tower, vision_config: tower }),
  'tokenizer_config.json': JSON.stringify({ pad_token: '</s>' }),
  'tokenizer.json': JSON.stringify({
    added_tokens: [],
    normalizer: null,
    pre_tokenizer: { type: 'BertPreTokenizer' },
    post_processor: null,
    decoder: null,
    model: {
      type: 'WordPiece',
      unk_token: '<unk>',
      continuing_subword_prefix: '##',
      vocab: Object.fromEntries(WORDS.map((word, id) => [word, id])),
    },
  }),
  'model.safetensors': packWeights(WEIGHTS),
};

export async function writeTinyModel(folder, otherFiles = {}) {
  await fs.mkdir(folder, { recursive: true });
  for (const [name, content] of Object.entries({ ...TINY_MODEL_FILES, ...otherFiles })) {
    await fs.writeFile(path.join(folder, name), content);
  }
}

export const plainPicture = (background) =>
  sharp({ create: { width: 64, height: 48, channels: 3, background } });
