import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Device } from '@saidso/core/ports/device';

import { audioPlayback } from './audio-playback';
import { authBrowser } from './auth-browser';
import { clipboard } from './clipboard';
import { systemClock } from './clock';
import { cryptography } from './cryptography';
import { dialogs } from './dialogs';
import { filePicker } from './file-picker';
import { fileSystem } from './file-system';
import { fileViewer } from './file-viewer';
import { lifecycle } from './lifecycle';
import { mailComposer } from './mail-composer';
import { microphone } from './microphone';
import { network } from './network';
import { notifications } from './notifications';
import { photoPicker } from './photo-picker';
import { printer } from './printer';
import { secureStore } from './secure-store';
import { shareSheet } from './share-sheet';
import { speechSynthesizer } from './speech-synthesizer';
import { sqlDriver } from './sql-driver';
import { fetchWithStreaming } from './streaming-fetch';

export const phoneDevice: Device = {
  audioPlayback,
  authBrowser,
  clipboard,
  clock: systemClock,
  cryptography,
  dialogs,
  fetch: fetchWithStreaming,
  filePicker,
  fileSystem,
  fileViewer,
  lifecycle,
  mailComposer,
  microphone,
  network,
  notifications,
  photoPicker,
  preferences: AsyncStorage,
  printer,
  secureStore,
  shareSheet,
  speechSynthesizer,
  sqlDriver,
};
