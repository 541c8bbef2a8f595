// The graphs are built by hand, so they are held against plain arithmetic on random weights.
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { execFileSync } from 'node:child_process';
import mapValues from 'lodash/mapValues.js';
import range from 'lodash/range.js';
import seedrandom from 'seedrandom';
import {
  embedPixelsPlainly,
  embedTokensPlainly,
  matchPlainly,
} from '../../../test-support/server/plainSiglip.js';
import { packWeights, writeTinyModel } from '../../../test-support/server/tinyModel.js';

// No two sizes are alike, so that a swap of any two shows.
const [WIDTH, HIDDEN, PATCH, SIDE, WORDS, TOKENS] = [12, 20, 2, 8, 5, 7];
const TOWER = { hidden_size: WIDTH, num_hidden_layers: 2, layer_norm_eps: 0.01 };
const VISION = { ...TOWER, num_attention_heads: 3, image_size: SIDE, patch_size: PATCH };
const TEXT = { ...TOWER, num_attention_heads: 2 };

const part = (name, rows, ...rest) => ({
  [`${name}.weight`]: [rows, ...rest],
  [`${name}.bias`]: [rows],
});
const square = (name) => part(name, WIDTH, WIDTH);
const mlp = (name) => ({
  ...part(`${name}.fc1`, HIDDEN, WIDTH),
  ...part(`${name}.fc2`, WIDTH, HIDDEN),
});
const layer = (name) => [
  part(`${name}.layer_norm1`, WIDTH),
  ...['q', 'k', 'v', 'out'].map((role) => square(`${name}.self_attn.${role}_proj`)),
  part(`${name}.layer_norm2`, WIDTH),
  mlp(`${name}.mlp`),
];
const encoder = (tower, tokens) => [
  { [`${tower}.embeddings.position_embedding.weight`]: [tokens, WIDTH] },
  ...range(TOWER.num_hidden_layers).flatMap((at) => layer(`${tower}.encoder.layers.${at}`)),
];
const SHAPES = Object.assign(
  {
    logit_scale: [1],
    logit_bias: [1],
    'text_model.embeddings.token_embedding.weight': [WORDS, WIDTH],
    'vision_model.head.probe': [1, 1, WIDTH],
    'vision_model.head.attention.in_proj_weight': [3 * WIDTH, WIDTH],
    'vision_model.head.attention.in_proj_bias': [3 * WIDTH],
  },
  ...encoder('text_model', TOKENS),
  part('text_model.final_layer_norm', WIDTH),
  square('text_model.head'),
  part('vision_model.embeddings.patch_embedding', WIDTH, 3, PATCH, PATCH),
  ...encoder('vision_model', (SIDE / PATCH) ** 2),
  part('vision_model.post_layernorm', WIDTH),
  square('vision_model.head.attention.out_proj'),
  part('vision_model.head.layernorm', WIDTH),
  mlp('vision_model.head.mlp'),
);

const random = seedrandom('siglip');
const weights = mapValues(SHAPES, (shape) => ({
  shape,
  values: Float32Array.from({ length: shape.reduce((a, b) => a * b) }, () => 2 * random() - 1),
}));
const pixels = range(3 * SIDE ** 2).map(() => Math.floor(256 * random()));

// In a process of its own, since the runtime refuses the typed arrays of Jest's sandbox.
const PROGRAM = `
  import { loadSiglip } from './server/src/services/landmarks/model/siglip.js';
  const model = await loadSiglip({ folder: process.argv[1] });
  const picture = await model.embedPixels(Float32Array.from(${JSON.stringify(pixels)}));
  const [text] = await model.embedTexts(['Food, Eiffel colosseum']);
  const match = model.match(picture, text);
  console.log(JSON.stringify({ picture: [...picture], text: [...text], match }));`;

it('computes what SigLIP defines, to five decimals', async () => {
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'landmark-arithmetic-'));
  const config = { model_type: 'siglip', vision_config: VISION, text_config: TEXT };
  await writeTinyModel(folder, {
    'config.json': JSON.stringify(config),
    'model.safetensors': packWeights(weights),
  });
  const printed = execFileSync(process.execPath, ['--input-type=module', '-e', PROGRAM, folder]);
  await fs.rm(folder, { recursive: true });

  const picture = embedPixelsPlainly(weights, VISION, pixels);
  const text = embedTokensPlainly(weights, TEXT, [3, 1, 2, 4, 0, 0, 0]);
  const near = (value) => expect.closeTo(value, 5);
  expect(JSON.parse(printed)).toEqual({
    picture: picture.map(near),
    text: text.map(near),
    match: near(matchPlainly(weights, picture, text)),
  });
});
