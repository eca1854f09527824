import { analyseRequestSchema } from '@saidso/contracts/analyse';
import type { Handler } from 'hono';

import type { Analyser } from '../analysis/analyser';
import { readJsonBody } from '../http/read-request';
import type { RelayEnv } from '../http/relay-env';
import { respondWithJob } from '../http/respond-with-job';

export function createAnalyseHandler(analyser: Analyser): Handler<RelayEnv> {
  return async (context) => {
    const request = await readJsonBody(context, analyseRequestSchema);
    return respondWithJob(context, (job) => analyser.analyseConversation(request, job));
  };
}
