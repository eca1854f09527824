import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { SAMPLE_RATE } from '../../../speech/audio/sample-format';
import { foldSpelling } from '../../../speech/vocabulary';
import { MODEL_PATHS } from '../../model-files/built-in-models';
import type { YieldControl } from '../../workers/worker-protocol';
import { loadSession } from '../onnx-session';
import { searchTokens } from './beam-search';
import { removeLoop } from './remove-loop';
import { createTokenDecoder, TEXT_TOKEN_LIMIT } from './tokenizer';
import { VocabularyBias } from './vocabulary-bias';
import { createWindowDecoder } from './window-decoder';

const MAX_TOKENS_PER_SECOND = 8;
const MIN_TOKEN_LIMIT = 4;

export interface WindowTranscript {
  text: string;
  /** The number of tokens that `logProbability` sums over. */
  tokenCount: number;
  logProbability: number;
  hasLooped: boolean;
}

export type MoonshineTasks = {
  recognizeWindow: (
    input: { samples: Float32Array; vocabulary: string[] },
    yieldControl: YieldControl,
  ) => Promise<WindowTranscript>;
};

export async function loadMoonshineTasks(modelsDirectory: string): Promise<MoonshineTasks> {
  const sessions = {
    encoder: await loadSession(join(modelsDirectory, MODEL_PATHS.moonshineEncoder)),
    decoder: await loadSession(join(modelsDirectory, MODEL_PATHS.moonshineDecoder)),
  };
  const tokenizerFile = await readFile(join(modelsDirectory, MODEL_PATHS.moonshineTokenizer));
  const decodeTokens = createTokenDecoder(tokenizerFile);
  const foldedTokenTexts = Array.from({ length: TEXT_TOKEN_LIMIT }, (_, token) =>
    foldSpelling(decodeTokens([token])),
  );

  return {
    async recognizeWindow({ samples, vocabulary }, yieldControl) {
      await yieldControl();
      const runDecoderStep = await createWindowDecoder(sessions, samples);
      const { tokens, logProbability, isTruncated } = await searchTokens({
        computeLogits: (inputs) => yieldControl().then(() => runDecoderStep(inputs)),
        maxTokenCount: MIN_TOKEN_LIMIT + (samples.length / SAMPLE_RATE) * MAX_TOKENS_PER_SECOND,
        bias: new VocabularyBias(vocabulary),
        foldedTokenTexts,
      });
      return {
        text: decodeTokens(isTruncated ? removeLoop(tokens) : tokens).trim(),
        tokenCount: tokens.length + 1,
        logProbability,
        hasLooped: isTruncated,
      };
    },
  };
}
