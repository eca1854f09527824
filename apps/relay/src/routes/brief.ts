import { briefRequestSchema } from '@saidso/contracts/brief';
import type { Handler } from 'hono';

import { readJsonBody } from '../http/read-request';
import type { RelayEnv } from '../http/relay-env';
import { respondWithJob } from '../http/respond-with-job';
import { writeBrief } from '../prep/brief/write-brief';
import type { PrepEngines } from '../prep/prep-engines';

export function createBriefHandler(engines: PrepEngines): Handler<RelayEnv> {
  return async (context) => {
    const request = await readJsonBody(context, briefRequestSchema);
    return respondWithJob(context, ({ signal }) => writeBrief(engines, request, signal));
  };
}
