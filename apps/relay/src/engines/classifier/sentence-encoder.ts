import { type InferenceSession, Tensor } from 'onnxruntime-node';

import type { Token } from '../../text/tag-tokens';
import { WORD_VECTOR_DIMENSIONS, type WordVectors } from '../glove/word-vectors';
import { getOutput, getRow } from '../onnx-session';
import type { EncodedToken, TokenEncoder } from './token-encoder';

const BATCH_SIZE = 48;
const INTEGERS_PER_TOKEN = 3;

/** Runs a network that reads one sentence at a time. */
export class SentenceEncoder {
  constructor(
    private readonly session: InferenceSession,
    private readonly tokenEncoder: TokenEncoder,
    private readonly wordVectors: WordVectors,
  ) {}

  async encodeSentences(sentences: readonly { tokens: Token[] }[]): Promise<Float32Array[]> {
    // A batch is padded to its longest sentence, so similar lengths go together.
    const pendingSentences = sentences
      .map(({ tokens }, index) => ({ index, tokens: this.tokenEncoder.encodeTokens(tokens) }))
      .sort((first, second) => first.tokens.length - second.tokens.length);
    const encodings = Array.from<Float32Array>({ length: sentences.length });
    while (pendingSentences.length > 0) {
      const batch = pendingSentences.splice(-BATCH_SIZE);
      const outputs = await this.session.run(this.createInputs(batch.map(({ tokens }) => tokens)));
      for (const [row, { index }] of batch.entries()) {
        encodings[index] = getRow(getOutput(outputs, 'outputs'), row);
      }
    }
    return encodings;
  }

  private createInputs(batch: readonly EncodedToken[][]): InferenceSession.FeedsType {
    const lengths = Int32Array.from(batch, (tokens) => tokens.length);
    const maxLength = Math.max(...lengths);
    const vectors = new Float32Array(batch.length * maxLength * WORD_VECTOR_DIMENSIONS);
    const integers = new Int32Array(batch.length * maxLength * INTEGERS_PER_TOKEN);
    for (const [row, tokens] of batch.entries()) {
      for (const [column, token] of tokens.entries()) {
        const position = row * maxLength + column;
        const [gloveRank] = token;
        integers.set(token, position * INTEGERS_PER_TOKEN);
        if (gloveRank === -1) continue;
        vectors.set(this.wordVectors.getVectorAtRank(gloveRank), position * WORD_VECTOR_DIMENSIONS);
      }
    }
    return {
      vectors: new Tensor(vectors, [batch.length, maxLength, WORD_VECTOR_DIMENSIONS]),
      tokens: new Tensor(integers, [batch.length, maxLength, INTEGERS_PER_TOKEN]),
      lengths: new Tensor(lengths),
    };
  }
}
