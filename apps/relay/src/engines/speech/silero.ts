import { type InferenceSession, Tensor } from 'onnxruntime-node';

import { FRAME_SAMPLE_COUNT } from '../../speech/audio/sample-format';
import type { YieldControl } from '../workers/worker-protocol';
import { getFloats, getOutput } from './onnx-session';

/** Each input row starts with this many samples of the previous frame. */
const CONTEXT_SAMPLE_COUNT = 64;
const ROW_LENGTH = CONTEXT_SAMPLE_COUNT + FRAME_SAMPLE_COUNT;
const FRAMES_PER_RUN = 512;
const STATE_SIZE = 128;

function createInput(samples: Float32Array, firstFrame: number, rowCount: number): Tensor {
  const rows = new Float32Array(rowCount * ROW_LENGTH);
  for (let row = 0; row < rowCount; row++) {
    const start = (firstFrame + row) * FRAME_SAMPLE_COUNT - CONTEXT_SAMPLE_COUNT;
    const paddingLength = Math.max(0, -start);
    const values = samples.subarray(start + paddingLength, start + ROW_LENGTH);
    rows.set(values, row * ROW_LENGTH + paddingLength);
  }
  return new Tensor(rows, [rowCount, ROW_LENGTH]);
}

export async function computeSpeechProbabilities(
  session: InferenceSession,
  samples: Float32Array,
  yieldControl: YieldControl,
): Promise<Float32Array> {
  const probabilities = new Float32Array(Math.ceil(samples.length / FRAME_SAMPLE_COUNT));
  const zeros: Tensor = new Tensor(new Float32Array(STATE_SIZE), [1, 1, STATE_SIZE]);
  let state = { h: zeros, c: zeros };
  for (let frame = 0; frame < probabilities.length; frame += FRAMES_PER_RUN) {
    await yieldControl();
    const rowCount = Math.min(FRAMES_PER_RUN, probabilities.length - frame);
    const outputs = await session.run({ input: createInput(samples, frame, rowCount), ...state });
    probabilities.set(getFloats(getOutput(outputs, 'speech_probs')), frame);
    state = { h: getOutput(outputs, 'hn'), c: getOutput(outputs, 'cn') };
  }
  return probabilities;
}
