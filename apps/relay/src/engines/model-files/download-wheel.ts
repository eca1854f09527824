import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createChildEnvironment } from '../../child-environment';

const PROGRESS_INTERVAL_MS = 250;

/** A fixed platform selects the same wheel on every system. pip runs none of a wheel's code. */
const PIP_DOWNLOAD_ARGUMENTS = [
  'download',
  '--no-deps',
  '--only-binary=:all:',
  '--platform=manylinux_2_34_x86_64',
  '--python-version=3.11',
  '--disable-pip-version-check',
  '--no-input',
  '--quiet',
];

/** They select the interpreter, the package index, the proxy and the trusted certificates. */
const PIP_VARIABLE_PATTERNS = [
  /^(?:PIP_|PYTHON|PYENV_|ASDF_)/,
  /^(?:HTTPS?|ALL|NO)_PROXY$/i,
  /^(?:NETRC|SSL_CERT_(?:FILE|DIR)|(?:REQUESTS|CURL)_CA_BUNDLE)$/,
];

export interface DownloadOptions {
  signal: AbortSignal;
  reportBytes: (downloadedByteCount: number) => void;
}

function runPip(requirement: string, directory: string, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    execFile(
      'python3',
      ['-m', 'pip', ...PIP_DOWNLOAD_ARGUMENTS, '--dest', directory, requirement],
      // pip writes the incomplete file to TMPDIR, where its size gives the progress.
      { env: { ...createChildEnvironment(PIP_VARIABLE_PATTERNS), TMPDIR: directory }, signal },
      (error, _stdout, stderr) => {
        if (error === null) return resolve();
        const cause = stderr.trim().split('\n').at(-1) || error.message;
        reject(new Error(`"python3 -m pip download ${requirement}" failed: ${cause}`));
      },
    );
  });
}

async function findWheel(directory: string): Promise<string> {
  const paths = await readdir(directory, { recursive: true });
  const path = paths.find((candidate) => candidate.endsWith('.whl'));
  if (path === undefined) throw new Error(`pip wrote no wheel to ${directory}`);
  return join(directory, path);
}

/** pip creates and moves the file while it is polled; the next poll finds it. */
function ignoreMissingWheel(): void {}

export async function downloadWheel(
  requirement: string,
  { signal, reportBytes }: DownloadOptions,
): Promise<Uint8Array> {
  const directory = await mkdtemp(join(tmpdir(), 'saidso-wheel-'));
  const progressTimer = setInterval(() => {
    findWheel(directory)
      .then((path) => stat(path))
      .then(({ size }) => reportBytes(size), ignoreMissingWheel);
  }, PROGRESS_INTERVAL_MS);
  try {
    await runPip(requirement, directory, signal);
    return await readFile(await findWheel(directory));
  } finally {
    clearInterval(progressTimer);
    await rm(directory, { recursive: true, force: true });
  }
}
