import { askRequestSchema } from '@saidso/contracts/ask';
import type { Handler } from 'hono';

import { answerQuestion } from '../answers/answerer';
import { createExtractiveAnswerer } from '../answers/extractive/extractive-answerer';
import { createGenerativeAnswerer } from '../answers/generative/generative-answerer';
import type { LanguageModel } from '../engines/language-model';
import { readJsonBody } from '../http/read-request';
import type { RelayEnv } from '../http/relay-env';
import { respondWithJob } from '../http/respond-with-job';

export function createAskHandler(languageModel: LanguageModel | undefined): Handler<RelayEnv> {
  const answerer = languageModel
    ? createGenerativeAnswerer(languageModel)
    : createExtractiveAnswerer();
  return async (context) => {
    const request = await readJsonBody(context, askRequestSchema);
    return respondWithJob(context, (job) => answerQuestion(answerer, request, job));
  };
}
