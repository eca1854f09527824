import type { AppLifecycle } from './app-lifecycle';
import type { AudioPlayback } from './audio-playback';
import type { AuthBrowser } from './auth-browser';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { Cryptography } from './cryptography';
import type { Dialogs } from './dialogs';
import type { FilePicker } from './file-picker';
import type { FileSystem } from './file-system';
import type { FileViewer } from './file-viewer';
import type { KeyValueStore } from './key-value-store';
import type { MailComposer } from './mail-composer';
import type { Microphone } from './microphone';
import type { NetworkMonitor } from './network-monitor';
import type { Notifications } from './notifications';
import type { PhotoPicker } from './photo-picker';
import type { Printer } from './printer';
import type { ShareSheet } from './share-sheet';
import type { SpeechSynthesizer } from './speech-synthesizer';
import type { SqlDriver } from './sql-driver';

/** Every capability of the device that the app uses. An entry point supplies the adapters. */
export interface Device {
  audioPlayback: AudioPlayback;
  authBrowser: AuthBrowser;
  clipboard: Clipboard;
  clock: Clock;
  cryptography: Cryptography;
  dialogs: Dialogs;
  /** Must stream response bodies. */
  fetch: typeof fetch;
  filePicker: FilePicker;
  fileSystem: FileSystem;
  fileViewer: FileViewer;
  lifecycle: AppLifecycle;
  mailComposer: MailComposer;
  microphone: Microphone;
  network: NetworkMonitor;
  notifications: Notifications;
  photoPicker: PhotoPicker;
  /** Unencrypted: only for values that reveal nothing about the user. */
  preferences: KeyValueStore;
  printer: Printer;
  secureStore: KeyValueStore;
  shareSheet: ShareSheet;
  speechSynthesizer: SpeechSynthesizer;
  sqlDriver: SqlDriver;
}
