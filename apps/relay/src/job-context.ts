import type { StreamEvent } from '@saidso/contracts/stream';

/** Connects the work behind a route to the request that started it. */
export interface JobContext {
  /** Aborts when the client disconnects. */
  signal: AbortSignal;
  emitEvent: (event: StreamEvent) => void;
}
