import { coachRequestSchema } from '@saidso/contracts/coach';
import type { Handler } from 'hono';

import { readJsonBody } from '../http/read-request';
import type { RelayEnv } from '../http/relay-env';
import { respondWithJob } from '../http/respond-with-job';
import { coachAnswer } from '../prep/coach/coach-answer';
import type { PrepEngines } from '../prep/prep-engines';

export function createCoachHandler(engines: PrepEngines): Handler<RelayEnv> {
  return async (context) => {
    const request = await readJsonBody(context, coachRequestSchema);
    return respondWithJob(context, ({ signal }) => coachAnswer(engines, request, signal));
  };
}
