import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

import { expect, test } from 'vitest';

function runMain(environment, ...commandArguments) {
  const nodeArguments = ['--import', 'tsx', join(import.meta.dirname, 'main.ts')];
  return spawnSync(process.execPath, [...nodeArguments, ...commandArguments], {
    env: environment,
    encoding: 'utf8',
  });
}

test('exits with the cause if ffmpeg is not on PATH', () => {
  expect(runMain({ RELAY_KEY: 'key', PATH: import.meta.dirname })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('needs ffmpeg on PATH'),
  });
});

test('does not write the pairing link to a pipe', () => {
  expect(runMain({ RELAY_KEY: 'key' }, '--pair')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('needs an interactive terminal'),
  });
});
