import { execFile } from 'node:child_process';
import { constants, existsSync } from 'node:fs';
import { type FileHandle, mkdir, mkdtemp, open, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { createChildEnvironment } from '../../child-environment';
import { computeFileSha256 } from './file-checksum';

/** A `.tar.bz2` file that holds one directory called `name`. */
export interface ModelArchive {
  name: string;
  url: string;
  byteCount: number;
  sha256: string;
  /** The files to extract from that directory. */
  fileNames: string[];
}

export interface InstallOptions {
  modelsDirectory: string;
  signal: AbortSignal;
  reportProgress: (fraction: number) => void;
}

/** Writes by position and never truncates, so two relays can download into the same file. */
async function downloadRemainder(
  { url, byteCount }: ModelArchive,
  file: FileHandle,
  { signal, reportProgress }: InstallOptions,
): Promise<void> {
  const { size } = await file.stat();
  if (size >= byteCount) return;
  reportProgress(size / byteCount);
  const response = await fetch(url, { headers: { Range: `bytes=${size}-` }, signal });
  if (!response.ok || response.body === null) throw new Error(`HTTP status ${response.status}`);

  let position = response.status === 206 ? size : 0;
  for await (const chunk of response.body) {
    await file.write(chunk, 0, chunk.length, position);
    position += chunk.length;
    if (position >= byteCount) break;
    reportProgress(position / byteCount);
  }
}

async function downloadArchive(
  archive: ModelArchive,
  path: string,
  options: InstallOptions,
): Promise<void> {
  const file = await open(path, constants.O_RDWR | constants.O_CREAT);
  try {
    await downloadRemainder(archive, file, options);
  } catch (error) {
    if ((await file.stat()).size === 0) await rm(path, { force: true });
    const cause = error instanceof Error ? (error.cause ?? error) : error;
    throw new Error(`download of ${archive.url} failed: ${String(cause)}`, { cause: error });
  } finally {
    await file.close();
  }
}

async function extractArchive(
  archive: ModelArchive,
  path: string,
  modelsDirectory: string,
): Promise<void> {
  const sha256 = await computeFileSha256(path);
  if (sha256 !== archive.sha256) {
    throw new Error(`${archive.url} has SHA-256 ${sha256}; expected ${archive.sha256}`);
  }
  const stagingDirectory = await mkdtemp(join(modelsDirectory, '.extract-'));
  try {
    const entryPaths = archive.fileNames.map((fileName) => `${archive.name}/${fileName}`);
    await promisify(execFile)('tar', ['-xjf', path, '-C', stagingDirectory, ...entryPaths], {
      env: createChildEnvironment(),
    });
    await rename(join(stagingDirectory, archive.name), join(modelsDirectory, archive.name));
  } finally {
    await rm(stagingDirectory, { recursive: true });
  }
}

/** An interrupted download stays as `<name>.download`, from which the next call resumes. */
export async function installModelArchive(
  archive: ModelArchive,
  options: InstallOptions,
): Promise<void> {
  const modelDirectory = join(options.modelsDirectory, archive.name);
  if (existsSync(modelDirectory)) return;

  const archivePath = `${modelDirectory}.download`;
  await mkdir(options.modelsDirectory, { recursive: true });
  await downloadArchive(archive, archivePath, options);
  try {
    await extractArchive(archive, archivePath, options.modelsDirectory);
  } catch (error) {
    const wasInstalledByAnotherRelay = existsSync(modelDirectory);
    if (!wasInstalledByAnotherRelay) throw error;
  } finally {
    await rm(archivePath, { force: true });
  }
}
