import { unescape } from 'node:querystring';

import { MAX_CHUNK_BYTES } from '@saidso/contracts/limits';
import {
  SPEAKER_STATE_HEADER,
  transcribeQuerySchema,
  VOCABULARY_HEADER,
  vocabularySchema,
} from '@saidso/contracts/transcribe';
import type { Handler } from 'hono';

import type { SpeechEngines } from '../engines/speech/speech-engine';
import { readBody, validateInput } from '../http/read-request';
import type { RelayEnv } from '../http/relay-env';
import { respondWithJob } from '../http/respond-with-job';
import { transcribeAudio } from '../speech/transcribe-audio';

const parametersSchema = transcribeQuerySchema.extend({ vocabulary: vocabularySchema });

export function createTranscribeHandler(engines: SpeechEngines): Handler<RelayEnv> {
  return async (context) => {
    const encodedTerms = context.req.header(VOCABULARY_HEADER)?.split(',') ?? [];
    const parameters = validateInput(parametersSchema, {
      ...context.req.query(),
      vocabulary: encodedTerms.filter(Boolean).map((term) => unescape(term)),
    });
    const speakerState = context.req.header(SPEAKER_STATE_HEADER);
    const file = await readBody(context, MAX_CHUNK_BYTES);
    return respondWithJob(context, (job) =>
      transcribeAudio(engines, { ...parameters, speakerState, file }, job),
    );
  };
}
