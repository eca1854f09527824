import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Device } from '@saidso/core/ports/device';

import { FakeAudioPlayback } from './fake-audio-playback';
import { FakeAuthBrowser } from './fake-auth-browser';
import { FakeClock } from './fake-clock';
import { FakeFilePicker } from './fake-file-picker';
import { FakeMicrophone } from './fake-microphone';
import {
  FakeAppLifecycle,
  FakeClipboard,
  FakeDialogs,
  FakeNetworkMonitor,
  MemoryKeyValueStore,
} from './fake-ports';
import { FakeFileViewer } from './fake-file-viewer';
import { FakeNotifications } from './fake-notifications';
import { FakePhotoPicker } from './fake-photo-picker';
import { FakeMailComposer } from './fake-mail-composer';
import { fakePrinter } from './fake-printer';
import { FakeShareSheet } from './fake-share-sheet';
import { FakeSpeechSynthesizer } from './fake-speech-synthesizer';
import { createNodeFileSystem, createNodeSqlDriver, nodeCryptography } from './node-storage';

/** A device with real files, encryption and SQLite in a temporary directory, and fakes for the rest. */
export function createTestDevice(rootDirectory = mkdtempSync(join(tmpdir(), 'saidso-device-'))) {
  const ports = {
    audioPlayback: new FakeAudioPlayback(),
    authBrowser: new FakeAuthBrowser(),
    clipboard: new FakeClipboard(),
    clock: new FakeClock(),
    cryptography: nodeCryptography,
    dialogs: new FakeDialogs(),
    fetch: (input, init) => fetch(input, init),
    filePicker: new FakeFilePicker(),
    fileSystem: createNodeFileSystem(rootDirectory),
    fileViewer: new FakeFileViewer(),
    lifecycle: new FakeAppLifecycle(),
    mailComposer: new FakeMailComposer(),
    microphone: new FakeMicrophone(rootDirectory),
    network: new FakeNetworkMonitor(),
    notifications: new FakeNotifications(),
    photoPicker: new FakePhotoPicker(),
    preferences: new MemoryKeyValueStore(),
    printer: fakePrinter,
    secureStore: new MemoryKeyValueStore(),
    shareSheet: new FakeShareSheet(),
    speechSynthesizer: new FakeSpeechSynthesizer(),
    sqlDriver: createNodeSqlDriver(rootDirectory),
  } satisfies Device;

  return {
    ...ports,
    rootDirectory,
    /** Concatenates every stored file, the database included. */
    readRawStorage() {
      const entries = readdirSync(rootDirectory, { recursive: true, withFileTypes: true });
      const files = entries.filter((entry) => entry.isFile());
      return Buffer.concat(files.map((file) => readFileSync(join(file.parentPath, file.name))));
    },
    deleteStorage: () => rmSync(rootDirectory, { recursive: true, force: true }),
  };
}

export type TestDevice = ReturnType<typeof createTestDevice>;
