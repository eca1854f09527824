// Runs on its own thread, because a parser blocks the main thread. V8's heap limit is not enough:
// it does not count the buffers into which a compressed stream is inflated.
import { workerData } from 'node:worker_threads';

const POLL_INTERVAL_MS = 20;

setInterval(() => {
  if (process.memoryUsage.rss() > workerData.maxResidentBytes) process.kill(process.pid, 'SIGKILL');
}, POLL_INTERVAL_MS);
