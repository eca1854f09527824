import type { Logger } from 'pino';

export interface RelayEnv {
  Variables: {
    logger: Logger;
    /** Runs the job when the route's queue has a free slot. Absent on a route without a queue. */
    scheduleJob?: <Result>(runJob: () => Promise<Result>) => Promise<Result>;
  };
}
