import { type InferenceSession, Tensor } from 'onnxruntime-node';

import {
  computeRootMeanSquare,
  countFrames,
  FRAME_SAMPLE_COUNT,
  sliceFrames,
} from '../../speech/audio/sample-format';
import { getFloats, getOutput } from '../onnx-session';

/** Each input row starts with this many samples of the previous frame. */
const CONTEXT_SAMPLE_COUNT = 64;
const ROW_LENGTH = CONTEXT_SAMPLE_COUNT + FRAME_SAMPLE_COUNT;
const INITIAL_STATE = new Tensor(new Float32Array(128), [1, 1, 128]);

const TARGET_LEVEL = 0.1;
const MAX_GAIN = 30;
const GAIN_RADIUS_FRAMES = 30;

/** Without automatic gain control, Silero misses a quiet voice that follows a loud one. */
function computeFrameGains(samples: Float32Array): Float32Array {
  const levels = new Float32Array(countFrames(samples)).map((_, frame) =>
    computeRootMeanSquare(sliceFrames(samples, { start: frame, end: frame + 1 })),
  );
  return levels.map((_, frame) => {
    const start = Math.max(0, frame - GAIN_RADIUS_FRAMES);
    const peakLevel = Math.max(...levels.subarray(start, frame + GAIN_RADIUS_FRAMES + 1));
    return Math.min(MAX_GAIN, TARGET_LEVEL / peakLevel);
  });
}

function createInput(samples: Float32Array): Tensor {
  const gains = computeFrameGains(samples);
  const rows = new Float32Array(gains.length * ROW_LENGTH);
  for (const [frame, gain] of gains.entries()) {
    const start = frame * FRAME_SAMPLE_COUNT - CONTEXT_SAMPLE_COUNT;
    for (let column = 0; column < ROW_LENGTH; column++) {
      rows[frame * ROW_LENGTH + column] = (samples[start + column] ?? 0) * gain;
    }
  }
  return new Tensor(rows, [gains.length, ROW_LENGTH]);
}

export async function computeSpeechProbabilities(
  session: InferenceSession,
  samples: Float32Array,
): Promise<Float32Array> {
  const input = createInput(samples);
  const outputs = await session.run({ input, h: INITIAL_STATE, c: INITIAL_STATE });
  return getFloats(getOutput(outputs, 'speech_probs'));
}
