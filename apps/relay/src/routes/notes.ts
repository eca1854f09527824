import { notesRequestSchema } from '@saidso/contracts/analyse';
import type { Handler } from 'hono';

import type { Analyser } from '../analysis/analyser';
import { readJsonBody } from '../http/read-request';
import type { RelayEnv } from '../http/relay-env';
import { respondWithJob } from '../http/respond-with-job';

export function createNotesHandler(analyser: Analyser): Handler<RelayEnv> {
  return async (context) => {
    const request = await readJsonBody(context, notesRequestSchema);
    return respondWithJob(context, (job) => analyser.writeNotes(request, job));
  };
}
