import type { Logger } from 'pino';

export interface RelayEnv {
  Variables: { logger: Logger };
}
