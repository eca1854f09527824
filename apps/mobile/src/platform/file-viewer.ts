import { AppError } from '@saidso/core/errors/app-error';
import type { FileViewer } from '@saidso/core/ports/file-viewer';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

import { shareSheet } from './share-sheet';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** The iOS share sheet lists the apps that open a file. Android's lists only those that send it. */
export const fileViewer: FileViewer = {
  async openFile(file) {
    if (Platform.OS === 'ios') return shareSheet.shareFile(file);
    try {
      await startActivityAsync('android.intent.action.VIEW', {
        data: new File(file.uri).contentUri,
        type: file.mimeType,
        flags: FLAG_GRANT_READ_URI_PERMISSION,
      });
    } catch (cause) {
      throw new AppError('no_file_viewer', `No activity opened mimeType ${file.mimeType}`, {
        cause,
      });
    }
  },
};
