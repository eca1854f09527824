import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

/** Creates an empty directory that is removed when the current test finishes. */
export async function createTestDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'saidso-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}
