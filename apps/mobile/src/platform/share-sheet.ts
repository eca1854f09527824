import type { ShareSheet } from '@saidso/core/ports/share-sheet';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const shareSheet: ShareSheet = {
  shareFile: ({ uri, name, mimeType }) => shareAsync(uri, { dialogTitle: name, mimeType }),
  async shareText({ title, text }) {
    await Share.share({ title, message: text }, { subject: title });
  },
};
