import { readFileSync, writeFileSync } from 'node:fs';

import { BYTES_PER_MEGABYTE } from '@saidso/contracts/limits';
import { shareBackup } from '@saidso/core/backup/share-backup';
import { readPreferences, updatePreferences } from '@saidso/core/settings/preferences';
import { SECURE_STORE_KEYS } from '@saidso/core/settings/secure-store-keys';
import { packTar, unpackTar } from 'modern-tar';
import { beforeAll, expect, test, vi } from 'vitest';

import { createByteSource } from '../../../../dev/samples/create-byte-source';
import { LAUNCH_PLANNING } from '../../../../dev/samples/sample-conversations';
import { createScriptedAgentService } from '../../../../dev/scripted/scripted-agent-service';
import { createTestDevice, type TestDevice } from '../../../../test/support/device/test-device';
import { loadConversationWithDerivedData } from '../../../../test/support/full-library';
import { executeStatements, takeStorageSnapshot } from '../../../../test/support/storage-snapshot';
import {
  createScopedTestDevice,
  importSilentWav,
  startTestServices,
} from '../../../../test/support/test-services';
import { createServices } from '../create-services';
import { SHARD_NAMES } from '../persistence/full-text-index';
import migrations from '../persistence/migrations/statements.json';
import { commitBackup } from './commit-backup';
import { SCRYPT_WORK_FACTOR } from './scrypt-work-factor';
import { stageBackup } from './stage-backup';

// Each test runs scrypt.
vi.setConfig({ testTimeout: 120_000, hookTimeout: 120_000 });

const PASSPHRASE = 'caf\u00e9 horse battery';

let backup: Buffer;
let members: Awaited<ReturnType<typeof unpackTar>>;
let expectedSnapshot: Record<string, unknown>;

beforeAll(async () => {
  const device = createTestDevice();
  const services = await createServices({ device, createAgentService: createScriptedAgentService });
  await loadConversationWithDerivedData(services, LAUNCH_PLANNING);
  // Two files of equal size, which only their keys distinguish.
  await importSilentWav(services);
  await importSilentWav(services);
  await services.queue.waitUntilIdle();
  await updatePreferences(device.preferences, { defaultNoteStyle: 'study' });
  await shareBackup(services, { passphrase: PASSPHRASE });
  await services.close();
  backup = device.shareSheet.files[0].bytes;
  members = await unpackTar(backup);
  expectedSnapshot = await takeStorageSnapshot(device);
  device.deleteStorage();
});

async function restoreBackup(
  device: TestDevice,
  bytes: Uint8Array = backup,
  passphrase = PASSPHRASE,
) {
  await commitBackup(device, await stageBackup(device, createByteSource(bytes), { passphrase }));
}

async function createDeviceWithLibrary() {
  const services = await startTestServices();
  await importSilentWav(services);
  await services.queue.waitUntilIdle();
  await services.close();
  return { device: services.device, snapshot: await takeStorageSnapshot(services.device) };
}

function flipBit(index: number) {
  const bytes = Buffer.from(backup);
  bytes[index] ^= 1;
  return bytes;
}

function findMemberEnd(memberIndex: number) {
  const data = members.at(memberIndex)!.data!;
  return backup.indexOf(data) + data.length;
}

function packWithSwappedContents() {
  const [first, second] = members.filter((member) =>
    members.some((other) => other !== member && other.header.size === member.header.size),
  );
  return packTar(
    members
      .with(members.indexOf(first), { ...first, data: second.data })
      .with(members.indexOf(second), { ...second, data: first.data }),
  );
}

function packWithFirstFile(name: string, data: Uint8Array) {
  return packTar(members.with(1, { header: { name, size: data.length }, data }));
}

test('a new device gets every table and file', async () => {
  const device = createScopedTestDevice();

  await restoreBackup(device);

  expect(await takeStorageSnapshot(device)).toEqual(expectedSnapshot);
});

test('an archive that was unpacked and packed again is restored', async () => {
  const device = createScopedTestDevice();

  await restoreBackup(device, await packTar(members));

  expect(await takeStorageSnapshot(device)).toEqual(expectedSnapshot);
});

