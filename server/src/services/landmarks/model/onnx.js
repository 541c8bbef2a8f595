import protobuf from 'protobufjs';

// The fields of onnx.proto that are written here.
const ModelProto = protobuf
  .parse(
    `syntax = "proto2";
    message Model { optional int64 ir_version = 1; optional Graph graph = 7; repeated Opset opsets = 8; }
    message Opset { optional string domain = 1; optional int64 version = 2; }
    message Graph {
      repeated Node nodes = 1; optional string name = 2; repeated Tensor tensors = 5;
      repeated Value inputs = 11; repeated Value outputs = 12;
    }
    message Node {
      repeated string inputs = 1; repeated string outputs = 2; optional string op = 4;
      repeated Attribute attributes = 5; optional string domain = 7;
    }
    message Attribute {
      optional string name = 1; optional float f = 2; optional int64 i = 3;
      repeated int64 ints = 8; optional int32 type = 20;
    }
    message Tensor {
      repeated int64 dims = 1; optional int32 type = 2; repeated float floats = 4;
      repeated int64 ints = 7; optional string name = 8; repeated Entry external = 13;
      optional int32 location = 14;
    }
    message Entry { optional string key = 1; optional string value = 2; }
    message Value { optional string name = 1; optional Type type = 2; }
    message Type { optional TensorType tensor = 1; }
    message TensorType { optional int32 type = 1; }`,
  )
  .root.lookupType('Model');

const IR_VERSION = 9;
const OPSETS = [{ version: 17 }, { domain: 'com.microsoft', version: 1 }];
// Operators that the runtime adds to the standard ones.
const DOMAINS = { FastGelu: 'com.microsoft' };
const TENSOR_TYPES = { float32: 1, int32: 6, int64: 7 };
const IN_ANOTHER_FILE = 1;

function encodeAttribute([name, value]) {
  if (Array.isArray(value)) return { name, ints: value, type: 7 };
  return Number.isInteger(value) ? { name, i: value, type: 2 } : { name, f: value, type: 1 };
}

const describeValue = (name, type) => ({ name, type: { tensor: { type: TENSOR_TYPES[type] } } });

/** Builds an ONNX graph from `input` to `output`. Each call returns the name of what it adds. */
export function createGraph(inputType) {
  const nodes = [];
  const tensors = [];

  function addTensor(type, fields) {
    const name = `tensor${tensors.length}`;
    tensors.push({ name, type: TENSOR_TYPES[type], ...fields });
    return name;
  }

  function op(name, inputs, attributes = {}, output = `value${nodes.length}`) {
    nodes.push({
      op: name,
      domain: DOMAINS[name],
      inputs,
      outputs: [output],
      attributes: Object.entries(attributes).map(encodeAttribute),
    });
    return output;
  }

  return {
    op,
    integers: (...ints) => addTensor('int64', { dims: [ints.length], ints }),
    number: (value) => addTensor('float32', { floats: [value] }),
    /** Weights that the runtime reads straight from `file`. */
    stored: ({ file, offset, length, shape }) =>
      addTensor('float32', {
        dims: shape,
        location: IN_ANOTHER_FILE,
        external: Object.entries({ location: file, offset, length }).map(([key, value]) => ({
          key,
          value: String(value),
        })),
      }),
    toBytes(result) {
      op('Identity', [result], {}, 'output');
      const ends = {
        inputs: [describeValue('input', inputType)],
        outputs: [describeValue('output', 'float32')],
      };
      return ModelProto.encode({
        irVersion: IR_VERSION,
        opsets: OPSETS,
        graph: { name: 'tower', nodes, tensors, ...ends },
      }).finish();
    },
  };
}
