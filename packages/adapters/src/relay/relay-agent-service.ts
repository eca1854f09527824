import { analyseResponseSchema, notesResponseSchema } from '@saidso/contracts/analyse';
import { askResponseSchema } from '@saidso/contracts/ask';
import { briefResponseSchema } from '@saidso/contracts/brief';
import { coachResponseSchema } from '@saidso/contracts/coach';
import { embedResponseSchema } from '@saidso/contracts/embed';
import { extractResponseSchema } from '@saidso/contracts/extract';
import { healthResponseSchema } from '@saidso/contracts/health';
import {
  SPEAKER_STATE_HEADER,
  transcribeResponseSchema,
  VOCABULARY_HEADER,
} from '@saidso/contracts/transcribe';
import type { AgentService, CallOptions } from '@saidso/core/agent/agent-service';
import type { z } from 'zod';

import { convertAudio } from './convert-audio';
import { encodeJsonBody, type RelayClient } from './relay-client';
import { createRelayMeetingCalls } from './relay-meeting-calls';

export function createRelayAgentService(client: RelayClient): AgentService {
  function createJsonCall<Result>(path: string, responseSchema: z.ZodType<Result>) {
    return (request: unknown, options?: CallOptions): Promise<Result> =>
      client.sendRequest(
        { method: 'POST', path, body: encodeJsonBody(request), responseSchema },
        options,
      );
  }

  return {
    ...createRelayMeetingCalls(client),

    getHealth: (options) =>
      client.sendRequest(
        { method: 'GET', path: '/health', responseSchema: healthResponseSchema },
        options,
      ),

    transcribeAudio: (request, options) =>
      client.sendRequest(
        {
          method: 'POST',
          path: '/transcribe',
          query: {
            language: request.language,
            live: request.live ? '1' : undefined,
            continues: request.continues ? '1' : undefined,
            skipMs: request.skipMs?.toString(),
          },
          headers: {
            [SPEAKER_STATE_HEADER]: request.speakerState,
            [VOCABULARY_HEADER]: request.vocabulary?.map(encodeURIComponent).join(',') || undefined,
          },
          body: request.audio,
          responseSchema: transcribeResponseSchema,
        },
        options,
      ),

    convertAudio: (request, options) => convertAudio(client, request, options),
    analyseTranscript: createJsonCall('/analyse', analyseResponseSchema),
    writeNotes: createJsonCall('/notes', notesResponseSchema),
    answerQuestion: createJsonCall('/ask', askResponseSchema),
    embedTexts: createJsonCall('/embed', embedResponseSchema),
    writeBrief: createJsonCall('/brief', briefResponseSchema),
    coachAnswer: createJsonCall('/coach', coachResponseSchema),

    extractText: (body, options) =>
      client.sendRequest(
        { method: 'POST', path: '/extract', body, responseSchema: extractResponseSchema },
        options,
      ),
  };
}
