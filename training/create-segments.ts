import type { TranscriptSegment } from '@saidso/contracts/transcribe';
import { countWords } from '@saidso/relay/text/split-words';

import type { LabelledUtterance } from './labelled-conversation';

/** 150 words a minute. */
const MS_PER_WORD = 400;

/** Makes a segment of each utterance. */
export function createSegments(utterances: readonly LabelledUtterance[]): TranscriptSegment[] {
  let endMs = 0;
  return utterances.map(({ speaker, text }) => {
    const startMs = endMs;
    endMs += countWords(text) * MS_PER_WORD;
    return { startMs, endMs, speaker: `Speaker ${speaker}`, text };
  });
}
