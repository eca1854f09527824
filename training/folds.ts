import { crc32 } from 'node:zlib';

import type { TrainingConversation } from './corpora';

export const FOLD_COUNT = 4;

/** AMI meetings whose ids differ only in the last letter have the same speakers, so they share a fold. */
export function getFold({ corpus, id }: TrainingConversation): number {
  return crc32(corpus === 'ami' ? id.slice(0, -1) : id) % FOLD_COUNT;
}
