import {
  DECODER_LAYERS,
  ENCODER_LAYERS,
  MODEL_WIDTH,
  MoonshineGraph,
  type ResidualBlock,
} from './moonshine-graph';
import { quantizeKernel } from './quantized-weights';
import type { WeightsByNodeName } from './read-ort-weights';

const STRIDES = { conv1: 64, conv2: 3, conv3: 2 };
/** The makers' optimizer fused the encoder's last normalization under this name. */
const FINAL_NORM_NODE = 'SkipLayerNormalization';

/** Maps `[1, 1, samples]` to `[frames, width]`. */
function addFirstConvolution(graph: MoonshineGraph, samples: string): string {
  const filtered = graph.addNode('Conv', [samples, ...graph.addWeights('/conv1/Conv')], {
    strides: [STRIDES.conv1],
  });
  const normalized = graph.addNode('InstanceNormalization', [
    graph.addReshape(graph.addNode('Tanh', [filtered]), [1, 1, -1]),
    ...graph.addWeights('/groupnorm/InstanceNormalization'),
  ]);
  const channels = graph.addReshape(normalized, [MODEL_WIDTH, -1]);
  const scaled = graph.addNode('Mul', [channels, ...graph.addWeights('/groupnorm/Mul')]);
  const shifted = graph.addNode('Add', [scaled, ...graph.addWeights('/groupnorm/Add')]);
  return graph.addNode('Transpose', [shifted]);
}

/** The largest convolution, as an 8-bit matrix product, which takes half the time of `Conv`. */
function addSecondConvolution(graph: MoonshineGraph, frames: string): string {
  function addIndex(value: number): string {
    return graph.addConstant(BigInt64Array.of(BigInt(value)));
  }
  const [kernel = {}, bias = {}] = graph.getWeights('/conv2/Conv');
  const { matrix, scales, kernelSize } = quantizeKernel(kernel);
  const frameAxis = addIndex(0);
  const framesByOffset = Array.from({ length: kernelSize }, (_, offset) => {
    const trailingCount = kernelSize - 1 - offset;
    const end = addIndex(trailingCount > 0 ? -trailingCount : Number.MAX_SAFE_INTEGER);
    return graph.addNode('Slice', [
      frames,
      addIndex(offset),
      end,
      frameAxis,
      addIndex(STRIDES.conv2),
    ]);
  });
  const product = graph.addNode('com.microsoft/DynamicQuantizeMatMul', [
    graph.addNode('Concat', framesByOffset, { axis: 1 }),
    graph.addTensor(matrix),
    graph.addConstant(scales),
  ]);
  return graph.addNode('com.microsoft/BiasGelu', [product, graph.addTensor(bias)]);
}

/** This one stays in float32: its input has outliers, and 8 bits double the word error rate. */
function addThirdConvolution(graph: MoonshineGraph, frames: string): string {
  const batchAxis = graph.addConstant(BigInt64Array.of(0n));
  const channels = graph.addNode('Unsqueeze', [graph.addNode('Transpose', [frames]), batchAxis]);
  const filtered = graph.addNode('Conv', [channels, ...graph.addWeights('/conv3/Conv')], {
    strides: [STRIDES.conv3],
  });
  const activation = graph.addNode('com.microsoft/Gelu', [filtered]);
  return graph.addNode('Transpose', [graph.addReshape(activation, [MODEL_WIDTH, -1])]);
}

function addSelfAttention(graph: MoonshineGraph, path: string, input: string): string {
  function addRotatedProjection(name: string): string {
    const rows = graph.addLinear(`${path}/${name}`, input);
    const firstPosition = graph.addConstant(BigInt64Array.of(0n));
    return graph.addRotaryEmbedding(graph.addReshape(rows, [1, -1, MODEL_WIDTH]), firstPosition);
  }
  return graph.addAttention(
    path,
    graph.addSequenceHeads(addRotatedProjection('q_proj')),
    graph.addSequenceKeys(addRotatedProjection('k_proj')),
    graph.addSequenceHeads(graph.addLinear(`${path}/v_proj`, input)),
  );
}

function addFeedForward(graph: MoonshineGraph, path: string, input: string): string {
  const hidden = graph.addNode('com.microsoft/Gelu', [graph.addLinear(`${path}/fc1`, input)]);
  return graph.addLinear(`${path}/fc2`, hidden);
}

const LAYER_BLOCKS: ResidualBlock[] = [
  { norm: 'input_layernorm', module: 'self_attn', addBlock: addSelfAttention },
  { norm: 'post_attention_layernorm', module: 'mlp', addBlock: addFeedForward },
];

/** Runs once for each window. Its outputs are the decoder model's inputs of the same names. */
export function buildEncoderModel(weights: WeightsByNodeName): Uint8Array {
  const graph = new MoonshineGraph(weights);
  let frames = addFirstConvolution(graph, graph.addInput('samples'));
  frames = addSecondConvolution(graph, frames);
  frames = addThirdConvolution(graph, frames);
  frames = graph.addLayers(ENCODER_LAYERS, LAYER_BLOCKS, frames);
  frames = graph.addLayerNorm(FINAL_NORM_NODE, frames);

  for (const path of DECODER_LAYERS.map((layerPath) => `${layerPath}/encoder_attn`)) {
    const keys = graph.addSequenceKeys(graph.addLinear(`${path}/k_proj`, frames));
    const values = graph.addSequenceHeads(graph.addLinear(`${path}/v_proj`, frames));
    graph.addOutput(`${path}/keys`, keys);
    graph.addOutput(`${path}/values`, values);
  }
  return graph.serializeModel();
}
