import {
  DECODER_LAYERS,
  ENCODER_LAYERS,
  MODEL_WIDTH,
  MoonshineGraph,
  type ResidualBlock,
} from './moonshine-graph';
import type { WeightsByNodeName } from './read-ort-weights';

const STRIDES = { conv1: 64, conv2: 3, conv3: 2 };
/** The makers' optimizer fused the encoder's last normalization under this name. */
const FINAL_NORM_NODE = 'SkipLayerNormalization';

/** Maps `[1, 1, samples]` to `[frames, width]`. */
function addConvolutions(graph: MoonshineGraph, samples: string): string {
  function addConvolution(name: keyof typeof STRIDES, input: string): string {
    const weights = graph.addWeights(`/${name}/Conv`);
    return graph.addNode('Conv', [input, ...weights], { strides: [STRIDES[name]] });
  }
  function addGroupNormNode(operator: string, input: string): string {
    return graph.addNode(operator, [input, ...graph.addWeights(`/groupnorm/${operator}`)]);
  }

  let channels = graph.addNode('Tanh', [addConvolution('conv1', samples)]);
  channels = addGroupNormNode('InstanceNormalization', graph.addReshape(channels, [1, 1, -1]));
  channels = addGroupNormNode('Mul', graph.addReshape(channels, [1, MODEL_WIDTH, -1]));
  channels = addGroupNormNode('Add', channels);
  channels = graph.addNode('com.microsoft/Gelu', [addConvolution('conv2', channels)]);
  channels = graph.addNode('com.microsoft/Gelu', [addConvolution('conv3', channels)]);
  return graph.addNode('Transpose', [graph.addReshape(channels, [MODEL_WIDTH, -1])]);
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
  let frames = addConvolutions(graph, graph.addInput('samples'));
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
