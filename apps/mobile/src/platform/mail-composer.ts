import type { MailComposer } from '@saidso/core/ports/mail-composer';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { Platform } from 'react-native';

export const mailComposer: MailComposer = {
  isAvailable: isAvailableAsync,
  async composeMail({ recipient, subject, html, text }) {
    // Android converts an HTML body with `Html.fromHtml`, which drops the numbers of a list.
    const isHtml = Platform.OS === 'ios';
    await composeAsync({ recipients: [recipient], subject, body: isHtml ? html : text, isHtml });
  },
};
