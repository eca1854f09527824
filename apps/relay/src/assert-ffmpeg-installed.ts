import { spawnSync } from 'node:child_process';

import { createChildEnvironment } from './child-environment';
import { ConfigError } from './config';

export function assertFfmpegInstalled(): void {
  const { error, status } = spawnSync('ffmpeg', ['-version'], { env: createChildEnvironment() });
  if (status === 0) return;
  const cause = error?.message ?? `exit status ${status}`;
  throw new ConfigError(`The relay needs ffmpeg on PATH; "ffmpeg -version" failed: ${cause}`);
}
