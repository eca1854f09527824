import './preview.css';

import type { AppPlatform } from '@saidso/mobile/src/app-platform';
import { audioPlayback } from '@saidso/mobile/src/platform/audio-playback';
import { clipboard } from '@saidso/mobile/src/platform/clipboard';
import { systemClock } from '@saidso/mobile/src/platform/clock';
import { cryptography } from '@saidso/mobile/src/platform/cryptography';
import { lifecycle } from '@saidso/mobile/src/platform/lifecycle';
import { network } from '@saidso/mobile/src/platform/network';
import { speechSynthesizer } from '@saidso/mobile/src/platform/speech-synthesizer';

import { previewAuthBrowser } from './preview-auth-browser';
import { previewDialogs } from './preview-dialogs';
import { previewFilePicker } from './preview-file-picker';
import { createPreviewPreferences, createPreviewSecureStore } from './preview-key-value-stores';
import { createPreviewNotifications } from './preview-notifications';
import { previewPhotoPicker } from './preview-photo-picker';
import { previewMailComposer } from './preview-mail-composer';
import { createPreviewPrinter } from './preview-printer';
import { createPreviewMicrophone } from './preview-microphone';
import { previewShareSheet } from './preview-share-sheet';
import { createPreviewStorage } from './preview-storage';
import { PreviewDateTimeInput } from './PreviewDateTimeInput';

/** Reuses each phone adapter whose Expo module also runs in a browser. */
export function createPreviewPlatform(storageName: string, printUrl: string): AppPlatform {
  const storage = createPreviewStorage(storageName);
  return {
    device: {
      ...storage,
      audioPlayback,
      authBrowser: previewAuthBrowser,
      clipboard,
      clock: systemClock,
      cryptography,
      dialogs: previewDialogs,
      fetch: (input, init) => fetch(input, init),
      filePicker: previewFilePicker,
      fileViewer: { openFile: (file) => previewShareSheet.shareFile(file) },
      lifecycle,
      mailComposer: previewMailComposer,
      microphone: createPreviewMicrophone(storage.fileSystem),
      network,
      notifications: createPreviewNotifications(),
      photoPicker: previewPhotoPicker,
      preferences: createPreviewPreferences(storageName),
      printer: createPreviewPrinter(printUrl),
      secureStore: createPreviewSecureStore(storageName),
      shareSheet: previewShareSheet,
      speechSynthesizer,
    },
    DateTimeInput: PreviewDateTimeInput,
    applyAppearance(appearance) {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance;
    },
    // A closed page cannot run; the queue resumes when it loads again.
    registerBackgroundWork: () => {},
  };
}