test('a file that was damaged before the backup is restored as it was', async () => {
  const services = await startTestServices();
  await importSilentWav(services);
  await services.queue.waitUntilIdle();
  const [file] = await services.device.fileSystem.listFiles('encrypted');
  await services.device.fileSystem.appendBytes(file.path, Uint8Array.of(0));
  await shareBackup(services, { passphrase: PASSPHRASE });
  await services.close();
  const device = createScopedTestDevice();

  await restoreBackup(device, services.device.shareSheet.files[0].bytes);

  expect(await takeStorageSnapshot(device)).toEqual(await takeStorageSnapshot(services.device));
});

test('an existing library is replaced', async () => {
  const { device } = await createDeviceWithLibrary();

  await restoreBackup(device);

  expect(await takeStorageSnapshot(device)).toMatchObject(expectedSnapshot);
});

test('the preferences are restored', async () => {
  const device = createScopedTestDevice();

  await restoreBackup(device);

  expect(await readPreferences(device.preferences)).toMatchObject({ defaultNoteStyle: 'study' });
});

test('a database whose key is lost is replaced', async () => {
  const { device } = await createDeviceWithLibrary();
  await device.secureStore.removeItem(SECURE_STORE_KEYS.databaseKey);

  await restoreBackup(device);

  expect(await takeStorageSnapshot(device)).toMatchObject(expectedSnapshot);
});

test('an unavailable secure store changes nothing', async () => {
  const { device, snapshot } = await createDeviceWithLibrary();
  vi.spyOn(device.secureStore, 'getItem').mockRejectedValueOnce(new Error('Keystore is busy'));

  await expect(restoreBackup(device)).rejects.toThrow('Keystore is busy');

  expect(await takeStorageSnapshot(device)).toEqual(snapshot);
});

async function createDeviceWithDamagedFile() {
  const device = createScopedTestDevice();
  await restoreBackup(device);
  const path = await device.fileSystem.getFileUri(members[1].header.name);
  writeFileSync(path, readFileSync(path).fill(0, 0, 16));
  return device;
}

test('a file that was damaged after the backup is repaired', async () => {
  const device = await createDeviceWithDamagedFile();

  await restoreBackup(device);

  expect(await takeStorageSnapshot(device)).toEqual(expectedSnapshot);
});

test('a refused backup leaves a damaged file as it was', async () => {
  const device = await createDeviceWithDamagedFile();
  await device.fileSystem.appendBytes(members[1].header.name, Uint8Array.of(0));
  const snapshot = await takeStorageSnapshot(device);

  await expect(restoreBackup(device, backup.subarray(0, -1))).rejects.toMatchObject({
    code: 'damaged_backup',
  });

  expect(await takeStorageSnapshot(device)).toEqual(snapshot);
});

test('an age header without an end is refused before it is read whole', async () => {
  const data = Buffer.alloc(32 * BYTES_PER_MEGABYTE, 'a');
  const archive = await packTar([{ header: { ...members[0].header, size: data.length }, data }]);
  const onProgress = vi.fn();

  await expect(
    stageBackup(createScopedTestDevice(), createByteSource(archive), {
      passphrase: PASSPHRASE,
      onProgress,
    }),
  ).rejects.toMatchObject({ code: 'damaged_backup' });

  expect(onProgress.mock.lastCall[0]).toBeLessThan(0.5);
});

test('a backup from an older version is migrated', async ({ onTestFinished }) => {
  const device = createScopedTestDevice();
  migrations.push(["ALTER TABLE tasks ADD label text DEFAULT 'new'"]);
  onTestFinished(() => void migrations.pop());

  await restoreBackup(device);
  await startTestServices({ device });

  expect(await executeStatements(device, 'SELECT label FROM tasks')).toEqual([['new']]);
});

test('a backup from a newer version is refused', async ({ onTestFinished }) => {
  const lastMigration = migrations.pop()!;
  onTestFinished(() => void migrations.push(lastMigration));

  await expect(restoreBackup(createScopedTestDevice())).rejects.toMatchObject({
    code: 'backup_too_new',
  });
});

test('the passphrase matches with a decomposed accent', async () => {
  await expect(
    restoreBackup(createScopedTestDevice(), backup, PASSPHRASE.normalize('NFD')),
  ).resolves.toBeUndefined();
});

