import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { startLoopbackServer } from '../../../../../test/support/loopback-server';
import { createTestDirectory } from '../../../../../test/support/test-directory';
import { installModelArchive } from './install-model-archive';

const PARTIAL_BYTE_COUNT = 50;

let archiveBytes;
let modelsDirectory;

beforeEach(async () => {
  const sourceDirectory = await createTestDirectory();
  await mkdir(join(sourceDirectory, 'model'));
  await writeFile(join(sourceDirectory, 'model', 'encoder.onnx'), 'weights');
  await writeFile(join(sourceDirectory, 'model', 'sample.wav'), 'unused');
  archiveBytes = execFileSync('tar', ['-cjf', '-', '-C', sourceDirectory, 'model']);
  modelsDirectory = await createTestDirectory();
});

async function installFromServer(handleRequest, options = {}) {
  const server = await startLoopbackServer(handleRequest);
  onTestFinished(() => void server.close());
  const archive = {
    name: 'model',
    url: server.url,
    byteCount: archiveBytes.length,
    sha256: createHash('sha256').update(archiveBytes).digest('hex'),
    fileNames: ['encoder.onnx'],
  };
  await installModelArchive(archive, { modelsDirectory, reportProgress: () => {}, ...options });
}

/** Aborts as soon as the first `PARTIAL_BYTE_COUNT` bytes are reported. */
async function interruptDownload() {
  const controller = new AbortController();
  const body = new ReadableStream({
    start: (stream) => stream.enqueue(archiveBytes.subarray(0, PARTIAL_BYTE_COUNT)),
  });
  const reportProgress = (fraction) => fraction > 0 && controller.abort();
  const installation = installFromServer(() => new Response(body), {
    reportProgress,
    signal: controller.signal,
  });
  await expect(installation).rejects.toThrow('download of');
}

function readInstalledFile() {
  return readFile(join(modelsDirectory, 'model', 'encoder.onnx'), 'utf8');
}

test('keeps only the named files of the archive', async () => {
  await installFromServer(() => new Response(archiveBytes));

  expect(await readdir(modelsDirectory, { recursive: true })).toEqual([
    'model',
    'model/encoder.onnx',
  ]);
});

test('resumes an interrupted download from its last byte', async () => {
  await interruptDownload();
  const serveRemainder = vi.fn(
    () => new Response(archiveBytes.subarray(PARTIAL_BYTE_COUNT), { status: 206 }),
  );

  await installFromServer(serveRemainder);

  expect(serveRemainder.mock.calls[0][0].headers.get('Range')).toBe(`bytes=${PARTIAL_BYTE_COUNT}-`);
  expect(await readInstalledFile()).toBe('weights');
});

test('restarts the download if the server ignores the range', async () => {
  await interruptDownload();

  await installFromServer(() => new Response(archiveBytes));

  expect(await readInstalledFile()).toBe('weights');
});

test('leaves no file after an altered download', async () => {
  await expect(installFromServer(() => new Response(archiveBytes.toReversed()))).rejects.toThrow(
    'SHA-256',
  );

  expect(await readdir(modelsDirectory)).toEqual([]);
});

test('leaves no file after an error status', async () => {
  await expect(installFromServer(() => new Response('', { status: 404 }))).rejects.toThrow(
    'status 404',
  );

  expect(await readdir(modelsDirectory)).toEqual([]);
});

test('lets two installations share a directory', async () => {
  await Promise.all([1, 2].map(() => installFromServer(() => new Response(archiveBytes))));

  expect(await readInstalledFile()).toBe('weights');
});
