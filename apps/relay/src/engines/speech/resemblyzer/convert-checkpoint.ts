import {
  BIN_COUNT,
  createFourierKernels,
  createMelFilters,
  FFT_SIZE,
  MEL_BAND_COUNT,
} from './mel-filters';
import { OnnxGraph } from '../onnx-graph';

const HOP_SAMPLE_COUNT = 160;
const HIDDEN_SIZE = 256;

// Byte offsets of the float32 tensors in `pretrained.pt`, whose checksum is pinned.
const LSTM_LAYERS = [
  { inputSize: MEL_BAND_COUNT, inputOffset: 269_883, hiddenOffset: 433_723, biasOffset: 5_676_603 },
  {
    inputSize: HIDDEN_SIZE,
    inputOffset: 1_482_299,
    hiddenOffset: 2_530_875,
    biasOffset: 5_684_795,
  },
  {
    inputSize: HIDDEN_SIZE,
    inputOffset: 3_579_451,
    hiddenOffset: 4_628_027,
    biasOffset: 5_692_987,
  },
];
const LINEAR_WEIGHT_OFFSET = 7731;
const LINEAR_BIAS_OFFSET = 6699;

/** PyTorch orders the gates input, forget, cell, output; ONNX input, output, forget, cell. */
const GATE_ORDER = [0, 3, 1, 2];
/** The hidden biases follow the input biases. */
const BIAS_ORDER = [...GATE_ORDER, ...GATE_ORDER.map((gate) => gate + GATE_ORDER.length)];

function readFloats(checkpoint: Buffer, offset: number, count: number): Float32Array {
  const values = new Float32Array(count);
  checkpoint.copy(new Uint8Array(values.buffer), 0, offset);
  return values;
}

function readGates(
  checkpoint: Buffer,
  offset: number,
  columnCount: number,
  order: number[],
): Float32Array {
  const gateSize = HIDDEN_SIZE * columnCount;
  const values = new Float32Array(order.length * gateSize);
  for (const [index, gate] of order.entries()) {
    const gateOffset = offset + gate * gateSize * Float32Array.BYTES_PER_ELEMENT;
    values.set(readFloats(checkpoint, gateOffset, gateSize), index * gateSize);
  }
  return values;
}

/** Adds nodes from `[batch, 1, samples]` to mel power as `[frames, batch, bands]`. */
function addMelSpectrogram(graph: OnnxGraph, samples: string): string {
  const kernels = graph.addConstant(createFourierKernels(), [2 * BIN_COUNT, 1, FFT_SIZE]);
  const filters = graph.addConstant(createMelFilters(), [2 * BIN_COUNT, MEL_BAND_COUNT]);
  const spectrum = graph.addNode('Conv', [samples, kernels], { strides: [HOP_SAMPLE_COUNT] });
  const power = graph.addNode('Mul', [spectrum, spectrum]);
  const powerByFrame = graph.addNode('Transpose', [power], { perm: [0, 2, 1] });
  const bandPower = graph.addNode('MatMul', [powerByFrame, filters]);
  return graph.addNode('Transpose', [bandPower], { perm: [1, 0, 2] });
}

/** Converts Resemblyzer's PyTorch checkpoint to an ONNX model from `samples` to `embeddings`. */
export function convertCheckpoint(checkpoint: Buffer): Uint8Array {
  const graph = new OnnxGraph();
  function addWeights(offset: number, columnCount: number): string {
    const weights = readGates(checkpoint, offset, columnCount, GATE_ORDER);
    return graph.addConstant(weights, [1, weights.length / columnCount, columnCount]);
  }

  const directionAxis = graph.addConstant(BigInt64Array.of(1n), [1]);
  let sequence = addMelSpectrogram(graph, graph.addInput('samples'));
  for (const { inputSize, inputOffset, hiddenOffset, biasOffset } of LSTM_LAYERS) {
    const biases = readGates(checkpoint, biasOffset, 1, BIAS_ORDER);
    const inputs = [
      sequence,
      addWeights(inputOffset, inputSize),
      addWeights(hiddenOffset, HIDDEN_SIZE),
      graph.addConstant(biases, [1, biases.length]),
    ];
    const states = graph.addNode('LSTM', inputs, { hidden_size: HIDDEN_SIZE });
    sequence = graph.addNode('Squeeze', [states, directionAxis]);
  }

  const lastState = graph.addNode('Gather', [
    sequence,
    graph.addConstant(BigInt64Array.of(-1n), []),
  ]);
  const weight = readFloats(checkpoint, LINEAR_WEIGHT_OFFSET, HIDDEN_SIZE * HIDDEN_SIZE);
  const bias = readFloats(checkpoint, LINEAR_BIAS_OFFSET, HIDDEN_SIZE);
  const projection = graph.addNode(
    'Gemm',
    [
      lastState,
      graph.addConstant(weight, [HIDDEN_SIZE, HIDDEN_SIZE]),
      graph.addConstant(bias, [HIDDEN_SIZE]),
    ],
    { transB: 1 },
  );
  graph.addOutput(
    'embeddings',
    graph.addNode('LpNormalization', [graph.addNode('Relu', [projection])]),
  );
  return graph.serializeModel();
}
