import type { ComputationGraph } from './computation-graph';
import { createTensor, type Tensor } from './tensor';

/** The size of both the layer's inputs and its state. */
export const STATE_SIZE = 40;

export type GruLayer = Record<'update' | 'reset' | 'candidate', Tensor>;

/** Returns the state of a gated recurrent unit (Cho and others, 2014) after each input. */
export function runGruLayer(
  graph: ComputationGraph,
  layer: GruLayer,
  inputs: readonly Tensor[],
): Tensor[] {
  let state = createTensor(new Float32Array(STATE_SIZE));
  return inputs.map((input) => {
    const gateInput = graph.concatenateVectors([input, state]);
    const update = graph.applyActivation('sigmoid', graph.applyLinear(layer.update, gateInput));
    const reset = graph.applyActivation('sigmoid', graph.applyLinear(layer.reset, gateInput));
    const candidateInput = graph.concatenateVectors([input, graph.multiplyVectors(reset, state)]);
    const candidate = graph.applyActivation(
      'tanh',
      graph.applyLinear(layer.candidate, candidateInput),
    );
    const change = graph.multiplyVectors(update, graph.sumVectors([candidate, state], [1, -1]));
    state = graph.sumVectors([state, change]);
    return state;
  });
}
