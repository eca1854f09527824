import { KEYS_PER_CONVERSATION, type ScoredKey, selectTopScores } from './search-key';

/** Wider codes need fewer lookups for each vector, but their tables take longer to build. */
const BITS_PER_CODE = 13;
const TABLE_SIZE = 2 ** BITS_PER_CODE;

export interface KeyedVector {
  key: number;
  vector: Int8Array;
}

/** The sign bits of all the vectors of one conversation, which a search reads as one row. */
export interface SignatureBlock {
  conversationKey: number;
  ordinals: Uint32Array;
  /** The same number of codes for each ordinal, in the same order. */
  codes: Uint16Array;
}

function countCodes(dimensionCount: number): number {
  return Math.ceil(dimensionCount / BITS_PER_CODE);
}

export function encodeSignatures(vectors: KeyedVector[]): Omit<SignatureBlock, 'conversationKey'> {
  const codeCount = countCodes(vectors[0]?.vector.length ?? 0);
  const codes = new Uint16Array(vectors.length * codeCount);
  for (const [vectorIndex, { vector }] of vectors.entries()) {
    for (let codeIndex = 0; codeIndex < codeCount; codeIndex++) {
      let code = 0;
      for (let bit = 0; bit < BITS_PER_CODE; bit++) {
        if ((vector[codeIndex * BITS_PER_CODE + bit] ?? 0) > 0) code |= 1 << bit;
      }
      codes[vectorIndex * codeCount + codeIndex] = code;
    }
  }
  return { ordinals: Uint32Array.from(vectors, ({ key }) => key % KEYS_PER_CONVERSATION), codes };
}

/** For each code position and value, sums the components of `query` whose bits are set. */
function buildLookupTables(query: readonly number[]): Int32Array {
  const tables = new Int32Array(countCodes(query.length) * TABLE_SIZE);
  for (const [dimension, component] of query.entries()) {
    const offset = Math.floor(dimension / BITS_PER_CODE) * TABLE_SIZE;
    const bitValue = 1 << (dimension % BITS_PER_CODE);
    const weight = Math.round(component * 10_000);
    for (let index = offset; index < offset + bitValue; index++) {
      tables[index + bitValue] = (tables[index] ?? 0) + weight;
    }
  }
  return tables;
}

/**
 * Returns the keys of the `count` vectors whose signs agree best with `unitQuery`. One lookup
 * replaces `BITS_PER_CODE` multiplications, which matters on an engine without a JIT.
 */
export function scanSignatures(
  blocks: SignatureBlock[],
  unitQuery: readonly number[],
  count: number,
): number[] {
  const tables = buildLookupTables(unitQuery);
  const tablesLength = tables.length;
  let candidates: ScoredKey[] = [];
  let minScore = -Infinity;
  for (const { conversationKey, ordinals, codes } of blocks) {
    let codeIndex = 0;
    for (let index = 0, length = ordinals.length; index < length; index++) {
      let score = 0;
      for (let offset = 0; offset < tablesLength; offset += TABLE_SIZE) {
        score += tables[offset + (codes[codeIndex++] ?? 0)] ?? 0;
      }
      if (score <= minScore) continue;
      const key = conversationKey * KEYS_PER_CONVERSATION + (ordinals[index] ?? 0);
      candidates.push({ key, score });
    }
    if (candidates.length < count * 2) continue;
    candidates = selectTopScores(candidates, count);
    minScore = candidates.at(-1)?.score ?? minScore;
  }
  return selectTopScores(candidates, count).map(({ key }) => key);
}
