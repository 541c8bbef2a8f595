// SigLIP's two towers as ONNX graphs over the published weights, which come without a graph.
// Each turns one input into one unit vector. Between steps, a value is one row per token.
import { createGraph } from './onnx.js';

const DEFAULT_HEADS = 12;
const DEFAULT_EPSILON = 1e-6;

/** One of the three blocks of rows that make up a packed query, key and value projection. */
function sliceThird({ offset, length, shape: [rows, ...rest], ...stored }, index) {
  const third = length / 3;
  return { ...stored, offset: offset + index * third, length: third, shape: [rows / 3, ...rest] };
}

function buildLayers(graph, weights, tower, config = {}) {
  const { op, integers, number } = graph;
  const locate = (name) => weights.locate(`${tower}.${name}`);
  const weight = (name) => graph.stored(locate(name));
  const parameters = (name) => [weight(`${name}.weight`), weight(`${name}.bias`)];
  const [, width] = locate('embeddings.position_embedding.weight').shape;
  const heads = config.num_attention_heads ?? DEFAULT_HEADS;
  const epsilon = config.layer_norm_eps ?? DEFAULT_EPSILON;

  const add = (a, b) => op('Add', [a, b]);
  const reshape = (x, ...shape) => op('Reshape', [x, integers(...shape)]);
  const transpose = (x, ...perm) => op('Transpose', [x], { perm });
  const project = (x, weightAndBias) => op('Gemm', [x, ...weightAndBias], { transB: 1 });
  const linear = (x, name) => project(x, parameters(name));
  const norm = (x, name) => op('LayerNormalization', [x, ...parameters(name)], { epsilon });
  // GELU in its tanh form, which the model was trained with.
  const gelu = (x) => op('FastGelu', [x]);
  const mlp = (x, name) => linear(gelu(linear(x, `${name}.fc1`)), `${name}.fc2`);

  function attend([queries, keys, values], name) {
    const byHead = (x, ...perm) => transpose(reshape(x, -1, heads, width / heads), ...perm);
    const scores = op('MatMul', [byHead(queries, 1, 0, 2), byHead(keys, 1, 2, 0)]);
    const shares = op('Softmax', [op('Mul', [scores, number(Math.sqrt(heads / width))])]);
    const mixed = op('MatMul', [shares, byHead(values, 1, 0, 2)]);
    return linear(reshape(transpose(mixed, 1, 0, 2), -1, width), `${name}.out_proj`);
  }

  function encode(tokens) {
    let x = add(tokens, weight('embeddings.position_embedding.weight'));
    for (let at = 0; weights.has(`${tower}.encoder.layers.${at}.mlp.fc1.bias`); at++) {
      const layer = `encoder.layers.${at}`;
      const normed = norm(x, `${layer}.layer_norm1`);
      const parts = ['q', 'k', 'v'].map((part) =>
        linear(normed, `${layer}.self_attn.${part}_proj`),
      );
      x = add(x, attend(parts, `${layer}.self_attn`));
      x = add(x, mlp(norm(x, `${layer}.layer_norm2`), `${layer}.mlp`));
    }
    return x;
  }

  /** One learnt query gathers all tokens into a single row. */
  function pool(tokens) {
    const packed = ['weight', 'bias'].map((part) => locate(`head.attention.in_proj_${part}`));
    const parts = [reshape(weight('head.probe'), 1, width), tokens, tokens].map((x, index) =>
      project(
        x,
        packed.map((stored) => graph.stored(sliceThird(stored, index))),
      ),
    );
    const pooled = attend(parts, 'head.attention');
    return add(pooled, mlp(norm(pooled, 'head.layernorm'), 'head.mlp'));
  }

  const finish = (row) => graph.toBytes(op('LpNormalization', [row]));

  return { locate, weight, parameters, reshape, transpose, linear, norm, encode, pool, finish };
}

/** Takes the `side` × `side` RGB pixels of a picture, from 0 to 255. */
export function imageTower(weights, config) {
  const graph = createGraph('float32');
  const layers = buildLayers(graph, weights, 'vision_model', config.vision_config);
  const [width, , patch] = layers.locate('embeddings.patch_embedding.weight').shape;
  const side = patch * Math.sqrt(layers.locate('embeddings.position_embedding.weight').shape[0]);

  const planes = layers.transpose(layers.reshape('input', 1, side, side, 3), 0, 3, 1, 2);
  const centred = graph.op('Sub', [
    graph.op('Div', [planes, graph.number(127.5)]),
    graph.number(1),
  ]);
  const patches = graph.op('Conv', [centred, ...layers.parameters('embeddings.patch_embedding')], {
    strides: [patch, patch],
  });
  const tokens = layers.encode(layers.transpose(layers.reshape(patches, width, -1), 1, 0));
  return { side, bytes: layers.finish(layers.pool(layers.norm(tokens, 'post_layernorm'))) };
}

/** Takes exactly `length` token ids. */
export function textTower(weights, config) {
  const graph = createGraph('int32');
  const layers = buildLayers(graph, weights, 'text_model', config.text_config);
  const [length] = layers.locate('embeddings.position_embedding.weight').shape;

  const words = graph.op('Gather', [layers.weight('embeddings.token_embedding.weight'), 'input']);
  const tokens = layers.norm(layers.encode(words), 'final_layer_norm');
  const last = graph.op('Gather', [tokens, graph.integers(length - 1)]);
  return { length, bytes: layers.finish(layers.linear(last, 'head')) };
}
