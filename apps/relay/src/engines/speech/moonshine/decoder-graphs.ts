/**
 * Moonshine's decoder as two graphs on the makers' unchanged weights. Their own graph runs 940
 * nodes for each token and copies the audio's whole attention cache each time.
 */
import { INT64, OnnxGraph } from '../onnx-graph';
import type { WeightsByNodeName } from './read-ort-weights';

export const HEAD_COUNT = 8;
export const HEAD_SIZE = 36;
const LAYER_COUNT = 6;
export const TOP_TOKEN_COUNT = 48;

const LAYER_PATHS = Array.from(
  { length: LAYER_COUNT },
  (_, index) => `/model/decoder/layers.${index}`,
);

/** A `path` is the name of a module in the makers' graph. */
class DecoderGraph extends OnnxGraph {
  constructor(private readonly weights: WeightsByNodeName) {
    super();
  }

  addWeights(nodeName: string): string[] {
    const tensors = this.weights.get(nodeName);
    if (tensors === undefined) throw new Error(`decoder has no node named ${nodeName}`);
    return tensors.map((tensor) => this.addTensor(tensor));
  }

  addLinear(path: string, input: string): string {
    const weights = this.addWeights(`${path}/MatMul_quant`);
    return this.addNode('com.microsoft/DynamicQuantizeMatMul', [input, ...weights]);
  }

  addLayerNorm(path: string, input: string): string {
    const weights = this.addWeights(`${path}/LayerNormalization`);
    return this.addNode('LayerNormalization', [input, ...weights]);
  }

  /** Projects `[rows, width]` to `[rows, heads, 1, headSize]`. */
  addHeads(path: string, input: string): string {
    return this.addReshape(this.addLinear(path, input), [-1, HEAD_COUNT, 1, HEAD_SIZE]);
  }

  /** Exchanges the batch axis and the sequence axis. */
  addAxisSwap(heads: string): string {
    return this.addNode('Transpose', [heads], { perm: [2, 1, 0, 3] });
  }

  /** The last two axes of `keys` are transposed: `[headSize, length]`. */
  addAttention(queries: string, keys: string, values: string): string {
    const scale = this.addConstant(Float32Array.of(HEAD_SIZE ** -0.5), []);
    const scores = this.addNode('MatMul', [this.addNode('Mul', [queries, scale]), keys]);
    return this.addNode('MatMul', [this.addNode('Softmax', [scores]), values]);
  }

  addOutputProjection(path: string, heads: string): string {
    return this.addLinear(`${path}/o_proj`, this.addReshape(heads, [-1, HEAD_COUNT * HEAD_SIZE]));
  }
}

function addSelfAttention(graph: DecoderGraph, path: string, input: string): string {
  function addRotatedHeads(projection: string): string {
    return graph.addNode('MatMul', [graph.addHeads(`${path}/${projection}`, input), 'rotation']);
  }
  function appendToCache(name: string, entry: string, axis: number): string {
    const past = graph.addNode('Gather', [graph.addInput(`past${path}/${name}`), 'parentRows']);
    return graph.addOutput(
      `present${path}/${name}`,
      graph.addNode('Concat', [past, entry], { axis }),
    );
  }

  const key = graph.addReshape(addRotatedHeads('k_proj'), [-1, HEAD_COUNT, HEAD_SIZE, 1]);
  const keys = appendToCache('keys', key, 3);
  const values = appendToCache('values', graph.addHeads(`${path}/v_proj`, input), 2);
  return graph.addOutputProjection(
    path,
    graph.addAttention(addRotatedHeads('q_proj'), keys, values),
  );
}

/** All hypotheses attend to the same audio, so they form one sequence of queries. */
function addCrossAttention(graph: DecoderGraph, path: string, input: string): string {
  const queries = graph.addAxisSwap(graph.addHeads(`${path}/q_proj`, input));
  const heads = graph.addAttention(
    queries,
    graph.addInput(`${path}/keys`),
    graph.addInput(`${path}/values`),
  );
  return graph.addOutputProjection(path, graph.addAxisSwap(heads));
}

/** SwiGLU: the second half of the first projection gates the first half. */
function addFeedForward(graph: DecoderGraph, path: string, input: string): string {
  const halves = graph.addReshape(graph.addLinear(`${path}/fc1`, input), [0, 2, -1]);
  function selectHalf(index: bigint): string {
    return graph.addNode('Gather', [halves, graph.addConstant(BigInt64Array.of(index), [])], {
      axis: 1,
    });
  }
  const gate = selectHalf(1n);
  const activation = graph.addNode('Mul', [gate, graph.addNode('Sigmoid', [gate])]);
  return graph.addLinear(`${path}/fc2`, graph.addNode('Mul', [selectHalf(0n), activation]));
}

const LAYER_BLOCKS = [
  { norm: 'input_layernorm', module: 'self_attn', addBlock: addSelfAttention },
  { norm: 'post_attention_layernorm', module: 'encoder_attn', addBlock: addCrossAttention },
  { norm: 'final_layernorm', module: 'mlp', addBlock: addFeedForward },
];

/** Runs once for each window. Its outputs are the step model's inputs of the same names. */
export function buildAudioCacheModel(weights: WeightsByNodeName): Uint8Array {
  const graph = new DecoderGraph(weights);
  const audio = graph.addInput('encoderStates');
  for (const path of LAYER_PATHS.map((layerPath) => `${layerPath}/encoder_attn`)) {
    const keys = graph.addHeads(`${path}/k_proj`, audio);
    graph.addOutput(`${path}/keys`, graph.addNode('Transpose', [keys], { perm: [2, 1, 3, 0] }));
    graph.addOutput(`${path}/values`, graph.addAxisSwap(graph.addHeads(`${path}/v_proj`, audio)));
  }
  return graph.serializeModel();
}

/** Maps the last token of each hypothesis to its `TOP_TOKEN_COUNT` most probable successors. */
export function buildStepModel(weights: WeightsByNodeName): Uint8Array {
  const graph = new DecoderGraph(weights);
  const tokens = graph.addInput('tokens', INT64);
  graph.addInput('parentRows', INT64);
  graph.addInput('rotation');

  const embeddingPath = '/model/decoder/embed_tokens/Gather';
  let state = graph.addNode('DequantizeLinear', [
    graph.addNode('Gather', [...graph.addWeights(embeddingPath), tokens]),
    ...graph.addWeights(`${embeddingPath}_output_0_DequantizeLinear`),
  ]);
  for (const path of LAYER_PATHS) {
    for (const { norm, module, addBlock } of LAYER_BLOCKS) {
      const input = graph.addLayerNorm(`${path}/${norm}`, state);
      state = graph.addNode('Add', [state, addBlock(graph, `${path}/${module}`, input)]);
    }
  }

  const logits = graph.addLinear('/proj_out', graph.addLayerNorm('/model/decoder/norm', state));
  const top = graph.addTopK(graph.addNode('LogSoftmax', [logits]), TOP_TOKEN_COUNT);
  graph.addOutput('logProbabilities', top.values);
  graph.addOutput('nextTokens', top.indexes, INT64);
  return graph.serializeModel();
}
