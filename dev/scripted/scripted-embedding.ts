import type { EmbedRequest, EmbedResponse } from '@saidso/contracts/embed';

const DIMENSION_COUNT = 128;

function hashWord(word: string): number {
  return Array.from(word).reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % 65_521,
    0,
  );
}

/** A normalized bag of hashed words, so that texts with shared words are similar. */
function embedText(text: string): number[] {
  const indices = new Set(
    text
      .toLowerCase()
      .match(/\p{L}{4,}/gu)
      ?.map((word) => hashWord(word) % DIMENSION_COUNT),
  );
  return Array.from({ length: DIMENSION_COUNT }, (_, index) =>
    indices.has(index) ? 1 / Math.sqrt(indices.size) : 0,
  );
}

export async function embedScripted({ texts }: EmbedRequest): Promise<EmbedResponse> {
  return { model: 'scripted', vectors: texts.map(embedText) };
}
