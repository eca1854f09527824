import { readFile, writeFile } from 'node:fs/promises';
import { deserialize, serialize } from 'node:v8';
import { gunzipSync, gzipSync } from 'node:zlib';

const WEIGHTS_URL = new URL('classifier.weights.gz', import.meta.url);

/** Each array is stored as integers up to this magnitude, and a scale. */
const QUANTIZATION_RANGE = 127;

export interface ClassifierWeights {
  /** The words that have a row in the network's `words` matrix. */
  trainedWords: string[];
  /** The network's matrices, and the regression weights of each label. */
  parameters: Map<string, Float32Array>;
}

interface StoredWeights {
  trainedWords: string[];
  parameters: { name: string; scale: number; integers: Int8Array }[];
}

export async function loadWeights(url: URL = WEIGHTS_URL): Promise<ClassifierWeights> {
  const { trainedWords, parameters }: StoredWeights = deserialize(gunzipSync(await readFile(url)));
  const entries = parameters.map(
    ({ name, scale, integers }) =>
      [name, new Float32Array(integers).map((integer) => integer * scale)] as const,
  );
  return { trainedWords, parameters: new Map(entries) };
}

export async function saveWeights(
  { trainedWords, parameters }: ClassifierWeights,
  url: URL = WEIGHTS_URL,
): Promise<void> {
  const storedWeights: StoredWeights = {
    trainedWords,
    parameters: Array.from(parameters, ([name, values]) => {
      const maxMagnitude = values.reduce(
        (maximum, value) => Math.max(maximum, Math.abs(value)),
        Number.EPSILON,
      );
      const scale = maxMagnitude / QUANTIZATION_RANGE;
      return {
        name,
        scale,
        integers: Int8Array.from(values, (value) => Math.round(value / scale)),
      };
    }),
  };
  await writeFile(url, gzipSync(serialize(storedWeights), { level: 9 }));
}
