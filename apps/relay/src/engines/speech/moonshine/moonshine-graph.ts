/**
 * Moonshine is rebuilt from the makers' weights because their graphs are slow: the encoder applies
 * an attention mask that is always empty, and the decoder copies the audio's keys for each token.
 */
import { OnnxGraph } from '../onnx-graph';
import type { WeightsByNodeName } from './read-ort-weights';

export const HEAD_COUNT = 8;
export const HEAD_SIZE = 36;
export const MODEL_WIDTH = HEAD_COUNT * HEAD_SIZE;

const LAYER_COUNT = 6;
export const ENCODER_LAYERS = Array.from({ length: LAYER_COUNT }, (_, index) => `/layers.${index}`);
export const DECODER_LAYERS = ENCODER_LAYERS.map((path) => `/model/decoder${path}`);

const ROTARY_PAIR_COUNT = 16;
const ROTARY_BASE = 10_000;
/** The encoder has 1,248 positions for the longest window of 30 s. */
const MAX_POSITION_COUNT = 1280;

export interface ResidualBlock {
  norm: string;
  module: string;
  addBlock: (graph: MoonshineGraph, path: string, input: string) => string;
}

function createRotaryAngles(): Float32Array {
  return new Float32Array(MAX_POSITION_COUNT * ROTARY_PAIR_COUNT).map((_, index) => {
    const position = Math.floor(index / ROTARY_PAIR_COUNT);
    return position / ROTARY_BASE ** ((index % ROTARY_PAIR_COUNT) / ROTARY_PAIR_COUNT);
  });
}

/** The layers that the encoder and decoder share. A `path` names a module in the makers' graphs. */
export class MoonshineGraph extends OnnxGraph {
  private readonly rotaryTables = [Math.cos, Math.sin].map((computeValue) =>
    this.addConstant(createRotaryAngles().map(computeValue), [
      MAX_POSITION_COUNT,
      ROTARY_PAIR_COUNT,
    ]),
  );

  constructor(private readonly weights: WeightsByNodeName) {
    super();
  }

  addWeights(nodeName: string): string[] {
    const tensors = this.weights.get(nodeName);
    if (tensors === undefined) throw new Error(`model has no node named ${nodeName}`);
    return tensors.map((tensor) => this.addTensor(tensor));
  }

  addLinear(path: string, input: string): string {
    const weights = this.addWeights(`${path}/MatMul_quant`);
    return this.addNode('com.microsoft/DynamicQuantizeMatMul', [input, ...weights]);
  }

  addLayerNorm(nodeName: string, input: string): string {
    return this.addNode('LayerNormalization', [input, ...this.addWeights(nodeName)]);
  }

  addLayers(layerPaths: string[], blocks: ResidualBlock[], input: string): string {
    let state = input;
    for (const path of layerPaths) {
      for (const { norm, module, addBlock } of blocks) {
        const normalized = this.addLayerNorm(`${path}/${norm}/LayerNormalization`, state);
        state = this.addNode('Add', [state, addBlock(this, `${path}/${module}`, normalized)]);
      }
    }
    return state;
  }

  /** `sequences` is `[batch, length, width]`. Each sequence starts at `firstPosition`. */
  addRotaryEmbedding(sequences: string, firstPosition: string): string {
    const inputs = [sequences, firstPosition, ...this.rotaryTables];
    return this.addNode('com.microsoft/RotaryEmbedding', inputs, {
      interleaved: 1,
      num_heads: HEAD_COUNT,
      rotary_embedding_dim: 2 * ROTARY_PAIR_COUNT,
    });
  }

  /** Divides each row into `[heads, 1, headSize]`. */
  addHeads(rows: string): string {
    return this.addReshape(rows, [-1, HEAD_COUNT, 1, HEAD_SIZE]);
  }

  /** Treats all rows as one sequence: `[1, heads, length, headSize]`. */
  addSequenceHeads(rows: string): string {
    return this.addNode('Transpose', [this.addHeads(rows)], { perm: [2, 1, 0, 3] });
  }

  /** Treats all rows as one sequence of keys: `[1, heads, headSize, length]`. */
  addSequenceKeys(rows: string): string {
    return this.addNode('Transpose', [this.addHeads(rows)], { perm: [2, 1, 3, 0] });
  }

  /** The last two axes of `keys` are `[headSize, length]`. Returns `[rows, width]`. */
  addAttention(path: string, queries: string, keys: string, values: string): string {
    const scale = this.addConstant(Float32Array.of(HEAD_SIZE ** -0.5), []);
    const scores = this.addNode('MatMul', [this.addNode('Mul', [queries, scale]), keys]);
    const heads = this.addNode('MatMul', [this.addNode('Softmax', [scores]), values]);
    const rows = this.addNode('Transpose', [heads], { perm: [0, 2, 1, 3] });
    return this.addLinear(`${path}/o_proj`, this.addReshape(rows, [-1, MODEL_WIDTH]));
  }
}
