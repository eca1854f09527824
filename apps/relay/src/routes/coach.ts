import { coachRequestSchema } from '@saidso/contracts/coach';
import type { Handler } from 'hono';

import type { LanguageModel } from '../engines/language-model';
import { readJsonBody } from '../http/read-request';
import type { RelayEnv } from '../http/relay-env';
import { respondWithJob } from '../http/respond-with-job';
import { coachAnswer } from '../prep/coach/coach-answer';

export function createCoachHandler(languageModel: LanguageModel | undefined): Handler<RelayEnv> {
  return async (context) => {
    const request = await readJsonBody(context, coachRequestSchema);
    return respondWithJob(context, ({ signal }) => coachAnswer(languageModel, request, signal));
  };
}
