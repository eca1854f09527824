/** Native code reads these when a worker process starts. */
export const WORKER_ENVIRONMENT = {
  ORT_DISABLE_TELEMETRY: '1',
  // Tensors live outside the heap. A small young generation collects them sooner.
  NODE_OPTIONS: '--max-semi-space-size=2',
};
