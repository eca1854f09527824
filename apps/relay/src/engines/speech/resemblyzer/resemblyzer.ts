import { type InferenceSession, Tensor } from 'onnxruntime-node';

import { computeRootMeanSquare, SAMPLE_RATE } from '../../../speech/audio/sample-format';
import { getFloats, getOutput } from '../../onnx-session';
import { VOICE_EMBEDDING_SIZE } from '../speech-engine';

/** The duration on which the model was trained. */
const MIN_INPUT_SAMPLE_COUNT = 1.6 * SAMPLE_RATE;
/** -25 dBFS. The features are linear power, so the level changes the embedding. */
const TARGET_LEVEL = 10 ** (-25 / 20);
const MIN_LEVEL = 1e-6;

/** Embeds one batch. Each phrase is repeated to fill the length of the longest. */
export async function computeVoiceEmbeddings(
  session: InferenceSession,
  phrases: Float32Array[],
): Promise<Float32Array[]> {
  const rowLength = Math.max(MIN_INPUT_SAMPLE_COUNT, ...phrases.map(({ length }) => length));
  const rows = new Float32Array(phrases.length * rowLength);
  for (const [row, phrase] of phrases.entries()) {
    const gain = TARGET_LEVEL / Math.max(MIN_LEVEL, computeRootMeanSquare(phrase));
    for (let column = 0; column < rowLength; column++) {
      rows[row * rowLength + column] = (phrase[column % phrase.length] ?? 0) * gain;
    }
  }

  const outputs = await session.run({ samples: new Tensor(rows, [phrases.length, 1, rowLength]) });
  const embeddings = getFloats(getOutput(outputs, 'embeddings'));
  return phrases.map((_, row) =>
    embeddings.slice(row * VOICE_EMBEDDING_SIZE, (row + 1) * VOICE_EMBEDDING_SIZE),
  );
}
