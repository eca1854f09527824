/** Native code reads these when a worker process starts. */
export const WORKER_ENVIRONMENT = {
  ORT_DISABLE_TELEMETRY: '1',
};