test('a backup contains no plaintext', () => {
  expect(backup.toString('latin1').match(/launch|conversations|hexKey/gi)).toBeNull();
});

test('a wrong passphrase changes nothing', async () => {
  const { device, snapshot } = await createDeviceWithLibrary();

  await expect(restoreBackup(device, backup, 'another passphrase')).rejects.toMatchObject({
    code: 'wrong_passphrase',
  });

  expect(await takeStorageSnapshot(device)).toEqual(snapshot);
});

test.each([
  ['an empty file', () => Buffer.alloc(0), 'not_a_backup'],
  ['the first half of a backup', () => backup.subarray(0, backup.length / 2), 'damaged_backup'],
  ['a backup without its last byte', () => backup.subarray(0, -1), 'damaged_backup'],
  ['an altered row', () => flipBit(findMemberEnd(0) - 40), 'damaged_backup'],
  ['an altered last file', () => flipBit(findMemberEnd(-1) - 20), 'damaged_backup'],
  ['an altered manifest', () => flipBit(backup.indexOf('\n--- ') + 100), 'damaged_backup'],
  [
    'an altered work factor',
    () => flipBit(backup.indexOf(` ${SCRYPT_WORK_FACTOR}\n`) + 2),
    'damaged_backup',
  ],
  [
    'a backup with a range removed',
    () => Buffer.concat([backup.subarray(0, 1_000), backup.subarray(2_000)]),
    'damaged_backup',
  ],
  ['swapped file contents', packWithSwappedContents, 'damaged_backup'],
  ['a missing file', () => packTar(members.slice(0, -1)), 'damaged_backup'],
  ['a missing age file', () => packTar(members.slice(1)), 'not_a_backup'],
  ['an additional member', () => packTar([...members, members[1]]), 'damaged_backup'],
  [
    'an emptied file',
    () => packWithFirstFile(members[1].header.name, new Uint8Array()),
    'damaged_backup',
  ],
  [
    'a renamed file',
    () => packWithFirstFile('encrypted/../renamed', members[1].data!),
    'damaged_backup',
  ],
])('%s changes nothing', async (_name, createBytes, expectedCode) => {
  const { device, snapshot } = await createDeviceWithLibrary();

  await expect(restoreBackup(device, await createBytes())).rejects.toMatchObject({
    code: expectedCode,
  });

  expect(await takeStorageSnapshot(device)).toEqual(snapshot);
});

test('a failure while the rows are inserted changes nothing', async () => {
  const { device, snapshot } = await createDeviceWithLibrary();
  const stagedBackup = await stageBackup(device, createByteSource(backup), {
    passphrase: PASSPHRASE,
  });
  vi.spyOn(stagedBackup.library, 'readRange').mockRejectedValue(new Error('EIO'));

  await expect(commitBackup(device, stagedBackup)).rejects.toThrow('EIO');

  expect(await takeStorageSnapshot(device)).toEqual(snapshot);
});

test('a failed write ends the backup with its error', async () => {
  const services = await startTestServices();

  const writing = services.backupWriter.writeBackup(
    async (content) => {
      for await (const chunk of content) if (chunk.length > 0) throw new Error('ENOSPC');
    },
    { passphrase: PASSPHRASE },
  );

  await expect(writing).rejects.toThrow('ENOSPC');
});

test('a backup that would not fit is refused', async () => {
  const services = await startTestServices();
  vi.spyOn(services.device.fileSystem, 'getFreeBytes').mockResolvedValue(0);

  await expect(shareBackup(services, { passphrase: PASSPHRASE })).rejects.toMatchObject({
    code: 'no_space_for_backup',
  });
});

test('a backup is refused while it would omit a recording', async () => {
  const services = await startTestServices();
  await services.recorder.startRecording('New recording');

  await expect(shareBackup(services, { passphrase: PASSPHRASE })).rejects.toMatchObject({
    code: 'unsaved_recording',
  });
});

test('the full-text shards are the only virtual tables, because a restore rebuilds no other', async () => {
  const { device } = await startTestServices();

  expect(
    await executeStatements(
      device,
      "SELECT name FROM pragma_table_list WHERE type = 'virtual' ORDER BY name",
    ),
  ).toEqual(SHARD_NAMES.map((name) => [name]));
});
