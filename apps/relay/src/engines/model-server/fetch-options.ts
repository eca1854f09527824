import { Agent } from 'undici';

/** Headers wait for the first token, which can take longer on a CPU than fetch's 300 s default. */
export const MODEL_SERVER_TIMEOUT_MS = 30 * 60_000;

export const MODEL_SERVER_FETCH_OPTIONS = {
  dispatcher: new Agent({
    headersTimeout: MODEL_SERVER_TIMEOUT_MS,
    bodyTimeout: MODEL_SERVER_TIMEOUT_MS,
  }),
  // Following a redirect would send content to a host that the operator did not configure.
  redirect: 'manual',
} as const;
