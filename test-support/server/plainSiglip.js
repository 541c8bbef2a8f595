// SigLIP in plain arithmetic, as `modeling_siglip.py` of Hugging Face Transformers defines it. It
// shares nothing with the server's graphs, which are checked against it. A matrix is a list of rows.
import chunk from 'lodash/chunk.js';
import range from 'lodash/range.js';
import sum from 'lodash/sum.js';

const dot = (a, b) => sum(a.map((value, at) => value * b[at]));
const plus = (a, b) => a.map((row, at) => row.map((value, entry) => value + b[at][entry]));
const toUnit = (row) => row.map((value) => value / Math.hypot(...row));
const gelu = (x) => 0.5 * x * (1 + Math.tanh(Math.sqrt(2 / Math.PI) * (x + 0.044715 * x ** 3)));

const project = (rows, matrix, bias) =>
  rows.map((row) => matrix.map((weights, at) => dot(row, weights) + bias[at]));

function attend(queries, keys, values, heads) {
  const size = queries[0].length / heads;
  const mix = (query, head) => {
    const cut = (row) => chunk(row, size)[head];
    const odds = keys.map((key) => Math.exp(dot(cut(query), cut(key)) / Math.sqrt(size)));
    const column = (entry) => values.map((value) => cut(value)[entry]);
    return range(size).map((entry) => dot(odds, column(entry)) / sum(odds));
  };
  return queries.map((query) => range(heads).flatMap((head) => mix(query, head)));
}

function openTower(weights, tower, config) {
  const vector = (name) => [...weights[`${tower}.${name}`].values];
  const matrix = (name) => {
    const { shape, values } = weights[`${tower}.${name}`];
    return chunk(values, values.length / shape[0]);
  };
  const linear = (rows, name) => project(rows, matrix(`${name}.weight`), vector(`${name}.bias`));

  function mlp(rows, name) {
    const hidden = linear(rows, `${name}.fc1`).map((row) => row.map(gelu));
    return linear(hidden, `${name}.fc2`);
  }

  function norm(rows, name) {
    const [gain, bias] = [vector(`${name}.weight`), vector(`${name}.bias`)];
    return rows.map((row) => {
      const centred = row.map((value) => value - sum(row) / row.length);
      const spread = Math.sqrt(dot(centred, centred) / row.length + config.layer_norm_eps);
      return centred.map((value, at) => (value / spread) * gain[at] + bias[at]);
    });
  }

  function applyLayer(rows, at) {
    const layer = `encoder.layers.${at}`;
    const normed = norm(rows, `${layer}.layer_norm1`);
    const [q, k, v] = [...'qkv'].map((part) => linear(normed, `${layer}.self_attn.${part}_proj`));
    const mixed = attend(q, k, v, config.num_attention_heads);
    const attended = plus(rows, linear(mixed, `${layer}.self_attn.out_proj`));
    return plus(attended, mlp(norm(attended, `${layer}.layer_norm2`), `${layer}.mlp`));
  }

  const encode = (rows) =>
    range(config.num_hidden_layers).reduce(
      applyLayer,
      plus(rows, matrix('embeddings.position_embedding.weight')),
    );

  return { vector, matrix, linear, mlp, norm, encode };
}

/** The unit vector of RGB `pixels` from 0 to 255, given row by row. */
export function embedPixelsPlainly(weights, config, pixels) {
  const { vector, matrix, linear, mlp, norm, encode } = openTower(weights, 'vision_model', config);
  const { image_size: side, patch_size: patch, hidden_size: width } = config;
  const valueAt = (x, y, channel) => (pixels[3 * (y * side + x) + channel] / 255 - 0.5) / 0.5;
  const cutPatch = (left, top) =>
    range(3).flatMap((channel) =>
      range(patch).flatMap((y) => range(patch).map((x) => valueAt(left + x, top + y, channel))),
    );
  const corners = range(0, side, patch);
  const patches = corners.flatMap((top) => corners.map((left) => cutPatch(left, top)));
  const tokens = norm(encode(linear(patches, 'embeddings.patch_embedding')), 'post_layernorm');

  const matrices = chunk(matrix('head.attention.in_proj_weight'), width);
  const biases = chunk(vector('head.attention.in_proj_bias'), width);
  const [q, k, v] = [[vector('head.probe')], tokens, tokens].map((rows, at) =>
    project(rows, matrices[at], biases[at]),
  );
  const pooled = linear(attend(q, k, v, config.num_attention_heads), 'head.attention.out_proj');
  return toUnit(plus(pooled, mlp(norm(pooled, 'head.layernorm'), 'head.mlp'))[0]);
}

/** The unit vector of token `ids`, which are padded already. */
export function embedTokensPlainly(weights, config, ids) {
  const { matrix, linear, norm, encode } = openTower(weights, 'text_model', config);
  const words = ids.map((id) => matrix('embeddings.token_embedding.weight')[id]);
  return toUnit(linear(norm(encode(words), 'final_layer_norm'), 'head').at(-1));
}

/** The log-odds that a text describes a picture. */
export const matchPlainly = (weights, picture, text) =>
  dot(picture, text) * Math.exp(weights.logit_scale.values[0]) + weights.logit_bias.values[0];
