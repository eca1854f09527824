import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';
import {
  appendFileSync,
  closeSync,
  existsSync,
  mkdirSync,
  openSync,
  readdirSync,
  readSync,
  rmSync,
  statfsSync,
  statSync,
} from 'node:fs';
import { dirname, join } from 'node:path';

import type { ByteSource } from '@saidso/core/files/byte-source';
import type { Cryptography } from '@saidso/core/ports/cryptography';
import { type FileSystem, TEMPORARY_DIRECTORY } from '@saidso/core/ports/file-system';
import type { SqlDriver } from '@saidso/core/ports/sql-driver';
import Database from 'better-sqlite3-multiple-ciphers';

export function createNodeFileSource(path: string): ByteSource {
  return {
    sizeBytes: statSync(path).size,
    async readRange(start, end) {
      const bytes = new Uint8Array(end - start);
      const descriptor = openSync(path, 'r');
      readSync(descriptor, bytes, 0, bytes.length, start);
      closeSync(descriptor);
      return bytes;
    },
  };
}

/** Synchronous beneath its promises, as the phone's is. A file's URI is its absolute path. */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  const resolvePath = (path: string) => join(rootDirectory, path);
  const deleteEntry = async (path: string) =>
    rmSync(resolvePath(path), { recursive: true, force: true });
  return {
    openFile: async (path) => createNodeFileSource(resolvePath(path)),
    async appendBytes(path, bytes) {
      mkdirSync(dirname(resolvePath(path)), { recursive: true });
      appendFileSync(resolvePath(path), bytes);
    },
    async listFiles(directory) {
      if (!existsSync(resolvePath(directory))) return [];
      return readdirSync(resolvePath(directory), { withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => `${directory}/${entry.name}`)
        .map((path) => ({ path, sizeBytes: statSync(resolvePath(path)).size }));
    },
    deleteFile: deleteEntry,
    deleteDirectory: deleteEntry,
    deleteTemporaryFiles: () => deleteEntry(TEMPORARY_DIRECTORY),
    getFileUri: async (path) => resolvePath(path),
    async getFreeBytes() {
      const { bavail, bsize } = statfsSync(rootDirectory);
      return bavail * bsize;
    },
  };
}

export function createNodeSqlDriver(rootDirectory: string): SqlDriver {
  const path = join(rootDirectory, 'saidso.db');
  return {
    async openConnection(hexKey) {
      const database = new Database(path);
      database.exec(`PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4; PRAGMA key = "x'${hexKey}'"`);
      return {
        async executeStatement(sql, parameters) {
          const statement = database.prepare(sql);
          if (statement.reader) return statement.raw().all(parameters) as unknown[][];
          statement.run(parameters);
          return [];
        },
        close: async () => void database.close(),
      };
    },
    deleteDatabase: async () => rmSync(path, { force: true }),
  };
}

export const nodeCryptography: Cryptography = {
  generateUuid: () => randomUUID(),
  generateRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
  createCipher: async (key) => ({
    async encryptBytes(plaintext, additionalData) {
      const nonce = randomBytes(12);
      const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(additionalData);
      return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
    },
    async decryptBytes(ciphertext, additionalData) {
      const decipher = createDecipheriv('aes-256-gcm', key, ciphertext.subarray(0, 12));
      decipher.setAAD(additionalData).setAuthTag(ciphertext.subarray(-16));
      const plaintext = decipher.update(ciphertext.subarray(12, -16));
      decipher.final();
      return plaintext;
    },
  }),
};
