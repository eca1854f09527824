import { randomUUID } from 'node:crypto';

import type { AskRequest } from '@saidso/contracts/ask';

/** Each of `texts` is in its own conversation, one day after the previous. */
export function createAskRequest(question: string, texts: string[]): AskRequest {
  return {
    question,
    currentDate: '2030-03-31',
    segments: texts.map((text, index) => ({
      id: randomUUID(),
      conversationId: randomUUID(),
      title: `Call ${index + 1}`,
      recordingDate: `2030-03-${index + 10}`,
      speaker: 'Dana',
      text,
    })),
  };
}
