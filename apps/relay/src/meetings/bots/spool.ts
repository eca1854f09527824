import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { RECORDING_RETENTION_MS } from '@saidso/contracts/bots';

import { createJsonCipher, type JsonCipher } from '../encryption';
import { type BotRecord, botRecordSchema } from './bot-record';

const DIRECTORY_PREFIX = 'saidso-bot-';
const RECORD_FILE_NAME = 'record';
const CHUNK_EXTENSION = '.chunk';

export interface StoredBot {
  record: BotRecord;
  chunkCount: number;
}

/** One directory a bot: its record, encrypted with `RELAY_KEY`, and its encrypted chunks. */
export class Spool {
  private readonly directory: string;
  private readonly cipher: JsonCipher<BotRecord>;

  constructor(directory: string, relayKey: string) {
    this.directory = directory;
    this.cipher = createJsonCipher(relayKey, 'bot record', botRecordSchema);
  }

  /** Skips records that another `RELAY_KEY` encrypted. */
  async loadBots(): Promise<StoredBot[]> {
    const bots: StoredBot[] = [];
    for (const id of await this.listIds()) {
      const record = await this.readRecord(id);
      const fileNames = await readdir(this.getPath(id));
      const chunkCount = fileNames.filter((name) => name.endsWith(CHUNK_EXTENSION)).length;
      if (record) bots.push({ record, chunkCount });
    }
    return bots;
  }

  saveRecord(record: BotRecord): Promise<void> {
    return this.writeFileAtomically(record.id, RECORD_FILE_NAME, this.cipher.encryptValue(record));
  }

  saveChunk(id: string, index: number, encryptedChunk: Uint8Array): Promise<void> {
    return this.writeFileAtomically(id, `${index}${CHUNK_EXTENSION}`, encryptedChunk);
  }

  readChunk(id: string, index: number): Promise<Buffer> {
    return readFile(this.getPath(id, `${index}${CHUNK_EXTENSION}`));
  }

  async deleteChunks(id: string): Promise<void> {
    for (const name of await readdir(this.getPath(id))) {
      if (name.includes(CHUNK_EXTENSION)) await rm(this.getPath(id, name), { force: true });
    }
  }

  deleteBot(id: string): Promise<void> {
    return rm(this.getPath(id), { recursive: true, force: true });
  }

  /** Applies the retention period to the directories that `loadBots` skipped. */
  async deleteExpiredOrphans(nowMs: number): Promise<void> {
    for (const id of await this.listIds()) {
      const { mtimeMs } = await stat(this.getPath(id));
      const isExpired = nowMs - mtimeMs >= RECORDING_RETENTION_MS;
      if (isExpired && !(await this.readRecord(id))) await this.deleteBot(id);
    }
  }

  private async readRecord(id: string): Promise<BotRecord | undefined> {
    return this.cipher.decryptValue(await readFile(this.getPath(id, RECORD_FILE_NAME), 'utf8'));
  }

  private async listIds(): Promise<string[]> {
    if (!existsSync(this.directory)) return [];
    return (await readdir(this.directory))
      .filter((name) => name.startsWith(DIRECTORY_PREFIX))
      .map((name) => name.slice(DIRECTORY_PREFIX.length))
      .filter((id) => existsSync(this.getPath(id, RECORD_FILE_NAME)));
  }

  private getPath(id: string, fileName = ''): string {
    return join(this.directory, `${DIRECTORY_PREFIX}${id}`, fileName);
  }

  private async writeFileAtomically(
    id: string,
    name: string,
    content: string | Uint8Array,
  ): Promise<void> {
    const path = this.getPath(id, name);
    await mkdir(this.getPath(id), { recursive: true, mode: 0o700 });
    await writeFile(`${path}.tmp`, content, { mode: 0o600, flush: true });
    await rename(`${path}.tmp`, path);
  }
}
