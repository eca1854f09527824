import type { EngineStatus } from '@saidso/contracts/health';

import type { Engine } from '../engine';

const PROBE_INTERVAL_MS = 15_000;
const PROBE_TIMEOUT_MS = 10_000;

type Probe = (signal: AbortSignal) => Promise<unknown>;

/** Probes a model server for `/health`. Calls ignore the result, so they recover immediately. */
export class ModelServerEngine implements Engine {
  private health: Pick<EngineStatus, 'state' | 'error'> = { state: 'loading' };
  private readonly probeTimer: NodeJS.Timeout;

  constructor(
    readonly name: string,
    probeServer: Probe,
  ) {
    void this.updateHealth(probeServer);
    this.probeTimer = setInterval(() => this.updateHealth(probeServer), PROBE_INTERVAL_MS).unref();
  }

  getStatus(): EngineStatus {
    return { model: this.name, languages: ['*'], ...this.health };
  }

  async close(): Promise<void> {
    clearInterval(this.probeTimer);
  }

  private async updateHealth(probeServer: Probe): Promise<void> {
    const signal = AbortSignal.timeout(PROBE_TIMEOUT_MS);
    this.health = await probeServer(signal).then(
      () => ({ state: 'ready' }),
      (error: Error) => ({
        state: 'failed',
        error: signal.aborted ? `No response within ${PROBE_TIMEOUT_MS} ms` : error.message,
      }),
    );
  }
}
