import { INT64 } from '../onnx-graph';
import {
  DECODER_LAYERS,
  HEAD_COUNT,
  HEAD_SIZE,
  MODEL_WIDTH,
  MoonshineGraph,
  type ResidualBlock,
} from './moonshine-graph';
import type { WeightsByNodeName } from './read-ort-weights';

export const TOP_TOKEN_COUNT = 48;

function addSelfAttention(graph: MoonshineGraph, path: string, input: string): string {
  function addRotatedProjection(name: string): string {
    const rows = graph.addLinear(`${path}/${name}`, input);
    return graph.addRotaryEmbedding(graph.addReshape(rows, [-1, 1, MODEL_WIDTH]), 'position');
  }
  function appendToCache(name: string, entry: string, axis: number): string {
    const past = graph.addNode('Gather', [graph.addInput(`past${path}/${name}`), 'parentRows']);
    return graph.addOutput(
      `present${path}/${name}`,
      graph.addNode('Concat', [past, entry], { axis }),
    );
  }

  const key = graph.addReshape(addRotatedProjection('k_proj'), [-1, HEAD_COUNT, HEAD_SIZE, 1]);
  const value = graph.addHeads(graph.addLinear(`${path}/v_proj`, input));
  return graph.addAttention(
    path,
    graph.addHeads(addRotatedProjection('q_proj')),
    appendToCache('keys', key, 3),
    appendToCache('values', value, 2),
  );
}

/** All hypotheses attend to the same audio, so they form one sequence of queries. */
function addCrossAttention(graph: MoonshineGraph, path: string, input: string): string {
  return graph.addAttention(
    path,
    graph.addSequenceHeads(graph.addLinear(`${path}/q_proj`, input)),
    graph.addInput(`${path}/keys`),
    graph.addInput(`${path}/values`),
  );
}

/** SwiGLU: the second half of the first projection gates the first half. */
function addFeedForward(graph: MoonshineGraph, path: string, input: string): string {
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

const LAYER_BLOCKS: ResidualBlock[] = [
  { norm: 'input_layernorm', module: 'self_attn', addBlock: addSelfAttention },
  { norm: 'post_attention_layernorm', module: 'encoder_attn', addBlock: addCrossAttention },
  { norm: 'final_layernorm', module: 'mlp', addBlock: addFeedForward },
];

/** Maps the last token of each hypothesis to its `TOP_TOKEN_COUNT` most probable successors. */
export function buildDecoderModel(weights: WeightsByNodeName): Uint8Array {
  const graph = new MoonshineGraph(weights);
  const tokens = graph.addInput('tokens', INT64);
  graph.addInput('parentRows', INT64);
  graph.addInput('position', INT64);

  const embeddingPath = '/model/decoder/embed_tokens/Gather';
  const embeddings = graph.addNode('DequantizeLinear', [
    graph.addNode('Gather', [...graph.addWeights(embeddingPath), tokens]),
    ...graph.addWeights(`${embeddingPath}_output_0_DequantizeLinear`),
  ]);
  const states = graph.addLayerNorm(
    '/model/decoder/norm/LayerNormalization',
    graph.addLayers(DECODER_LAYERS, LAYER_BLOCKS, embeddings),
  );

  const logits = graph.addLinear('/proj_out', states);
  const top = graph.addTopK(graph.addNode('LogSoftmax', [logits]), TOP_TOKEN_COUNT);
  graph.addOutput('logProbabilities', top.values);
  graph.addOutput('nextTokens', top.indexes, INT64);
  return graph.serializeModel();
}
