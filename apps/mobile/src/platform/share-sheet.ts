import type { ShareSheet } from '@saidso/core/ports/share-sheet';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

export const shareSheet: ShareSheet = {
  shareFile: ({ uri, name, mimeType }) => shareAsync(uri, { dialogTitle: name, mimeType }),
  async shareText({ title, text }) {
    const result = Share.share({ title, message: text }, { subject: title });
    // On iOS, `result` never settles if the user selects an activity such as Print and cancels it.
    if (Platform.OS === 'android') await result;
  },
};
