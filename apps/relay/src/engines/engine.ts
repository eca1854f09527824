import type { EngineStatus } from '@saidso/contracts/health';

/** Engines load in the background. Until then their calls reject with `engine_loading`. */
export interface Engine {
  getStatus(): EngineStatus;
  close(): Promise<void>;
}
