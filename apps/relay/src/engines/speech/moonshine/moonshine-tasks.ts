import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { SAMPLE_RATE } from '../../../speech/audio/sample-format';
import { foldSpelling } from '../../../speech/vocabulary';
import { MODEL_PATHS } from '../../model-files/built-in-models';
import type { YieldControl } from '../../workers/worker-protocol';
import { searchTokens } from './beam-search';
import { normalizeWindow } from './normalize-window';
import { removeLoop } from './remove-loop';
import { decodeTokens, parseTokenPieces } from './tokenizer';
import { VocabularyBias } from './vocabulary-bias';
import { createWindowDecoder, loadMoonshineSessions } from './window-decoder';

const MAX_TOKENS_PER_SECOND = 8;
const MIN_TOKEN_LIMIT = 4;

export interface WindowTranscript {
  text: string;
  tokens: number[];
  logProbability: number;
}

export type MoonshineTasks = {
  recognizeWindow: (
    input: { samples: Float32Array; vocabulary: string[] },
    yieldControl: YieldControl,
  ) => Promise<WindowTranscript>;
};

export async function loadMoonshineTasks(modelsDirectory: string): Promise<MoonshineTasks> {
  const sessions = await loadMoonshineSessions(modelsDirectory);
  const tokenizerFile = await readFile(join(modelsDirectory, MODEL_PATHS.moonshineTokenizer));
  const pieces = parseTokenPieces(tokenizerFile);
  const foldedTokenTexts = pieces.map((_, token) => foldSpelling(decodeTokens(pieces, [token])));

  return {
    async recognizeWindow({ samples, vocabulary }, yieldControl) {
      await yieldControl();
      const runDecoderStep = await createWindowDecoder(sessions, normalizeWindow(samples));
      const { tokens, logProbability, isTruncated } = await searchTokens({
        predictTokens: (inputs) => yieldControl().then(() => runDecoderStep(inputs)),
        maxTokenCount: MIN_TOKEN_LIMIT + (samples.length / SAMPLE_RATE) * MAX_TOKENS_PER_SECOND,
        bias: new VocabularyBias(vocabulary),
        foldedTokenTexts,
      });
      return {
        text: decodeTokens(pieces, isTruncated ? removeLoop(tokens) : tokens).trim(),
        tokens,
        logProbability,
      };
    },
  };
}
